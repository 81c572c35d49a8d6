import { buildAcademyQuery, buildInviteCodeQuery } from '../../db/academies';
import type { Academy, InviteCode } from '../../domain/academy/membership';
import { type RecordResult, useRecord } from '../common/useRecords';
import { useCurrentUser } from '../common/useUser';

/** The record is null for a user without an academy, including a coach who awaits approval. */
export function useAcademy(): RecordResult<Academy> {
  const { academyId } = useCurrentUser();
  return useRecord(academyId ? buildAcademyQuery(academyId) : null);
}

/** For staff. The record's id is the code. */
export function useInviteCode(): RecordResult<InviteCode> {
  const { academyId } = useCurrentUser();
  return useRecord(academyId ? buildInviteCodeQuery(academyId) : null);
}
