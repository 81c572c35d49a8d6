import type { DateKey } from '../domain/common/dates';
import { formatDate } from '../domain/common/format';
import { buildScopedId, type FieldsOf } from '../domain/common/records';
import {
  type AdjustmentRecord,
  type DayAdjustment,
  nutritionAdjustmentsCollection,
  type NutritionSetting,
  nutritionSettingsCollection,
  type SettingRecord,
  type SweatTest,
} from '../domain/nutrition/schemas';
import { isTimingChange } from '../domain/nutrition/timing';
import { buildPlayerQuery, type QuerySpec } from '../domain/offline/query';
import { buildDeleteWrite, buildSetWrite, type WriteRequest } from '../domain/offline/writes';
import { generateId } from './ids';

const SETTING_LABELS: Record<NutritionSetting['kind'], string> = {
  exclusions: 'Your allergies and diet',
  bottle: 'Your bottle size',
  sweatTest: 'Your sweat test',
};

export function buildNutritionSettingsQuery(playerId: string): QuerySpec<FieldsOf<SettingRecord>> {
  return buildPlayerQuery(nutritionSettingsCollection, playerId, { cacheName: 'all' });
}

export function buildNutritionAdjustmentsQuery(
  playerId: string,
  startDate: DateKey,
): QuerySpec<FieldsOf<AdjustmentRecord>> {
  return buildPlayerQuery(nutritionAdjustmentsCollection, playerId, {
    cacheName: 'recent',
    filters: [['date', '>=', startDate]],
  });
}

function getSettingKey(setting: NutritionSetting): string {
  return setting.kind === 'sweatTest' && setting.isHotDay ? 'hotSweatTest' : setting.kind;
}

export function buildSettingUpdate(playerId: string, setting: NutritionSetting): WriteRequest {
  const id = buildScopedId(playerId, getSettingKey(setting));
  return {
    label: SETTING_LABELS[setting.kind],
    writes: [buildSetWrite(nutritionSettingsCollection, id, { playerId, setting })],
  };
}

export function buildSweatTestDeletion(playerId: string, test: SweatTest): WriteRequest {
  const id = buildScopedId(playerId, getSettingKey({ ...test, kind: 'sweatTest' }));
  return {
    label: SETTING_LABELS.sweatTest,
    writes: [buildDeleteWrite(nutritionSettingsCollection, id)],
  };
}

/** Timing changes accumulate. Any other adjustment replaces the earlier one with its key. */
function getAdjustmentKey(adjustment: DayAdjustment): string {
  if (isTimingChange(adjustment)) {
    return generateId();
  }
  return adjustment.kind === 'swap' ? `swap-${adjustment.stepKey}` : adjustment.kind;
}

function formatAdjustmentLabel(date: DateKey): string {
  return `Food and drink plan for ${formatDate(date)}`;
}

export function buildAdjustmentUpdate(
  playerId: string,
  date: DateKey,
  adjustment: DayAdjustment,
): WriteRequest {
  const id = buildScopedId(playerId, `${date}_${getAdjustmentKey(adjustment)}`);
  return {
    label: formatAdjustmentLabel(date),
    writes: [buildSetWrite(nutritionAdjustmentsCollection, id, { playerId, date, adjustment })],
  };
}

export function buildAdjustmentDeletion({ id, date }: AdjustmentRecord): WriteRequest {
  return {
    label: formatAdjustmentLabel(date),
    writes: [buildDeleteWrite(nutritionAdjustmentsCollection, id)],
  };
}
