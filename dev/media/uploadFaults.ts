import { waitForDelay } from '../../src/domain/common/async';
import type { ProgressListener } from '../../src/services/video';

export const UPLOAD_FAULT_LABELS = {
  none: 'Succeed',
  slow: 'Take 8 seconds',
  fail: 'Fail part-way',
  stall: 'Stall part-way',
};
export type UploadFault = keyof typeof UPLOAD_FAULT_LABELS;

const STEP_INTERVAL_MS = 100;
const SLOW_STEP_COUNT = 80;
const FAULT_FRACTION = 0.4;

/** Plays `fault` before a real transfer. Rejects if the transfer fails or `signal` aborts. */
export async function simulateTransfer(
  fault: UploadFault,
  onProgress: ProgressListener,
  signal: AbortSignal,
): Promise<void> {
  const stepCount = { none: 0, slow: SLOW_STEP_COUNT, fail: 1, stall: Infinity }[fault];
  onProgress(fault === 'fail' || fault === 'stall' ? FAULT_FRACTION : 0);
  for (let stepIndex = 0; stepIndex < stepCount && !signal.aborted; stepIndex += 1) {
    if (fault === 'slow') {
      onProgress(stepIndex / stepCount);
    }
    await waitForDelay(STEP_INTERVAL_MS);
  }
  if (fault === 'fail' || signal.aborted) {
    throw new Error(`The simulated transfer with fault ${fault} did not complete`);
  }
}
