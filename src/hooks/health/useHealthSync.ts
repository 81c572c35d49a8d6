import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { BiometricDay } from '../../domain/health/schemas';
import type { HealthStatus } from '../../domain/health/status';
import type { Preference } from '../../store/preferencesSlice';
import { syncHealth } from '../../sync/health/healthSync';
import { useAccount } from '../common/useAccount';
import { getDeviceTimeZone } from '../common/useClock';
import { usePreference } from '../common/usePreference';
import { useServices } from '../common/useServices';
import { useRecentBiometricDays } from '../readiness/useRecentHistory';

/** Kept on the device, because a sync that finds nothing new writes no document. */
const LAST_SYNC_PREFERENCE: Preference<number | null> = {
  name: 'healthLastSyncedAt',
  defaultValue: null,
};

interface HealthSync {
  /** Null until the first sync of this run ends. */
  status: HealthStatus | null;
  storedDays: BiometricDay[];
  lastSyncedAt: number | null;
  isSyncing: boolean;
  /** Starts a sync after any that is running, and resolves to its result. */
  syncNow(): Promise<HealthStatus | null>;
}

/**
 * Syncs the signed-in player's health data at start and on each return to the foreground. All
 * callers share one query, so they share each sync too.
 */
export function useHealthSync(): HealthSync {
  const { healthSource, storage } = useServices();
  const { userId, writeQueue, queryClient } = useAccount();
  const [deviceSyncedAt, setDeviceSyncedAt] = usePreference(LAST_SYNC_PREFERENCE);
  // Today has the same listener, so comparing with the stored days costs no reads.
  const { records, status } = useRecentBiometricDays(userId);
  const areDaysKnown = status === 'ready';
  const queryKey = ['healthSync', { areDaysKnown }];

  const { data, isFetching, refetch } = useQuery({
    queryKey,
    async queryFn() {
      const result = await syncHealth({
        playerId: userId,
        source: healthSource,
        storage,
        timeZone: getDeviceTimeZone(),
        storedDays: areDaysKnown ? records : null,
        enqueueWrite: writeQueue.enqueueWrite,
      });
      if (result.changedDayCount !== null) {
        setDeviceSyncedAt(Date.now()).catch(error =>
          console.warn(`Storing ${LAST_SYNC_PREFERENCE.name} failed`, error),
        );
      }
      return result;
    },
    networkMode: 'always',
    refetchOnMount: false,
    placeholderData: keepPreviousData,
  });

  return {
    status: data ?? null,
    storedDays: records,
    lastSyncedAt: Math.max(deviceSyncedAt ?? 0, ...records.map(day => day.syncedAt)) || null,
    isSyncing: isFetching,
    async syncNow() {
      if (queryClient.isFetching({ queryKey }) > 0) {
        await refetch({ cancelRefetch: false });
      }
      return (await refetch({ cancelRefetch: false })).data ?? null;
    },
  };
}
