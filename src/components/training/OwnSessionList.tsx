import { type ReactNode, useState } from 'react';
import type { DateKey } from '../../domain/common/dates';
import type { SessionWithState } from '../../domain/training/schedule';
import { type Session, SESSION_TYPE_LABELS } from '../../domain/training/schemas';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { Button } from '../ui';
import { CompletionSheet } from './CompletionSheet';
import { DayList, SessionRow } from './DayList';
import { SessionStateBadge } from './WeekSessionList';

/** The signed-in player's sessions, which they can edit and mark as done. */
export function OwnSessionList({
  sessions,
  today,
}: {
  sessions: readonly SessionWithState[];
  today: DateKey;
}): ReactNode {
  const navigation = useAppNavigation();
  const [openPlan, setOpenPlan] = useState<Session | null>(null);

  function renderSession({ state, ...session }: SessionWithState): ReactNode {
    const isDue = state === 'planned' && session.date <= today;
    const openCompletion = (): void => setOpenPlan(session);
    const openEditor = session.isStaffPlanned
      ? undefined
      : (): void => navigation.navigate('SessionEditor', { date: session.date, session });
    return (
      <SessionRow
        key={session.id}
        session={session}
        title={
          SESSION_TYPE_LABELS[session.type] + (session.isStaffPlanned ? ', from your coach' : '')
        }
        tone={state === 'done' ? 'green' : 'neutral'}
        onPress={state === 'skipped' ? openCompletion : openEditor}
        trailing={!isDue && <SessionStateBadge state={state} />}
        control={isDue && <Button variant="secondary" label="Done" onPress={openCompletion} />}
      />
    );
  }

  return (
    <>
      <DayList sessions={sessions} today={today} renderSession={renderSession} />
      {openPlan && (
        <CompletionSheet
          sourceId={openPlan.id}
          details={openPlan}
          onClose={() => setOpenPlan(null)}
        />
      )}
    </>
  );
}
