import { isDeepStrictEqual } from 'node:util';
import { usersCollection } from '../../../src/domain/account/user';
import { getAdminAuth, readRecord } from '../core/firebase';
import { readUserLinks } from './records';

async function computeClaims(userId: string): Promise<object | null> {
  const user = await readRecord(usersCollection, userId);
  if (!user || user.isDeleting) {
    return null;
  }
  const links = (await readUserLinks(user)).filter(({ status }) => status === 'active');
  return {
    role: user.role,
    academyId: user.academyId,
    ...(user.role === 'parent' && { childIds: links.map(({ playerId }) => playerId) }),
    ...(user.role === 'player' && { parentIds: links.map(({ parentId }) => parentId) }),
  };
}

/**
 * Copies the role, academy and active links to the user's custom claims. Auth has no conditional
 * write, so the sources are read again after each write: the last concurrent call corrects the rest.
 */
export async function syncClaims(userId: string): Promise<void> {
  let writtenClaims: object | null = null;
  let claims = await computeClaims(userId);
  while (claims && !isDeepStrictEqual(claims, writtenClaims)) {
    await getAdminAuth().setCustomUserClaims(userId, claims);
    writtenClaims = claims;
    claims = await computeClaims(userId);
  }
}
