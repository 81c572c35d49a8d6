import { getLoopbackUrl } from '../config';

export const MODEL_FAULT_LABELS = {
  none: 'Answers',
  disconnect: 'Unreachable',
  hang: 'Never answers',
  status429: 'Status 429',
  status500: 'Status 500',
  empty: 'Empty reply',
  malformed: 'Malformed reply',
};

export type ModelFault = keyof typeof MODEL_FAULT_LABELS;

/** Makes the demo model server fail each request whose body contains `matchText`. */
export async function setModelFault(
  port: number,
  fault: ModelFault,
  matchText = '',
): Promise<void> {
  await fetch(`${getLoopbackUrl(port)}/faults`, {
    method: 'PUT',
    body: JSON.stringify({ fault, matchText }),
  });
}
