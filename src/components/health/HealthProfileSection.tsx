import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useCurrentUser } from '../../hooks/common/useUser';
import { useHealthConnection } from '../../hooks/health/useHealthConnection';
import { useHealthSync } from '../../hooks/health/useHealthSync';
import { useWellnessReminderSetting } from '../../hooks/reminders/useWellnessReminder';
import { ListGroup, ListRow, Section } from '../ui';
import { describeHealthProblem } from './healthProblems';
import { useLastSyncText } from './LastSyncLabel';
import { SyncNowButton } from './SyncNowButton';

function PlayerSection(): ReactNode {
  const navigation = useAppNavigation();
  const { status } = useHealthSync();
  const connection = useHealthConnection();
  const lastSyncText = useLastSyncText();
  const [reminder] = useWellnessReminderSetting();
  const statusText = status?.isOwner
    ? (describeHealthProblem(status, connection)?.title ?? lastSyncText)
    : 'Not connected';
  return (
    <Section title="Watch and reminders">
      <ListGroup>
        <ListRow
          icon="bell"
          title="Reminders"
          subtitle={
            reminder.isEnabled ? `Wellness log at ${reminder.time}` : 'Wellness, food and drink'
          }
          onPress={() => navigation.navigate('Reminders')}
        />
        <ListRow
          icon="watch"
          title="Watch data"
          subtitle={status ? statusText : 'Checking…'}
          onPress={() => navigation.navigate('HealthData')}
        />
        {status?.isOwner && <SyncNowButton variant="text" />}
      </ListGroup>
    </Section>
  );
}

/** Renders nothing for a role other than player. */
export function HealthProfileSection(): ReactNode {
  return useCurrentUser().role === 'player' && <PlayerSection />;
}
