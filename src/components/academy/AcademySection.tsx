import { type ReactNode, useState } from 'react';
import type { Academy } from '../../domain/academy/membership';
import { isStaffRole, ROLE_LABELS } from '../../domain/account/user';
import { useAcademy } from '../../hooks/academy/useAcademy';
import {
  useCoachRequests,
  useApprovedCoaches,
  useOwnCoachRequest,
} from '../../hooks/academy/useMembers';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { combineStatuses } from '../../hooks/common/useRecords';
import { useCurrentUser } from '../../hooks/common/useUser';
import { Badge, IconButton, ListGroup, ListRow, QueryState, Section } from '../ui';
import { AcademyEntrySheet } from './AcademyEntrySheet';
import { AcademyNameSheet } from './AcademyNameSheet';
import { HandoverSheet } from './HandoverSheet';
import { LeaveAcademyPrompt } from './LeaveAcademyPrompt';

function MemberRows({ academy }: { academy: Academy }): ReactNode {
  const { role } = useCurrentUser();
  const isDirector = role === 'director';
  const navigation = useAppNavigation();
  const requestCount = useCoachRequests().records.length;
  const coaches = useApprovedCoaches().records;
  const [openSheet, setOpenSheet] = useState<'rename' | 'handover' | 'leave' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const needsHandover = isDirector && coaches.length > 0;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="academy"
          tone="green"
          title={academy.name}
          subtitle={ROLE_LABELS[role]}
          control={
            isDirector && (
              <IconButton
                icon="edit"
                color="textSecondary"
                label="Rename academy"
                onPress={() => setOpenSheet('rename')}
              />
            )
          }
        />
        {isStaffRole(role) && (
          <ListRow
            icon="share"
            title="Invite code"
            onPress={() => navigation.navigate('InviteCode')}
          />
        )}
        {isDirector && (
          <ListRow
            icon="people"
            title="Members"
            trailing={requestCount > 0 && <Badge tone="amber" label={`${requestCount} waiting`} />}
            onPress={() => navigation.navigate('Members')}
          />
        )}
        <ListRow
          icon="signOut"
          title="Leave academy"
          subtitle={needsHandover ? 'Hand it to a coach first' : undefined}
          onPress={() => setOpenSheet(needsHandover ? 'handover' : 'leave')}
        />
      </ListGroup>
      {openSheet === 'rename' && (
        <AcademyNameSheet currentName={academy.name} onClose={closeSheet} />
      )}
      {openSheet === 'handover' && <HandoverSheet coaches={coaches} onClose={closeSheet} />}
      {openSheet === 'leave' && <LeaveAcademyPrompt kind={role} onClose={closeSheet} />}
    </>
  );
}

export function AcademySection(): ReactNode {
  const isDirector = useCurrentUser().role === 'director';
  const academy = useAcademy();
  const request = useOwnCoachRequest();
  const [openSheet, setOpenSheet] = useState<'entry' | 'withdraw' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title="Academy">
      <QueryState status={combineStatuses(academy, request)} shimmerHeights={[128]}>
        {academy.record ? (
          <MemberRows academy={academy.record} />
        ) : (
          <ListGroup>
            {request.record ? (
              <ListRow
                icon="clock"
                tone="amber"
                title={request.record.academyName}
                subtitle="Waiting for the director's approval"
                control={
                  <IconButton
                    icon="close"
                    color="textSecondary"
                    label="Withdraw request"
                    onPress={() => setOpenSheet('withdraw')}
                  />
                }
              />
            ) : (
              <ListRow
                icon="academy"
                title={isDirector ? 'Create an academy' : 'Join an academy'}
                subtitle={isDirector ? undefined : 'With its invite code'}
                onPress={() => setOpenSheet('entry')}
              />
            )}
          </ListGroup>
        )}
      </QueryState>
      {openSheet === 'entry' && <AcademyEntrySheet onClose={closeSheet} />}
      {openSheet === 'withdraw' && request.record && (
        <LeaveAcademyPrompt kind="request" onClose={closeSheet} />
      )}
    </Section>
  );
}
