import { defineDevSetting } from '../devSetting';

export const networkSetting = defineDevSetting('network', 'Network', {
  online: 'Online',
  offline: 'Offline',
  slow: 'Slow (2 s delay)',
  stalled: 'Connected, no answer',
});
