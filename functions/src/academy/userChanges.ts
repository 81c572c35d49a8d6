import type { Transaction } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { groupsCollection } from '../../../src/domain/academy/groups';
import { coachRequestsCollection, membersCollection } from '../../../src/domain/academy/membership';
import { parentLinksCollection } from '../../../src/domain/academy/parentLinks';
import { isStaffRole, type User, usersCollection } from '../../../src/domain/account/user';
import {
  playerDetailsSchema,
  playerSummariesCollection,
} from '../../../src/domain/players/summary';
import { getDatabase, getDocumentRef, readRecord, readRecords } from '../core/firebase';
import { recomputePlayer } from '../readiness/recomputePlayer';
import { readPlayerAccess, refreshStaffAccess, writeParentAccess } from './accessLists';
import { readUserLinks } from './records';

const READINESS_FIELDS = ['birthYear', 'timeZone'];

async function copyUserDetails(userId: string, transaction: Transaction): Promise<User | null> {
  const user = await readRecord(usersCollection, userId, transaction);
  if (!user || user.isDeleting) {
    return null;
  }
  const { role, displayName } = user;
  const links = await readUserLinks(user, transaction);
  const childIds = links
    .filter(({ status }) => status === 'active')
    .map(({ playerId }) => playerId);
  const [players, memberSnapshots] = await Promise.all([
    readPlayerAccess(role === 'player' ? [userId] : childIds, transaction),
    transaction.getAll(
      getDocumentRef(membersCollection, userId),
      getDocumentRef(coachRequestsCollection, userId),
    ),
  ]);

  for (const snapshot of memberSnapshots.filter(({ exists }) => exists)) {
    transaction.update(snapshot.ref, { displayName });
  }
  for (const { id } of links) {
    transaction.update(
      getDocumentRef(parentLinksCollection, id),
      role === 'player' ? { playerName: displayName } : { parentName: displayName },
    );
  }
  for (const player of players) {
    if (role === 'player') {
      transaction.update(
        getDocumentRef(playerSummariesCollection, userId),
        playerDetailsSchema.parse(user),
      );
    } else {
      writeParentAccess(
        player,
        { parentId: userId, parentName: displayName },
        'grant',
        transaction,
      );
    }
  }
  return user;
}

/** Copies from the stored user and not from the event, because events arrive in any order. */
async function propagateUserChange(
  userId: string,
  changedFields: readonly string[],
  changedAtMs: number,
): Promise<void> {
  const user = await getDatabase().runTransaction(transaction =>
    copyUserDetails(userId, transaction),
  );
  if (user && isStaffRole(user.role) && changedFields.includes('displayName')) {
    await refreshStaffAccess(
      await readRecords(groupsCollection, groups =>
        groups.where('staffIds', 'array-contains', userId),
      ),
    );
  }
  if (user?.role === 'player' && READINESS_FIELDS.some(field => changedFields.includes(field))) {
    await recomputePlayer(userId, undefined, { changedAtMs });
  }
}

export const userUpdated = onDocumentUpdated(
  { document: `${usersCollection.name}/{userId}`, retry: true },
  async ({ data, time }) => {
    const changedFields = Object.keys(playerDetailsSchema.shape).filter(
      field => data?.before.get(field) !== data?.after.get(field),
    );
    if (data && changedFields.length > 0) {
      await propagateUserChange(data.after.id, changedFields, Date.parse(time));
    }
  },
);
