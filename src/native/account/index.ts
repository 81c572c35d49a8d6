import { Linking } from 'react-native';
import type { AccountServices } from '../../services/account';

export function createNativeAccountServices(): AccountServices {
  return {
    deepLinks: {
      getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
      subscribe(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
      },
    },
  };
}
