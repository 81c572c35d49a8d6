import { expect, type Page } from '@playwright/test';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getDatabase } from '../../functions/src/core/firebase';
import { tapButton } from './actions';

/** Connects from the banner on Today, and ends on the Watch data screen. */
export async function connectWatch(page: Page): Promise<void> {
  await tapButton(page, 'Connect a watch');
  await tapButton(page, 'Allow health access');
  await expect(page.getByRole('heading', { name: 'Watch data' })).toBeVisible();
}

/** Reads the player's `biometricDays` documents, oldest first. */
export async function readStoredDays(playerId: string): Promise<QueryDocumentSnapshot[]> {
  return (await getDatabase().collection('biometricDays').where('playerId', '==', playerId).get())
    .docs;
}
