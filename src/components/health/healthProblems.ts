import { formatList } from '../../domain/common/format';
import type { HealthMetric } from '../../domain/health/samples';
import type { HealthStatus } from '../../domain/health/status';

/** A player can withhold any other metric without a banner, because the score does not use it. */
const SCORE_INPUT_NAMES: Partial<Record<HealthMetric, string>> = {
  sleep: 'sleep',
  hrv: 'HRV',
  restingHr: 'resting heart rate',
};

interface HealthProblem {
  title: string;
  message: string;
  actionLabel: string;
}

export function describeHealthProblem(
  { state, deniedMetrics }: HealthStatus,
  { storeName, settingsHint }: { storeName: string; settingsHint: string },
): HealthProblem | null {
  const actionLabel = 'Open settings';
  switch (state) {
    case 'needsInstall':
      return {
        title: `${storeName} is missing or out of date`,
        message: 'Rallyform needs it to read your watch.',
        actionLabel: `Get ${storeName}`,
      };
    case 'denied':
      return {
        title: 'Health access is off',
        message: `Until you allow it, new scores use your wellness log only. ${settingsHint}`,
        actionLabel,
      };
    case 'noData':
      return {
        title: `No data from ${storeName}`,
        message: `Access may be off, or your watch hasn't shared anything. ${settingsHint}`,
        actionLabel,
      };
    case 'failed':
      return {
        title: "Your watch data didn't all sync",
        message: `${storeName} didn't answer. What you synced before is safe.`,
        actionLabel: 'Try again',
      };
  }
  const deniedNames = deniedMetrics.flatMap(metric => SCORE_INPUT_NAMES[metric] ?? []);
  if (deniedNames.length === 0) {
    return null;
  }
  return {
    title: 'Some health access is off',
    message: `Your score can't use your ${formatList(deniedNames)}. ${settingsHint}`,
    actionLabel,
  };
}
