import type { Transaction } from 'firebase-admin/firestore';
import {
  applyGroupEdit,
  buildRemovalChange,
  deleteGroupCallable,
  type Group,
  type GroupChange,
  groupDetailsSchema,
  type GroupEdit,
  groupsCollection,
  isSameMembership,
  listAffectedPlayerIds,
  MAX_ACADEMY_GROUP_COUNT,
  mergeIds,
  saveGroupCallable,
  subtractIds,
} from '../../../src/domain/academy/groups';
import { type Academy, membersCollection } from '../../../src/domain/academy/membership';
import { groupAssessmentsCollection } from '../../../src/domain/groupAssessments/schemas';
import { groupPlansCollection } from '../../../src/domain/training/schemas';
import type { User } from '../../../src/domain/account/user';
import { drainQuery } from '../core/drainQuery';
import { createRefusal } from '../core/errors';
import {
  getCollectionRef,
  getDatabase,
  getDocumentRef,
  readRecord,
  readRecords,
} from '../core/firebase';
import { requireGroupStaff } from '../core/groupAccess';
import { createUserHandler, STAFF_ROLES } from '../core/handlers';
import { setAttendanceMembership } from '../staff/attendanceAccess';
import { removeFormerStaffFromVideos } from '../video/derivedFields';
import { readPlayerAccess, writeGroupChanges } from './accessLists';
import { assertIsDirector, requireAcademyStaff } from './callerChecks';
import { syncGroupPlans } from './groupPlans';
import { countAcademyRecords, readRecordsById } from './records';

/** Only a group's staff can read these, so they are unreachable once the group is deleted. */
const GROUP_SCOPED_COLLECTIONS = [groupPlansCollection, groupAssessmentsCollection];

async function buildNewGroup(academy: Academy, userId: string): Promise<Group> {
  if ((await countAcademyRecords(groupsCollection, academy.id)) >= MAX_ACADEMY_GROUP_COUNT) {
    throw createRefusal(
      'tooManyGroups',
      `An academy can have up to ${MAX_ACADEMY_GROUP_COUNT} groups.`,
    );
  }
  return {
    id: getCollectionRef(groupsCollection).doc().id,
    academyId: academy.id,
    name: '',
    coachIds: userId === academy.directorId ? [] : [userId],
    playerIds: [],
    staffIds: [],
  };
}

async function findGroupByName(
  { academyId, name }: Group,
  transaction: Transaction,
): Promise<Group | undefined> {
  const [group] = await readRecords(
    groupsCollection,
    groups => groups.where('academyId', '==', academyId).where('name', '==', name),
    transaction,
  );
  return group;
}

async function assertCoachesApproved(
  { before, after }: GroupChange,
  transaction: Transaction,
): Promise<void> {
  const addedIds = subtractIds(after.coachIds, before.coachIds);
  const coaches = (await readRecordsById(membersCollection, addedIds, transaction)).filter(
    ({ academyId, category }) => academyId === after.academyId && category === 'staff',
  );
  if (coaches.length < addedIds.length) {
    throw createRefusal('coachNotApproved', "One of these coaches isn't on the academy's staff.");
  }
}

/** Checks that the caller may add the new players, and returns the ids of their other groups. */
async function requireAvailablePlayers(
  { before, after }: GroupChange,
  userId: string,
  transaction: Transaction,
): Promise<string[]> {
  const addedIds = subtractIds(after.playerIds, before.playerIds);
  const players = (await readPlayerAccess(addedIds, transaction)).filter(
    ({ academyId }) => academyId === after.academyId,
  );
  if (players.length < addedIds.length) {
    throw createRefusal('playerNotMember', 'One of these players is no longer in the academy.');
  }
  if (players.some(({ groupIds, staffIds }) => groupIds.length > 0 && !staffIds.includes(userId))) {
    throw createRefusal(
      'playerInOtherGroup',
      "One of these players is in another coach's group. Only the director can move them.",
    );
  }
  return mergeIds(...players.map(({ groupIds }) => groupIds));
}

