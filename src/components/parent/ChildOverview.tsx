import type { ReactNode } from 'react';
import { listUpcomingCompetitions } from '../../domain/training/competitions';
import { usePlayerToday } from '../../hooks/common/usePlayers';
import { useSchedule } from '../../hooks/training/useSchedule';
import { ViewerList } from '../academy/ViewerList';
import { CurrentInjurySection } from '../injuries/CurrentInjurySection';
import { NutritionTodayCard } from '../nutrition/NutritionTodayCard';
import { ViewerReadinessCard } from '../readiness/ViewerReadinessCard';
import { CompetitionRow } from '../training/CompetitionRow';
import { WeekSessionList } from '../training/WeekSessionList';
import { ListGroup, ListRow, QueryState, Section } from '../ui';
import { PlayerVideosSection } from '../video/PlayerVideosSection';

const MAX_COMPETITION_COUNT = 5;

export function ChildOverview({ playerId }: { playerId: string }): ReactNode {
  const today = usePlayerToday(playerId);
  const schedule = useSchedule(playerId, today);
  const competitions = listUpcomingCompetitions(schedule.competitions, today);
  return (
    <>
      <ViewerReadinessCard playerId={playerId} />
      <CurrentInjurySection playerId={playerId} canReport={false} />
      <NutritionTodayCard playerId={playerId} />
      <Section title="This week">
        <WeekSessionList playerId={playerId} today={today} />
      </Section>
      <Section title="Next competitions">
        <QueryState status={schedule.status} shimmerHeights={[64]}>
          <ListGroup>
            {competitions.length === 0 && <ListRow icon="flag" title="None planned" />}
            {competitions.slice(0, MAX_COMPETITION_COUNT).map(competition => (
              <CompetitionRow key={competition.id} competition={competition} today={today} />
            ))}
          </ListGroup>
        </QueryState>
      </Section>
      <PlayerVideosSection playerId={playerId} />
      <Section title="Who can see this">
        <ViewerList playerId={playerId} />
      </Section>
    </>
  );
}
