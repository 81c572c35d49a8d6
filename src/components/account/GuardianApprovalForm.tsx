import type { ReactNode } from 'react';
import { codeFormSchema } from '../../domain/account/credentials';
import {
  GUARDIAN_CODE_LIFETIME_HOURS,
  guardianFormSchema,
} from '../../domain/account/guardianApproval';
import { useGuardianCode } from '../../hooks/account/useGuardianApproval';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { Button, FormField, SubmitButton } from '../ui';
import { CodeField } from './CodeField';
import { EmailField } from './CredentialFields';
import { IntroCard } from './IntroCard';

interface Props {
  displayName: string;
  onApproved(): unknown;
}

function GuardianEmailForm({ displayName }: Props): ReactNode {
  const { requestCode } = useGuardianCode(displayName);
  const form = useSchemaForm(guardianFormSchema, { guardianEmail: '' }, ({ guardianEmail }) =>
    requestCode(guardianEmail),
  );
  return (
    <>
      <IntroCard
        icon="shield"
        title="We need a grown-up's OK"
        message="You may be under 13, so a parent or guardian has to agree. We'll email them what Rallyform stores, with a code."
      />
      <EmailField
        control={form.control}
        name="guardianEmail"
        label="Parent or guardian's email"
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Send the email" />
    </>
  );
}

function GuardianCodeForm({
  displayName,
  guardianEmail,
  onApproved,
}: Props & { guardianEmail: string }): ReactNode {
  const { requestCode, verifyCode, clearPendingEmail } = useGuardianCode(displayName);
  const form = useSchemaForm(codeFormSchema, { code: '' }, async ({ code }) => {
    await verifyCode({ guardianEmail, code });
    await onApproved();
  });
  return (
    <>
      <IntroCard
        icon="mail"
        title="We sent them a code"
        email={guardianEmail}
        message={`If they agree, they type the code here. It works for ${GUARDIAN_CODE_LIFETIME_HOURS} hours, so you can come back later.`}
      />
      <FormField control={form.control} name="code">
        {field => (
          <CodeField
            {...field}
            onSubmit={form.submitForm}
            onResend={() => requestCode(guardianEmail)}
          />
        )}
      </FormField>
      <SubmitButton form={form} label="Approve" />
      <Button variant="secondary" label="Use a different email" onPress={clearPendingEmail} />
    </>
  );
}

export function GuardianApprovalForm(props: Props): ReactNode {
  const { pendingEmail } = useGuardianCode(props.displayName);
  return pendingEmail ? (
    <GuardianCodeForm {...props} guardianEmail={pendingEmail} />
  ) : (
    <GuardianEmailForm {...props} />
  );
}
