import type { KeyValueStorage } from '../../domain/offline/storage';

/**
 * The system grants health permission to the app, not to an account. This device-wide entry names
 * the one account that the health store feeds.
 */
const STORE_OWNER_KEY = 'healthStoreOwnerId';

export function readStoreOwnerId(storage: KeyValueStorage): Promise<string | null> {
  return storage.getItem(STORE_OWNER_KEY);
}

export function setStoreOwner(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.setItem(STORE_OWNER_KEY, userId);
}

/** Does nothing if an account other than `userId` is the owner. */
export async function removeStoreOwner(storage: KeyValueStorage, userId: string): Promise<void> {
  if ((await readStoreOwnerId(storage)) === userId) {
    await storage.removeItem(STORE_OWNER_KEY);
  }
}
