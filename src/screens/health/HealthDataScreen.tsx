import { type ReactNode, useState } from 'react';
import { HealthProblemBanner } from '../../components/health/HealthBanner';
import { HealthMetricList, type MetricState } from '../../components/health/HealthMetricList';
import { LastSyncLabel } from '../../components/health/LastSyncLabel';
import { SyncNowButton } from '../../components/health/SyncNowButton';
import {
  AppText,
  Button,
  Card,
  Column,
  ConfirmationPrompt,
  ErrorBanner,
  IconBadge,
  Row,
  Screen,
  Section,
  Shimmer,
} from '../../components/ui';
import { formatRelativeDate } from '../../domain/common/format';
import { SYNC_DAY_COUNT } from '../../domain/health/changedDays';
import { HEALTH_METRIC_FIELDS, type HealthMetric } from '../../domain/health/samples';
import type { HealthStatus } from '../../domain/health/status';
import { useAction } from '../../hooks/common/useAction';
import { useToday } from '../../hooks/common/useClock';
import { useHealthConnection } from '../../hooks/health/useHealthConnection';
import { useHealthSync } from '../../hooks/health/useHealthSync';
import type { ScreenProps } from '../../routes';
import { HealthPermissionScreen } from './HealthPermissionScreen';

const TITLE = 'Watch data';

function ConnectedScreen({ status }: { status: HealthStatus }): ReactNode {
  const today = useToday();
  const { storedDays } = useHealthSync();
  const { storeName, settingsHint, declineStore, openSettings } = useHealthConnection();
  const settingsAction = useAction(openSettings);
  const [isConfirming, setIsConfirming] = useState(false);

  function getMetricState(metric: HealthMetric): MetricState {
    if (status.deniedMetrics.includes(metric)) {
      return { text: 'Access is off', isReceived: false };
    }
    const latestDay = storedDays.filter(day => day[HEALTH_METRIC_FIELDS[metric]] !== null).at(-1);
    return latestDay
      ? { text: `Latest: ${formatRelativeDate(latestDay.date, today)}`, isReceived: true }
      : { text: `Nothing shared in ${SYNC_DAY_COUNT} days`, isReceived: false };
  }

  return (
    <Screen title={TITLE} footer={<SyncNowButton variant="primary" />}>
      <Card tint={status.state === 'connected' ? 'accent' : undefined}>
        <Row gap="md">
          <IconBadge icon="watch" tone={status.state === 'connected' ? 'green' : 'neutral'} />
          <Column isFlexible gap="none">
            <AppText variant="subheading">{storeName}</AppText>
            <LastSyncLabel />
          </Column>
        </Row>
      </Card>
      <HealthProblemBanner />
      <Section title="What your watch shares">
        <HealthMetricList getMetricState={getMetricState} />
        <AppText variant="caption" color="textMuted">
          Something missing? {settingsHint}
        </AppText>
      </Section>
      <ErrorBanner message={settingsAction.errorMessage} />
      <Button variant="secondary" label={`Open ${storeName}`} onPress={settingsAction.runAction} />
      <Button variant="secondary" label="Disconnect" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationPrompt
          title={`Disconnect ${storeName}?`}
          message="Rallyform stops reading your watch, and new scores use your wellness log only. The days already synced stay."
          confirmLabel="Stop syncing"
          onConfirm={declineStore}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function HealthDataScreen({ navigation }: ScreenProps<'HealthData'>): ReactNode {
  const { status } = useHealthSync();
  const { declineStore } = useHealthConnection();
  if (!status) {
    return (
      <Screen title={TITLE}>
        <Shimmer />
      </Screen>
    );
  }
  if (status.isOwner) {
    return <ConnectedScreen status={status} />;
  }
  return (
    <HealthPermissionScreen
      skipLabel="Continue without a watch"
      onSkip={async () => {
        await declineStore();
        navigation.goBack();
      }}
    />
  );
}
