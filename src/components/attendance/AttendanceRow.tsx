import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ATTENDANCE_STATUS_LABELS, type AttendanceStatus } from '../../domain/attendance/schemas';
import { useServices } from '../../hooks/common/useServices';
import { colors, type ColorToken, radii, spacing } from '../../theme';
import { AppText, Column, Row, toChoiceOptions, Touchable } from '../ui';

const ATTENDANCE_COLORS: Record<AttendanceStatus, ColorToken> = {
  present: 'green',
  absent: 'red',
  excused: 'water',
};

interface Props {
  playerId: string;
  displayName: string;
  status: AttendanceStatus | null;
  onMark(playerId: string, status: AttendanceStatus): void;
}

function AttendanceRowContent({ playerId, displayName, status, onMark }: Props): ReactNode {
  const { haptics } = useServices();
  return (
    <Row style={styles.row}>
      <Column isFlexible gap="none">
        <AppText variant="bodyStrong">{displayName}</AppText>
        <AppText variant="caption" color={status ? ATTENDANCE_COLORS[status] : 'textMuted'}>
          {status ? ATTENDANCE_STATUS_LABELS[status] : 'Not marked'}
        </AppText>
      </Column>
      <Row gap="xs" role="radiogroup" aria-label={displayName}>
        {toChoiceOptions(ATTENDANCE_STATUS_LABELS).map(({ value, label }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={`${displayName}: ${label}`}
            aria-checked={value === status}
            onPress={() => {
              haptics.triggerFeedback('selection');
              onMark(playerId, value);
            }}
            style={[
              styles.option,
              value === status && { backgroundColor: colors[ATTENDANCE_COLORS[value]] },
            ]}
          >
            <AppText
              variant="subheading"
              color={value === status ? 'textOnAccent' : 'textSecondary'}
            >
              {label[0]}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Row>
  );
}

export const AttendanceRow = memo(AttendanceRowContent);

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.base, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  option: {
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
