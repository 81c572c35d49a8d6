import type { ReactNode } from 'react';
import { useAction } from '../../hooks/common/useAction';
import { useReminderPermission } from '../../hooks/reminders/useReminderPermission';
import { Banner, ErrorBanner } from '../ui';

export function NotificationsOffBanner(): ReactNode {
  const { permission, requestPermission, openSettings } = useReminderPermission();
  // Android reports `denied` before it has asked, so the system prompt is tried first.
  const { runAction, errorMessage } = useAction(
    async () => (await requestPermission()) || openSettings(),
  );
  if (permission !== 'denied') {
    return null;
  }
  return (
    <>
      <Banner
        tone="amber"
        icon="bell"
        title="Notifications are off"
        message="Reminders can't appear until you allow them."
        action={{ label: 'Allow notifications', onPress: runAction }}
      />
      <ErrorBanner message={errorMessage} />
    </>
  );
}
