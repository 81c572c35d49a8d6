import { buildDrinkLogsQuery } from '../../db/drinkLogs';
import { getDrinkWeekStart } from '../../domain/nutrition/hydration';
import type { DrinkLog } from '../../domain/nutrition/schemas';
import { type RecordsResult, useRecords } from '../common/useRecords';
import type { PlanOwner } from './usePlanSources';

/** Lists today's drinks, newest first. */
export function useTodayDrinks({ playerId, today }: PlanOwner): RecordsResult<DrinkLog> {
  const { records, status } = useRecords(buildDrinkLogsQuery(playerId, today, 'today'));
  return {
    records: records
      .filter(({ date }) => date === today)
      .sort((left, right) => right.updatedAt - left.updatedAt),
    status,
  };
}

export function useWeekDrinks({ playerId, today }: PlanOwner): RecordsResult<DrinkLog> {
  return useRecords(buildDrinkLogsQuery(playerId, getDrinkWeekStart(today), 'week'));
}
