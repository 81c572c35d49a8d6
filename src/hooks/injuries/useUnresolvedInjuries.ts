import { buildUnresolvedInjuriesQuery } from '../../db/injuryAlerts';
import type { InjuryAlert } from '../../domain/injuries/schemas';
import { type RecordsResult, useRecords } from '../common/useRecords';

/** Lists the player's open and monitored alerts, including those that are still queued. */
export function useUnresolvedInjuries(playerId: string): RecordsResult<InjuryAlert> {
  return useRecords(buildUnresolvedInjuriesQuery(playerId));
}
