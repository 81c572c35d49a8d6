import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { colors, MIN_TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

export function SwitchRow({ label, hint, value, onChange }: Props): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.labels}
      >
        <AppText variant="bodyStrong">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        ) : null}
      </Touchable>
      <Switch
        // Unlike View, Switch does not translate aria-label for the native control.
        accessibilityLabel={label}
        value={value}
        onValueChange={nextValue => {
          onChange(nextValue);
        }}
        thumbColor={colors.text}
        trackColor={{ false: colors.slate, true: colors.accent }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  labels: { flex: 1 },
});
