import type { ServerFeature } from '../core/handlers';

export const readinessFeature: ServerFeature = { handlers: [] };
