import { existsSync } from 'node:fs';

const REMINDER = {
  id: 'ana:wellness:a',
  title: 'Title',
  body: 'Body',
  atMs: Date.now() + 3_600_000,
};

/** Runs Notifee's own JavaScript, with its validation, over a fake of its native module. */
function createScheduler(platform) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const triggersById = new Map();
  const nativeModule = {
    addListener() {},
    removeListeners() {},
    createChannel: jest.fn(async () => {}),
    getNotificationSettings: jest.fn(),
    createTriggerNotification: async (notification, trigger) =>
      triggersById.set(notification.id, { notification, trigger }),
    getTriggerNotifications: async () => [...triggersById.values()],
    ...(platform === 'ios'
      ? { cancelTriggerNotification: async id => triggersById.delete(id) }
      : { cancelAllNotificationsWithIds: async ids => ids.forEach(id => triggersById.delete(id)) }),
    cancelAllNotifications: async () => triggersById.clear(),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  return {
    scheduler: require('../notifeeScheduler').createNotifeeScheduler(),
    nativeModule,
    triggersById,
  };
}

describe.each(['ios', 'android'])('on %s', platform => {
  test('schedules, lists and cancels reminders', async () => {
    const { scheduler } = createScheduler(platform);
    await scheduler.scheduleReminder(REMINDER);
    await scheduler.scheduleReminder({ ...REMINDER, id: 'other' });
    await scheduler.cancelReminder('other');
    expect(await scheduler.listPendingReminders()).toEqual([REMINDER]);
    await scheduler.cancelAllReminders();
    expect(await scheduler.listPendingReminders()).toEqual([]);
  });
});

test('maps each authorization status', async () => {
  const { scheduler, nativeModule } = createScheduler('ios');
  for (const [index, expectedPermission] of [
    'undetermined',
    'denied',
    'granted',
    'granted',
  ].entries()) {
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: index - 1 });
    expect(await scheduler.getPermission()).toBe(expectedPermission);
  }
});

test('uses an inexact alarm, a created channel and an existing icon on Android', async () => {
  const { scheduler, nativeModule, triggersById } = createScheduler('android');
  await scheduler.scheduleReminder(REMINDER);
  const { notification, trigger } = triggersById.get(REMINDER.id);
  const { channelId, smallIcon } = notification.android;
  expect(trigger.alarmManager.type).toBe(
    require('@notifee/react-native').AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  );
  expect(nativeModule.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: channelId }),
  );
  expect(existsSync(`android/app/src/main/res/drawable/${smallIcon}.xml`)).toBe(true);
});
