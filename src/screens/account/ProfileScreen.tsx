import type { ReactNode } from 'react';
import { AcademyProfileSection } from '../../components/academy/AcademyProfileSection';
import { AccountActions } from '../../components/account/AccountActions';
import { ProfileCard } from '../../components/account/ProfileCard';
import { HealthProfileSection } from '../../components/health/HealthProfileSection';
import { Screen, Section } from '../../components/ui';
import { useCurrentUser } from '../../hooks/common/useUser';

export function ProfileScreen(): ReactNode {
  const user = useCurrentUser();
  return (
    <Screen title="Profile">
      <ProfileCard user={user} />
      <HealthProfileSection />
      <AcademyProfileSection />
      <Section title="Account">
        <AccountActions />
      </Section>
    </Screen>
  );
}
