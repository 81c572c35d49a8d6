import { createTestAcademy, createTestMember } from '../../../../dev/testing/academy';
import { createTestAccount } from '../../../../dev/testing/accounts';
import { callAs, selectProjectWithoutTriggers } from '../../../../dev/testing/calls';
import { deleteGroupCallable, groupsCollection } from '../../../../src/domain/academy/groups';
import { leaveAcademyCallable } from '../../../../src/domain/academy/membership';
import { shiftDate, toDateKey } from '../../../../src/domain/common/dates';
import { getIdSuffix } from '../../../../src/domain/common/records';
import { groupPlansCollection, sessionsCollection } from '../../../../src/domain/training/schemas';
import { savePlansCallable } from '../../../../src/domain/training/staffPlans';
import { getDocumentRef, readRecord } from '../../core/firebase';
import {
  expectConsistentAccess,
  expectRefusal,
  expectViewers,
  listIds,
  readWhere,
  saveGroup,
} from './support';

selectProjectWithoutTriggers();

test("a coach adds ungrouped players, and only the director takes another coach's", async () => {
  const { academyId, groupId, director, coach, players } = await createTestAcademy({
    playerCount: 1,
  });
  const [otherCoach, newcomer, outsider] = await Promise.all([
    createTestMember(academyId, 'coach'),
    createTestMember(academyId, 'player'),
    createTestAccount('player'),
  ]);
  const otherGroupId = await saveGroup(otherCoach, { name: 'U12', addedPlayerIds: [newcomer.id] });
  await expectViewers(newcomer, [otherCoach, director]);

  const editOtherGroup = (account, edit) => saveGroup(account, { groupId: otherGroupId, ...edit });
  const addition = { addedPlayerIds: [players[0].id] };
  await expectRefusal(editOtherGroup(otherCoach, addition), 'playerInOtherGroup');
  await expectRefusal(editOtherGroup(otherCoach, { addedCoachIds: [coach.id] }), 'notDirector');
  await expectRefusal(editOtherGroup(otherCoach, { name: 'Squad' }), 'duplicateGroupName');
  await expectRefusal(
    saveGroup(otherCoach, { groupId, addedCoachIds: [otherCoach.id] }),
    'notDirector',
  );
  await expectRefusal(
    editOtherGroup(director, { addedPlayerIds: [outsider.id] }),
    'playerNotMember',
  );
  await expectRefusal(editOtherGroup(director, { addedPlayerIds: [coach.id] }), 'playerNotMember');
  await expectRefusal(
    editOtherGroup(director, { addedCoachIds: [newcomer.id] }),
    'coachNotApproved',
  );
  await expectRefusal(
    editOtherGroup(director, {
      addedPlayerIds: Array.from({ length: 100 }, (_, index) => `p${index}`),
    }),
    'groupTooLarge',
  );

  await editOtherGroup(director, addition);
  await expectViewers(players[0], [coach, otherCoach, director]);
  await saveGroup(otherCoach, { name: 'U14', ...addition, isMove: true });
  await expectViewers(players[0], [coach, otherCoach, director]);
  await editOtherGroup(director, { ...addition, isMove: true });
  await expectViewers(players[0], [otherCoach, director]);
  await editOtherGroup(director, { addedCoachIds: [coach.id], removedCoachIds: [otherCoach.id] });
  await expectViewers(newcomer, [coach, director]);
  await expectConsistentAccess(academyId, [...players, newcomer]);
});

test("an edit keeps the group's attendance counts", async () => {
  const { groupId, coach } = await createTestAcademy({ playerCount: 0 });
  const attendanceCounts = { '2027-01-07': { present: 2, absent: 1, excused: 0 } };
  await getDocumentRef(groupsCollection, groupId).update({ attendanceCounts });
  await saveGroup(coach, { groupId, name: 'U16' });
  expect(await readRecord(groupsCollection, groupId)).toMatchObject({
    name: 'U16',
    attendanceCounts,
  });
});

test('upcoming plans follow membership of the group, and past ones stay', async () => {
  const { academyId, groupId, coach, players } = await createTestAcademy({ playerCount: 2 });
  const newcomer = await createTestMember(academyId, 'player');
  const plans = Object.entries({ past: -3, upcoming: 3 }).map(([planId, dayCount]) => ({
    planId,
    date: shiftDate(toDateKey(Date.now()), dayCount),
    type: 'court',
    startTime: null,
    durationMin: 60,
    rpe: 5,
  }));
  const listPlanIds = async player =>
    listIds(await readWhere(sessionsCollection, 'playerId', player.id)).map(getIdSuffix);
  await callAs(coach, savePlansCallable, { target: { groupId }, plans });

  await saveGroup(coach, {
    groupId,
    addedPlayerIds: [newcomer.id],
    removedPlayerIds: [players[0].id],
  });
  await callAs(players[1], leaveAcademyCallable, {});
  expect(await Promise.all([newcomer, ...players].map(listPlanIds))).toEqual([
    ['upcoming'],
    ['past'],
    ['past'],
  ]);

  await callAs(coach, deleteGroupCallable, { groupId });
  expect(await listPlanIds(newcomer)).toEqual([]);
  expect(await readWhere(groupPlansCollection, 'groupId', groupId)).toEqual([]);
  await expectViewers(newcomer, []);
  await expectConsistentAccess(academyId, [newcomer, ...players]);
});
