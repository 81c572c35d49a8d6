import type { AccountServices } from '../../../src/services/account';

export function createBrowserAccountServices(): AccountServices {
  return {};
}
