import type { ReactNode } from 'react';
import { PlayerAssessmentsSection } from '../../components/groupAssessments/PlayerAssessmentsSection';
import { CurrentInjurySection } from '../../components/injuries/CurrentInjurySection';
import { InjuryHistorySection } from '../../components/injuries/InjuryHistorySection';
import { PlayerStatTiles } from '../../components/staff/PlayerStatTiles';
import { ListGroup, ListRow, Screen } from '../../components/ui';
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
      <CurrentInjurySection playerId={playerId} canReport />
      <PlayerStatTiles player={player} />
      <ListGroup>
        <ListRow
          icon="calendar"
          tone="green"
          title="Training plan"
          subtitle="See their week and plan sessions"
          onPress={() => navigation.navigate('TrainingPlan', { playerId, name: displayName })}
        />
      </ListGroup>
      <PlayerAssessmentsSection playerId={playerId} />
      <InjuryHistorySection playerId={playerId} />
    </Screen>
  );
}
