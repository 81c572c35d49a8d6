import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { IconButton } from '../ui';

/** The header action of an onboarding step, where there is no Profile tab yet. */
export function AccountMenuButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="person"
      label="Account and privacy"
      color="textSecondary"
      onPress={() => navigation.navigate('AccountMenu')}
    />
  );
}
