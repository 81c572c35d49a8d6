import type { ReactNode } from 'react';
import { Logo } from '../../components/account/Logo';
import { Column } from '../../components/ui';

export function SplashScreen(): ReactNode {
  return (
    <Column isFlexible align="center" justify="center" role="progressbar" aria-label="Loading">
      <Logo size={96} />
    </Column>
  );
}
