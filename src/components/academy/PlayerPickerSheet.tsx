import { type ReactNode, useMemo } from 'react';
import { sortByName } from '../../domain/academy/names';
import type { PlayerSummary } from '../../domain/players/summary';
import { useViewablePlayers } from '../../hooks/common/usePlayers';
import { SearchSheet } from './SearchSheet';

interface Props {
  title: string;
  onSelect(player: PlayerSummary): void;
  onClose(): void;
}

export function PlayerPickerSheet(props: Props): ReactNode {
  const { records } = useViewablePlayers();
  const players = useMemo(() => sortByName(records, ({ displayName }) => displayName), [records]);
  return <SearchSheet {...props} items={players} />;
}
