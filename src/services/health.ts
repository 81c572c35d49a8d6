import type { HealthMetric, HealthSample, HrvMethod, Interval } from '../domain/health/samples';
import type { ReminderScheduler } from './reminders';

/** The phone's health store. */
export interface HealthSource {
  /** The store's name, as its users know it. */
  storeName: string;
  /** Tells the user where the permissions are, from the screen that `openSettings` shows. */
  settingsHint: string;
  hrvMethod: HrvMethod;
  getAvailability(): Promise<'available' | 'needsInstall' | 'unsupported'>;
  /** Shows the system prompt. Resolves whatever the user answers. */
  requestPermission(): Promise<void>;
  /** HealthKit hides read denials, so it lists none and answers with no samples. */
  listDeniedMetrics(): Promise<HealthMetric[]>;
  /** `range.startMs` is a local midnight. */
  readSamples(metric: HealthMetric, range: Interval): Promise<HealthSample[]>;
  /** Opens the store's permission settings, or its installation page if it `needsInstall`. */
  openSettings(): Promise<void>;
}

export interface HealthServices {
  healthSource: HealthSource;
  reminderScheduler: ReminderScheduler;
}
