import type { Transaction } from 'firebase-admin/firestore';
import { playerSummariesCollection, type PlayerSummary } from '../../../src/domain/players/summary';
import { createRefusal } from './errors';
import { readRecord } from './firebase';

export type AccessLevel = 'viewer' | 'staff' | 'playerOrStaff';

export function hasPlayerAccess(
  summary: PlayerSummary | null,
  userId: string,
  level: AccessLevel,
): summary is PlayerSummary {
  if (!summary) {
    return false;
  }
  if (level === 'viewer') {
    return summary.viewerIds.includes(userId);
  }
  return summary.staffIds.includes(userId) || (level === 'playerOrStaff' && summary.id === userId);
}

export async function requirePlayerAccess(
  playerId: string,
  userId: string,
  level: AccessLevel,
  transaction?: Transaction,
): Promise<PlayerSummary> {
  const summary = await readRecord(playerSummariesCollection, playerId, transaction);
  if (!hasPlayerAccess(summary, userId, level)) {
    throw createRefusal('noPlayerAccess', "You don't have access to this player.");
  }
  return summary;
}
