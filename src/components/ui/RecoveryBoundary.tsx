import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon="warning"
        tone="amber"
        title="This screen stopped working"
        message="Everything you saved is still here, including entries that haven't been sent yet."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

export function RecoveryBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={RecoveryScreen}>{children}</ErrorBoundary>;
}
