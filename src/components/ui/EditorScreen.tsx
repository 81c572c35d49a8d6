import { type ReactNode, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { type SchemaForm, useSchemaForm } from '../../hooks/common/useSchemaForm';
import { IconButton } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { SubmitButton } from './Form';
import { Screen } from './Screen';
import { ConfirmationPrompt } from './Sheet';
import { useToast } from './Toast';

export interface Deletion {
  /** For example "Delete session". */
  label: string;
  /** Says what is removed. */
  message: string;
  onDelete(): Promise<unknown>;
}

interface Props<Input extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  saveLabel: string;
  savedMessage: string;
  onSave(values: Output): Promise<unknown>;
  /** Replaces going back after a save. */
  onFinish?(): void;
  deletion?: Deletion;
  children(form: SchemaForm<Input, Output>): ReactNode;
}

/** A form screen that saves once, closes itself afterwards, and asks before discarding or deleting. */
export function EditorScreen<Input extends FieldValues, Output>({
  title,
  subtitle,
  schema,
  defaultValues,
  saveLabel,
  savedMessage,
  onSave,
  onFinish,
  deletion,
  children,
}: Props<Input, Output>): ReactNode {
  const showToast = useToast();
  const [isFinished, setIsFinished] = useState(false);
  const [isDeletePromptOpen, setIsDeletePromptOpen] = useState(false);
  const form = useSchemaForm(schema, defaultValues, async values => {
    if (!isFinished) {
      await onSave(values);
      showToast(savedMessage);
      setIsFinished(true);
    }
  });
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      headerAction={
        deletion && (
          <IconButton
            icon="trash"
            color="red"
            label={deletion.label}
            onPress={() => setIsDeletePromptOpen(true)}
          />
        )
      }
      footer={<SubmitButton form={form} label={saveLabel} />}
    >
      {children(form)}
      <DiscardGuard
        hasChanges={form.formState.isDirty}
        isFinished={isFinished}
        onFinish={onFinish}
      />
      {deletion && isDeletePromptOpen && (
        <ConfirmationPrompt
          title={`${deletion.label}?`}
          message={deletion.message}
          confirmLabel="Delete"
          onConfirm={() => deletion.onDelete().then(() => setIsFinished(true))}
          onClose={() => setIsDeletePromptOpen(false)}
        />
      )}
    </Screen>
  );
}
