import notifee, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { ReminderPermission } from '../../domain/reminders/reminder';
import type { ReminderScheduler } from '../../services/reminders';

const ANDROID_CHANNEL = { id: 'reminders', name: 'Reminders' };

function toPermission({ authorizationStatus }: NotificationSettings): ReminderPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export function createNotifeeScheduler(): ReminderScheduler {
  // A press only opens the app, but Notifee requires a background handler for its events.
  notifee.onBackgroundEvent(async () => {});
  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    // openNotificationSettings does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    async listPendingReminders() {
      return (await notifee.getTriggerNotifications()).map(({ notification }) => ({
        id: notification.id ?? '',
        title: notification.title ?? '',
        body: notification.body ?? '',
        atMs: Number(notification.data?.atMs),
      }));
    },
    async scheduleReminder({ id, title, body, atMs }) {
      const channelId = await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          data: { atMs: String(atMs) },
          android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: atMs,
          // Every other alarmManager value selects exact alarms, which need a special permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    cancelReminder: id => notifee.cancelTriggerNotification(id),
    cancelAllReminders: () => notifee.cancelAllNotifications(),
  };
}
