import type { ReactNode } from 'react';
import { HealthPermissionScreen } from './HealthPermissionScreen';

export function HealthOnboardingStep({ onDone }: { onDone(): unknown }): ReactNode {
  return <HealthPermissionScreen skipLabel="Not now" onSkip={onDone} onConnected={onDone} />;
}
