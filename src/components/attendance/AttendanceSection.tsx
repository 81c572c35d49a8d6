import { type ReactNode, useMemo, useState } from 'react';
import {
  ATTENDANCE_WINDOW_DAYS,
  computeAttendanceRate,
  formatAttendanceCount,
  formatAttendanceRate,
  listDailyAttendance,
  sumAttendanceCounts,
} from '../../domain/attendance/rates';
import { formatNumber, formatRelativeDate } from '../../domain/common/format';
import type { GroupRoster } from '../../domain/staff/roster';
import { useAttendanceCounts } from '../../hooks/attendance/useAttendance';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useToday } from '../../hooks/common/useClock';
import { AppText, Card, Column, ListGroup, ListRow, ProgressBar, Row, Section } from '../ui';

const PREVIEW_DATE_COUNT = 4;

/** The 30-day rate of `rosters` and the count for each date. */
export function AttendanceSection({ rosters }: { rosters: readonly GroupRoster[] }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const getCounts = useAttendanceCounts();
  const [isExpanded, setIsExpanded] = useState(false);
  const dailyCounts = useMemo(
    () =>
      listDailyAttendance(
        rosters.map(({ group }) => getCounts(group)),
        today,
      ),
    [rosters, getCounts, today],
  );
  const total = sumAttendanceCounts(dailyCounts);
  const toggleAction = {
    label: isExpanded ? 'Fewer dates' : 'All dates',
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section
      title="Attendance"
      action={dailyCounts.length > PREVIEW_DATE_COUNT ? toggleAction : undefined}
    >
      {dailyCounts.length === 0 ? (
        <ListGroup>
          <ListRow
            icon="check"
            title={`None taken in ${ATTENDANCE_WINDOW_DAYS} days`}
            subtitle="Take attendance from the Roster"
            onPress={() => navigation.navigate('Tabs', { screen: 'RosterTab' })}
          />
        </ListGroup>
      ) : (
        <Card tint="slate">
          <Column gap="none" testID="attendance-rate">
            <AppText variant="headline">{formatAttendanceRate(total)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {`${formatAttendanceCount(total)} present in the last ${ATTENDANCE_WINDOW_DAYS} days`}
            </AppText>
          </Column>
          {dailyCounts.slice(0, isExpanded ? undefined : PREVIEW_DATE_COUNT).map(count => (
            <Column key={count.date} accessible gap="xs" testID={`attendance-${count.date}`}>
              <Row justify="space-between">
                <AppText variant="caption" color="textSecondary">
                  {formatRelativeDate(count.date, today)}
                  {count.excused > 0 && ` · ${formatNumber(count.excused)} excused`}
                </AppText>
                <AppText variant="captionStrong">{formatAttendanceCount(count)}</AppText>
              </Row>
              <ProgressBar fraction={computeAttendanceRate(count) ?? 0} />
            </Column>
          ))}
        </Card>
      )}
    </Section>
  );
}
