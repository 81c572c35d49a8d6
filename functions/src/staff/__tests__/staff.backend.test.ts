import { FieldValue } from 'firebase-admin/firestore';
import { buildDocument, writeDocuments } from '../../../../dev/seed/documents';
import { createTestAcademy } from '../../../../dev/testing/academy';
import { createTestAccount } from '../../../../dev/testing/accounts';
import { callAs, selectProjectWithoutTriggers } from '../../../../dev/testing/calls';
import { shiftDate, toDateKey } from '../../../../src/domain/common/dates';
import { injuryAlertsCollection } from '../../../../src/domain/injuries/schemas';
import { getDatabase } from '../../core/firebase';
import { removeUserFromStaffRecords } from '../userDeletion';

selectProjectWithoutTriggers();

const date = toDateKey(Date.now());
const REFUSAL = { code: 'permission-denied' };

const createCaller = account => (name, input) => callAs(account, { name }, input);

async function createFixture(playerCount) {
  const academy = await createTestAcademy({ playerCount });
  return {
    ...academy,
    playerIds: academy.players.map(({ id }) => id),
    callAsCoach: createCaller(academy.coach),
    callAsDirector: createCaller(academy.director),
  };
}

const readFields = async path => (await getDatabase().doc(path).get()).data();
const listPlayerFields = async (collectionName, playerId) =>
  (await getDatabase().collection(collectionName).where('playerId', '==', playerId).get()).docs.map(
    snapshot => snapshot.data(),
  );
const removeFromGroup = (groupId, playerId) =>
  getDatabase()
    .doc(`groups/${groupId}`)
    .update({ playerIds: FieldValue.arrayRemove(playerId) });

const buildMark = (playerId, explicitStatus, markedAt) => ({
  playerId,
  explicitStatus,
  markedAt,
  allPresentAt: 0,
});
const buildAssessment = (groupId, suffix, scores, updatedAt) => ({
  id: `${groupId}_${suffix}`,
  groupId,
  template: 'technique',
  date,
  scores,
  updatedAt,
});

async function createAlert(playerId, raisedBy) {
  const id = `${playerId}_alert`;
  const fields = { bodyArea: 'Knee', severity: 'high', note: '', status: 'open', createdAt: 1 };
  await writeDocuments([
    buildDocument(injuryAlertsCollection, id, {
      ...fields,
      playerId,
      raisedBy,
      date,
      updatedAt: 1,
    }),
  ]);
  return { id, playerId };
}

test.concurrent(
  'concurrent and repeated attendance merges per player and skips a player who left',
  async () => {
    const { groupId, playerIds, callAsCoach, callAsDirector } = await createFixture(3);
    const [ana, ben, cleo] = playerIds;
    await removeFromGroup(groupId, cleo);
    const allPresent = playerIds.map(id => ({ ...buildMark(id, null, 0), allPresentAt: 30 }));
    await Promise.all([
      callAsDirector('saveAttendance', { groupId, date, marks: [buildMark(ana, 'absent', 20)] }),
      callAsCoach('saveAttendance', { groupId, date, marks: allPresent }),
    ]);
    const marks = [...allPresent, buildMark(ana, 'excused', 10)];
    await callAsCoach('saveAttendance', { groupId, date, marks });

    expect(await listPlayerFields('attendance', ana)).toMatchObject([{ status: 'absent' }]);
    expect(await listPlayerFields('attendance', ben)).toMatchObject([{ status: 'present' }]);
    expect(await listPlayerFields('attendance', cleo)).toEqual([]);
    expect((await readFields(`groups/${groupId}`)).attendanceCounts).toEqual({
      [date]: { present: 1, absent: 1, excused: 0 },
    });
    await expect(
      callAsCoach('saveAttendance', { groupId, date: shiftDate(date, 4), marks }),
    ).rejects.toMatchObject({ details: { reason: 'futureDate' } });
  },
);

test.concurrent(
  "a group's staff can read a player's marks only while the player is in it",
  async () => {
    const { groupId, playerIds, callAsCoach, callAsDirector } = await createFixture(1);
    const [playerId] = playerIds;
    const expectMembership = async isInGroup =>
      expect(await listPlayerFields('attendance', playerId)).toMatchObject([
        { status: 'absent', isInGroup },
      ]);
    const editGroup = changes =>
      callAsDirector('saveGroup', {
        groupId,
        name: null,
        addedCoachIds: [],
        removedCoachIds: [],
        addedPlayerIds: [],
        removedPlayerIds: [],
        isMove: false,
        ...changes,
      });
    await callAsCoach('saveAttendance', {
      groupId,
      date,
      marks: [buildMark(playerId, 'absent', 1)],
    });
    await editGroup({ removedPlayerIds: playerIds });
    await expectMembership(false);
    await editGroup({ addedPlayerIds: playerIds });
    await expectMembership(true);
    await callAsDirector('removeMember', { memberId: playerId });
    await expectMembership(false);
  },
);

