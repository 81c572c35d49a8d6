import { AppError } from '../../domain/common/errors';
import type { Preference } from '../../store/preferencesSlice';
import { removeStoreOwner, setStoreOwner } from '../../sync/health/storeOwner';
import { useAccount } from '../common/useAccount';
import { usePreference } from '../common/usePreference';
import { useServices } from '../common/useServices';
import { useHealthSync } from './useHealthSync';

const DECLINED_PREFERENCE: Preference<boolean> = { name: 'isHealthDeclined', defaultValue: false };

interface HealthConnection {
  storeName: string;
  settingsHint: string;
  /** True once the player has chosen to go without a watch on this device. */
  isDeclined: boolean;
  /** Shows the system prompt and makes the signed-in account the only one that the store feeds. */
  connectStore(): Promise<void>;
  /** Stops reading the store for this account. Stored days stay. */
  declineStore(): Promise<void>;
  openSettings(): Promise<void>;
}

export function useHealthConnection(): HealthConnection {
  const { healthSource, storage } = useServices();
  const { userId } = useAccount();
  const { syncNow } = useHealthSync();
  const [isDeclined, setIsDeclined] = usePreference(DECLINED_PREFERENCE);
  const { storeName, settingsHint } = healthSource;

  function throwStoreError(error: unknown): never {
    throw new AppError('failed', `${storeName} request failed: ${error}`, {
      userMessage: `${storeName} didn't open. Please try again.`,
    });
  }

  return {
    storeName,
    settingsHint,
    isDeclined,
    async connectStore() {
      await healthSource.requestPermission().catch(throwStoreError);
      await Promise.all([setStoreOwner(storage, userId), setIsDeclined(false)]);
      await syncNow();
    },
    async declineStore() {
      await Promise.all([removeStoreOwner(storage, userId), setIsDeclined(true)]);
      await syncNow();
    },
    openSettings: () => healthSource.openSettings().catch(throwStoreError),
  };
}
