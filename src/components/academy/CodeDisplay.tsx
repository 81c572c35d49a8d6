import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Card } from '../ui';

interface Props {
  code: string;
  caption: string;
}

export function CodeDisplay({ code, caption }: Props): ReactNode {
  return (
    <Card tint="accent" style={styles.card}>
      <AppText
        selectable
        isCentered
        testID="code"
        variant={code.includes('-') ? 'headline' : 'display'}
        maxFontSizeMultiplier={1}
        style={styles.code}
      >
        {code}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  code: { letterSpacing: 3 },
});
