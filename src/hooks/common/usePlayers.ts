import { buildViewablePlayersQuery } from '../../db/playerSummaries';
import type { DateKey } from '../../domain/common/dates';
import type { PlayerSummary } from '../../domain/players/summary';
import { useAccount } from './useAccount';
import { useToday } from './useClock';
import { type RecordResult, type RecordsResult, useRecords } from './useRecords';

/** Lists the summaries that the signed-in user may read. For a player that is their own. */
export function useViewablePlayers(): RecordsResult<PlayerSummary> {
  return useRecords(buildViewablePlayersQuery(useAccount().userId));
}

export function usePlayerSummary(playerId: string): RecordResult<PlayerSummary> {
  const { records, status } = useViewablePlayers();
  return { record: records.find(summary => summary.id === playerId) ?? null, status };
}

/** Returns the player's current date: the device's for the player, their zone's for a viewer. */
export function usePlayerToday(playerId: string): DateKey {
  const { record } = usePlayerSummary(playerId);
  return useToday(playerId === useAccount().userId ? undefined : record?.timeZone);
}
