import { createTestAcademy, linkTestParent } from '../../../../dev/testing/academy';
import { createTestAccount } from '../../../../dev/testing/accounts';
import { callAs, selectProjectWithoutTriggers } from '../../../../dev/testing/calls';
import { storeReadyVideo } from '../../../../dev/testing/videos';
import { deleteGroupCallable, groupsCollection } from '../../../../src/domain/academy/groups';
import {
  academiesCollection,
  answerCoachRequestCallable,
  coachRequestsCollection,
  createAcademyCallable,
  inviteCodesCollection,
  joinAcademyCallable,
  leaveAcademyCallable,
  membersCollection,
  removeMemberCallable,
  renameAcademyCallable,
  replaceInviteCodeCallable,
  transferAcademyCallable,
} from '../../../../src/domain/academy/membership';
import {
  linkCodesCollection,
  parentLinksCollection,
} from '../../../../src/domain/academy/parentLinks';
import { videosCollection } from '../../../../src/domain/video/schemas';
import { getAdminAuth, readRecord } from '../../core/firebase';
import { assertCanLeaveAcademy, removeUserRelationships } from '../userDeletion';
import {
  expectConsistentAccess,
  expectRefusal,
  expectViewers,
  readClaims,
  readUser,
  readWhere,
  requestLink,
  saveGroup,
} from './support';

selectProjectWithoutTriggers();

async function readInviteCode(academyId) {
  const codes = await readWhere(inviteCodesCollection, 'academyId', academyId);
  expect(codes).toHaveLength(1);
  return codes[0].id;
}

test('a player joins at once and a coach only when approved', async () => {
  const [director, coach, player] = await Promise.all(
    ['director', 'coach', 'player'].map(role => createTestAccount(role)),
  );
  await callAs(director, createAcademyCallable, { name: ' Riverside ' });
  await expectRefusal(callAs(director, createAcademyCallable, { name: 'Second' }), 'alreadyMember');
  const { academyId } = await readUser(director);
  const code = ` ${(await readInviteCode(academyId)).toLowerCase()} `;

  expect(await callAs(player, joinAcademyCallable, { code })).toEqual({ academyName: 'Riverside' });
  expect(await readClaims(player)).toEqual({ role: 'player', academyId, parentIds: [] });
  await expectViewers(player, []);

  const answerRequest = isApproved =>
    callAs(director, answerCoachRequestCallable, { coachId: coach.id, isApproved });
  await getAdminAuth().updateUser(coach.id, { emailVerified: false });
  await callAs(coach, joinAcademyCallable, { code });
  await callAs(director, renameAcademyCallable, { name: 'Lakeside' });
  expect(await readRecord(coachRequestsCollection, coach.id)).toMatchObject({
    academyName: 'Lakeside',
    email: coach.email,
    isEmailVerified: false,
  });
  expect(await readClaims(coach)).toEqual({ role: 'coach', academyId: null });
  await answerRequest(false);
  await expectRefusal(answerRequest(true), 'noCoachRequest');

  await callAs(coach, joinAcademyCallable, { code });
  await answerRequest(true);
  expect(await readClaims(coach)).toEqual({ role: 'coach', academyId });
  await expectConsistentAccess(academyId, [player]);
});

test('a replaced code stops working, and five wrong guesses block the right one', async () => {
  const { academyId, director, inviteCode } = await createTestAcademy({ playerCount: 0 });
  const [guesser, player] = await Promise.all([
    createTestAccount('player'),
    createTestAccount('player'),
  ]);
  await callAs(director, replaceInviteCodeCallable, {});
  for (let index = 0; index < 5; index += 1) {
    await expectRefusal(callAs(guesser, joinAcademyCallable, { code: inviteCode }), 'wrongCode');
  }
  const code = await readInviteCode(academyId);
  await expectRefusal(callAs(guesser, joinAcademyCallable, { code }), 'rateLimited');
  await callAs(player, joinAcademyCallable, { code });

  const otherAcademy = await createTestAcademy({ playerCount: 0 });
  await expectRefusal(
    callAs(player, joinAcademyCallable, { code: otherAcademy.inviteCode }),
    'alreadyMember',
  );
});

