import type { ReactNode } from 'react';
import { type DateKey, getWeekStart } from '../../domain/common/dates';
import { formatRelativeDate } from '../../domain/common/format';
import { listSessionStates, type SessionWithState } from '../../domain/training/schedule';
import { SESSION_TYPE_LABELS } from '../../domain/training/schemas';
import { useWeekSessions } from '../../hooks/training/useSchedule';
import { Badge, ListGroup, ListRow, QueryState } from '../ui';
import { SessionRow } from './DayList';

const STATE_LABELS = { done: 'Logged', planned: 'Planned', skipped: 'Skipped' };

export function SessionStateBadge({ state }: Pick<SessionWithState, 'state'>): ReactNode {
  return <Badge label={STATE_LABELS[state]} tone={state === 'done' ? 'green' : 'neutral'} />;
}

/** This week's sessions, read-only. */
export function WeekSessionList({
  playerId,
  today,
}: {
  playerId: string;
  today: DateKey;
}): ReactNode {
  const week = useWeekSessions(playerId, getWeekStart(today), today);
  const sessions = listSessionStates(week);
  return (
    <QueryState status={week.status} shimmerHeights={[120]}>
      <ListGroup>
        {sessions.length === 0 && <ListRow icon="calendar" title="No sessions this week" />}
        {sessions.map(session => (
          <SessionRow
            key={session.id}
            session={session}
            title={`${formatRelativeDate(session.date, today)} · ${SESSION_TYPE_LABELS[session.type]}`}
            trailing={<SessionStateBadge state={session.state} />}
          />
        ))}
      </ListGroup>
    </QueryState>
  );
}
