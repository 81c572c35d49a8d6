import type { HealthServices } from '../../../src/services/health';

export function createBrowserHealthServices(): HealthServices {
  return {};
}
