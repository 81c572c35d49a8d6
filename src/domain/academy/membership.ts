import { z } from 'zod';
import { displayNameSchema, type Role } from '../account/user';
import { defineCallable, emptySchema } from '../common/callable';
import { createTextSchema } from '../common/input';
import { defineCollection, idSchema, instantSchema, type RecordOf } from '../common/records';
import { inviteCodeInputSchema } from './codes';

/** These callables rewrite the access lists of every player of a coach or of an academy. */
const BULK_TIMEOUT_MS = 300_000;

export const academyNameSchema = z.object({
  name: createTextSchema(80, 'Enter a name for the academy.'),
});

const academySchema = academyNameSchema.extend({
  directorId: idSchema,
  /** The next director, while a handover is rewriting the access lists. */
  successorId: idSchema.nullable(),
});
export type Academy = RecordOf<typeof academySchema>;
export const academiesCollection = defineCollection('academies', academySchema);

/** `inviteCodes/{code}`. The code is the id, which makes it unique. */
const inviteCodeSchema = z.object({ academyId: idSchema });
export type InviteCode = RecordOf<typeof inviteCodeSchema>;
export const inviteCodesCollection = defineCollection('inviteCodes', inviteCodeSchema);

/** `members/{userId}`. It holds a name only, because staff read it without being viewers. */
const memberSchema = z.object({
  academyId: idSchema,
  displayName: displayNameSchema,
  /** `staff` is the approved coaches and the director. A coach can list the first two categories. */
  category: z.enum(['staff', 'ungroupedPlayer', 'groupedPlayer', 'parent']),
});
export type Member = RecordOf<typeof memberSchema>;
export type MemberCategory = Member['category'];
export const membersCollection = defineCollection('members', memberSchema);

export const INITIAL_MEMBER_CATEGORIES: Record<Role, MemberCategory> = {
  player: 'ungroupedPlayer',
  parent: 'parent',
  coach: 'staff',
  director: 'staff',
};

/** `coachRequests/{userId}`: a coach who entered the code and is not a member until approved. */
const coachRequestSchema = z.object({
  academyId: idSchema,
  academyName: z.string(),
  displayName: displayNameSchema,
  email: z.string(),
  /** False after a password sign-up, which accepts any address. */
  isEmailVerified: z.boolean().default(false),
  createdAt: instantSchema,
});
export type CoachRequest = RecordOf<typeof coachRequestSchema>;
export const coachRequestsCollection = defineCollection('coachRequests', coachRequestSchema);

/** Returns the user whom access lists name as the director. */
export function getEffectiveDirectorId(academy: Academy): string {
  return academy.successorId ?? academy.directorId;
}

export const createAcademyCallable = defineCallable(
  'createAcademy',
  academyNameSchema,
  emptySchema,
);
export const renameAcademyCallable = defineCallable(
  'renameAcademy',
  academyNameSchema,
  emptySchema,
);
export const replaceInviteCodeCallable = defineCallable(
  'replaceInviteCode',
  emptySchema,
  emptySchema,
);

export const joinAcademyCallable = defineCallable(
  'joinAcademy',
  z.object({ code: inviteCodeInputSchema }),
  z.object({ academyName: z.string() }),
);

export const answerCoachRequestCallable = defineCallable(
  'answerCoachRequest',
  z.object({ coachId: idSchema, isApproved: z.boolean() }),
  emptySchema,
);

export const removeMemberCallable = defineCallable(
  'removeMember',
  z.object({ memberId: idSchema }),
  emptySchema,
  BULK_TIMEOUT_MS,
);

/** Also withdraws a coach's request, and closes an academy whose director is its last member. */
export const leaveAcademyCallable = defineCallable(
  'leaveAcademy',
  emptySchema,
  emptySchema,
  BULK_TIMEOUT_MS,
);

export const transferAcademyCallable = defineCallable(
  'transferAcademy',
  z.object({ coachId: idSchema }),
  emptySchema,
  BULK_TIMEOUT_MS,
);
