import {
  canChangeInjuryStatus,
  setInjuryStatusCallable,
} from '../../../src/domain/injuries/alerts';
import { injuryAlertsCollection } from '../../../src/domain/injuries/schemas';
import { createRefusal } from '../core/errors';
import { getDatabase, getDocumentRef, readRecord } from '../core/firebase';
import { createUserHandler, STAFF_ROLES } from '../core/handlers';
import { requirePlayerAccess } from '../core/playerAccess';

export const setInjuryStatusHandler = createUserHandler(
  setInjuryStatusCallable,
  ['player', ...STAFF_ROLES],
  async ({ id, playerId, status, updatedAt }, user) => {
    // The summary is read outside the transaction, because the alert's trigger rewrites it.
    const summary = await requirePlayerAccess(playerId, user.id, 'playerOrStaff');
    if (!canChangeInjuryStatus(summary, user.id)) {
      throw createRefusal('staffOnly', 'Ask your coach to update this injury.');
    }
    await getDatabase().runTransaction(async transaction => {
      const alert = await readRecord(injuryAlertsCollection, id, transaction);
      if (alert?.playerId === playerId && alert.updatedAt < updatedAt) {
        transaction.update(getDocumentRef(injuryAlertsCollection, id), { status, updatedAt });
      }
    });
    return {};
  },
);
