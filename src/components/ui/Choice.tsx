import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/common/useServices';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon, type IconSource } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** `wrap` sizes chips by their text, `fill` stretches them, and `grid` puts five on a line. */
type ChipLayout = 'wrap' | 'fill' | 'grid';

interface ChipProps {
  label: string;
  onPress(): unknown;
  isSelected?: boolean;
  icon?: IconSource;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  layout?: ChipLayout;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'button',
  accessibilityLabel,
  layout = 'wrap',
}: ChipProps): ReactNode {
  const { haptics } = useServices();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        haptics.triggerFeedback('selection');
        onPress();
      }}
      style={[styles.chip, styles[layout], isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

export interface ChoiceOption<Value> extends Pick<
  ChipProps,
  'label' | 'icon' | 'accessibilityLabel'
> {
  value: Value;
}

export function toChoiceOptions<Value extends string>(
  labels: Record<Value, string>,
): ChoiceOption<Value>[] {
  return Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }));
}

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange(value: Value): void;
  layout?: ChipLayout;
}

/** A single choice among chips. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  layout,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <Row isWrapping align="stretch" role="radiogroup" aria-label={fieldProps.label}>
        {options.map(({ value: optionValue, ...chipProps }) => (
          <Chip
            key={String(optionValue)}
            {...chipProps}
            role="radio"
            layout={layout}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  wrap: { paddingHorizontal: spacing.md },
  fill: { flexGrow: 1, paddingHorizontal: spacing.sm },
  grid: { flexGrow: 1, flexBasis: '16.5%' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
});
