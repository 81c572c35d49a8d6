import { fetchMessages, type InboxMessage } from '../mail/inbox';
import { getDemoEmail } from '../seed/people';
import { getStackPorts } from '../stack/environment';
import { generateTestId } from './accounts';

export function generateTestEmail(): string {
  return getDemoEmail(generateTestId('user'));
}

/** A callable answers only after delivery, so its mail is in the inbox without any wait. */
export async function readLatestMessage(recipient: string): Promise<InboxMessage> {
  const messages = await fetchMessages(getStackPorts().inbox);
  const message = messages.find(candidate => candidate.recipient === recipient);
  if (!message) {
    throw new Error(`The inbox has no message for recipient ${recipient}`);
  }
  return message;
}
