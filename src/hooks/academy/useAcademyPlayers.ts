import { useMemo } from 'react';
import { sortByName } from '../../domain/academy/names';
import { useViewablePlayers } from '../common/usePlayers';
import { combineStatuses, type RecordsResult } from '../common/useRecords';
import { useGroups } from './useGroups';
import { useMembers } from './useMembers';

export interface AcademyPlayer {
  id: string;
  displayName: string;
  /** The player's groups among those that the signed-in user is staff of. */
  groups: { id: string; name: string }[];
}

/** Lists by name the signed-in staff member's players and the players who are in no group. */
export function useAcademyPlayers(): RecordsResult<AcademyPlayer> {
  const grouped = useViewablePlayers();
  const ungrouped = useMembers('ungroupedPlayer');
  const groups = useGroups();
  const records = useMemo(() => {
    const groupsById = new Map(groups.records.map(group => [group.id, group]));
    // The two queries update separately, so a player can be in both for a moment.
    const playersById = new Map<string, AcademyPlayer>();
    ungrouped.records.forEach(({ id, displayName }) =>
      playersById.set(id, { id, displayName, groups: [] }),
    );
    grouped.records.forEach(({ id, displayName, groupIds }) =>
      playersById.set(id, {
        id,
        displayName,
        groups: groupIds.flatMap(groupId => groupsById.get(groupId) ?? []),
      }),
    );
    return sortByName([...playersById.values()], ({ displayName }) => displayName);
  }, [grouped.records, ungrouped.records, groups.records]);
  return { records, status: combineStatuses(grouped, ungrouped, groups) };
}
