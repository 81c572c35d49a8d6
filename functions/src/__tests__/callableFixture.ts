import { buildDocument, writeDocuments } from '../../../dev/seed/documents';
import { createTestAcademy, createTestMember, linkTestParent } from '../../../dev/testing/academy';
import { createTestAccount } from '../../../dev/testing/accounts';
import { callAs } from '../../../dev/testing/calls';
import { storeReadyVideo } from '../../../dev/testing/videos';
import {
  computeAreaScores,
  parentAssessmentsCollection,
} from '../../../src/domain/assistant/parentAssessment';
import { toDateKey } from '../../../src/domain/common/dates';
import { injuryAlertsCollection } from '../../../src/domain/injuries/schemas';
import { requestLink, saveGroup } from '../academy/__tests__/support';

const callByName = (account, name, input) => callAs(account, { name }, input);

/** Creates the actors of the rules tables. Those who lost access lose it through the callables. */
export async function createCallableFixture() {
  const [academy, otherAcademy] = await Promise.all(
    [2, 0].map(playerCount => createTestAcademy({ playerCount })),
  );
  const {
    academyId,
    groupId,
    director,
    coach,
    players: [player, teammate],
  } = academy;
  const [otherCoach, removedCoach, unapprovedCoach, parent, pendingParent, formerParent] =
    await Promise.all([
      ...['coach', 'coach'].map(role => createTestMember(academyId, role)),
      ...['coach', 'parent', 'parent', 'parent'].map(role => createTestAccount(role)),
    ]);
  await saveGroup(otherCoach, { name: 'Other group' });
  await saveGroup(director, { groupId, addedCoachIds: [removedCoach.id] });
  await callByName(director, 'removeMember', { memberId: removedCoach.id });
  await callByName(unapprovedCoach, 'joinAcademy', { code: academy.inviteCode });
  await linkTestParent(player, parent);
  await linkTestParent(player, formerParent);
  await callByName(player, 'endParentLink', { playerId: player.id, parentId: formerParent.id });
  await requestLink(player, pendingParent);

  const date = toDateKey(Date.now());
  const answers = Array(12).fill(3);
  const fixture = {
    ...academy,
    date,
    playerId: player.id,
    actors: {
      signedOut: null,
      player,
      teammate,
      parent,
      pendingParent,
      formerParent,
      coach,
      otherCoach,
      unapprovedCoach,
      removedCoach,
      director,
      otherDirector: otherAcademy.director,
    },
    linkCode: (await callByName(teammate, 'createLinkCode', {})).code,
    video: await storeReadyVideo({ playerId: player.id, ownerId: coach.id, status: 'uploading' }),
    injuryId: `${player.id}_injury`,
    parentAssessmentId: `${parent.id}_assessment`,
    plan: { planId: 'plan', date, type: 'court', startTime: '16:00', durationMin: 60, rpe: 5 },
    groupAssessment: {
      id: `${groupId}_first`,
      groupId,
      template: 'technique',
      date,
      scores: { [player.id]: { serve: 7 } },
      updatedAt: 1,
    },
  };
  await callByName(coach, 'savePlans', { target: { groupId }, plans: [fixture.plan] });
  await callByName(coach, 'saveGroupAssessment', fixture.groupAssessment);
  const times = { createdAt: 1, updatedAt: 1 };
  await writeDocuments([
    buildDocument(injuryAlertsCollection, fixture.injuryId, {
      ...times,
      playerId: player.id,
      raisedBy: player.id,
      date,
      bodyArea: 'Wrist',
      severity: 'medium',
      note: '',
      status: 'open',
    }),
    buildDocument(parentAssessmentsCollection, fixture.parentAssessmentId, {
      ...times,
      parentId: parent.id,
      answers,
      areaScores: computeAreaScores(answers),
      guidance: null,
    }),
  ]);
  return fixture;
}
