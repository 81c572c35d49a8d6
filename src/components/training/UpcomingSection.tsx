import { type ReactNode, useState } from 'react';
import type { DateKey } from '../../domain/common/dates';
import { formatRelativeDate } from '../../domain/common/format';
import { listUpcomingCompetitions } from '../../domain/training/competitions';
import { findNextPlannedSession } from '../../domain/training/schedule';
import { type Session, SESSION_TYPE_LABELS } from '../../domain/training/schemas';
import { useAccount } from '../../hooks/common/useAccount';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useSchedule } from '../../hooks/training/useSchedule';
import { Button, ListGroup, ListRow, QueryState, Section } from '../ui';
import { CompetitionRow } from './CompetitionRow';
import { CompletionSheet } from './CompletionSheet';
import { SessionRow } from './DayList';

/** The signed-in player's next planned session and next key competition. */
export function UpcomingSection({ today }: { today: DateKey }): ReactNode {
  const navigation = useAppNavigation();
  const schedule = useSchedule(useAccount().userId, today);
  const [openPlan, setOpenPlan] = useState<Session | null>(null);
  const session = findNextPlannedSession(schedule, today);
  const competition = listUpcomingCompetitions(schedule.competitions, today).find(({ key }) => key);
  const openTraining = (): void => navigation.navigate('Tabs', { screen: 'TrainingTab' });
  return (
    <Section title="Coming up">
      <QueryState status={schedule.status} shimmerHeights={[128]}>
        <ListGroup>
          {session ? (
            <SessionRow
              session={session}
              tone="green"
              title={`${formatRelativeDate(session.date, today)} · ${SESSION_TYPE_LABELS[session.type]}`}
              onPress={openTraining}
              control={
                session.date === today && (
                  <Button variant="secondary" label="Done" onPress={() => setOpenPlan(session)} />
                )
              }
            />
          ) : (
            <ListRow
              icon="calendar"
              title="No session planned"
              subtitle="Plan one in Training"
              onPress={openTraining}
            />
          )}
          {competition && (
            <CompetitionRow
              competition={competition}
              today={today}
              onPress={() => navigation.navigate('CompetitionEditor', { competition })}
            />
          )}
        </ListGroup>
      </QueryState>
      {openPlan && (
        <CompletionSheet
          sourceId={openPlan.id}
          details={openPlan}
          onClose={() => setOpenPlan(null)}
        />
      )}
    </Section>
  );
}
