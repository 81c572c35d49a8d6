import { getAdminAuth, getDatabase } from '../../functions/src/core/firebase';
import { buildNewUser, type UserFields, usersCollection } from '../../src/domain/account/user';
import type { Collection } from '../../src/domain/common/records';
import { buildInitialSummary, playerSummariesCollection } from '../../src/domain/players/summary';
import { DEMO_PASSWORD, getLoopbackUrl } from '../config';
import { applyEmulatorEnvironment, getStackPorts } from '../stack/environment';
import { getDemoEmail } from './people';

applyEmulatorEnvironment();

const BATCH_SIZE = 500;

export interface SeedDocument {
  path: string;
  fields: object;
}

export function buildDocument<Fields>(
  collection: Collection<Fields>,
  id: string,
  fields: NoInfer<Fields>,
): SeedDocument {
  return { path: `${collection.name}/${id}`, fields: collection.schema.parse(fields) as object };
}

export async function writeDocuments(documents: SeedDocument[]): Promise<void> {
  const database = getDatabase();
  for (let offset = 0; offset < documents.length; offset += BATCH_SIZE) {
    const batch = database.batch();
    documents
      .slice(offset, offset + BATCH_SIZE)
      .forEach(({ path, fields }) => batch.set(database.doc(path), fields));
    await batch.commit();
  }
}

/** Disables triggers for the whole emulator, so it must not run beside other tests. */
export async function runWithoutTriggers(runTask: () => Promise<unknown>): Promise<void> {
  const hubUrl = `${getLoopbackUrl(getStackPorts().hub)}/functions`;
  await fetch(`${hubUrl}/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    await runTask();
  } finally {
    await fetch(`${hubUrl}/enableBackgroundTriggers`, { method: 'PUT' });
  }
}

export type AccountFields = Pick<UserFields, 'role' | 'displayName'> & Partial<UserFields>;

/** Builds the user document of an onboarded account and, for a player, the initial summary. */
export function buildAccountDocuments(userId: string, fields: AccountFields): SeedDocument[] {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const user = buildNewUser({ timeZone, onboardingStep: 'done', ...fields }, Date.now());
  return [
    buildDocument(usersCollection, userId, user),
    ...(user.role === 'player'
      ? [buildDocument(playerSummariesCollection, userId, buildInitialSummary(userId, user))]
      : []),
  ];
}

export async function createOnboardedAccount(userId: string, fields: AccountFields): Promise<void> {
  await getAdminAuth().createUser({
    uid: userId,
    email: getDemoEmail(userId),
    password: DEMO_PASSWORD,
    emailVerified: true,
  });
  await writeDocuments(buildAccountDocuments(userId, fields));
}
