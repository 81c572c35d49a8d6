import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
  useFormState,
} from 'react-hook-form';
import type { SchemaForm } from '../../hooks/common/useSchemaForm';
import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { TextField, type TextFieldProps } from './TextField';

interface BindingProps<Input extends FieldValues, Name extends FieldPath<Input>, Output> {
  control: Control<Input, unknown, Output>;
  name: Name;
}

interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  errorMessage?: string;
}

/** Binds any input to a form: `<FormField …>{field => <DateField label="Date" {...field} />}</FormField>`. */
export function FormField<Input extends FieldValues, Name extends FieldPath<Input>, Output>({
  control,
  name,
  children,
}: BindingProps<Input, Name, Output> & {
  children(binding: FieldBinding<FieldPathValue<Input, Name>>): ReactNode;
}): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return children({
    value: field.value,
    onChange: field.onChange,
    errorMessage: fieldState.error?.message,
  });
}

export function FormTextField<Input extends FieldValues, Name extends FieldPath<Input>, Output>({
  control,
  name,
  ...textFieldProps
}: BindingProps<Input, Name, Output> & Omit<TextFieldProps, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

/** The main action of a form with its failure. It points to field errors, which can be off screen. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  label,
}: {
  form: SchemaForm<Input, Output>;
  label: string;
}): ReactNode {
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      <ErrorBanner message={form.errorMessage} />
      {Object.keys(errors).length > 0 && (
        <AppText variant="caption" color="red" isCentered>
          Check the marked answers above.
        </AppText>
      )}
      <Button label={label} isPending={form.isPending} onPress={form.submitForm} />
    </>
  );
}
