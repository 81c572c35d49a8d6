import type { ReactNode } from 'react';
import { useAccount } from '../../hooks/common/useAccount';
import { CurrentInjurySection } from './CurrentInjurySection';

export function OwnInjurySection(): ReactNode {
  return <CurrentInjurySection playerId={useAccount().userId} canReport />;
}
