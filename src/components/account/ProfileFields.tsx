import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import {
  HANDEDNESS_LABELS,
  type ProfileDetails,
  type ProfileFormValues,
} from '../../domain/account/profile';
import { RATING_RANGE, type Role } from '../../domain/account/user';
import { ChoiceField, FormField, FormTextField, toChoiceOptions } from '../ui';

interface Props {
  role: Role;
  control: Control<ProfileFormValues, unknown, ProfileDetails>;
}

/** The fields that onboarding and the profile editor share. */
export function ProfileFields({ role, control }: Props): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="Your academy and family see this name."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      {role === 'player' && (
        <>
          <FormTextField
            control={control}
            name="birthYear"
            label="Year you were born"
            inputMode="numeric"
            autoComplete="birthdate-year"
          />
          <FormField control={control} name="handedness">
            {field => (
              <ChoiceField
                {...field}
                label="Racket hand"
                layout="fill"
                options={toChoiceOptions(HANDEDNESS_LABELS)}
              />
            )}
          </FormField>
          <FormTextField
            control={control}
            name="rating"
            label="Rating (optional)"
            hint={`Your tennis rating from ${RATING_RANGE.min} to ${RATING_RANGE.max}, such as your UTR.`}
            inputMode="decimal"
          />
        </>
      )}
    </>
  );
}
