import type { ReactNode } from 'react';
import { useAccount } from '../../hooks/common/useAccount';
import type { QueryStatus } from '../../hooks/common/useRecords';
import { EmptyState } from './EmptyState';
import { Shimmer } from './Shimmer';

const LOAD_FAILURE = {
  icon: 'warning',
  title: "Couldn't load this",
  message: 'Something went wrong on our side.',
} as const;
const FAILURE_CONTENT = {
  unreachable: {
    icon: 'offline',
    title: "Can't reach the server",
    message: "This isn't saved on your phone yet. It will load when you're back online.",
  },
  refused: {
    icon: 'lock',
    title: "You can't see this",
    message: 'It was removed, or it is no longer shared with you.',
  },
  unauthenticated: LOAD_FAILURE,
  failed: LOAD_FAILURE,
} as const;

interface Props {
  status: QueryStatus;
  shimmerHeights?: number[];
  children?: ReactNode;
}

/** Renders `children` once the data is known, and the loading or error state until then. */
export function QueryState({ status, shimmerHeights, children }: Props): ReactNode {
  const { retrySync } = useAccount();
  if (status === 'ready') {
    return children;
  }
  if (status === 'loading') {
    return <Shimmer heights={shimmerHeights} />;
  }
  return (
    <EmptyState
      {...FAILURE_CONTENT[status]}
      tone="amber"
      action={{ label: 'Try again', onPress: retrySync }}
    />
  );
}
