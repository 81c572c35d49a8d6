import type { ReactNode } from 'react';
import { formatCount } from '../../domain/common/format';
import type { HealthStatus } from '../../domain/health/status';
import { useAction } from '../../hooks/common/useAction';
import { useHealthSync } from '../../hooks/health/useHealthSync';
import { Button, useToast } from '../ui';

function describeResult({ state, changedDayCount }: HealthStatus): string {
  if (changedDayCount !== null) {
    return changedDayCount === 0
      ? 'Already up to date'
      : `${formatCount(changedDayCount, 'day')} updated`;
  }
  if (state === 'connected') {
    return 'The first sync needs the internet';
  }
  return state === 'failed' ? "Couldn't finish the sync" : 'Nothing to sync';
}

export function SyncNowButton({ variant }: { variant: 'primary' | 'text' }): ReactNode {
  const { syncNow } = useHealthSync();
  const showToast = useToast();
  const { runAction, isPending } = useAction(async () => {
    const status = await syncNow();
    if (status) {
      showToast(describeResult(status));
    }
  });
  return (
    <Button
      variant={variant}
      icon="refresh"
      label="Sync now"
      isPending={isPending}
      onPress={runAction}
    />
  );
}
