import type { Transaction } from 'firebase-admin/firestore';
import { linkCodesCollection } from '../../../src/domain/academy/parentLinks';
import type { User } from '../../../src/domain/account/user';
import { getDocumentRef } from '../core/firebase';
import { assertCanDepart, removeMembership } from './departure';
import { readLinkCodes } from './linkCodes';
import { deleteParentLink } from './parentLinks';
import { readMembership, readUserLinks } from './records';

/** Refuses a director who has other members, and the successor of an unfinished handover. */
export async function assertCanLeaveAcademy(user: User, transaction?: Transaction): Promise<void> {
  const membership = await readMembership(user.id, transaction);
  if (membership) {
    await assertCanDepart(membership.academy, user.id, transaction);
  }
}

/** Removes the user's membership, links and codes. The user and summary documents must still exist. */
export async function removeUserRelationships(user: User): Promise<void> {
  await removeMembership(user.id, user);
  for (const { playerId, parentId } of await readUserLinks(user)) {
    await deleteParentLink(playerId, parentId);
  }
  const codes = await readLinkCodes(user.id);
  await Promise.all(codes.map(({ id }) => getDocumentRef(linkCodesCollection, id).delete()));
}
