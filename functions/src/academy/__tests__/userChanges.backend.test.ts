import { createTestAcademy, linkTestParent } from '../../../../dev/testing/academy';
import { createTestAccount } from '../../../../dev/testing/accounts';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { membersCollection } from '../../../../src/domain/academy/membership';
import { parentLinksCollection } from '../../../../src/domain/academy/parentLinks';
import { usersCollection } from '../../../../src/domain/account/user';
import { playerSummariesCollection } from '../../../../src/domain/players/summary';
import { getDocumentRef, readRecord } from '../../core/firebase';
import { readSummary, readWhere } from './support';

test('edited details reach the summary, the viewer list, the member and the link', async () => {
  const { coach, players } = await createTestAcademy({ playerCount: 1 });
  const [player] = players;
  const parent = await createTestAccount('parent');
  await linkTestParent(player, parent);
  // Only a recompute removes this entry, which has no source record.
  await getDocumentRef(playerSummariesCollection, player.id).update({
    keyCompetitions: [{ id: 'stale', name: 'Cup', startDate: '2027-01-01', endDate: null }],
  });
  const updateUser = async (account, changes, expectedSummary) => {
    await getDocumentRef(usersCollection, account.id).update(changes);
    await waitUntil(async () => expect(await readSummary(player)).toMatchObject(expectedSummary));
  };

  const details = { displayName: 'Ana Silva', rating: 6.5, timeZone: 'Asia/Tokyo' };
  await updateUser(player, details, details);
  await waitUntil(async () => expect((await readSummary(player)).keyCompetitions).toEqual([]));
  for (const { id, role } of [coach, parent]) {
    const displayName = `Renamed ${role}`;
    await updateUser(
      { id },
      { displayName },
      { viewers: expect.arrayContaining([{ id, role, displayName }]) },
    );
  }
  expect((await readSummary(player)).viewers).toHaveLength(3);
  expect(await readRecord(membersCollection, player.id)).toMatchObject({
    displayName: 'Ana Silva',
  });
  expect(await readWhere(parentLinksCollection, 'playerId', player.id)).toMatchObject([
    { playerName: 'Ana Silva', parentName: 'Renamed parent' },
  ]);
});
