import type { ReactNode } from 'react';
import { useAcademy } from '../../hooks/academy/useAcademy';
import { useCoachRequests } from '../../hooks/academy/useMembers';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useCurrentUser } from '../../hooks/common/useUser';
import { Banner } from '../ui';

/** Tells the director about coaches who await approval or the end of an interrupted handover. */
export function PendingCoachBanner(): ReactNode {
  const { role } = useCurrentUser();
  const { record: academy } = useAcademy();
  const { records: requests } = useCoachRequests();
  const navigation = useAppNavigation();
  const action = { label: 'Review', onPress: () => navigation.navigate('Members') };
  if (role === 'director' && academy?.successorId) {
    return <Banner tone="amber" message="Your handover hasn't finished." action={action} />;
  }
  const subject =
    requests.length === 1 ? `${requests[0].displayName} is` : `${requests.length} coaches are`;
  return (
    requests.length > 0 && (
      <Banner
        tone="amber"
        icon="person"
        message={`${subject} waiting for your approval.`}
        action={action}
      />
    )
  );
}
