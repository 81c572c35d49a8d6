import type { ReactNode } from 'react';
import { formatElapsedTime } from '../../domain/common/format';
import { useNow } from '../../hooks/common/useClock';
import { useHealthSync } from '../../hooks/health/useHealthSync';
import { AppText } from '../ui';

export function useLastSyncText(): string {
  const { lastSyncedAt, isSyncing, status } = useHealthSync();
  const nowMs = useNow();
  if (isSyncing && status?.isOwner) {
    return 'Syncing…';
  }
  return lastSyncedAt === null
    ? 'Not synced yet'
    : `Synced ${formatElapsedTime(lastSyncedAt, nowMs)}`;
}

export function LastSyncLabel(): ReactNode {
  return (
    <AppText variant="caption" color="textMuted">
      {useLastSyncText()}
    </AppText>
  );
}
