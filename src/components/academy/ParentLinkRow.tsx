import { type ReactNode, useState } from 'react';
import { endParentLinkCallable, type ParentLink } from '../../domain/academy/parentLinks';
import { getFirstName } from '../../domain/common/format';
import { useAccount } from '../../hooks/common/useAccount';
import { useCallable } from '../../hooks/common/useCallable';
import { Avatar, ConfirmationPrompt, IconButton, ListRow } from '../ui';

/** Shows the other person of a link, with the control that ends it. */
export function ParentLinkRow({ link }: { link: ParentLink }): ReactNode {
  const { playerId, parentId } = link;
  const isParent = useAccount().userId === parentId;
  const endLink = useCallable(endParentLinkCallable);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const displayName = isParent ? link.playerName : link.parentName;
  const firstName = getFirstName(displayName);
  const isPending = link.status === 'pending';
  const actionLabel = `${isPending ? 'Withdraw request to' : 'End link with'} ${displayName}`;
  const relation = isParent ? 'Your child' : 'Your parent';
  const consequence = isParent
    ? `You stop seeing ${firstName}'s data at once.`
    : `${firstName} stops seeing your data at once.`;
  return (
    <>
      <ListRow
        leading={<Avatar displayName={displayName} tone={isPending ? 'amber' : 'green'} />}
        title={displayName}
        subtitle={isPending ? `Waiting for ${firstName} to accept` : relation}
        control={
          <IconButton
            icon="close"
            color="textSecondary"
            label={actionLabel}
            onPress={() => setIsPromptOpen(true)}
          />
        }
      />
      {isPromptOpen && (
        <ConfirmationPrompt
          title={`${actionLabel}?`}
          message={`${isPending ? '' : `${consequence} `}Linking again takes a new family code.`}
          confirmLabel={isPending ? 'Withdraw' : 'End link'}
          onConfirm={() => endLink({ playerId, parentId })}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
