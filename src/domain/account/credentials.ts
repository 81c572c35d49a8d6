import { z } from 'zod';
import { normalizeCode } from '../common/input';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

/** Normalizes a typed or pasted address: " Ana <Ana@Example.com> " becomes "ana@example.com". */
function normalizeEmail(text: string): string {
  const visibleText = text.normalize('NFKC').replace(/[\u200B-\u200F\u202A-\u202E]/g, '');
  return (/<([^<>]*)>/.exec(visibleText)?.[1] ?? visibleText)
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
}

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .min(1, 'Enter an email address.')
  .max(MAX_EMAIL_LENGTH, `An email address has ${MAX_EMAIL_LENGTH} characters at most.`)
  .pipe(
    z.email({
      // The default pattern rejects deliverable addresses such as "tom&ana@example.com".
      pattern: /^[\w.!#$%&'*+/=?^`{|}~-]+@([a-z\d-]+\.)+[a-z\d-]{2,}$/,
      error: 'Enter a full email address, like name@example.com.',
    }),
  );

export const codeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the email.`);

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

export const passwordFormSchema = z.object({
  password: z
    .string()
    .min(1, 'Enter your password.')
    .max(MAX_PASSWORD_LENGTH, `A password has ${MAX_PASSWORD_LENGTH} characters at most.`),
});
export const newPasswordFormSchema = z.object({ password: newPasswordSchema });
export const signInFormSchema = passwordFormSchema.extend({ email: emailSchema });
export const signUpFormSchema = newPasswordFormSchema.extend({ email: emailSchema });
export type Credentials = z.infer<typeof signInFormSchema>;

export const codeFormSchema = z.object({ code: codeSchema });