/** Returns the change of the edited group, followed by those of the groups that players moved from. */
async function saveGroup(
  edit: GroupEdit,
  userId: string,
  transaction: Transaction,
): Promise<GroupChange[]> {
  const academy = await requireAcademyStaff(userId, transaction);
  if (edit.addedCoachIds.length + edit.removedCoachIds.length > 0) {
    assertIsDirector(academy, userId);
  }
  const before = edit.groupId
    ? await requireGroupStaff(edit.groupId, userId, transaction)
    : await buildNewGroup(academy, userId);
  const details = groupDetailsSchema.safeParse(applyGroupEdit(before, edit));
  if (!details.success) {
    throw createRefusal('groupTooLarge', details.error.issues[0].message);
  }
  const after = { ...before, ...details.data };

  const sameNameGroup = after.name !== before.name && (await findGroupByName(after, transaction));
  if (sameNameGroup) {
    const isRepeatedCreation = !edit.groupId && isSameMembership(sameNameGroup, after);
    if (!isRepeatedCreation) {
      throw createRefusal('duplicateGroupName', 'Your academy already has a group with this name.');
    }
    return [{ before: sameNameGroup, after: sameNameGroup }];
  }

  const change = { before, after };
  await assertCoachesApproved(change, transaction);
  const otherGroupIds = await requireAvailablePlayers(change, userId, transaction);
  const sourceGroups = await readRecordsById(
    groupsCollection,
    edit.isMove ? otherGroupIds : [],
    transaction,
  );
  const changes = [
    change,
    ...sourceGroups
      .filter(({ staffIds }) => staffIds.includes(userId))
      .map(group => buildRemovalChange(group, subtractIds(after.playerIds, before.playerIds))),
  ];
  await writeGroupChanges(academy, changes, transaction);
  return changes;
}

function syncGroupRecords(change: GroupChange, user: User): Promise<unknown> {
  const { before, after } = change;
  return Promise.all([
    syncGroupPlans(change, user),
    setAttendanceMembership(after.id, subtractIds(before.playerIds, after.playerIds), false),
    setAttendanceMembership(after.id, subtractIds(after.playerIds, before.playerIds), true),
  ]);
}

export const saveGroupHandler = createUserHandler(
  saveGroupCallable,
  STAFF_ROLES,
  async (edit, user) => {
    const changes = await getDatabase().runTransaction(transaction =>
      saveGroup(edit, user.id, transaction),
    );
    await removeFormerStaffFromVideos(mergeIds(...changes.map(listAffectedPlayerIds)));
    await Promise.all(changes.map(change => syncGroupRecords(change, user)));
    return { groupId: changes[0].after.id };
  },
);

export async function deleteGroupRecords(groupId: string): Promise<void> {
  await Promise.all(
    GROUP_SCOPED_COLLECTIONS.map(collection =>
      drainQuery(getCollectionRef(collection).where('groupId', '==', groupId), (batch, reference) =>
        batch.delete(reference),
      ),
    ),
  );
}

export const deleteGroupHandler = createUserHandler(
  deleteGroupCallable,
  STAFF_ROLES,
  async ({ groupId }, user) => {
    const change = await getDatabase().runTransaction(async transaction => {
      const academy = await requireAcademyStaff(user.id, transaction);
      if (!(await readRecord(groupsCollection, groupId, transaction))) {
        return null;
      }
      const group = await requireGroupStaff(groupId, user.id, transaction);
      const removal = buildRemovalChange(group, group.playerIds);
      await writeGroupChanges(academy, [removal], transaction);
      transaction.delete(getDocumentRef(groupsCollection, groupId));
      return removal;
    });
    if (change) {
      await removeFormerStaffFromVideos(change.before.playerIds);
      await syncGroupPlans(change, user);
    }
    await deleteGroupRecords(groupId);
    return {};
  },
);
