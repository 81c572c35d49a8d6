import type { ServerFeature } from '../core/handlers';

export const trainingFeature: ServerFeature = { handlers: [] };
