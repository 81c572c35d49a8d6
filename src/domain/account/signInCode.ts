import { z } from 'zod';
import { defineCallable, emptySchema } from '../common/callable';
import { codeSchema, emailSchema, newPasswordSchema } from './credentials';

export const SIGN_IN_CODE_LIFETIME_MIN = 10;
export const SIGN_IN_URL_PREFIX = 'rallyform://sign-in?';

const codeRequestSchema = z.object({
  email: emailSchema,
  /** Selects the text of the mail and the screen that its link opens. */
  purpose: z.enum(['signIn', 'passwordReset', 'reauthentication']),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeSignInSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  newPassword: newPasswordSchema.nullish(),
});
export type CodeSignIn = z.infer<typeof codeSignInSchema>;

export const requestSignInCodeCallable = defineCallable(
  'requestSignInCode',
  codeRequestSchema,
  emptySchema,
);

export const verifySignInCodeCallable = defineCallable(
  'verifySignInCode',
  codeSignInSchema,
  z.object({ customToken: z.string() }),
);

const signInLinkSchema = codeRequestSchema.extend({ code: codeSchema });
export type SignInLink = z.infer<typeof signInLinkSchema>;

export function formatSignInQuery(link: SignInLink): string {
  return new URLSearchParams(link).toString();
}

/** Returns null for any URL that is not a complete sign-in link. */
export function parseSignInUrl(url: string): SignInLink | null {
  if (!url.startsWith(SIGN_IN_URL_PREFIX)) {
    return null;
  }
  try {
    const parameters = new URLSearchParams(url.slice(SIGN_IN_URL_PREFIX.length));
    return signInLinkSchema.parse(Object.fromEntries(parameters));
  } catch {
    return null;
  }
}
