import type { ReactNode } from 'react';
import { requestParentLinkCallable } from '../../domain/academy/parentLinks';
import { getFirstName } from '../../domain/common/format';
import { useCallable } from '../../hooks/common/useCallable';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { Sheet, useToast } from '../ui';
import { CodeField, SingleFieldSubmitButton } from './SingleFieldForm';

interface Props {
  onClose(): void;
  onRequested?(): unknown;
}

export function LinkChildSheet({ onClose, onRequested }: Props): ReactNode {
  const requestLink = useCallable(requestParentLinkCallable);
  const showToast = useToast();
  const form = useSchemaForm(requestParentLinkCallable.request, { code: '' }, async values => {
    const { playerName } = await requestLink(values);
    showToast(`Now ask ${getFirstName(playerName)} to accept`);
    await onRequested?.();
    onClose();
  });
  return (
    <Sheet title="Link a child" onClose={onClose}>
      <CodeField
        form={form}
        label="Family code"
        hint={'Your child finds it in their Profile, under "Link a parent".'}
      />
      <SingleFieldSubmitButton form={form} label="Send request" />
    </Sheet>
  );
}
