import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatAttendanceCount, getMarkCount } from '../../domain/attendance/rates';
import { formatCount } from '../../domain/common/format';
import type { GroupRoster } from '../../domain/staff/roster';
import { useAttendanceCounts } from '../../hooks/attendance/useAttendance';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useToday } from '../../hooks/common/useClock';
import { colors, spacing } from '../../theme';
import { AppText, Button, Column, IconButton, Row } from '../ui';

/** A group's name and actions in the roster. */
export function GroupHeader({ group, players }: GroupRoster): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const getCounts = useAttendanceCounts();
  const { id: groupId, name } = group;
  const count = getCounts(group)[today];
  const openEditor = (): void => navigation.navigate('GroupEditor', { groupId });
  return (
    <Column style={styles.header}>
      <Row>
        <Column isFlexible gap="none">
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatCount(players.length, 'player')}
            {count && getMarkCount(count) > 0 && ` · ${formatAttendanceCount(count)} present today`}
          </AppText>
        </Column>
        <IconButton icon="edit" color="textSecondary" label={`Edit ${name}`} onPress={openEditor} />
      </Row>
      {players.length === 0 ? (
        <Button variant="secondary" icon="plus" label="Add players" onPress={openEditor} />
      ) : (
        <Row isWrapping>
          <Button
            variant="secondary"
            isFlexible
            label="Attendance"
            accessibilityLabel={`Attendance for ${name}`}
            onPress={() => navigation.navigate('Attendance', { groupId })}
          />
          <Button
            variant="secondary"
            isFlexible
            label="Assess"
            accessibilityLabel={`Assess ${name}`}
            onPress={() => navigation.navigate('GroupAssessments', { groupId })}
          />
          <Button
            variant="secondary"
            isFlexible
            label="Plan"
            accessibilityLabel={`Plan for ${name}`}
            onPress={() => navigation.navigate('TrainingPlan', { groupId, name })}
          />
        </Row>
      )}
    </Column>
  );
}

export function UngroupedHeader(): ReactNode {
  return (
    <Column gap="none" style={styles.header}>
      <AppText role="heading" variant="heading">
        Not in a group
      </AppText>
      <AppText variant="caption" color="textMuted">
        Add them to a group to see more than their name.
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.base, backgroundColor: colors.surface },
});
