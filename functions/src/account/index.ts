import type { ServerFeature } from '../core/handlers';
import { requestSignInCodeHandler, verifySignInCodeHandler } from './codeSignIn';
import { deleteAccountHandler, getAccountStatusHandler } from './deletion';
import { requestGuardianCodeHandler, verifyGuardianCodeHandler } from './guardianApproval';
import { smtpPassword } from './mailer';
import { changeBirthYearHandler, createProfileHandler } from './profile';

export const accountFeature: ServerFeature = {
  handlers: [
    requestSignInCodeHandler,
    verifySignInCodeHandler,
    requestGuardianCodeHandler,
    verifyGuardianCodeHandler,
    createProfileHandler,
    changeBirthYearHandler,
    deleteAccountHandler,
    getAccountStatusHandler,
  ],
  secrets: [smtpPassword],
};
