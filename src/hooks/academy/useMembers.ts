import { useMemo } from 'react';
import {
  buildCoachRequestsQuery,
  buildMembersQuery,
  buildOwnCoachRequestQuery,
} from '../../db/academies';
import type { CoachRequest, Member, MemberCategory } from '../../domain/academy/membership';
import { sortByName } from '../../domain/academy/names';
import { type RecordResult, type RecordsResult, useRecord, useRecords } from '../common/useRecords';
import { useCurrentUser } from '../common/useUser';

/** Lists one category by name. A coach can read `staff` and `ungroupedPlayer`; a director, any. */
export function useMembers(category: MemberCategory | null): RecordsResult<Member> {
  const { academyId } = useCurrentUser();
  const { records, status } = useRecords(
    academyId && category ? buildMembersQuery(academyId, category) : null,
  );
  return {
    records: useMemo(() => sortByName(records, ({ displayName }) => displayName), [records]),
    status,
  };
}

/** Lists the coaches who await approval. It is empty for everyone but the director. */
export function useCoachRequests(): RecordsResult<CoachRequest> {
  const { academyId, role } = useCurrentUser();
  return useRecords(academyId && role === 'director' ? buildCoachRequestsQuery(academyId) : null);
}

export function useOwnCoachRequest(): RecordResult<CoachRequest> {
  const { id, role } = useCurrentUser();
  return useRecord(role === 'coach' ? buildOwnCoachRequestQuery(id) : null);
}

/** Lists the approved coaches for the director, and nobody for other roles. */
export function useApprovedCoaches(): RecordsResult<Member> {
  const user = useCurrentUser();
  const { records, status } = useMembers(user.role === 'director' ? 'staff' : null);
  return {
    records: useMemo(() => records.filter(({ id }) => id !== user.id), [records, user.id]),
    status,
  };
}
