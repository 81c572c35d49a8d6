import { useCallback } from 'react';
import type { z } from 'zod';
import { invokeCallable } from '../../db/callables';
import type { Callable } from '../../domain/common/callable';
import { useServices } from './useServices';

/** Returns the typed client of `callable`, for `useAction`, `useSchemaForm` or a `queryFn`. */
export function useCallable<Request extends z.ZodType, Response extends z.ZodType>(
  callable: Callable<Request, Response>,
): (input: z.input<Request>) => Promise<z.output<Response>> {
  const { backend } = useServices();
  return useCallback(input => invokeCallable(backend, callable, input), [backend, callable]);
}
