import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { LINK_CODE_LENGTH } from '../../../src/domain/academy/codes';
import {
  createLinkCodeCallable,
  type LinkCode,
  linkCodesCollection,
} from '../../../src/domain/academy/parentLinks';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/domain/common/dates';
import { getDatabase, getDocumentRef, readRecords } from '../core/firebase';
import { createUserHandler } from '../core/handlers';
import { generateUnusedCode } from './records';

const CODE_LIFETIME_MS = MS_PER_DAY;
/** A code with less time left is not shown again, although it works until it expires. */
const MIN_REMAINING_MS = MS_PER_HOUR;

export function readLinkCodes(playerId: string, transaction?: Transaction): Promise<LinkCode[]> {
  return readRecords(
    linkCodesCollection,
    codes => codes.where('playerId', '==', playerId),
    transaction,
  );
}

/** Returns the player's unused code if there is one, because a parent may already have it. */
export const createLinkCodeHandler = createUserHandler(
  createLinkCodeCallable,
  ['player'],
  (_, player) =>
    getDatabase().runTransaction(async transaction => {
      const currentCode = (await readLinkCodes(player.id, transaction)).find(
        ({ isUsed, expiresAtMs }) => !isUsed && expiresAtMs > Date.now() + MIN_REMAINING_MS,
      );
      if (currentCode) {
        return { code: currentCode.id, expiresAtMs: currentCode.expiresAtMs };
      }
      const code = await generateUnusedCode(linkCodesCollection, LINK_CODE_LENGTH, transaction);
      const expiresAtMs = Date.now() + CODE_LIFETIME_MS;
      transaction.create(getDocumentRef(linkCodesCollection, code), {
        playerId: player.id,
        isUsed: false,
        expiresAtMs,
        // A TTL policy accepts only a timestamp field.
        expiresAt: Timestamp.fromMillis(expiresAtMs),
      });
      return { code, expiresAtMs };
    }),
);
