import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconBadge } from './Badge';
import { Icon, type IconSource } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  tone?: Tone;
  leading?: ReactNode;
  /** Static content at the end, such as a badge. It wraps under the title when space is short. */
  trailing?: ReactNode;
  /** A second control beside the row, outside its touch target. */
  control?: ReactNode;
  onPress?(): unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  control,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {icon ? <IconBadge icon={icon} tone={tone} /> : leading}
      <Row isFlexible isWrapping gap="xs">
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </Row>
      {onPress && !control && <Icon icon="forward" size={18} color="textMuted" />}
    </>
  );
  return (
    <Row gap="none">
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </Row>
  );
}

/** A card of rows with dividers. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 },
  control: { maxWidth: '45%', paddingRight: spacing.md },
  group: { borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
