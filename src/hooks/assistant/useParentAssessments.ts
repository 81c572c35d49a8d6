import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { generateScopedId } from '../../db/ids';
import {
  buildParentAssessmentCreation,
  buildParentAssessmentDeletion,
  buildParentAssessmentsQuery,
} from '../../db/parentAssessments';
import {
  type ParentAssessment,
  parentAssessmentsCollection,
  requestGuidanceCallable,
} from '../../domain/assistant/parentAssessment';
import { getUserMessage } from '../../domain/common/errors';
import { buildDocumentQuery } from '../../domain/offline/query';
import { useAccount } from '../common/useAccount';
import { useCallable } from '../common/useCallable';
import {
  type PagedRecordsResult,
  type RecordResult,
  usePagedRecords,
  useRecord,
} from '../common/useRecords';
import { useEnqueueWrite, useSyncStatus, useUnsentIds } from '../common/useWriteQueue';

const PAGE_SIZE = 20;

export function useParentAssessments(): PagedRecordsResult<ParentAssessment> {
  return usePagedRecords(buildParentAssessmentsQuery(useAccount().userId), PAGE_SIZE);
}

/** Prefers the list's first page, which is already on the device. */
export function useParentAssessment(
  id: string,
): RecordResult<ParentAssessment> & { deleteAssessment(): Promise<void> } {
  const enqueueWrite = useEnqueueWrite();
  const listedRecord = useParentAssessments().records.find(assessment => assessment.id === id);
  const { record, status } = useRecord(
    listedRecord ? null : buildDocumentQuery(parentAssessmentsCollection, id),
  );
  return {
    record: listedRecord ?? record,
    status,
    deleteAssessment: () => enqueueWrite(buildParentAssessmentDeletion(id)),
  };
}

export function useNewParentAssessment(): {
  assessmentId: string;
  saveAnswers(answers: number[]): Promise<void>;
} {
  const { userId } = useAccount();
  const enqueueWrite = useEnqueueWrite();
  const [assessmentId] = useState(() => generateScopedId(userId));
  return {
    assessmentId,
    saveAnswers: answers =>
      enqueueWrite(buildParentAssessmentCreation(userId, assessmentId, answers, Date.now())),
  };
}

interface GuidanceResult {
  guidance: string | null;
  isWaitingForNetwork: boolean;
  errorMessage: string | null;
  retryGuidance(): unknown;
}

/** Requests missing guidance once the assessment has reached the server. */
export function useGuidance({ id, guidance }: ParentAssessment): GuidanceResult {
  const requestGuidance = useCallable(requestGuidanceCallable);
  const isUnsent = useUnsentIds(parentAssessmentsCollection).has(id);
  const { isDisconnected } = useSyncStatus();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['guidance', id],
    queryFn: () => requestGuidance({ assessmentId: id }),
    enabled: guidance === null && !isUnsent && !isDisconnected,
    staleTime: Infinity,
  });
  return {
    guidance: guidance ?? data?.guidance ?? null,
    isWaitingForNetwork: isDisconnected,
    errorMessage: error && !isFetching ? getUserMessage(error) : null,
    retryGuidance: refetch,
  };
}
