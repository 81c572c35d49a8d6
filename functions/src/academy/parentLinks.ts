import type { Transaction } from 'firebase-admin/firestore';
import {
  acceptParentLinkCallable,
  endParentLinkCallable,
  linkCodesCollection,
  MAX_LINK_COUNT,
  parentLinksCollection,
  requestParentLinkCallable,
} from '../../../src/domain/academy/parentLinks';
import { buildScopedId } from '../../../src/domain/common/records';
import { createRefusal } from '../core/errors';
import { getDatabase, getDocumentRef, readRecord } from '../core/firebase';
import { createUserHandler } from '../core/handlers';
import { readPlayerAccess, writeParentAccess } from './accessLists';
import { requireActiveUser } from './callerChecks';
import { syncClaims } from './claims';
import { limitGuesses } from './guessLimit';
import { readUserLinks } from './records';

/** Creates a pending link and returns the player's name. */
async function redeemLinkCode(
  code: string,
  parentId: string,
  transaction: Transaction,
): Promise<string> {
  const linkCode = await readRecord(linkCodesCollection, code, transaction);
  if (!linkCode || linkCode.expiresAtMs <= Date.now()) {
    throw createRefusal(
      'wrongCode',
      'That code is wrong or has expired. Ask your child to show it again.',
    );
  }
  const linkId = buildScopedId(linkCode.playerId, parentId);
  const existingLink = await readRecord(parentLinksCollection, linkId, transaction);
  if (existingLink) {
    return existingLink.playerName;
  }
  if (linkCode.isUsed) {
    throw createRefusal('usedCode', 'That code has been used. Ask your child for a new one.');
  }
  const users = await Promise.all(
    [linkCode.playerId, parentId].map(id => requireActiveUser(id, transaction)),
  );
  const linkLists = await Promise.all(users.map(user => readUserLinks(user, transaction)));
  if (linkLists.some(links => links.length >= MAX_LINK_COUNT)) {
    throw createRefusal(
      'tooManyLinks',
      `An account can have up to ${MAX_LINK_COUNT} family links. End one first.`,
    );
  }
  const [player, parent] = users;
  transaction.update(getDocumentRef(linkCodesCollection, code), { isUsed: true });
  transaction.create(getDocumentRef(parentLinksCollection, linkId), {
    playerId: player.id,
    parentId,
    playerName: player.displayName,
    parentName: parent.displayName,
    status: 'pending',
  });
  return player.displayName;
}

export const requestParentLinkHandler = createUserHandler(
  requestParentLinkCallable,
  ['parent'],
  async ({ code }, parent) => ({
    playerName: await limitGuesses(parent.id, () =>
      getDatabase().runTransaction(transaction => redeemLinkCode(code, parent.id, transaction)),
    ),
  }),
);

export const acceptParentLinkHandler = createUserHandler(
  acceptParentLinkCallable,
  ['player'],
  async ({ parentId }, { id: playerId }) => {
    await getDatabase().runTransaction(async transaction => {
      const link = await readRecord(
        parentLinksCollection,
        buildScopedId(playerId, parentId),
        transaction,
      );
      if (!link) {
        throw createRefusal('noLinkRequest', 'That request was withdrawn.');
      }
      const [player] = await readPlayerAccess([playerId], transaction);
      writeParentAccess(player, link, 'grant', transaction);
      transaction.update(getDocumentRef(parentLinksCollection, link.id), { status: 'active' });
    });
    await Promise.all([playerId, parentId].map(syncClaims));
    return {};
  },
);

export async function deleteParentLink(playerId: string, parentId: string): Promise<void> {
  await getDatabase().runTransaction(async transaction => {
    const link = await readRecord(
      parentLinksCollection,
      buildScopedId(playerId, parentId),
      transaction,
    );
    if (link) {
      for (const player of await readPlayerAccess([playerId], transaction)) {
        writeParentAccess(player, link, 'revoke', transaction);
      }
      transaction.delete(getDocumentRef(parentLinksCollection, link.id));
    }
  });
  await Promise.all([playerId, parentId].map(syncClaims));
}

export const endParentLinkHandler = createUserHandler(
  endParentLinkCallable,
  ['player', 'parent'],
  async ({ playerId, parentId }, user) => {
    if (user.id !== playerId && user.id !== parentId) {
      throw createRefusal('notOwnLink', 'Only the player or that parent can end this link.');
    }
    await deleteParentLink(playerId, parentId);
    return {};
  },
);
