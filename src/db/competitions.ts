import { type DateKey, shiftDate } from '../domain/common/dates';
import type { FieldsOf } from '../domain/common/records';
import { buildPlayerQuery, type QuerySpec } from '../domain/offline/query';
import {
  buildDeleteWrite,
  buildSetWrite,
  buildUpdateWrite,
  type WriteRequest,
} from '../domain/offline/writes';
import type { CompetitionFormOutput } from '../domain/training/forms';
import {
  type Competition,
  competitionsCollection,
  MAX_COMPETITION_DAYS,
} from '../domain/training/schemas';

/** Includes every competition that ends on or after `date`. */
export function buildCompetitionsQuery(
  playerId: string,
  date: DateKey,
): QuerySpec<FieldsOf<Competition>> {
  return buildPlayerQuery(competitionsCollection, playerId, {
    cacheName: 'recent',
    filters: [['startDate', '>=', shiftDate(date, -MAX_COMPETITION_DAYS)]],
    orderBy: ['startDate', 'asc'],
  });
}

export function buildCompetitionCreation(
  playerId: string,
  id: string,
  values: CompetitionFormOutput,
): WriteRequest {
  return {
    label: values.name,
    writes: [buildSetWrite(competitionsCollection, id, { ...values, playerId })],
  };
}

export function buildCompetitionUpdate(id: string, values: CompetitionFormOutput): WriteRequest {
  return { label: values.name, writes: [buildUpdateWrite(competitionsCollection, id, values)] };
}

export function buildCompetitionDeletion({ id, name }: Competition): WriteRequest {
  return { label: `${name} (deleted)`, writes: [buildDeleteWrite(competitionsCollection, id)] };
}
