import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): unknown;
}

/** The base of every control: a 44-point target with a role and a pressed state. */
export function Touchable({
  style,
  onPress,
  role = 'button',
  disabled,
  ...pressableProps
}: Props): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
