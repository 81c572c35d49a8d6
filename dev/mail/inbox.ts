import { SIGN_IN_URL_PREFIX } from '../../src/domain/account/signInCode';
import { getLoopbackUrl } from '../config';

export interface InboxMessage {
  id: string;
  recipient: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: number;
}

/** The mail sink refuses recipients at this domain, as a real server refuses an unknown mailbox. */
export const REJECTED_MAIL_DOMAIN = 'rejected.test';

/** Returns the messages of the mail sink, newest first. */
export async function fetchMessages(inboxPort: number): Promise<InboxMessage[]> {
  return (await fetch(getLoopbackUrl(inboxPort))).json();
}

export function extractCode({ text }: InboxMessage): string | undefined {
  return /^\d+$/m.exec(text)?.[0];
}

export function extractPageUrl({ text }: InboxMessage): string | undefined {
  return /https?:\/\/\S+#\S+/.exec(text)?.[0];
}

/** Returns the URL that the sign-in page at `pageUrl` passes to the app. */
export function toAppUrl(pageUrl: string): string {
  return SIGN_IN_URL_PREFIX + new URL(pageUrl).hash.slice(1);
}
