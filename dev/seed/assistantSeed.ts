import { appendMedicalNote } from '../../src/domain/assistant/chat';
import {
  computeAreaScores,
  parentAssessmentsCollection,
} from '../../src/domain/assistant/parentAssessment';
import { MS_PER_DAY } from '../../src/domain/common/dates';
import { buildDemoReply } from '../servers/demoReplies';
import { buildDocument, type SeedDocument } from './documents';
import type { SeedContext } from './seedModule';

export function buildDocuments({ nowMs }: SeedContext): SeedDocument[] {
  const answers = [5, 4, 2, 4, 3, 2, 3, 2, 4, 4, 3, 3];
  const createdAt = nowMs - 24 * MS_PER_DAY;
  const guidance = appendMedicalNote(buildDemoReply('', 'questionnaire'));
  return [
    buildDocument(parentAssessmentsCollection, 'grace_first', {
      parentId: 'grace',
      answers,
      areaScores: computeAreaScores(answers),
      guidance,
      createdAt,
      updatedAt: createdAt,
    }),
  ];
}
