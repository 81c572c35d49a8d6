import type { ReactNode } from 'react';
import { useRemindersSwitch } from '../../hooks/nutrition/useNutritionPreferences';
import { NotificationsOffBanner } from '../reminders/NotificationsOffBanner';
import { Card } from '../ui';
import { NutritionRemindersRow } from './NutritionRemindersRow';

export function RemindersCard(): ReactNode {
  const [isEnabled] = useRemindersSwitch();
  return (
    <Card>
      <NutritionRemindersRow />
      {isEnabled && <NotificationsOffBanner />}
    </Card>
  );
}
