import type { ReactNode } from 'react';
import { answerCoachRequestCallable } from '../../domain/academy/membership';
import { formatElapsedTime } from '../../domain/common/format';
import { useCoachRequests } from '../../hooks/academy/useMembers';
import { useCallable } from '../../hooks/common/useCallable';
import { useNow } from '../../hooks/common/useClock';
import { AppText, Section, useToast } from '../ui';
import { RequestCard } from './RequestCard';

const UNVERIFIED_EMAIL_WARNING =
  "This email isn't confirmed, so anyone could have typed it. Ask the coach whether the request is theirs before you approve.";

export function CoachRequestList(): ReactNode {
  const { records: requests } = useCoachRequests();
  const answerRequest = useCallable(answerCoachRequestCallable);
  const showToast = useToast();
  const nowMs = useNow();
  return (
    requests.length > 0 && (
      <Section title="Waiting to coach">
        {requests.map(({ id, displayName, email, isEmailVerified, createdAt }) => (
          <RequestCard
            key={id}
            displayName={displayName}
            subtitle={`${email}\nAsked ${formatElapsedTime(createdAt, nowMs)}`}
            explanation={isEmailVerified ? undefined : UNVERIFIED_EMAIL_WARNING}
            acceptLabel="Approve"
            onAnswer={async isApproved => {
              await answerRequest({ coachId: id, isApproved });
              showToast(isApproved ? `${displayName} is now a coach` : 'Request declined');
            }}
          />
        ))}
        <AppText variant="caption" color="textMuted">
          Anyone with the invite code can ask. Coaches see children's health data and videos, so
          approve only people you know.
        </AppText>
      </Section>
    )
  );
}
