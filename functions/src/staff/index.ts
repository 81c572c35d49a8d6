import type { ServerFeature } from '../core/handlers';

export const staffFeature: ServerFeature = { handlers: [] };
