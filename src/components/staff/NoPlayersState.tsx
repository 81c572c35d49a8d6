import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { Column, EmptyState, ListGroup, ListRow } from '../ui';

/** The first steps of a new coach or director. With `groupId`, that group is the one to fill. */
export function NoPlayersState({ groupId }: { groupId?: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Column>
      <EmptyState
        icon="people"
        title="No players in your groups yet"
        message="You see a player's readiness, load and injuries once they are in one of your groups."
      />
      <ListGroup>
        <ListRow
          icon="share"
          tone="green"
          title="Share the invite code"
          subtitle="Players and coaches join with it"
          onPress={() => navigation.navigate('InviteCode')}
        />
        <ListRow
          icon="plus"
          tone="green"
          title={groupId ? 'Add players to your group' : 'Create a group'}
          subtitle="Choose from the players who have joined"
          onPress={() => navigation.navigate('GroupEditor', { groupId })}
        />
      </ListGroup>
    </Column>
  );
}
