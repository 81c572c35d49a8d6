import { createTestAccount } from '../../../../dev/testing/accounts';
import { callAs, selectProjectWithoutTriggers } from '../../../../dev/testing/calls';
import {
  acceptParentLinkCallable,
  createLinkCodeCallable,
  endParentLinkCallable,
  linkCodesCollection,
  requestParentLinkCallable,
} from '../../../../src/domain/academy/parentLinks';
import { getDocumentRef } from '../../core/firebase';
import {
  expectRefusal,
  expectViewers,
  listIds,
  readClaims,
  readSummary,
  requestLink,
} from './support';

selectProjectWithoutTriggers();

const createAccounts = (...roles) => Promise.all(roles.map(role => createTestAccount(role)));
const acceptLink = (player, parent) =>
  callAs(player, acceptParentLinkCallable, { parentId: parent.id });
const endLink = (caller, player, parent) =>
  callAs(caller, endParentLinkCallable, { playerId: player.id, parentId: parent.id });

test('a link needs no academy, starts when the player accepts, and either side ends it', async () => {
  const [player, sibling, mother, father] = await createAccounts(
    'player',
    'player',
    'parent',
    'parent',
  );
  await expectRefusal(acceptLink(player, mother), 'noLinkRequest');
  const pairs = [
    [player, mother],
    [player, father],
    [sibling, mother],
  ];
  for (const pair of pairs) {
    await requestLink(...pair);
  }
  await expectViewers(player, []);
  for (const pair of pairs) {
    await acceptLink(...pair);
  }
  await expectViewers(player, [mother, father]);
  expect((await readSummary(player)).staffIds).toEqual([]);
  expect((await readClaims(mother)).childIds).toEqual(listIds([player, sibling]));

  await endLink(player, player, father);
  await endLink(mother, sibling, mother);
  await expectViewers(player, [mother]);
  await expectViewers(sibling, []);
  expect((await readClaims(player)).parentIds).toEqual([mother.id]);
});

test('a code works once and until it expires', async () => {
  const [player, parent, stranger] = await createAccounts('player', 'parent', 'parent');
  const createCode = async () => (await callAs(player, createLinkCodeCallable, {})).code;
  const code = await createCode();
  expect(await requestLink(player, parent)).toBe(code);
  await expectRefusal(callAs(stranger, requestParentLinkCallable, { code }), 'usedCode');
  await endLink(player, player, parent);
  await expectRefusal(callAs(parent, requestParentLinkCallable, { code }), 'usedCode');

  const expiredCode = await createCode();
  await getDocumentRef(linkCodesCollection, expiredCode).update({ expiresAtMs: Date.now() });
  for (let index = 0; index < 4; index += 1) {
    await expectRefusal(
      callAs(stranger, requestParentLinkCallable, { code: expiredCode }),
      'wrongCode',
    );
  }
  await expectRefusal(
    callAs(stranger, requestParentLinkCallable, { code: await createCode() }),
    'rateLimited',
  );
});
