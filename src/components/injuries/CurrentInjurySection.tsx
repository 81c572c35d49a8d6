import type { ReactNode } from 'react';
import { compareInjuries } from '../../domain/injuries/alerts';
import { useUnresolvedInjuries } from '../../hooks/injuries/useUnresolvedInjuries';
import { QueryState, Section } from '../ui';
import { InjuryList } from './InjuryList';

interface Props {
  playerId: string;
  canReport: boolean;
}

/** Unresolved injuries. Reporting one does not wait for the list, so that it works offline. */
export function CurrentInjurySection({ playerId, canReport }: Props): ReactNode {
  const { records, status } = useUnresolvedInjuries(playerId);
  const hasFailed = status !== 'ready' && status !== 'loading';
  if (!canReport && !hasFailed && records.length === 0) {
    return null;
  }
  return (
    <Section title="Injuries">
      <InjuryList
        playerId={playerId}
        alerts={[...records].sort(compareInjuries)}
        canReport={canReport}
      />
      {hasFailed && <QueryState status={status} />}
    </Section>
  );
}