test('removal and leaving end staff access, and a parent link outlasts both', async () => {
  const { academyId, director, coach, players } = await createTestAcademy({ playerCount: 2 });
  const parent = await createTestAccount('parent');
  await linkTestParent(players[0], parent);

  await callAs(director, removeMemberCallable, { memberId: coach.id });
  await expectViewers(players[0], [parent, director]);
  expect(await readClaims(coach)).toEqual({ role: 'coach', academyId: null });
  await callAs(players[0], leaveAcademyCallable, {});
  await expectViewers(players[0], [parent]);
  await callAs(director, removeMemberCallable, { memberId: players[1].id });
  await expectViewers(players[1], []);
  await expectConsistentAccess(academyId, players);
});

test('a director leaves only after a handover to an approved coach', async () => {
  const { academyId, director, coach, players, inviteCode } = await createTestAcademy({
    playerCount: 1,
  });
  const applicant = await createTestAccount('coach');
  await callAs(applicant, joinAcademyCallable, { code: inviteCode });
  await expectRefusal(callAs(director, leaveAcademyCallable, {}), 'handoverRequired');
  await expectRefusal(
    callAs(director, removeMemberCallable, { memberId: director.id }),
    'handoverRequired',
  );
  await expectRefusal(assertCanLeaveAcademy(await readUser(director)), 'handoverRequired');
  for (const { id } of [applicant, players[0], director]) {
    await expectRefusal(
      callAs(director, transferAcademyCallable, { coachId: id }),
      'coachNotApproved',
    );
  }

  await callAs(director, transferAcademyCallable, { coachId: coach.id });
  await expectViewers(players[0], [coach]);
  expect(await readClaims(coach)).toEqual({ role: 'director', academyId });
  expect(await readClaims(director)).toEqual({ role: 'coach', academyId });
  await callAs(director, leaveAcademyCallable, {});
  await expectConsistentAccess(academyId, players);
});

test.each([
  [
    'a removal',
    ['director'],
    ({ director, coach }) => callAs(director, removeMemberCallable, { memberId: coach.id }),
  ],
  [
    'a group edit',
    ['director'],
    ({ director, coach, groupId }) => saveGroup(director, { groupId, removedCoachIds: [coach.id] }),
  ],
  [
    'a handover',
    ['coach'],
    ({ director, coach }) => callAs(director, transferAcademyCallable, { coachId: coach.id }),
  ],
  ['a group deletion', [], ({ coach, groupId }) => callAs(coach, deleteGroupCallable, { groupId })],
  ['leaving', [], ({ players }) => callAs(players[0], leaveAcademyCallable, {})],
])('%s updates the staff of videos without a trigger', async (_, expectedRoles, changeAccess) => {
  const academy = await createTestAcademy({ playerCount: 1 });
  const video = await storeReadyVideo({
    playerId: academy.players[0].id,
    staffIds: [academy.coach.id, academy.director.id],
  });
  await changeAccess(academy);
  expect((await readRecord(videosCollection, video.id)).staffIds).toEqual(
    expectedRoles.map(role => academy[role].id),
  );
});

test('the last member closes the academy', async () => {
  const { academyId, director, coach, inviteCode } = await createTestAcademy({ playerCount: 0 });
  await callAs(coach, leaveAcademyCallable, {});
  await callAs(coach, joinAcademyCallable, { code: inviteCode });
  await callAs(director, leaveAcademyCallable, {});
  expect(await readRecord(academiesCollection, academyId)).toBeNull();
  for (const collection of [
    groupsCollection,
    membersCollection,
    inviteCodesCollection,
    coachRequestsCollection,
  ]) {
    expect(await readWhere(collection, 'academyId', academyId)).toEqual([]);
  }
  await expectRefusal(saveGroup(director, { name: 'U12' }), 'notAcademyStaff');
});

test("removing a player's relationships leaves no id behind and can be repeated", async () => {
  const { academyId, players } = await createTestAcademy({ playerCount: 1 });
  const [parent, pendingParent] = await Promise.all([
    createTestAccount('parent'),
    createTestAccount('parent'),
  ]);
  await linkTestParent(players[0], parent);
  await requestLink(players[0], pendingParent);
  const user = await readUser(players[0]);
  await removeUserRelationships(user);
  await removeUserRelationships(user);

  expect(await readWhere(parentLinksCollection, 'playerId', user.id)).toEqual([]);
  expect(await readWhere(linkCodesCollection, 'playerId', user.id)).toEqual([]);
  expect(await readClaims(parent)).toMatchObject({ childIds: [] });
  await expectViewers(players[0], []);
  await expectConsistentAccess(academyId, players);
});
