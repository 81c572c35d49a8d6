import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import { applyTimeout } from '../domain/common/async';
import {
  CALLABLE_FUNCTION_NAME,
  type Callable,
  type callEnvelopeSchema,
} from '../domain/common/callable';
import type { Backend } from './backend';
import { toAppError } from './errors';

const DEFAULT_TIMEOUT_MS = 30_000;

export async function sendCall(
  backend: Backend,
  envelope: z.input<typeof callEnvelopeSchema>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<unknown> {
  try {
    const invoke = httpsCallable(backend.functions, CALLABLE_FUNCTION_NAME, { timeout: timeoutMs });
    // The SDK's own timeout starts only after the token refresh, which can stall too.
    return (await applyTimeout(invoke(envelope), timeoutMs)).data;
  } catch (error) {
    throw toAppError(error);
  }
}

/** Calls the server and rejects with an `AppError`. */
export async function invokeCallable<Request extends z.ZodType, Response extends z.ZodType>(
  backend: Backend,
  callable: Callable<Request, Response>,
  input: z.input<Request>,
): Promise<z.output<Response>> {
  return callable.response.parse(
    await sendCall(backend, { name: callable.name, input }, callable.timeoutMs),
  );
}
