import {
  type EmailVerificationFields,
  emailVerificationsCollection,
} from '../domain/account/emailVerification';
import { buildDocumentQuery, type QuerySpec } from '../domain/offline/query';
import { buildUpdateWrite, type WriteRequest } from '../domain/offline/writes';

export function buildEmailVerificationQuery(userId: string): QuerySpec<EmailVerificationFields> {
  return buildDocumentQuery(emailVerificationsCollection, userId);
}

export function buildNoticeDismissal(userId: string): WriteRequest {
  return {
    label: 'Password notice marked as read',
    writes: [buildUpdateWrite(emailVerificationsCollection, userId, { notice: null })],
  };
}
