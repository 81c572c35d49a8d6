import type { ReactNode } from 'react';
import { useAction } from '../../hooks/common/useAction';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useHealthConnection } from '../../hooks/health/useHealthConnection';
import { useHealthSync } from '../../hooks/health/useHealthSync';
import { Banner, ErrorBanner } from '../ui';
import { describeHealthProblem } from './healthProblems';

/** Says what stops a connected store from syncing, and offers the fix. */
export function HealthProblemBanner(): ReactNode {
  const { status, syncNow } = useHealthSync();
  const connection = useHealthConnection();
  const { runAction, errorMessage } = useAction(() => {
    if (status?.state !== 'failed') {
      return connection.openSettings();
    }
    // After a reset of the privacy settings, HealthKit fails every query until it is asked again.
    return status.deniedMetrics.length === 0 ? connection.connectStore() : syncNow();
  });
  const problem = status?.isOwner && describeHealthProblem(status, connection);
  if (!problem) {
    return null;
  }
  return (
    <>
      <Banner
        tone="amber"
        icon="watch"
        title={problem.title}
        message={problem.message}
        action={{ label: problem.actionLabel, onPress: runAction }}
      />
      <ErrorBanner message={errorMessage} />
    </>
  );
}

/** The banner of Today: an invitation to connect, a problem, or nothing. */
export function HealthBanner(): ReactNode {
  const navigation = useAppNavigation();
  const { status } = useHealthSync();
  const { isDeclined } = useHealthConnection();
  if (status?.isOwner) {
    return <HealthProblemBanner />;
  }
  if (!status || status.state === 'unsupported' || isDeclined) {
    return null;
  }
  return (
    <Banner
      icon="watch"
      message="Wear a watch? Add its sleep and heart data to your score."
      action={{ label: 'Connect a watch', onPress: () => navigation.navigate('HealthData') }}
    />
  );
}
