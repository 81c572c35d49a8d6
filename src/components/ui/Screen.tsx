import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSignedIn } from '../../hooks/common/useAccount';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { SyncStatusBar } from './SyncStatusBar';

interface Props {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Stays above the keyboard and the home bar. It holds the main action. */
  footer?: ReactNode;
  /** Pass false when the content is its own list; the content then has no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  headerAction,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const canGoBack = navigation !== undefined && navigation.getState().routes[0].key !== route?.key;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, safeArea]}>
        <Row gap="xs" style={[styles.header, canGoBack && styles.headerWithBack]}>
          {canGoBack && <IconButton icon="back" label="Back" onPress={navigation.goBack} />}
          <Column isFlexible gap="none">
            <AppText
              role="heading"
              variant={canGoBack ? 'heading' : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="textMuted" numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          {headerAction}
        </Row>
        {isSignedIn && <SyncStatusBar />}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 64,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  headerWithBack: { paddingLeft: spacing.xs },
  content: {
    gap: spacing.base,
    paddingHorizontal: spacing.base,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
