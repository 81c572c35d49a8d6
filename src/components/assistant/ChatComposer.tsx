import type { ReactNode } from 'react';
import { z } from 'zod';
import { questionSchema } from '../../domain/assistant/chat';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { ErrorBanner, FormTextField, IconButton } from '../ui';

const composerSchema = z.object({ text: questionSchema });

export function ChatComposer({ onSend }: { onSend(text: string): Promise<void> }): ReactNode {
  const form = useSchemaForm(composerSchema, { text: '' }, async ({ text }): Promise<void> => {
    await onSend(text);
    form.reset();
  });
  const isBlank = form.watch('text').trim() === '';
  return (
    <>
      <ErrorBanner message={form.errorMessage} />
      <FormTextField
        control={form.control}
        name="text"
        label="Your question"
        isLabelHidden
        placeholder="Ask a question"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        accessory={
          <IconButton
            icon="send"
            label="Send"
            color="accent"
            isDisabled={isBlank}
            onPress={form.submitForm}
          />
        }
      />
    </>
  );
}
