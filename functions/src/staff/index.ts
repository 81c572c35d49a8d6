import type { ServerFeature } from '../core/handlers';
import { saveAttendanceHandler } from './attendance';
import { deleteGroupAssessmentHandler, saveGroupAssessmentHandler } from './groupAssessments';
import { setInjuryStatusHandler } from './injuryAlerts';

export const staffFeature: ServerFeature = {
  handlers: [
    saveAttendanceHandler,
    saveGroupAssessmentHandler,
    deleteGroupAssessmentHandler,
    setInjuryStatusHandler,
  ],
};
