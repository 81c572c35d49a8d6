import type { ServerFeature } from '../core/handlers';
import { deletePlanHandler, savePlansHandler } from './staffPlans';

export const trainingFeature: ServerFeature = { handlers: [savePlansHandler, deletePlanHandler] };
