import { useMemo } from 'react';
import { buildNutritionAdjustmentsQuery, buildNutritionSettingsQuery } from '../../db/nutrition';
import { type DateKey, shiftDate } from '../../domain/common/dates';
import { getMinuteOfDay } from '../../domain/nutrition/minutes';
import { mergeSettings, type PlanSources } from '../../domain/nutrition/planInput';
import type { NutritionSettings } from '../../domain/nutrition/planTypes';
import { useAccount } from '../common/useAccount';
import { useNow } from '../common/useClock';
import { usePlayerSummary, usePlayerToday } from '../common/usePlayers';
import { combineStatuses, type QueryStatus, useRecords } from '../common/useRecords';
import { useUser } from '../common/useUser';
import { useWellnessLog } from '../readiness/useWellnessLog';
import { useSchedule } from '../training/useSchedule';

/** The player whose plan is shown. */
export interface PlanOwner {
  playerId: string;
  displayName: string;
  birthYear: number | null;
  today: DateKey;
  /** False for a parent or coach, who can only read. */
  isEditable: boolean;
}

interface PlanSourcesResult {
  owner: PlanOwner;
  /** Null until every record is known, and without a weight on file. */
  sources: PlanSources | null;
  status: QueryStatus;
}

export function useNutritionSettings(playerId: string): {
  settings: NutritionSettings;
  status: QueryStatus;
} {
  const { records, status } = useRecords(buildNutritionSettingsQuery(playerId));
  const settings = useMemo(() => mergeSettings(records.map(({ setting }) => setting)), [records]);
  return { settings, status };
}

export function usePlanSources(playerId: string): PlanSourcesResult {
  const today = usePlayerToday(playerId);
  const isEditable = useAccount().userId === playerId;
  const user = useUser(playerId);
  const schedule = useSchedule(playerId, today);
  const wellness = useWellnessLog(playerId, today);
  const stored = useNutritionSettings(playerId);
  const adjustments = useRecords(buildNutritionAdjustmentsQuery(playerId, shiftDate(today, -1)));
  const status = combineStatuses(user, schedule, wellness, stored, adjustments);
  const { displayName = '', weightKg = null, birthYear = null } = user.record ?? {};
  const sources = useMemo(
    () =>
      status === 'ready' && weightKg !== null
        ? {
            profile: { ...stored.settings, weightKg, birthYear },
            schedule,
            adjustments: adjustments.records,
            wellnessLog: wellness.record,
          }
        : null,
    [status, weightKg, birthYear, stored.settings, schedule, adjustments.records, wellness.record],
  );
  return { owner: { playerId, displayName, birthYear, today, isEditable }, sources, status };
}

/** Returns the minutes after midnight where the player is. */
export function usePlayerMinute({ playerId, isEditable }: PlanOwner): number {
  const { record } = usePlayerSummary(playerId);
  const timeZone = isEditable ? undefined : record?.timeZone;
  const nowMs = useNow();
  return useMemo(() => getMinuteOfDay(nowMs, timeZone), [nowMs, timeZone]);
}
