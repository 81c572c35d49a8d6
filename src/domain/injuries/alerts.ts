import { z } from 'zod';
import { defineCallable, emptySchema } from '../common/callable';
import { countDaysBetween } from '../common/dates';
import { type FieldsOf, idSchema, instantSchema } from '../common/records';
import type { DocumentWrite } from '../offline/writes';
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

/** Returns `summary` as it will be once `writes`, which each hold a whole alert, are sent. */
export function applyQueuedAlerts(
  summary: PlayerSummary,
  writes: readonly DocumentWrite[],
): PlayerSummary {
  return writes.reduce((current, { id, fields }) => {
    const alert = { ...(fields as FieldsOf<InjuryAlert>), id };
    if (alert.playerId !== summary.id) {
      return current;
    }
    const injuries = [...current.unresolvedInjuries.filter(injury => injury.id !== id), alert];
    return {
      ...current,
      unresolvedInjuries: injuries.filter(({ status }) => status !== 'resolved'),
    };
  }, summary);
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
