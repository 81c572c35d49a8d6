import type { ReactNode } from 'react';
import { Avatar, ListGroup, ListRow, Screen } from '../../components/ui';
import { ROLE_LABELS } from '../../domain/account/user';
import { useAccount } from '../../hooks/common/useAccount';
import { useCurrentUser } from '../../hooks/common/useUser';

export function ProfileScreen(): ReactNode {
  const user = useCurrentUser();
  const { endSession } = useAccount();
  return (
    <Screen title="Profile">
      <ListGroup>
        <ListRow
          leading={<Avatar displayName={user.displayName} tone="green" />}
          title={user.displayName}
          subtitle={ROLE_LABELS[user.role]}
        />
        <ListRow icon="signOut" title="Sign out" onPress={() => endSession('signedOut')} />
      </ListGroup>
    </Screen>
  );
}
