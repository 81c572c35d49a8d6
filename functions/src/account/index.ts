import type { ServerFeature } from '../core/handlers';

export const accountFeature: ServerFeature = { handlers: [] };
