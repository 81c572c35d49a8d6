import { type ReactNode, useState } from 'react';
import { GroupEditor } from '../../components/academy/GroupEditor';
import { QueryState, Screen } from '../../components/ui';
import type { Group } from '../../domain/academy/groups';
import { useAcademyPlayers } from '../../hooks/academy/useAcademyPlayers';
import { useGroups } from '../../hooks/academy/useGroups';
import { useMembers } from '../../hooks/academy/useMembers';
import { combineStatuses } from '../../hooks/common/useRecords';
import { useCurrentUser } from '../../hooks/common/useUser';
import type { ScreenProps } from '../../routes';

export function GroupEditorScreen({ route }: ScreenProps<'GroupEditor'>): ReactNode {
  const { groupId } = route.params;
  const { academyId } = useCurrentUser();
  const staff = useMembers('staff');
  const players = useAcademyPlayers();
  const liveGroup = useGroups().records.find(({ id }) => id === groupId);
  // The edit is the difference from the first version, so it keeps what others change meanwhile.
  const [initialGroup, setInitialGroup] = useState<Group | null>(null);
  if (liveGroup && !initialGroup) {
    setInitialGroup(liveGroup);
  }

  const status = combineStatuses(staff, players);
  if (status !== 'ready' || !academyId || (groupId && !initialGroup)) {
    return (
      <Screen title={groupId ? 'Edit group' : 'New group'}>
        <QueryState status={status === 'ready' ? 'refused' : status} />
      </Screen>
    );
  }
  return <GroupEditor group={initialGroup} staff={staff.records} players={players.records} />;
}
