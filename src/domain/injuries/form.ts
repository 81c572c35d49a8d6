import { z } from 'zod';
import type { InjurySeverity } from './alerts';
import { injuryAlertSchema } from './schemas';

const SIDED_BODY_AREAS = [
  'Shoulder',
  'Arm',
  'Elbow',
  'Wrist',
  'Hand',
  'Hip',
  'Thigh',
  'Knee',
  'Lower leg',
  'Ankle',
  'Foot',
];

export const BODY_AREAS = [
  'Head',
  'Neck',
  'Chest',
  'Stomach',
  'Back',
  ...SIDED_BODY_AREAS,
  'Other',
];
export const BODY_SIDES = ['Left', 'Right', 'Both'] as const;

export function hasBodySide(bodyArea: string): boolean {
  return SIDED_BODY_AREAS.includes(bodyArea);
}

/** Pain in these areas needs an adult at once, whatever severity was chosen. */
export function isUrgentBodyArea(bodyArea: string): boolean {
  return ['Head', 'Neck', 'Chest'].includes(bodyArea);
}

/** A low alert allows "train as planned", which must not follow the advice to stop playing. */
export function getStoredSeverity(bodyArea: string, severity: InjurySeverity): InjurySeverity {
  return severity === 'low' && isUrgentBodyArea(bodyArea) ? 'medium' : severity;
}

function formatBodyArea(bodyArea: string, side: (typeof BODY_SIDES)[number] | null): string {
  if (!side || !hasBodySide(bodyArea)) {
    return bodyArea;
  }
  return side === 'Both' ? `${bodyArea}, both sides` : `${side} ${bodyArea.toLowerCase()}`;
}

const { severity: severitySchema } = injuryAlertSchema.shape;

export const injuryFormSchema = injuryAlertSchema
  .pick({ bodyArea: true, note: true })
  .extend({
    side: z.enum(BODY_SIDES).nullable(),
    severity: severitySchema
      .nullable()
      .pipe(z.enum(severitySchema.options, 'Choose how bad it is.')),
  })
  .transform(({ bodyArea, side, severity, note }) => ({
    bodyArea: formatBodyArea(bodyArea, side),
    severity: getStoredSeverity(bodyArea, severity),
    note,
  }));
export type InjuryFormOutput = z.output<typeof injuryFormSchema>;
