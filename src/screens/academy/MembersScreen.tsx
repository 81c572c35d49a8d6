import { type ReactNode, useState } from 'react';
import { AcademyGate } from '../../components/academy/AcademyGate';
import { HandoverSheet } from '../../components/academy/HandoverSheet';
import { MemberList } from '../../components/academy/MemberList';
import { Button, QueryState, Screen } from '../../components/ui';
import { useAcademy } from '../../hooks/academy/useAcademy';
import { useApprovedCoaches } from '../../hooks/academy/useMembers';
import { useCurrentUser } from '../../hooks/common/useUser';
import type { ScreenProps } from '../../routes';

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactNode {
  const { role } = useCurrentUser();
  const { record: academy } = useAcademy();
  const { records: coaches } = useApprovedCoaches();
  const [isHandoverOpen, setIsHandoverOpen] = useState(false);
  const handoverButton = coaches.length > 0 && (
    <Button
      variant="secondary"
      icon="swap"
      label={academy?.successorId ? 'Finish the handover' : 'Hand over the academy'}
      onPress={() => setIsHandoverOpen(true)}
    />
  );
  return (
    <Screen title="Members" subtitle={academy?.name} isScrollable={false}>
      <QueryState status={role === 'director' ? 'ready' : 'refused'}>
        <AcademyGate isPadded>
          <MemberList coachFooter={handoverButton} />
        </AcademyGate>
        {isHandoverOpen && (
          <HandoverSheet
            coaches={coaches}
            onClose={() => setIsHandoverOpen(false)}
            onTransferred={navigation.goBack}
          />
        )}
      </QueryState>
    </Screen>
  );
}
