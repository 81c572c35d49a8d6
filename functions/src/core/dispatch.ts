import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { callEnvelopeSchema } from '../../../src/domain/common/callable';
import { createCallError } from './errors';
import type { Handler } from './handlers';

/** Every error leaves with details, which is how the client tells it from an unreachable server. */
export async function dispatchCall(
  handlers: readonly Handler[],
  request: CallableRequest,
): Promise<unknown> {
  const envelope = callEnvelopeSchema.safeParse(request.data).data;
  const handler = handlers.find(({ callable }) => callable.name === envelope?.name);
  if (!envelope || !handler) {
    throw createCallError(
      'unimplemented',
      'unknownCallable',
      "This isn't available right now. Check for an app update.",
    );
  }
  if (envelope.expectedUserId && envelope.expectedUserId !== request.auth?.uid) {
    throw createCallError('unauthenticated', 'unexpectedUser');
  }
  try {
    return await handler.handleCall(envelope.input, request);
  } catch (error) {
    if (error instanceof HttpsError) {
      throw error;
    }
    logger.error(`Callable ${envelope.name} failed`, error);
    throw createCallError('internal', 'unhandledError');
  }
}
