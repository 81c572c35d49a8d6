import type { ReactNode } from 'react';
import { PlayerBandRow } from '../../components/staff/PlayerRow';
import { RowList } from '../../components/staff/RowList';
import { QueryState, Screen } from '../../components/ui';
import { useRosters } from '../../hooks/staff/useRosters';
import type { ScreenProps } from '../../routes';

export function PlayerListScreen({ route }: ScreenProps<'PlayerList'>): ReactNode {
  const { title, subtitle } = route.params;
  const { players, status } = useRosters(null);
  const playerIds = new Set(route.params.playerIds);
  return (
    <Screen title={title} subtitle={subtitle} isScrollable={false}>
      <QueryState status={status}>
        <RowList
          items={players.filter(({ id }) => playerIds.has(id))}
          renderRow={player => <PlayerBandRow player={player} />}
        />
      </QueryState>
    </Screen>
  );
}
