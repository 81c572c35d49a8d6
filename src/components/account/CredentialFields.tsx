import { type ComponentProps, type ReactNode, useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH } from '../../domain/account/credentials';
import { FormTextField, IconButton } from '../ui';

type Props<Input extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Input, FieldPath<Input>, Output>
>;

export function EmailField<Input extends FieldValues, Output>(
  props: Props<Input, Output>,
): ReactNode {
  return (
    <FormTextField
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>({
  isNew,
  ...props
}: Props<Input, Output> & { isNew?: boolean }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      enterKeyHint="done"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      accessory={
        <IconButton
          icon="eye"
          label={isVisible ? 'Hide password' : 'Show password'}
          color={isVisible ? 'accent' : 'textMuted'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
