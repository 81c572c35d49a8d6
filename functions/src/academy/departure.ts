import type { Transaction } from 'firebase-admin/firestore';
import {
  buildRemovalChange,
  type Group,
  groupsCollection,
  mergeIds,
} from '../../../src/domain/academy/groups';
import {
  academiesCollection,
  type Academy,
  coachRequestsCollection,
  inviteCodesCollection,
  leaveAcademyCallable,
  membersCollection,
  removeMemberCallable,
} from '../../../src/domain/academy/membership';
import { type User, usersCollection } from '../../../src/domain/account/user';
import { toZonedDateKey } from '../../../src/domain/common/dates';
import { replaceStaff } from '../../../src/domain/players/access';
import { playerSummariesCollection } from '../../../src/domain/players/summary';
import { createRefusal } from '../core/errors';
import { getDatabase, getDocumentRef, readRecord, readRecords } from '../core/firebase';
import { ALL_ROLES, createUserHandler } from '../core/handlers';
import { hideAllAttendance } from '../staff/attendanceAccess';
import { removeFormerStaffFromVideos } from '../video/derivedFields';
import { readPlayerAccess, writeGroup, writeGroupChanges } from './accessLists';
import { assertIsDirector } from './callerChecks';
import { syncClaims } from './claims';
import { deleteUpcomingPlans } from './groupPlans';
import { deleteGroupRecords } from './groups';
import { readAcademyRecords, readMembership, readRecordsById } from './records';
import { PLAYERS_PER_TRANSACTION } from './transactionSize';

export async function assertCanDepart(
  academy: Academy,
  userId: string,
  transaction?: Transaction,
): Promise<void> {
  if (userId === academy.successorId) {
    throw createRefusal(
      'handoverInProgress',
      'The academy is being handed over. That has to finish first.',
    );
  }
  if (userId === academy.directorId) {
    const members = await readRecords(
      membersCollection,
      records => records.where('academyId', '==', academy.id).limit(2),
      transaction,
    );
    if (members.length > 1) {
      throw createRefusal(
        'handoverRequired',
        'Hand the academy to an approved coach first, or remove its other members. Both are in Profile, under Members.',
      );
    }
  }
}

/** Returns the leading groups that fit in one transaction. */
function selectGroupBatch(groups: readonly Group[]): Group[] {
  let playerCount = 0;
  return groups.filter(({ playerIds }, index) => {
    playerCount += playerIds.length;
    return index === 0 || playerCount <= PLAYERS_PER_TRANSACTION;
  });
}

interface RemovalStep {
  /** False while a coach still has groups. */
  isComplete: boolean;
  /** The players whose staff changed. */
  playerIds?: string[];
  deletedGroups?: Group[];
}

async function removeCoachFromGroups(
  academy: Academy,
  coachId: string,
  transaction: Transaction,
): Promise<RemovalStep> {
  const groups = await readRecords(
    groupsCollection,
    records => records.where('coachIds', 'array-contains', coachId),
    transaction,
  );
  const changes = selectGroupBatch(groups).map(group => buildRemovalChange(group, [coachId]));
  await writeGroupChanges(academy, changes, transaction);
  return {
    isComplete: changes.length === groups.length,
    playerIds: mergeIds(...changes.map(({ before }) => before.playerIds)),
  };
}

async function removePlayerFromGroups(
  academy: Academy,
  playerId: string,
  transaction: Transaction,
): Promise<void> {
  for (const player of await readPlayerAccess([playerId], transaction)) {
    for (const group of await readRecordsById(groupsCollection, player.groupIds, transaction)) {
      writeGroup(academy, buildRemovalChange(group, [playerId]).after, transaction);
    }
    transaction.update(getDocumentRef(playerSummariesCollection, playerId), {
      academyId: null,
      groupIds: [],
      ...replaceStaff(player, []),
    });
  }
}

/** Deletes an academy that has no member but its director, and returns its empty groups. */
async function deleteAcademy(academyId: string, transaction: Transaction): Promise<Group[]> {
  const [groups, codes, requests] = await Promise.all([
    readAcademyRecords(groupsCollection, academyId, transaction),
    readAcademyRecords(inviteCodesCollection, academyId, transaction),
    readAcademyRecords(coachRequestsCollection, academyId, transaction),
  ]);
  [
    getDocumentRef(academiesCollection, academyId),
    ...groups.map(({ id }) => getDocumentRef(groupsCollection, id)),
    ...codes.map(({ id }) => getDocumentRef(inviteCodesCollection, id)),
    ...requests.map(({ id }) => getDocumentRef(coachRequestsCollection, id)),
  ].forEach(reference => transaction.delete(reference));
  return groups;
}

async function runRemovalStep(
  memberId: string,
  callerId: string,
  transaction: Transaction,
): Promise<RemovalStep> {
  const membership = await readMembership(memberId, transaction);
  if (!membership) {
    if (memberId === callerId) {
      transaction.delete(getDocumentRef(coachRequestsCollection, memberId));
    }
    return { isComplete: true };
  }
  const { academy, category } = membership;
  if (memberId !== callerId) {
    assertIsDirector(academy, callerId);
  }
  await assertCanDepart(academy, memberId, transaction);

  let step: RemovalStep = { isComplete: true };
  if (memberId === academy.directorId) {
    step.deletedGroups = await deleteAcademy(academy.id, transaction);
  } else if (category === 'staff') {
    step = await removeCoachFromGroups(academy, memberId, transaction);
  } else if (category !== 'parent') {
    await removePlayerFromGroups(academy, memberId, transaction);
    step.playerIds = [memberId];
  }
  if (step.isComplete) {
    transaction.delete(getDocumentRef(membersCollection, memberId));
    transaction.update(getDocumentRef(usersCollection, memberId), { academyId: null });
  }
  return step;
}

/**
 * A coach of many players leaves their groups over several transactions. The membership goes in
 * the last one, so an interrupted removal leaves a consistent member who can be removed again.
 */
export async function removeMembership(memberId: string, caller: User): Promise<void> {
  let step: RemovalStep;
  do {
    step = await getDatabase().runTransaction(transaction =>
      runRemovalStep(memberId, caller.id, transaction),
    );
    await removeFormerStaffFromVideos(step.playerIds ?? []);
  } while (!step.isComplete);
  await Promise.all((step.deletedGroups ?? []).map(({ id }) => deleteGroupRecords(id)));

  const user = await readRecord(usersCollection, memberId);
  if (user?.role === 'player' && !user.academyId) {
    await hideAllAttendance(memberId);
    await deleteUpcomingPlans(memberId, toZonedDateKey(Date.now(), user.timeZone));
  }
  await syncClaims(memberId);
}

export const leaveAcademyHandler = createUserHandler(
  leaveAcademyCallable,
  ALL_ROLES,
  async (_, user) => {
    await removeMembership(user.id, user);
    return {};
  },
);

export const removeMemberHandler = createUserHandler(
  removeMemberCallable,
  ['director'],
  async ({ memberId }, user) => {
    await removeMembership(memberId, user);
    return {};
  },
);
