import { useMemo } from 'react';
import { sortByName } from '../../domain/academy/names';
import { applyQueuedAlerts } from '../../domain/injuries/alerts';
import { injuryAlertsCollection } from '../../domain/injuries/schemas';
import type { PlayerSummary } from '../../domain/players/summary';
import { buildGroupRosters, type GroupRoster } from '../../domain/staff/roster';
import { useGroups } from '../academy/useGroups';
import { useViewablePlayers } from '../common/usePlayers';
import { combineStatuses, type QueryStatus } from '../common/useRecords';
import { useQueuedWrites } from './useQueuedWrites';

interface Rosters {
  rosters: GroupRoster[];
  /** Each player once, in name order. */
  players: PlayerSummary[];
  status: QueryStatus;
}

/** Reads the groups of the signed-in coach or director with their players, or only `groupId`. */
export function useRosters(groupId: string | null): Rosters {
  const summaries = useViewablePlayers();
  const groups = useGroups();
  const alertWrites = useQueuedWrites(injuryAlertsCollection.name);
  const players = useMemo(
    () =>
      sortByName(
        summaries.records.filter(({ groupIds }) => !groupId || groupIds.includes(groupId)),
        ({ displayName }) => displayName,
      ).map(player => applyQueuedAlerts(player, alertWrites)),
    [summaries.records, groupId, alertWrites],
  );
  const rosters = useMemo(
    () =>
      buildGroupRosters(
        groups.records.filter(({ id }) => !groupId || id === groupId),
        players,
      ),
    [groups.records, players, groupId],
  );
  return { rosters, players, status: combineStatuses(summaries, groups) };
}
