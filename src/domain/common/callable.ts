import { z } from 'zod';

/** One server operation. The phone and the function validate against the same schemas. */
export interface Callable<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
  /** Overrides the client's default timeout. */
  timeoutMs?: number;
}

export function defineCallable<Request extends z.ZodType, Response extends z.ZodType>(
  name: string,
  request: Request,
  response: Response,
  timeoutMs?: number,
): Callable<Request, Response> {
  return { name, request, response, timeoutMs };
}

export const emptySchema = z.object({});

/** One deployed function dispatches every callable, so one warm instance serves them all. */
export const CALLABLE_FUNCTION_NAME = 'api';

export const callEnvelopeSchema = z.object({
  name: z.string().max(100),
  input: z.unknown(),
  /** Set by the write queue. The server rejects the call if its token belongs to another user. */
  expectedUserId: z.string().max(128).nullish(),
});
