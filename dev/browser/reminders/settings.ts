import { defineDevSetting } from '../devSetting';

export const notificationPermissionSetting = defineDevSetting(
  'notificationPermission',
  'Notifications',
  { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' },
);
