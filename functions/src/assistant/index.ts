import type { ServerFeature } from '../core/handlers';

export const assistantFeature: ServerFeature = { handlers: [] };
