const UNREACHABLE_MESSAGE = "Can't reach the server. Check your connection and try again.";
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

/**
 * - `unreachable`: no answer arrived, and the request may have been applied.
 * - `unauthenticated`: the token is missing, expired or belongs to another user.
 * - `refused`: the same request will always be rejected.
 * - `failed`: an error on a reachable server or on the device; a retry can succeed.
 */
export type FailureKind = 'unreachable' | 'unauthenticated' | 'refused' | 'failed';

export interface FailureDetails {
  /** Text for the screen. `Error.message` is for developers and is never displayed. */
  userMessage?: string;
  /** A stable identifier for callers that branch on the cause. */
  reason?: string;
}

export class AppError extends Error {
  readonly kind: FailureKind;
  readonly details: FailureDetails;

  constructor(kind: FailureKind, message: string, details: FailureDetails = {}) {
    super(message);
    this.name = 'AppError';
    this.kind = kind;
    this.details = details;
  }
}

export function getFailureKind(error: unknown): FailureKind {
  return error instanceof AppError ? error.kind : 'failed';
}

export function getUserMessage(error: unknown): string {
  if (error instanceof AppError && error.details.userMessage) {
    return error.details.userMessage;
  }
  return getFailureKind(error) === 'unreachable' ? UNREACHABLE_MESSAGE : UNEXPECTED_MESSAGE;
}
