import type { TimeOfDay } from '../../domain/common/dates';
import { buildWellnessReminders } from '../../domain/reminders/wellnessReminders';
import type { Preference } from '../../store/preferencesSlice';
import { useAccount } from '../common/useAccount';
import { useDeviceTimeZone, useToday } from '../common/useClock';
import { usePreference } from '../common/usePreference';
import { useWellnessLog } from '../readiness/useWellnessLog';
import { useScheduledReminders } from './useScheduledReminders';

interface WellnessReminderSetting {
  isEnabled: boolean;
  time: TimeOfDay;
}

const WELLNESS_REMINDER_PREFERENCE: Preference<WellnessReminderSetting> = {
  name: 'wellnessReminder',
  defaultValue: { isEnabled: false, time: '07:30' },
};

export function useWellnessReminderSetting(): [
  WellnessReminderSetting,
  (setting: WellnessReminderSetting) => Promise<void>,
] {
  return usePreference(WELLNESS_REMINDER_PREFERENCE);
}

export function useWellnessReminders(): void {
  const [{ isEnabled, time }] = useWellnessReminderSetting();
  const today = useToday();
  const { record, status } = useWellnessLog(useAccount().userId, today);
  // The instant of `time` depends on the zone, so a change of zone must render again.
  useDeviceTimeZone();
  const reminders =
    status === 'loading' && !record ? null : buildWellnessReminders(today, time, record !== null);
  useScheduledReminders('wellness', isEnabled ? reminders : []);
}
