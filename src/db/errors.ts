import { AppError, type FailureDetails, type FailureKind } from '../domain/common/errors';

const FAILURE_KINDS_BY_CODE: Record<string, FailureKind> = {
  unavailable: 'unreachable',
  cancelled: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'auth/network-request-failed': 'unreachable',
  unauthenticated: 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'permission-denied': 'refused',
  'invalid-argument': 'refused',
};

/** Classifies an error of the Auth, Firestore or Functions client. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const {
    code = '',
    message = String(error),
    details,
  } = error as { code?: string; message?: string; details?: FailureDetails };
  // The server attaches details to every error, so `internal` without them means no response.
  const kind =
    code === 'functions/internal' && !details
      ? 'unreachable'
      : (FAILURE_KINDS_BY_CODE[code.replace('functions/', '')] ?? 'failed');
  return new AppError(kind, `${code}: ${message}`, {
    reason: details?.reason ?? code,
    userMessage: details?.userMessage,
  });
}
