import { useState } from 'react';
import { generateId } from '../../db/ids';
import { buildGroupPlansQuery, buildSessionsQuery } from '../../db/sessions';
import type { DateKey } from '../../domain/common/dates';
import { getIdSuffix } from '../../domain/common/records';
import { sessionDetailsSchema } from '../../domain/training/schemas';
import { compareSessions } from '../../domain/training/sessions';
import type { PlanTarget, StaffPlan } from '../../domain/training/staffPlans';
import { combineStatuses, type RecordsResult, useRecords } from '../common/useRecords';
import { getWeekRange } from './useSchedule';

export function useStaffPlans(target: PlanTarget, weekStart: DateKey): RecordsResult<StaffPlan> {
  const range = getWeekRange(weekStart);
  const groupPlans = useRecords(
    'groupId' in target ? buildGroupPlansQuery(target.groupId, range) : null,
  );
  const sessions = useRecords(
    'playerId' in target ? buildSessionsQuery(target.playerId, range) : null,
  );
  const records = [
    ...groupPlans.records,
    ...sessions.records.filter(({ isStaffPlanned }) => isStaffPlanned),
  ]
    .map(record => ({ ...sessionDetailsSchema.parse(record), planId: getIdSuffix(record.id) }))
    .sort(compareSessions);
  return { records, status: combineStatuses(groupPlans, sessions) };
}

/** The id is fixed at mount, so that a retry after a lost reply replaces the first attempt. */
export function usePlanId(existingPlanId: string | undefined): string {
  return useState(() => existingPlanId ?? generateId())[0];
}
