import type { ReactNode } from 'react';
import { isStaffRole } from '../../domain/account/user';
import { useCurrentUser } from '../../hooks/common/useUser';
import { AcademySection } from './AcademySection';
import { FamilySection } from './FamilySection';

export function AcademyProfileSection(): ReactNode {
  const { role } = useCurrentUser();
  return (
    <>
      {!isStaffRole(role) && <FamilySection />}
      <AcademySection />
    </>
  );
}
