import { buildResolvedInjuriesQuery } from '../../db/injuryAlerts';
import type { InjuryAlert } from '../../domain/injuries/schemas';
import { type PagedRecordsResult, usePagedRecords } from '../common/useRecords';

const PAGE_SIZE = 10;

export function useResolvedInjuries(playerId: string): PagedRecordsResult<InjuryAlert> {
  return usePagedRecords(buildResolvedInjuriesQuery(playerId), PAGE_SIZE);
}
