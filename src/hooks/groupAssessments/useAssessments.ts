import { buildGroupAssessmentsQuery, buildPlayerAssessmentsQuery } from '../../db/groupAssessments';
import type { GroupAssessment, PlayerAssessment } from '../../domain/groupAssessments/schemas';
import { type PagedRecordsResult, usePagedRecords } from '../common/useRecords';

const PAGE_SIZE = 10;

export function useGroupAssessments(groupId: string): PagedRecordsResult<GroupAssessment> {
  return usePagedRecords(buildGroupAssessmentsQuery(groupId), PAGE_SIZE);
}

export function usePlayerAssessments(playerId: string): PagedRecordsResult<PlayerAssessment> {
  return usePagedRecords(buildPlayerAssessmentsQuery(playerId), PAGE_SIZE);
}
