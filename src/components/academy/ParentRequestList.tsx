import type { ReactNode } from 'react';
import { acceptParentLinkCallable, endParentLinkCallable } from '../../domain/academy/parentLinks';
import { useParentLinks } from '../../hooks/academy/useParentLinks';
import { useCallable } from '../../hooks/common/useCallable';
import { useToast } from '../ui';
import { RequestCard } from './RequestCard';

/** Shows the signed-in player each parent who entered their code, or nothing. */
export function ParentRequestList(): ReactNode {
  const acceptLink = useCallable(acceptParentLinkCallable);
  const endLink = useCallable(endParentLinkCallable);
  const showToast = useToast();
  return useParentLinks()
    .records.filter(({ status }) => status === 'pending')
    .map(({ id, playerId, parentId, parentName }) => (
      <RequestCard
        key={id}
        displayName={parentName}
        subtitle="Wants to link as your parent"
        explanation="They will see your readiness, logs, health data, training and videos. Accept only if this is your parent or carer."
        acceptLabel="Accept"
        onAnswer={async isAccepted => {
          await (isAccepted ? acceptLink({ parentId }) : endLink({ playerId, parentId }));
          showToast(isAccepted ? `Linked with ${parentName}` : 'Request declined');
        }}
      />
    ));
}
