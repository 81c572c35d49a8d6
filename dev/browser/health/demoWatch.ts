import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getAuth } from 'firebase/auth';
import { getDocsFromServer, getFirestore } from 'firebase/firestore';
import { buildBiometricDaysQuery } from '../../../src/db/biometricDays';
import { buildFirestoreQuery } from '../../../src/db/listeners';
import type { DateKey } from '../../../src/domain/common/dates';
import type { DayMetrics } from '../../../src/domain/health/aggregation';
import { getReadStartDate } from '../../../src/domain/health/changedDays';
import { setStoreOwner } from '../../../src/sync/health/storeOwner';
import { generateWatchDays } from '../../health/watchSamples';
import { DEMO_PLAYERS, getDemoEmail } from '../../seed/people';

/** Connects the store for the demo player that the `account` URL parameter names, if any. */
export async function connectRequestedDemoPlayer(): Promise<void> {
  const email = new URLSearchParams(location.search).get('account');
  const player = DEMO_PLAYERS.find(({ id }) => getDemoEmail(id) === email);
  if (player) {
    await setStoreOwner(createAsyncStorage('rallyform'), player.id);
  }
}

/** Returns the seeded days of the signed-in demo player, and rested days for anyone else. */
export async function readAccountWatchDays(today: DateKey): Promise<DayMetrics[]> {
  await getAuth().authStateReady();
  const player = DEMO_PLAYERS.find(({ id }) => id === getAuth().currentUser?.uid);
  if (!player) {
    return generateWatchDays('rested', today);
  }
  // The copy serves offline reads, and outlasts a sync of another scenario.
  const key = `dev:watchDays:${player.id}:${today}`;
  let text = sessionStorage.getItem(key);
  if (text === null) {
    const spec = buildBiometricDaysQuery(player.id, getReadStartDate(today), 'demo');
    const { docs } = await getDocsFromServer(buildFirestoreQuery(getFirestore(), spec));
    text = JSON.stringify(docs.map(snapshot => snapshot.data()));
    sessionStorage.setItem(key, text);
  }
  return JSON.parse(text);
}
