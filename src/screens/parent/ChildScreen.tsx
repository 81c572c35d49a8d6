import { type ReactNode, useState } from 'react';
import { NoChildState } from '../../components/academy/NoChildState';
import { ChildOverview } from '../../components/parent/ChildOverview';
import { ChoiceField, QueryState, Screen } from '../../components/ui';
import { sortByName } from '../../domain/academy/names';
import { formatDate, getFirstName } from '../../domain/common/format';
import { useToday } from '../../hooks/common/useClock';
import { useViewablePlayers } from '../../hooks/common/usePlayers';

export function ChildScreen(): ReactNode {
  const { records, status } = useViewablePlayers();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const players = sortByName(records, ({ displayName }) => displayName);
  const player = players.find(({ id }) => id === selectedId) ?? players.at(0);
  const today = useToday(player?.timeZone);
  const firstNames = players.map(({ displayName }) => getFirstName(displayName));
  const areFirstNamesUnique = new Set(firstNames).size === players.length;
  return (
    <Screen title={player?.displayName ?? 'Child'} subtitle={formatDate(today)}>
      <QueryState status={status}>
        {players.length > 1 && (
          <ChoiceField
            label="Child"
            isLabelHidden
            layout="fill"
            options={players.map(({ id, displayName }, index) => ({
              value: id,
              label: areFirstNamesUnique ? firstNames[index] : displayName,
            }))}
            value={player?.id}
            onChange={setSelectedId}
          />
        )}
        {player ? <ChildOverview key={player.id} playerId={player.id} /> : <NoChildState />}
      </QueryState>
    </Screen>
  );
}
