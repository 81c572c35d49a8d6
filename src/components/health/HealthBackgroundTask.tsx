import type { ReactNode } from 'react';
import { useCurrentUser } from '../../hooks/common/useUser';
import { useHealthSync } from '../../hooks/health/useHealthSync';
import { useWellnessReminders } from '../../hooks/reminders/useWellnessReminder';

function PlayerTasks(): null {
  useHealthSync();
  useWellnessReminders();
  return null;
}

export function HealthBackgroundTask(): ReactNode {
  return useCurrentUser().role === 'player' && <PlayerTasks />;
}
