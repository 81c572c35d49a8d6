import { randomBytes } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { getDocumentRef } from '../../functions/src/core/firebase';
import {
  isStaffRole,
  type Role,
  ROLE_LABELS,
  type UserFields,
} from '../../src/domain/account/user';
import { playerSummariesCollection } from '../../src/domain/players/summary';
import { createOnboardedAccount } from '../seed/documents';
import { getDemoEmail } from '../seed/people';

export interface TestAccount {
  id: string;
  email: string;
  role: Role;
  displayName: string;
}

export function generateTestId(prefix: string): string {
  return prefix + randomBytes(8).toString('hex');
}

/** Creates an onboarded account with a unique id, so that tests share one backend without cleanup. */
export async function createTestAccount(
  role: Role,
  fields: Partial<UserFields> = {},
): Promise<TestAccount> {
  const id = generateTestId(role);
  const displayName = fields.displayName ?? `Sam ${ROLE_LABELS[role]}`;
  const playerFields = role === 'player' && {
    birthYear: new Date().getFullYear() - 15,
    handedness: 'right' as const,
  };
  await createOnboardedAccount(id, { role, displayName, ...playerFields, ...fields });
  return { id, email: getDemoEmail(id), role, displayName };
}

/** Adds `viewer` to the player's access lists directly, without an academy or a parent link. */
export async function grantPlayerAccess(
  player: TestAccount,
  { id, displayName, role }: TestAccount,
): Promise<void> {
  await getDocumentRef(playerSummariesCollection, player.id).update({
    viewerIds: FieldValue.arrayUnion(id),
    viewers: FieldValue.arrayUnion({ id, displayName, role }),
    ...(isStaffRole(role) && { staffIds: FieldValue.arrayUnion(id) }),
  });
}
