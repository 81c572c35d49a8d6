import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { CoreServices } from '../../../src/services/core';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { fakeNetworkMonitor } from './fakeNetwork';
import { showFakeShareSheet } from './fakeShareSheet';

export function createBrowserCoreServices(): CoreServices {
  return {
    storage: createAsyncStorage('rallyform'),
    network: fakeNetworkMonitor,
    haptics: { triggerFeedback: () => navigator.vibrate?.(10) },
    textSharer: { shareText: async (title, text) => showFakeShareSheet(title, text) },
    dateTimePicker: { presentation: 'inline', Picker: FakeDateTimePicker },
  };
}
