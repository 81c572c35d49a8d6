import type { ServerFeature } from '../core/handlers';
import { readinessTriggers } from './triggers';

export const readinessFeature: ServerFeature = { handlers: [], triggers: readinessTriggers };
