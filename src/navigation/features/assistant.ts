import { AskScreen } from '../../screens/assistant/AskScreen';
import { AssessmentsScreen } from '../../screens/assistant/AssessmentsScreen';
import { ParentAssessmentResultScreen } from '../../screens/assistant/ParentAssessmentResultScreen';
import { ParentQuestionnaireScreen } from '../../screens/assistant/ParentQuestionnaireScreen';
import type { Feature } from '../feature';

export const assistantFeature: Feature = {
  screens: {
    Ask: AskScreen,
    Assessments: AssessmentsScreen,
    ParentAssessmentResult: ParentAssessmentResultScreen,
    ParentQuestionnaire: ParentQuestionnaireScreen,
  },
};
