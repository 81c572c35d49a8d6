import type { ReactNode } from 'react';
import { useAction } from '../../hooks/common/useAction';
import { useServices } from '../../hooks/common/useServices';
import { Button, ErrorBanner } from '../ui';

export function ShareCodeButton({ title, message }: { title: string; message: string }): ReactNode {
  const { textSharer } = useServices();
  const { runAction, errorMessage } = useAction(() => textSharer.shareText(title, message));
  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Button icon="share" label="Share code" onPress={runAction} />
    </>
  );
}
