import type { ReactNode } from 'react';
import { Button, QueryState, Screen } from '../../components/ui';
import { useAccount } from '../../hooks/common/useAccount';
import type { QueryStatus } from '../../hooks/common/useRecords';

/** Shown when the user document is neither cached nor readable. */
export function AccountUnavailableScreen({ status }: { status: QueryStatus }): ReactNode {
  const { endSession } = useAccount();
  return (
    <Screen title="Rallyform">
      <QueryState status={status} />
      <Button variant="text" label="Sign out" onPress={() => endSession('signedOut')} />
    </Screen>
  );
}