test.concurrent(
  'only its coach changes an assessment, and the player copies follow each change',
  async () => {
    const { groupId, playerIds, callAsCoach, callAsDirector } = await createFixture(3);
    const [ana, ben, cleo] = playerIds;
    const firstScores = Object.fromEntries(playerIds.map(id => [id, { serve: 4 }]));
    const original = buildAssessment(groupId, 'a', firstScores, 1);
    const edit = buildAssessment(groupId, 'a', { [ana]: { serve: 9 }, [cleo]: { serve: 9 } }, 2);
    await callAsCoach('saveGroupAssessment', original);
    await removeFromGroup(groupId, cleo);
    await expect(callAsDirector('saveGroupAssessment', edit)).rejects.toMatchObject(REFUSAL);
    await expect(callAsDirector('deleteGroupAssessment', edit)).rejects.toMatchObject(REFUSAL);
    await callAsCoach('saveGroupAssessment', edit);
    await callAsCoach('saveGroupAssessment', original);

    expect((await readFields(`groupAssessments/${edit.id}`)).scores).toEqual({
      [ana]: { serve: 9 },
      [cleo]: { serve: 4 },
    });
    expect(await listPlayerFields('playerAssessments', ana)).toMatchObject([
      { scores: { serve: 9 } },
    ]);
    expect(await listPlayerFields('playerAssessments', ben)).toEqual([]);

    await callAsCoach('deleteGroupAssessment', edit);
    await callAsCoach('deleteGroupAssessment', edit);
    expect(await readFields(`groupAssessments/${edit.id}`)).toBeUndefined();
    expect(await listPlayerFields('playerAssessments', cleo)).toEqual([]);
  },
);

test.concurrent(
  'staff change the status of an injury, and a player does so only without staff',
  async () => {
    const { players, callAsCoach } = await createFixture(1);
    const soloPlayer = await createTestAccount('player');
    const [alert, soloAlert] = await Promise.all(
      [players[0], soloPlayer].map(({ id }) => createAlert(id, id)),
    );
    const [callAsPlayer, callAsSoloPlayer] = [players[0], soloPlayer].map(createCaller);
    const setStatus = (call, target, status, updatedAt) =>
      call('setInjuryStatus', { ...target, status, updatedAt });

    await expect(setStatus(callAsPlayer, alert, 'resolved', 9)).rejects.toMatchObject(REFUSAL);
    await expect(setStatus(callAsCoach, soloAlert, 'resolved', 9)).rejects.toMatchObject(REFUSAL);
    await setStatus(callAsCoach, alert, 'monitoring', 5);
    await setStatus(callAsCoach, alert, 'resolved', 4);
    await setStatus(callAsSoloPlayer, { ...soloAlert, id: alert.id }, 'resolved', 9);
    await setStatus(callAsSoloPlayer, soloAlert, 'resolved', 9);

    expect((await readFields(`injuryAlerts/${alert.id}`)).status).toBe('monitoring');
    expect((await readFields(`injuryAlerts/${soloAlert.id}`)).status).toBe('resolved');
  },
);

test.concurrent(
  "deletion removes a player's records and keeps a coach's without their id",
  async () => {
    const { groupId, playerIds, coach, players, callAsCoach } = await createFixture(2);
    const [ana, ben] = playerIds;
    const scores = { [ana]: { serve: 4 }, [ben]: { serve: 5 } };
    await callAsCoach('saveAttendance', { groupId, date, marks: [buildMark(ana, 'absent', 1)] });
    for (const suffix of ['a', 'b']) {
      await callAsCoach('saveGroupAssessment', buildAssessment(groupId, suffix, scores, 1));
    }
    // Deleting a group deletes its assessments and keeps the players' copies.
    await getDatabase().doc(`groupAssessments/${groupId}_b`).delete();
    await Promise.all([ana, ben].map(playerId => createAlert(playerId, coach.id)));

    for (const user of [players[0], coach]) {
      await Promise.all([user, user].map(removeUserFromStaffRecords));
    }

    for (const collectionName of ['attendance', 'playerAssessments', 'injuryAlerts']) {
      expect(await listPlayerFields(collectionName, ana)).toEqual([]);
    }
    const assessment = await readFields(`groupAssessments/${groupId}_a`);
    expect([assessment.coachId, assessment.scores]).toEqual([null, { [ben]: { serve: 5 } }]);
    expect(await listPlayerFields('injuryAlerts', ben)).toMatchObject([{ raisedBy: null }]);
  },
);
