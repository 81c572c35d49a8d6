import { z } from 'zod';
import { defineCallable } from '../common/callable';
import type { DateKey } from '../common/dates';
import { createNumberInputSchema, createOptionalNumberInputSchema } from '../common/input';
import {
  displayNameSchema,
  handednessSchema,
  RATING_RANGE,
  type Role,
  type UserFields,
  userSchema,
  WEIGHT_RANGE_KG,
} from './user';

const PLAYER_AGE_RANGE = { min: 4, max: 100 };

export const HANDEDNESS_LABELS = { left: 'Left', right: 'Right' };

export function getBirthYearRange(today: DateKey): { min: number; max: number; message: string } {
  const year = Number(today.slice(0, 4));
  const min = year - PLAYER_AGE_RANGE.max;
  const max = year - PLAYER_AGE_RANGE.min;
  return { min, max, message: `Enter the year you were born, from ${min} to ${max}.` };
}

export type ProfileDetails = Pick<
  UserFields,
  'displayName' | 'birthYear' | 'handedness' | 'rating' | 'weightKg'
>;

export interface ProfileFormValues extends Pick<ProfileDetails, 'displayName' | 'handedness'> {
  birthYear: string;
  rating: string;
  weightKg: string;
}

/** For any role but player, every field except the name is parsed as null. */
export function createProfileFormSchema(
  role: Role,
  today: DateKey,
): z.ZodType<ProfileDetails, ProfileFormValues> {
  if (role !== 'player') {
    const unusedText = z.string().transform(() => null);
    return z.object({
      displayName: displayNameSchema,
      birthYear: unusedText,
      handedness: handednessSchema.nullable().transform(() => null),
      rating: unusedText,
      weightKg: unusedText,
    });
  }
  return z.object({
    displayName: displayNameSchema,
    birthYear: createNumberInputSchema({ ...getBirthYearRange(today), isInteger: true }),
    handedness: handednessSchema.nullable().refine(Boolean, 'Choose your racket hand.'),
    rating: createOptionalNumberInputSchema({
      ...RATING_RANGE,
      message: `Enter a rating from ${RATING_RANGE.min} to ${RATING_RANGE.max}, or leave it empty.`,
    }),
    weightKg: createOptionalNumberInputSchema({
      ...WEIGHT_RANGE_KG,
      message: `Enter a weight from ${WEIGHT_RANGE_KG.min} to ${WEIGHT_RANGE_KG.max} kg, or leave it empty.`,
    }),
  });
}

export function toProfileFormValues(details?: Partial<ProfileDetails>): ProfileFormValues {
  return {
    displayName: details?.displayName ?? '',
    birthYear: String(details?.birthYear ?? ''),
    handedness: details?.handedness ?? null,
    rating: String(details?.rating ?? ''),
    weightKg: String(details?.weightKg ?? ''),
  };
}

/** Omits the unedited fields, so that a queued edit cannot undo another phone's change to them. */
export function getChangedDetails(
  initial: ProfileDetails,
  edited: ProfileDetails,
): Partial<ProfileDetails> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => value !== initial[field as keyof ProfileDetails],
    ),
  );
}

export function getNextOnboardingStep({
  role,
  onboardingStep,
}: Pick<UserFields, 'role' | 'onboardingStep'>): UserFields['onboardingStep'] {
  return onboardingStep === 'academy' && role === 'player' ? 'health' : 'done';
}

const newProfileSchema = userSchema
  .pick({
    role: true,
    displayName: true,
    birthYear: true,
    handedness: true,
    rating: true,
    timeZone: true,
  })
  .refine(({ role, birthYear, handedness, rating }) =>
    role === 'player'
      ? birthYear !== null && handedness !== null
      : birthYear === null && handedness === null && rating === null,
  );
export type NewProfile = Omit<z.infer<typeof newProfileSchema>, 'timeZone'>;

/** With `isApprovalRequired`, nothing was saved. The same call succeeds after the approval. */
const saveResultSchema = z.object({ isApprovalRequired: z.boolean() });

export const createProfileCallable = defineCallable(
  'createProfile',
  newProfileSchema,
  saveResultSchema,
);

export const changeBirthYearCallable = defineCallable(
  'changeBirthYear',
  z.object({ birthYear: z.int() }),
  saveResultSchema,
);
