import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { createLinkCodeCallable } from '../../domain/academy/parentLinks';
import { useCallable } from '../common/useCallable';

/** Fetches the player's unused code at each mount, because a cached one may have been used. */
export function useLinkCode(): UseQueryResult<z.output<typeof createLinkCodeCallable.response>> {
  const createLinkCode = useCallable(createLinkCodeCallable);
  return useQuery({
    queryKey: ['linkCode'],
    queryFn: () => createLinkCode({}),
    gcTime: 0,
    staleTime: 0,
    retry: false,
    networkMode: 'always',
  });
}
