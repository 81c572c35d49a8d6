import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CourtBackdrop } from '../../components/account/CourtBackdrop';
import { Logo } from '../../components/account/Logo';
import { AppText, Button, Column } from '../../components/ui';
import { useSignInLink } from '../../hooks/account/useSignIn';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const insets = useSafeAreaInsets();
  const { link, clearLink } = useSignInLink();
  // This screen stays mounted under every other signed-out screen, so it receives the links.
  useEffect(() => {
    if (link) {
      navigation.navigate('SignInCode', link);
      clearLink();
    }
  }, [link, clearLink, navigation]);

  return (
    <Column isFlexible style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.artwork}>
          <CourtBackdrop />
          <Logo size={128} />
        </View>
        <Column gap="xxl" style={styles.body}>
          <Column gap="sm">
            <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4} isCentered>
              Rallyform
            </AppText>
            <AppText variant="subheading" color="accent" isCentered>
              Know when to push, and when to rest.
            </AppText>
            <AppText color="textSecondary" isCentered>
              Readiness, video and matchday fuel for junior tennis players and the people behind
              them.
            </AppText>
          </Column>
          <Column gap="sm">
            <Button label="Get started" onPress={() => navigation.navigate('SignUp')} />
            <Button
              variant="secondary"
              label="I have an account"
              onPress={() => navigation.navigate('SignIn')}
            />
            <Button
              variant="text"
              label="How we look after your data"
              onPress={() => navigation.navigate('Privacy')}
            />
          </Column>
        </Column>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  artwork: { flexGrow: 1, minHeight: 180, alignItems: 'center', justifyContent: 'center' },
  body: { alignSelf: 'center', width: '100%', maxWidth: 480, padding: spacing.xl, paddingTop: 0 },
});
