import type { ReactNode } from 'react';
import { NutritionRemindersRow } from '../../components/nutrition/NutritionRemindersRow';
import { NotificationsOffBanner } from '../../components/reminders/NotificationsOffBanner';
import { WellnessReminderCard } from '../../components/reminders/WellnessReminderCard';
import { AppText, Card, Screen } from '../../components/ui';

export function RemindersScreen(): ReactNode {
  return (
    <Screen title="Reminders">
      <NotificationsOffBanner />
      <WellnessReminderCard />
      <Card>
        <NutritionRemindersRow />
      </Card>
      <AppText variant="caption" color="textMuted">
        Reminders are set on this phone. They work without internet and stop when you sign out.
      </AppText>
    </Screen>
  );
}
