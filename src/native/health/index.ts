import type { HealthServices } from '../../services/health';

export function createNativeHealthServices(): HealthServices {
  return {};
}
