import type { ReactNode } from 'react';
import type { DateKey } from '../../domain/common/dates';
import { formatRelativeDate } from '../../domain/common/format';
import { groupByKey } from '../../domain/common/records';
import { SESSION_TYPE_LABELS, type SessionDetails } from '../../domain/training/schemas';
import { compareSessions, formatSessionDetails } from '../../domain/training/sessions';
import { ListGroup, ListRow, Section } from '../ui';
import { SESSION_ICONS } from './sessionIcons';

type RowProps = Partial<Parameters<typeof ListRow>[0]>;

export function SessionRow({
  session,
  ...rowProps
}: RowProps & { session: SessionDetails }): ReactNode {
  return (
    <ListRow
      icon={SESSION_ICONS[session.type]}
      title={SESSION_TYPE_LABELS[session.type]}
      subtitle={formatSessionDetails(session)}
      {...rowProps}
    />
  );
}

interface Props<Item> {
  sessions: readonly Item[];
  today: DateKey;
  renderSession(session: Item): ReactNode;
}

/** Groups sessions under a heading for each day. */
export function DayList<Item extends SessionDetails>({
  sessions,
  today,
  renderSession,
}: Props<Item>): ReactNode {
  return [...groupByKey([...sessions].sort(compareSessions), ({ date }) => date)].map(
    ([date, daySessions]) => (
      <Section key={date} title={formatRelativeDate(date, today)}>
        <ListGroup>{daySessions.map(renderSession)}</ListGroup>
      </Section>
    ),
  );
}
