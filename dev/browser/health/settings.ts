import { defineDevSetting } from '../devSetting';

export const healthPermissionSetting = defineDevSetting('healthPermission', 'Health permission', {
  granted: 'Allowed',
  partial: 'Sleep and steps only',
  denied: 'Denied',
  hidden: 'Denied, as on iPhone',
  needsInstall: 'Store not installed',
  unsupported: 'No store on this device',
  failing: 'Reads fail',
});

export const watchScenarioSetting = defineDevSetting('watchScenario', 'Watch', {
  account: 'Fits the account',
  rested: 'Rested',
  overreaching: 'Overreaching',
  newWatch: 'New watch',
  noHrv: 'No HRV',
  noData: 'No data',
});
