import type { ReactNode } from 'react';
import { useAction } from '../../hooks/common/useAction';
import { useReminderPermission } from '../../hooks/reminders/useReminderPermission';
import { useWellnessReminderSetting } from '../../hooks/reminders/useWellnessReminder';
import { Card, ErrorBanner, SwitchRow, TimeField } from '../ui';

export function WellnessReminderCard(): ReactNode {
  const [setting, saveSetting] = useWellnessReminderSetting();
  const { requestPermission } = useReminderPermission();
  const { runAction, errorMessage } = useAction(async (changes: Partial<typeof setting>) => {
    await saveSetting({ ...setting, ...changes });
    if (changes.isEnabled) {
      await requestPermission();
    }
  });
  return (
    <Card>
      <SwitchRow
        label="Daily wellness reminder"
        hint="Skipped on days you have already logged."
        value={setting.isEnabled}
        onChange={isEnabled => runAction({ isEnabled })}
      />
      {setting.isEnabled && (
        <TimeField
          label="Remind me at"
          value={setting.time}
          onChange={time => runAction({ time })}
        />
      )}
      <ErrorBanner message={errorMessage} />
    </Card>
  );
}
