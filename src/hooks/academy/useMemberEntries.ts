import { useMemo } from 'react';
import { formatCount, formatList } from '../../domain/common/format';
import type { RecordsResult } from '../common/useRecords';
import { useAcademyPlayers } from './useAcademyPlayers';
import { useGroups } from './useGroups';
import { useApprovedCoaches, useMembers } from './useMembers';

const MAX_NAMED_GROUP_COUNT = 3;

export type MemberRole = 'coach' | 'player' | 'parent';

export interface MemberEntry {
  id: string;
  displayName: string;
  groupNames?: string;
}

function formatGroupNames(groups: readonly { name: string }[]): string {
  if (groups.length > MAX_NAMED_GROUP_COUNT) {
    return formatCount(groups.length, 'group');
  }
  return formatList(groups.map(({ name }) => name)) || 'No group yet';
}

/** Lists the academy's members of one role for its director. */
export function useMemberEntries(role: MemberRole): RecordsResult<MemberEntry> {
  const coaches = useApprovedCoaches();
  const players = useAcademyPlayers();
  const parents = useMembers(role === 'parent' ? 'parent' : null);
  const { records: groups } = useGroups();
  const records = useMemo(() => {
    if (role === 'coach') {
      return coaches.records.map(coach => ({
        ...coach,
        groupNames: formatGroupNames(groups.filter(({ coachIds }) => coachIds.includes(coach.id))),
      }));
    }
    return role === 'player'
      ? players.records.map(player => ({ ...player, groupNames: formatGroupNames(player.groups) }))
      : parents.records;
  }, [role, coaches.records, players.records, parents.records, groups]);
  return { records, status: { coach: coaches, player: players, parent: parents }[role].status };
}
