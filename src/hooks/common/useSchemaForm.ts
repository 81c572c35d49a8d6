import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useAction } from './useAction';

export interface SchemaForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submitForm(): Promise<boolean>;
  isPending: boolean;
  /** The failure of `onSubmit`. Validation errors are shown beside their fields. */
  errorMessage: string | null;
}

export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  onSubmit: (values: Output) => unknown,
): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { runAction, isPending, errorMessage } = useAction(() =>
    form.handleSubmit(values => onSubmit(values))(),
  );
  return { ...form, submitForm: runAction, isPending, errorMessage };
}
