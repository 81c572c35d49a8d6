import { z } from 'zod';
import { createTextSchema } from '../common/input';
import { defineCollection, idSchema, instantSchema, type RecordOf } from '../common/records';

export const roleSchema = z.enum(['player', 'coach', 'parent', 'director']);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = {
  player: 'Player',
  coach: 'Coach',
  parent: 'Parent',
  director: 'Director',
};

export const RATING_RANGE = { min: 1, max: 16.5 } as const;
export const WEIGHT_RANGE_KG = { min: 15, max: 150 } as const;

export const displayNameSchema = createTextSchema(60, 'Enter a name.');
export const handednessSchema = z.enum(['right', 'left']);
export const timeZoneSchema = z.string().min(1).max(64);

/** `users/{userId}`. The server creates it when it sets the role. */
export const userSchema = z.object({
  // Server-written fields.
  role: roleSchema,
  birthYear: z.int().nullable(),
  academyId: idSchema.nullable(),
  entitlements: z.object({ assistantDailyQuota: z.int().nonnegative() }),
  isDeleting: z.boolean(),
  createdAt: instantSchema,
  // Owner-written fields.
  displayName: displayNameSchema,
  handedness: handednessSchema.nullable(),
  weightKg: z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max).nullable(),
  rating: z.number().min(RATING_RANGE.min).max(RATING_RANGE.max).nullable(),
  timeZone: timeZoneSchema,
  onboardingStep: z.enum(['academy', 'health', 'done']),
  updatedAt: instantSchema,
});
export type User = RecordOf<typeof userSchema>;
export type UserFields = z.output<typeof userSchema>;

const DEFAULT_ASSISTANT_DAILY_QUOTA = 30;

export function buildNewUser(
  fields: Pick<UserFields, 'role' | 'displayName' | 'timeZone'> & Partial<UserFields>,
  nowMs: number,
): UserFields {
  return userSchema.parse({
    birthYear: null,
    academyId: null,
    entitlements: { assistantDailyQuota: DEFAULT_ASSISTANT_DAILY_QUOTA },
    isDeleting: false,
    createdAt: nowMs,
    handedness: null,
    weightKg: null,
    rating: null,
    onboardingStep: 'academy',
    updatedAt: nowMs,
    ...fields,
  });
}

export function isStaffRole(role: Role): boolean {
  return role === 'coach' || role === 'director';
}

export const usersCollection = defineCollection('users', userSchema);
