import type { ServerFeature } from '../core/handlers';

export const academyFeature: ServerFeature = { handlers: [] };
