import type { ReactNode } from 'react';
import { useRemindersSwitch } from '../../hooks/nutrition/useNutritionPreferences';
import { useReminderPermission } from '../../hooks/reminders/useReminderPermission';
import { Banner, Card } from '../ui';
import { NutritionRemindersRow } from './NutritionRemindersRow';

export function RemindersCard(): ReactNode {
  const [isEnabled] = useRemindersSwitch();
  const { permission, openSettings } = useReminderPermission();
  return (
    <Card>
      <NutritionRemindersRow />
      {isEnabled && permission === 'denied' && (
        <Banner
          tone="amber"
          message="Notifications are off for Rallyform, so no reminder can show."
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      )}
    </Card>
  );
}
