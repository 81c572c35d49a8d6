import type { AccountServices } from '../../../src/services/account';
import { fakeDeepLinks } from './fakeDeepLinks';

export function createBrowserAccountServices(): AccountServices {
  return { deepLinks: fakeDeepLinks };
}
