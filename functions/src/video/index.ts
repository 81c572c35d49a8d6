import type { ServerFeature } from '../core/handlers';

export const videoFeature: ServerFeature = { handlers: [] };
