import type { CallableRequest } from 'firebase-functions/https';
import type { z } from 'zod';
import { dispatchCall } from '../../functions/src/core/dispatch';
import { SERVER_FEATURES } from '../../functions/src/features';
import type { Callable } from '../../src/domain/common/callable';
import type { TestAccount } from './accounts';

export const SERVER_HANDLERS = SERVER_FEATURES.flatMap(({ handlers }) => handlers);

/**
 * Points firebase-admin at an emulator project that has no functions, so that bulk writes queue no
 * triggers ahead of other tests. Call it before the first use of firebase-admin.
 */
export function selectProjectWithoutTriggers(): void {
  process.env.GCLOUD_PROJECT = 'demo-no-triggers';
}

/** Runs a callable's server code in this process, as `account` or signed out. */
export function callAs<Response extends z.ZodType>(
  account: Pick<TestAccount, 'id' | 'email'> | null,
  { name }: Callable<z.ZodType, Response>,
  input?: unknown,
  claims: object = {},
): Promise<z.output<Response>> {
  const request = {
    data: { name, input },
    rawRequest: { ip: '127.0.0.1', get: (): undefined => undefined },
    auth: account && {
      uid: account.id,
      token: {
        ...claims,
        email: account.email,
        email_verified: true,
        auth_time: Math.floor(Date.now() / 1000),
      },
    },
  };
  return dispatchCall(SERVER_HANDLERS, request as unknown as CallableRequest) as Promise<
    z.output<Response>
  >;
}
