import type { ReactNode } from 'react';
import type { DateKey } from '../../domain/common/dates';
import { formatDate, formatNumber } from '../../domain/common/format';
import { findPlannedSpike, findWeekTarget } from '../../domain/training/periodization';
import { computeTrainingTotals } from '../../domain/training/weekTotals';
import { useSchedule, useWeekSessions } from '../../hooks/training/useSchedule';
import { AppText, Badge, Banner, Card, ProgressBar, Row } from '../ui';
import { WeekTotals } from './WeekTotals';

interface Props {
  playerId: string;
  weekStart: DateKey;
  today: DateKey;
}

/** A player's week totals, with the peak-plan target and the warning about a planned spike. */
export function WeekOutlook({ playerId, weekStart, today }: Props): ReactNode {
  const schedule = useSchedule(playerId, today);
  const { sessions } = useWeekSessions(playerId, weekStart, today);
  const target = findWeekTarget(schedule.competitions, weekStart);
  const spike = findPlannedSpike(schedule, weekStart, today, schedule.firstSessionDate);
  const { load } = computeTrainingTotals(
    sessions.filter(
      ({ planned, date }) => target && !planned && date < target.competition.startDate,
    ),
  );
  return (
    <>
      <WeekTotals sessions={sessions} />
      {target && (
        <Card tint="accent">
          <Row justify="space-between" isWrapping>
            <AppText variant="subheading">{`${formatNumber(load)} of ${formatNumber(target.load)} load target`}</AppText>
            <Badge tone="green" label={target.phase === 'build' ? 'Build up' : 'Ease off'} />
          </Row>
          <ProgressBar fraction={load / Math.max(1, target.load)} />
          <AppText variant="caption" color="textSecondary">
            {target.phase === 'build'
              ? `A little more each week, to peak for ${target.competition.name}.`
              : `Shorter sessions at the same effort, to arrive fresh at ${target.competition.name}.`}
          </AppText>
        </Card>
      )}
      {spike && (
        <Banner
          tone="amber"
          title="This plan is a big jump"
          message={`By ${formatDate(spike.date)} it adds up to ${formatNumber(Math.ceil(spike.loadRatio * 100) / 100, 2)} times a usual week. Shorten or move a session to stay at 1.5 or under.`}
        />
      )}
    </>
  );
}
