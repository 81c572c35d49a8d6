import { type ReactNode, useState } from 'react';
import { TrainingPatternNotes } from '../../components/readiness/TrainingPatternNotes';
import { CompetitionRow } from '../../components/training/CompetitionRow';
import { OwnSessionList } from '../../components/training/OwnSessionList';
import { WeekOutlook } from '../../components/training/WeekOutlook';
import { WeekSwitcher } from '../../components/training/WeekSwitcher';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  Section,
} from '../../components/ui';
import { type DateKey, getWeekStart } from '../../domain/common/dates';
import { listUpcomingCompetitions } from '../../domain/training/competitions';
import { listSessionStates } from '../../domain/training/schedule';
import { useAccount } from '../../hooks/common/useAccount';
import { useToday } from '../../hooks/common/useClock';
import { combineStatuses } from '../../hooks/common/useRecords';
import { useSchedule, useWeekSessions } from '../../hooks/training/useSchedule';
import type { ScreenProps } from '../../routes';

export function TrainingScreen({ navigation }: ScreenProps<'Training'>): ReactNode {
  const { userId } = useAccount();
  const today = useToday();
  const [selectedWeekStart, setWeekStart] = useState<DateKey | null>(null);
  const weekStart = selectedWeekStart ?? getWeekStart(today);
  const schedule = useSchedule(userId, today);
  const week = useWeekSessions(userId, weekStart, today);
  const competitions = listUpcomingCompetitions(
    schedule.competitions,
    weekStart < today ? weekStart : today,
  );
  const addSession = (): void =>
    navigation.navigate('SessionEditor', {
      date: weekStart === getWeekStart(today) ? today : weekStart,
    });

  return (
    <Screen
      title="Training"
      footer={<Button icon="plus" label="Add session" onPress={addSession} />}
    >
      <WeekSwitcher weekStart={weekStart} today={today} onChange={setWeekStart} />
      <QueryState status={combineStatuses(week, schedule)}>
        <WeekOutlook playerId={userId} weekStart={weekStart} today={today} />
        {week.sessions.length === 0 && (
          <EmptyState
            icon="ball"
            title="No sessions this week"
            message="Add what you did or plan to do. Load is minutes times effort."
          />
        )}
        <OwnSessionList sessions={listSessionStates(week)} today={today} />
        <Section title="Competitions">
          <ListGroup>
            {competitions.map(competition => (
              <CompetitionRow
                key={competition.id}
                competition={competition}
                today={today}
                onPress={() => navigation.navigate('CompetitionEditor', { competition })}
              />
            ))}
            <ListRow
              icon="plus"
              title="Add competition"
              onPress={() => navigation.navigate('CompetitionEditor', {})}
            />
          </ListGroup>
        </Section>
        <TrainingPatternNotes playerId={userId} />
      </QueryState>
    </Screen>
  );
}
