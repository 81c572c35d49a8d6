import type { ReactNode } from 'react';
import { AcademyGate } from '../../components/academy/AcademyGate';
import { RosterList } from '../../components/staff/RosterList';
import { IconButton, Screen } from '../../components/ui';
import { useCurrentUser } from '../../hooks/common/useUser';
import type { ScreenProps } from '../../routes';

export function RosterScreen({ navigation }: ScreenProps<'Roster'>): ReactNode {
  const { role, academyId } = useCurrentUser();
  return (
    <Screen
      title="Roster"
      isScrollable={false}
      headerAction={
        academyId !== null && (
          <>
            {role === 'director' && (
              <IconButton
                icon="people"
                label="Members"
                onPress={() => navigation.navigate('Members')}
              />
            )}
            <IconButton
              icon="share"
              label="Invite code"
              onPress={() => navigation.navigate('InviteCode')}
            />
            <IconButton
              icon="plus"
              color="accent"
              label="New group"
              onPress={() => navigation.navigate('GroupEditor', {})}
            />
          </>
        )
      }
    >
      <AcademyGate isPadded>
        <RosterList />
      </AcademyGate>
    </Screen>
  );
}
