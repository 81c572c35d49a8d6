import { useEffect, useEffectEvent } from 'react';
import { useAccount } from './useAccount';
import { useDeviceTimeZone } from './useClock';
import { useViewablePlayers } from './usePlayers';
import { useCurrentUser, useUpdateUser } from './useUser';

/** Removes a player's cached data when the signed-in user stops being their viewer. */
export function useAccessCleanup(): void {
  const { userId, liveQueries } = useAccount();
  const { records, status } = useViewablePlayers();
  useEffect(() => {
    if (status === 'ready') {
      liveQueries.retainPlayers(new Set([userId, ...records.map(summary => summary.id)]));
    }
  }, [liveQueries, userId, records, status]);
}

/** Stores the device's zone at start and when it changes. Another phone's write does not retrigger it. */
export function useTimeZoneSync(): void {
  const user = useCurrentUser();
  const updateUser = useUpdateUser();
  const deviceTimeZone = useDeviceTimeZone();
  const storeTimeZone = useEffectEvent((timeZone: string) => {
    if (timeZone !== user.timeZone) {
      updateUser({ timeZone }).catch(error => console.warn('timeZone update failed', error));
    }
  });
  useEffect(() => storeTimeZone(deviceTimeZone), [deviceTimeZone]);
}
