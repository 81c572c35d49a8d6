import { AssessmentsScreen } from '../../screens/assistant/AssessmentsScreen';
import { ParentAssessmentResultScreen } from '../../screens/assistant/ParentAssessmentResultScreen';
import { ParentQuestionnaireScreen } from '../../screens/assistant/ParentQuestionnaireScreen';
import type { Feature } from '../feature';

export const assistantFeature: Feature = {
  screens: { Assessments: AssessmentsScreen, ParentAssessmentResult: ParentAssessmentResultScreen },
  fullScreens: { ParentQuestionnaire: ParentQuestionnaireScreen },
};
