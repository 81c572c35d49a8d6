import type { ReactNode } from 'react';
import { AccountActions } from '../../components/account/AccountActions';
import { Screen } from '../../components/ui';
import { useAccountEmail } from '../../hooks/account/useAccountEmail';

export function AccountMenuScreen(): ReactNode {
  return (
    <Screen title="Account" subtitle={useAccountEmail() ?? undefined}>
      <AccountActions />
    </Screen>
  );
}
