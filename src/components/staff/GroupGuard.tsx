import type { ReactNode } from 'react';
import type { GroupRoster } from '../../domain/staff/roster';
import { useRosters } from '../../hooks/staff/useRosters';
import { QueryState, Screen } from '../ui';

interface Props {
  groupId: string;
  children(roster: GroupRoster): ReactNode;
}

/** Renders a screen about a group for as long as the signed-in user is its staff. */
export function GroupGuard({ groupId, children }: Props): ReactNode {
  const { rosters, status } = useRosters(groupId);
  if (status === 'ready' && rosters.length > 0) {
    return children(rosters[0]);
  }
  return (
    <Screen title="Group">
      <QueryState status={status === 'ready' ? 'refused' : status} />
    </Screen>
  );
}
