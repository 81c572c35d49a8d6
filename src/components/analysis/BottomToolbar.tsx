import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { Row } from '../ui';

/** The row of actions at the bottom of a player screen, in reach of the thumb. */
export function BottomToolbar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row isWrapping gap="xs" style={styles.toolbar}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
