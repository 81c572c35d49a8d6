import type { ReactNode } from 'react';
import { ROLE_LABELS } from '../../domain/account/user';
import { useAccount } from '../../hooks/common/useAccount';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import { Avatar, Badge, ListGroup, ListRow, QueryState } from '../ui';

/** Names everyone who can read the player's data, from the list that the rules check. */
export function ViewerList({ playerId }: { playerId: string }): ReactNode {
  const { userId } = useAccount();
  const { record: player, status } = usePlayerSummary(playerId);
  const people = player ? [{ ...player, role: 'player' as const }, ...player.viewers] : [];
  return (
    <QueryState status={status} shimmerHeights={[192]}>
      <ListGroup>
        {people.map(({ id, displayName, role }) => (
          <ListRow
            key={id}
            leading={
              <Avatar displayName={displayName} tone={id === userId ? 'green' : 'neutral'} />
            }
            title={displayName}
            subtitle={ROLE_LABELS[role]}
            trailing={id === userId && <Badge label="You" tone="green" />}
          />
        ))}
      </ListGroup>
    </QueryState>
  );
}
