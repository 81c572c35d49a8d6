import { randomBytes } from 'node:crypto';
import type { CallableRequest } from 'firebase-functions/https';
import {
  type EmailVerificationFields,
  emailVerificationsCollection,
} from '../../../src/domain/account/emailVerification';
import {
  type CodeSignIn,
  requestSignInCodeCallable,
  SIGN_IN_CODE_LIFETIME_MIN,
  verifySignInCodeCallable,
} from '../../../src/domain/account/signInCode';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/domain/common/dates';
import { getAdminAuth, getDocumentRef } from '../core/firebase';
import { createPublicHandler } from '../core/handlers';
import type { RateLimit } from '../core/rateLimit';
import { ignoreMissingUser } from './authAccounts';
import { buildSignInMail } from './mails';
import { consumeCode, sendCode } from './oneTimeCodes';

/** High enough for a whole academy that signs in on one Wi-Fi network. */
const CLIENT_IP_LIMIT: RateLimit = {
  name: 'codesPerClientIp',
  maxCount: 300,
  windowMs: MS_PER_HOUR,
  userMessage: 'Too many codes were requested from this network. Try again in an hour.',
};

export function getSignInScope(email: string): string {
  return `signIn:${email}`;
}

/** A client can forge the leading entries of X-Forwarded-For. The platform appends the last one. */
function getClientIp({ rawRequest }: CallableRequest): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? '';
}

/** Ends the access of whoever registered the address without proving that they own it. */
async function revokeUnverifiedAccess(userId: string, newPassword?: string): Promise<void> {
  await getDocumentRef(emailVerificationsCollection, userId).set({
    notice: newPassword ? 'passwordReplaced' : 'passwordCleared',
    updatedAt: Date.now(),
  } satisfies EmailVerificationFields);
  // Unlinking the password provider can remove the address too, so a random password replaces it.
  await getAdminAuth().updateUser(userId, {
    emailVerified: true,
    password: newPassword ?? randomBytes(48).toString('base64'),
  });
  await getAdminAuth().revokeRefreshTokens(userId);
}

/** Returns the id of the account of a proven address, which it creates if there is none. */
async function claimAccount(
  { email, newPassword }: CodeSignIn,
  callerId?: string,
): Promise<string> {
  const auth = getAdminAuth();
  const changes = { emailVerified: true, ...(newPassword && { password: newPassword }) };
  const account = await auth.getUserByEmail(email).catch(ignoreMissingUser);
  if (!account) {
    return (await auth.createUser({ email, ...changes })).uid;
  }
  // A caller who is signed in to this account has now proven both its password and its address.
  if (!account.emailVerified && callerId !== account.uid) {
    await revokeUnverifiedAccess(account.uid, changes.password);
  } else if (!account.emailVerified || newPassword) {
    await auth.updateUser(account.uid, changes);
  }
  return account.uid;
}

/** Never reads the account, so neither the response nor its duration shows whether one exists. */
export const requestSignInCodeHandler = createPublicHandler(
  requestSignInCodeCallable,
  async ({ email, purpose }, request) => {
    await sendCode({
      scope: getSignInScope(email),
      address: email,
      lifetimeMs: SIGN_IN_CODE_LIFETIME_MIN * MS_PER_MINUTE,
      requesterId: getClientIp(request),
      requesterLimit: CLIENT_IP_LIMIT,
      buildMail: code => buildSignInMail({ email, purpose, code }),
    });
    return {};
  },
);

export const verifySignInCodeHandler = createPublicHandler(
  verifySignInCodeCallable,
  async (input, request) => {
    await consumeCode(getSignInScope(input.email), input.code);
    const userId = await claimAccount(input, request.auth?.uid);
    return { customToken: await getAdminAuth().createCustomToken(userId) };
  },
);
