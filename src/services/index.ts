import type { AccountServices } from './account';
import type { CoreServices } from './core';
import type { HealthServices } from './health';
import type { VideoServices } from './video';

/** The device services that an entry point passes to `App`. */
export type DeviceServices = CoreServices & AccountServices & HealthServices & VideoServices;
