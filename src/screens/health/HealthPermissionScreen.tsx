import { type ReactNode, useState } from 'react';
import { HealthMetricList } from '../../components/health/HealthMetricList';
import { IconLine } from '../../components/readiness/IconLine';
import {
  AppText,
  Banner,
  Button,
  Card,
  ConfirmationPrompt,
  ErrorBanner,
  Screen,
  Section,
} from '../../components/ui';
import { SYNC_DAY_COUNT } from '../../domain/health/changedDays';
import { useAction } from '../../hooks/common/useAction';
import { useHealthConnection } from '../../hooks/health/useHealthConnection';
import { useHealthSync } from '../../hooks/health/useHealthSync';

interface Props {
  skipLabel: string;
  onSkip(): unknown;
  /** Runs after the system prompt, whatever the player answered. */
  onConnected?(): unknown;
}

export function HealthPermissionScreen({ skipLabel, onSkip, onConnected }: Props): ReactNode {
  const state = useHealthSync().status?.state;
  const { storeName, connectStore, openSettings } = useHealthConnection();
  const [isConfirming, setIsConfirming] = useState(false);

  async function connectAndContinue(): Promise<void> {
    await connectStore();
    await onConnected?.();
  }

  const skipAction = useAction(() => onSkip());
  const mainAction = useAction(() => {
    if (state === 'otherAccount') {
      return setIsConfirming(true);
    }
    return state === 'needsInstall' ? openSettings() : connectAndContinue();
  });

  return (
    <Screen
      title="Connect your watch"
      footer={
        <>
          <ErrorBanner message={mainAction.errorMessage ?? skipAction.errorMessage} />
          {state !== 'unsupported' && (
            <Button
              label={state === 'needsInstall' ? `Get ${storeName}` : 'Allow health access'}
              isPending={mainAction.isPending || !state}
              onPress={mainAction.runAction}
            />
          )}
          <Button
            variant={state === 'unsupported' ? 'primary' : 'text'}
            label={state === 'unsupported' ? 'Continue' : skipLabel}
            isDisabled={mainAction.isPending}
            onPress={skipAction.runAction}
          />
        </>
      }
    >
      {state === 'unsupported' && (
        <Banner
          title="This device can't share health data"
          message="Your score works without it, from your daily wellness log."
        />
      )}
      {state === 'needsInstall' && (
        <Banner
          tone="amber"
          title={`Install or update ${storeName} first`}
          message="It is the free app that passes your watch's data to Rallyform."
        />
      )}
      <Card tint="accent">
        <AppText variant="heading">Add sleep and heart data to your daily score</AppText>
        <IconLine icon="watch" text="Connect only if this phone's watch is yours." />
        <IconLine
          icon="calendar"
          text={`We read the last ${SYNC_DAY_COUNT} days and save each day's six numbers.`}
        />
        <IconLine
          icon="eye"
          text="Your linked parents, your coaches and your academy's director can see them."
        />
      </Card>
      <Section title={`Read from ${storeName}`}>
        <HealthMetricList />
      </Section>
      {isConfirming && (
        <ConfirmationPrompt
          title="Is this your watch?"
          message={`${storeName} on this phone is connected to someone else's account. If you go on, its last ${SYNC_DAY_COUNT} days count as yours and their account stops syncing here.`}
          confirmLabel="Yes, it's my watch"
          isDestructive={false}
          onConfirm={connectAndContinue}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
