import { CompetitionEditorScreen } from '../../screens/training/CompetitionEditorScreen';
import { PlanEditorScreen } from '../../screens/training/PlanEditorScreen';
import { SessionEditorScreen } from '../../screens/training/SessionEditorScreen';
import { TrainingPlanScreen } from '../../screens/training/TrainingPlanScreen';
import { TrainingScreen } from '../../screens/training/TrainingScreen';
import type { Feature } from '../feature';

export const trainingFeature: Feature = {
  screens: { Training: TrainingScreen, TrainingPlan: TrainingPlanScreen },
  fullScreens: {
    SessionEditor: SessionEditorScreen,
    CompetitionEditor: CompetitionEditorScreen,
    PlanEditor: PlanEditorScreen,
  },
};
