import {
  computeAreaScores,
  type ParentAssessment,
  parentAssessmentsCollection,
} from '../domain/assistant/parentAssessment';
import type { FieldsOf } from '../domain/common/records';
import type { QuerySpec } from '../domain/offline/query';
import { buildDeleteWrite, buildSetWrite, type WriteRequest } from '../domain/offline/writes';

export function buildParentAssessmentsQuery(
  parentId: string,
): QuerySpec<FieldsOf<ParentAssessment>> {
  return {
    collection: parentAssessmentsCollection,
    cacheName: 'own',
    filters: [['parentId', '==', parentId]],
    orderBy: ['createdAt', 'desc'],
  };
}

export function buildParentAssessmentCreation(
  parentId: string,
  id: string,
  answers: number[],
  createdAt: number,
): WriteRequest {
  const fields = {
    parentId,
    answers,
    areaScores: computeAreaScores(answers),
    guidance: null,
    createdAt,
  };
  return {
    label: 'Your assessment',
    writes: [buildSetWrite(parentAssessmentsCollection, id, fields)],
  };
}

export function buildParentAssessmentDeletion(id: string): WriteRequest {
  return {
    label: 'Your assessment (deleted)',
    writes: [buildDeleteWrite(parentAssessmentsCollection, id)],
  };
}
