import type { ReactNode } from 'react';
import { useResolvedInjuries } from '../../hooks/injuries/useResolvedInjuries';
import { PagedSection } from '../staff/PagedSection';
import { InjuryList } from './InjuryList';

export function InjuryHistorySection({ playerId }: { playerId: string }): ReactNode {
  const injuries = useResolvedInjuries(playerId);
  return (
    <PagedSection title="Injury history" result={injuries} emptyMessage="No past injuries.">
      <InjuryList playerId={playerId} alerts={injuries.records} />
    </PagedSection>
  );
}
