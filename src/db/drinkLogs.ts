import type { DateKey } from '../domain/common/dates';
import { formatDate } from '../domain/common/format';
import type { FieldsOf } from '../domain/common/records';
import { type DrinkLog, drinkLogsCollection } from '../domain/nutrition/schemas';
import { buildPlayerQuery, type QuerySpec } from '../domain/offline/query';
import { buildDeleteWrite, buildSetWrite, type WriteRequest } from '../domain/offline/writes';
import { generateScopedId } from './ids';

export function buildDrinkLogsQuery(
  playerId: string,
  startDate: DateKey,
  cacheName: string,
): QuerySpec<FieldsOf<DrinkLog>> {
  return buildPlayerQuery(drinkLogsCollection, playerId, {
    cacheName,
    filters: [['date', '>=', startDate]],
  });
}

export function buildDrinkCreation(
  playerId: string,
  date: DateKey,
  volumeMl: number,
): WriteRequest {
  return {
    label: `Drink on ${formatDate(date)}`,
    writes: [
      buildSetWrite(drinkLogsCollection, generateScopedId(playerId), { playerId, date, volumeMl }),
    ],
  };
}

export function buildDrinkDeletion({ id, date }: DrinkLog): WriteRequest {
  return {
    label: `Drink on ${formatDate(date)} (removed)`,
    writes: [buildDeleteWrite(drinkLogsCollection, id)],
  };
}
