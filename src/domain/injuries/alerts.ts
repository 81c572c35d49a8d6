import { z } from 'zod';
import { defineCallable, emptySchema } from '../common/callable';
import { countDaysBetween } from '../common/dates';
import { idSchema, instantSchema } from '../common/records';
import type { PlayerSummary } from '../players/summary';
import { type InjuryAlert, injuryAlertSchema } from './schemas';

export type InjurySeverity = InjuryAlert['severity'];
export type InjuryStatus = InjuryAlert['status'];
type RankedInjury = Pick<InjuryAlert, 'severity' | 'status' | 'date'>;

export const SEVERITY_LABELS: Record<InjurySeverity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export const INJURY_STATUS_LABELS: Record<InjuryStatus, string> = {
  open: 'Open',
  monitoring: 'Monitoring',
  resolved: 'Resolved',
};

const { severity: severitySchema, status: statusSchema } = injuryAlertSchema.shape;

/** Does nothing if the alert has an edit that is at least as new as `updatedAt`. */
export const setInjuryStatusCallable = defineCallable(
  'setInjuryStatus',
  z.object({ id: idSchema, playerId: idSchema, status: statusSchema, updatedAt: instantSchema }),
  emptySchema,
);

/** Staff decide when an injury is over. A player without staff would otherwise never be cleared. */
export function canChangeInjuryStatus(
  { id, staffIds }: Pick<PlayerSummary, 'id' | 'staffIds'>,
  userId: string,
): boolean {
  return staffIds.length === 0 ? id === userId : staffIds.includes(userId);
}

/** Orders open before monitored, then by falling severity, then newest first. */
export function compareInjuries(left: RankedInjury, right: RankedInjury): number {
  return (
    statusSchema.options.indexOf(left.status) - statusSchema.options.indexOf(right.status) ||
    severitySchema.options.indexOf(right.severity) -
      severitySchema.options.indexOf(left.severity) ||
    countDaysBetween(left.date, right.date)
  );
}
