import type { ReactNode } from 'react';
import { useAction } from '../../hooks/common/useAction';
import { useRemindersSwitch } from '../../hooks/nutrition/useNutritionPreferences';
import { useReminderPermission } from '../../hooks/reminders/useReminderPermission';
import { ErrorBanner, SwitchRow } from '../ui';

export function NutritionRemindersRow(): ReactNode {
  const [isEnabled, setIsEnabled] = useRemindersSwitch();
  const { requestPermission } = useReminderPermission();
  const { runAction, errorMessage } = useAction(async (value: boolean) => {
    await setIsEnabled(value);
    if (value) {
      await requestPermission();
    }
  });
  return (
    <>
      <SwitchRow
        label="Food and drink reminders"
        hint="One for each step of your plan that has a time"
        value={isEnabled}
        onChange={runAction}
      />
      <ErrorBanner message={errorMessage} />
    </>
  );
}
