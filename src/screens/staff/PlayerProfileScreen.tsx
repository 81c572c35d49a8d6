import type { ReactNode } from 'react';
import { PlayerAssessmentsSection } from '../../components/groupAssessments/PlayerAssessmentsSection';
import { CurrentInjurySection } from '../../components/injuries/CurrentInjurySection';
import { InjuryHistorySection } from '../../components/injuries/InjuryHistorySection';
import { LoadChartCard } from '../../components/readiness/LoadChartCard';
import { ReadinessTrendCard } from '../../components/readiness/ReadinessTrendCard';
import { TrainingPatternNotes } from '../../components/readiness/TrainingPatternNotes';
import { ViewerReadinessCard } from '../../components/readiness/ViewerReadinessCard';
import { PlayerStatTiles } from '../../components/staff/PlayerStatTiles';
import { ListGroup, ListRow, Screen } from '../../components/ui';
import { PlayerVideosSection } from '../../components/video/PlayerVideosSection';
import { useGroups } from '../../hooks/academy/useGroups';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import type { ScreenProps } from '../../routes';

export function PlayerProfileScreen({
  route,
  navigation,
}: ScreenProps<'PlayerProfile'>): ReactNode {
  const { playerId } = route.params;
  const { record: player } = usePlayerSummary(playerId);
  const { records: groups } = useGroups();
  if (!player) {
    return null;
  }
  const { displayName, birthYear, handedness, groupIds } = player;
  const details = [
    ...groups.filter(({ id }) => groupIds.includes(id)).map(({ name }) => name),
    birthYear && `born ${birthYear}`,
    handedness && `${handedness}-handed`,
  ];
  return (
    <Screen title={displayName} subtitle={details.filter(Boolean).join(' · ')}>
      <ViewerReadinessCard playerId={playerId} />
      <CurrentInjurySection playerId={playerId} canReport />
      <PlayerStatTiles player={player} />
      <ReadinessTrendCard playerId={playerId} />
      <LoadChartCard playerId={playerId} />
      <TrainingPatternNotes playerId={playerId} />
      <ListGroup>
        <ListRow
          icon="calendar"
          tone="green"
          title="Training plan"
          subtitle="See their week and plan sessions"
          onPress={() => navigation.navigate('TrainingPlan', { playerId, name: displayName })}
        />
      </ListGroup>
      <PlayerVideosSection playerId={playerId} />
      <PlayerAssessmentsSection playerId={playerId} />
      <InjuryHistorySection playerId={playerId} />
    </Screen>
  );
}
