import { useMemo } from 'react';
import { buildGroupsQuery } from '../../db/academies';
import type { Group } from '../../domain/academy/groups';
import { sortByName } from '../../domain/academy/names';
import { isStaffRole } from '../../domain/account/user';
import { type RecordsResult, useRecords } from '../common/useRecords';
import { useCurrentUser } from '../common/useUser';

/** Lists by name the groups that the signed-in user is staff of: for a director, all of them. */
export function useGroups(): RecordsResult<Group> {
  const { id, role } = useCurrentUser();
  const { records, status } = useRecords(isStaffRole(role) ? buildGroupsQuery(id) : null);
  return { records: useMemo(() => sortByName(records, ({ name }) => name), [records]), status };
}
