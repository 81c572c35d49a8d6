import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../ui';

interface Props {
  text: string;
  testID?: string;
}

/** Text that stays readable over any picture. */
export function StageLabel({ text, testID }: Props): ReactNode {
  return (
    <View style={styles.label}>
      <AppText
        testID={testID}
        variant="captionStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
