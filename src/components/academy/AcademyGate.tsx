import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useOwnCoachRequest } from '../../hooks/academy/useMembers';
import { useCurrentUser } from '../../hooks/common/useUser';
import { spacing } from '../../theme';
import { EmptyState, QueryState } from '../ui';
import { AcademyEntrySheet } from './AcademyEntrySheet';
import { MEMBERSHIP_EXPLANATIONS } from './JoinAcademySheet';
import { LeaveAcademyPrompt } from './LeaveAcademyPrompt';

function NoAcademyState(): ReactNode {
  const { role } = useCurrentUser();
  const { record: request, status } = useOwnCoachRequest();
  const [openSheet, setOpenSheet] = useState<'entry' | 'leave' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isDirector = role === 'director';
  return (
    <QueryState status={status}>
      {request ? (
        <EmptyState
          icon="clock"
          tone="amber"
          title="Waiting for approval"
          message={`The director of ${request.academyName} has your request. This screen opens as soon as they approve it.`}
          action={{ label: 'Withdraw request', onPress: () => setOpenSheet('leave') }}
        />
      ) : (
        <EmptyState
          icon="academy"
          title={isDirector ? 'Set up your academy' : "You aren't in an academy"}
          message={MEMBERSHIP_EXPLANATIONS[role]}
          action={{
            label: isDirector ? 'Create an academy' : 'Join an academy',
            onPress: () => setOpenSheet('entry'),
          }}
        />
      )}
      {openSheet === 'entry' && <AcademyEntrySheet onClose={closeSheet} />}
      {openSheet === 'leave' && request && (
        <LeaveAcademyPrompt kind="request" onClose={closeSheet} />
      )}
    </QueryState>
  );
}

interface Props {
  /** Set inside a `Screen` that does not scroll, which gives its content no padding. */
  isPadded?: boolean;
  children: ReactNode;
}

/** Renders `children` for an academy's staff, and the way into an academy for other staff. */
export function AcademyGate({ isPadded, children }: Props): ReactNode {
  if (useCurrentUser().academyId) {
    return children;
  }
  return isPadded ? (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <NoAcademyState />
    </ScrollView>
  ) : (
    <NoAcademyState />
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.base } });
