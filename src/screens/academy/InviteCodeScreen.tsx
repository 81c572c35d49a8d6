import { type ReactNode, useState } from 'react';
import { AcademyGate } from '../../components/academy/AcademyGate';
import { CodeDisplay } from '../../components/academy/CodeDisplay';
import { ShareCodeButton } from '../../components/academy/ShareCodeButton';
import {
  Button,
  ConfirmationPrompt,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  Section,
} from '../../components/ui';
import { buildInviteMessage } from '../../domain/academy/codes';
import { replaceInviteCodeCallable } from '../../domain/academy/membership';
import { useAcademy, useInviteCode } from '../../hooks/academy/useAcademy';
import { useCallable } from '../../hooks/common/useCallable';
import { combineStatuses } from '../../hooks/common/useRecords';
import { useCurrentUser } from '../../hooks/common/useUser';

export function InviteCodeScreen(): ReactNode {
  const isDirector = useCurrentUser().role === 'director';
  const academy = useAcademy();
  const inviteCode = useInviteCode();
  const replaceCode = useCallable(replaceInviteCodeCallable);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const academyName = academy.record?.name;
  const code = inviteCode.record?.id;
  return (
    <Screen
      title="Invite code"
      footer={
        academyName &&
        code && (
          <ShareCodeButton title="Invite code" message={buildInviteMessage(academyName, code)} />
        )
      }
    >
      <AcademyGate>
        <QueryState status={combineStatuses(academy, inviteCode)} shimmerHeights={[128, 192]}>
          {academyName && code && <CodeDisplay code={code} caption={academyName} />}
          <Section title="After they enter it">
            <ListGroup>
              <ListRow
                icon="ball"
                title="Players join at once"
                subtitle="You see only their name until they are in a group."
              />
              <ListRow
                icon="clipboard"
                title="Coaches wait"
                subtitle={`They see nothing until ${isDirector ? 'you approve' : 'the director approves'} them.`}
              />
              <ListRow
                icon="people"
                title="Parents see only their child"
                subtitle="For that they need the family code from their child."
              />
            </ListGroup>
          </Section>
          {isDirector && (
            <Button
              variant="secondary"
              icon="refresh"
              label="Replace code"
              onPress={() => setIsPromptOpen(true)}
            />
          )}
        </QueryState>
      </AcademyGate>
      {isPromptOpen && (
        <ConfirmationPrompt
          title="Replace the code?"
          message="The current code stops working at once. Everyone who has joined stays."
          confirmLabel="Replace"
          onConfirm={() => replaceCode({})}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </Screen>
  );
}
