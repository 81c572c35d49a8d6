import type { ReactNode } from 'react';
import { createSessionFormSchema, toSessionFormInput } from '../../domain/training/forms';
import type { SessionDetails } from '../../domain/training/schemas';
import { useAction } from '../../hooks/common/useAction';
import { useToday } from '../../hooks/common/useClock';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useTrainingWrites } from '../../hooks/training/useTrainingWrites';
import { Button, ErrorBanner, Sheet, SubmitButton, useToast } from '../ui';
import { EffortFields } from './EffortFields';

interface Props {
  sourceId: string;
  details: SessionDetails;
  onClose(): void;
}

/** Logs a planned session or competition day with its real duration and effort, or skips it. */
export function CompletionSheet({ sourceId, details, onClose }: Props): ReactNode {
  const { completeSession, skipSession } = useTrainingWrites();
  const showToast = useToast();
  const form = useSchemaForm(
    createSessionFormSchema(useToday()),
    toSessionFormInput(details, false),
    async values => {
      await completeSession(sourceId, values);
      showToast('Session saved');
      onClose();
    },
  );
  const skip = useAction(() => skipSession(sourceId, details).then(onClose));
  return (
    <Sheet title="How did it go?" onClose={onClose}>
      <EffortFields control={form.control} />
      <ErrorBanner message={skip.errorMessage} />
      <SubmitButton form={form} label="Log session" />
      <Button variant="text" label="I didn't do it" onPress={skip.runAction} />
    </Sheet>
  );
}
