import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { CoreServices } from '../../services/core';
import { dateTimePicker } from './dateTimePicker';
import { createNetworkMonitor } from './networkMonitor';

export function createNativeCoreServices(): CoreServices {
  return {
    storage: createAsyncStorage('rallyform'),
    network: createNetworkMonitor(),
    haptics: {
      triggerFeedback: kind => trigger(kind === 'success' ? 'notificationSuccess' : 'selection'),
    },
    textSharer: {
      async shareText(title, message) {
        await Share.share({ title, message });
      },
    },
    dateTimePicker,
  };
}
