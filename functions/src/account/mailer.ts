import * as logger from 'firebase-functions/logger';
import { defineInt, defineSecret, defineString, select } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';
import { createCallError } from '../core/errors';
import type { RenderedMail } from './mailLayout';

const SMTP_TIMEOUT_MS = 10_000;

const smtpHost = defineString('SMTP_HOST', { default: '' });
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const smtpSecurity = defineString('SMTP_SECURITY', {
  default: 'starttls',
  input: select(['starttls', 'tls', 'none']),
});
const smtpUser = defineString('SMTP_USER', { default: '' });
const mailFrom = defineString('MAIL_FROM', { default: '' });
export const smtpPassword = defineSecret('SMTP_PASSWORD');

export async function sendMail(address: string, mail: RenderedMail): Promise<void> {
  if (!smtpHost.value() || !mailFrom.value()) {
    logger.error('sendMail requires the parameters SMTP_HOST and MAIL_FROM');
    throw createCallError(
      'failed-precondition',
      'mailNotConfigured',
      "Email isn't set up for Rallyform yet, so we can't send a code. Please tell your academy.",
    );
  }
  const transport = createTransport({
    host: smtpHost.value(),
    port: smtpPort.value(),
    secure: smtpSecurity.value() === 'tls',
    requireTLS: smtpSecurity.value() !== 'none',
    auth: smtpUser.value() ? { user: smtpUser.value(), pass: smtpPassword.value() } : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  try {
    await transport.sendMail({ ...mail, from: mailFrom.value(), to: { name: '', address } });
  } catch (error) {
    // error.message can quote the recipient's address, so it is not logged.
    const { code, command, responseCode } = error as Record<string, unknown>;
    logger.error('SMTP delivery failed', { code, command, responseCode });
    throw createCallError(
      'aborted',
      'mailNotSent',
      "We couldn't send the email. Check the address and try again.",
    );
  }
}
