import { toDateKey } from '../../../src/domain/common/dates';
import { HEALTH_METRICS, type HealthMetric } from '../../../src/domain/health/samples';
import type { HealthSource } from '../../../src/services/health';
import { buildWatchSamples, generateWatchDays } from '../../health/watchSamples';
import { readAccountWatchDays } from './demoWatch';
import { showFakeSystemDialog } from './fakeSystemDialog';
import { healthPermissionSetting, watchScenarioSetting } from './settings';

const DENIED_METRICS: Record<string, HealthMetric[] | undefined> = {
  denied: [...HEALTH_METRICS],
  partial: ['hrv', 'restingHr', 'vo2Max', 'activeKcal'],
};

export const fakeHealthSource: HealthSource = {
  get storeName() {
    return healthPermissionSetting.getValue() === 'needsInstall'
      ? 'Health Connect'
      : 'Apple Health';
  },
  settingsHint: 'In Health, tap your picture, then Apps, then Rallyform.',
  hrvMethod: 'sdnn',
  async getAvailability() {
    const permission = healthPermissionSetting.getValue();
    return permission === 'needsInstall' || permission === 'unsupported' ? permission : 'available';
  },
  // The panel's switch is the answer to the system prompt.
  async requestPermission() {},
  listDeniedMetrics: async () => DENIED_METRICS[healthPermissionSetting.getValue()] ?? [],
  /** Returns today's samples in full at any hour, so that the preview looks the same at night. */
  async readSamples(metric, { endMs }) {
    const permission = healthPermissionSetting.getValue();
    if (permission === 'failing') {
      throw new Error(`healthPermission is "failing", so metric ${metric} cannot be read`);
    }
    const today = toDateKey(endMs);
    const scenario = permission === 'hidden' ? 'noData' : watchScenarioSetting.getValue();
    const days =
      scenario === 'account'
        ? await readAccountWatchDays(today)
        : generateWatchDays(scenario, today);
    return days.flatMap(buildWatchSamples).filter(({ type }) => type === metric);
  },
  async openSettings() {
    healthPermissionSetting.setValue(
      await showFakeSystemDialog('Which health data may Rallyform read?', {
        granted: 'Allow all',
        partial: 'Sleep and steps only',
        denied: "Don't allow",
      }),
    );
  },
};
