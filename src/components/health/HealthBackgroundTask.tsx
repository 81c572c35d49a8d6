import type { ReactNode } from 'react';
import { useCurrentUser } from '../../hooks/common/useUser';
import { useStoreOwnerCleanup } from '../../hooks/health/useHealthConnection';
import { useHealthSync } from '../../hooks/health/useHealthSync';
import { useWellnessReminders } from '../../hooks/reminders/useWellnessReminder';

function PlayerTasks(): null {
  useHealthSync();
  useStoreOwnerCleanup();
  useWellnessReminders();
  return null;
}

export function HealthBackgroundTask(): ReactNode {
  return useCurrentUser().role === 'player' && <PlayerTasks />;
}
