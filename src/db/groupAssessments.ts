import { ASSESSMENT_TEMPLATES } from '../data/assessmentTemplates';
import { formatDate } from '../domain/common/format';
import { buildScopedId, type FieldsOf } from '../domain/common/records';
import {
  type AssessmentInput,
  deleteGroupAssessmentCallable,
  type GroupAssessment,
  groupAssessmentsCollection,
  type PlayerAssessment,
  playerAssessmentsCollection,
  saveGroupAssessmentCallable,
} from '../domain/groupAssessments/schemas';
import { buildPlayerQuery, type QuerySpec } from '../domain/offline/query';
import {
  buildDeleteWrite,
  buildQueuedCall,
  buildSetWrite,
  type DocumentWrite,
  type WriteRequest,
} from '../domain/offline/writes';

export function buildGroupAssessmentsQuery(groupId: string): QuerySpec<FieldsOf<GroupAssessment>> {
  return {
    collection: groupAssessmentsCollection,
    cacheName: groupId,
    filters: [['groupId', '==', groupId]],
    orderBy: ['date', 'desc'],
  };
}

export function buildPlayerAssessmentsQuery(
  playerId: string,
): QuerySpec<FieldsOf<PlayerAssessment>> {
  return buildPlayerQuery(playerAssessmentsCollection, playerId, {
    cacheName: 'all',
    orderBy: ['date', 'desc'],
  });
}

function formatAssessmentLabel({ template, date }: AssessmentInput): string {
  return `${ASSESSMENT_TEMPLATES[template].name} assessment on ${formatDate(date)}`;
}

function buildPlayerCopyWrites(
  { id, template, date, scores }: AssessmentInput,
  previousScores: GroupAssessment['scores'] | undefined,
): DocumentWrite[] {
  return Object.keys({ ...previousScores, ...scores }).map(playerId => {
    const copyId = buildScopedId(playerId, id);
    const fields = { playerId, template, date, scores: scores[playerId] };
    return playerId in scores
      ? buildSetWrite(playerAssessmentsCollection, copyId, fields)
      : buildDeleteWrite(playerAssessmentsCollection, copyId);
  });
}

export function buildAssessmentSave(
  coachId: string,
  input: AssessmentInput,
  previous: GroupAssessment | undefined,
): WriteRequest {
  return {
    label: formatAssessmentLabel(input),
    writes: [
      buildSetWrite(groupAssessmentsCollection, input.id, { ...input, coachId }),
      ...buildPlayerCopyWrites(input, previous?.scores),
    ],
    call: buildQueuedCall(saveGroupAssessmentCallable, input),
  };
}

export function buildAssessmentDeletion(assessment: GroupAssessment): WriteRequest {
  const { id, groupId } = assessment;
  return {
    label: `${formatAssessmentLabel(assessment)} (deleted)`,
    writes: [
      buildDeleteWrite(groupAssessmentsCollection, id),
      ...buildPlayerCopyWrites({ ...assessment, scores: {} }, assessment.scores),
    ],
    call: buildQueuedCall(deleteGroupAssessmentCallable, { id, groupId }),
  };
}
