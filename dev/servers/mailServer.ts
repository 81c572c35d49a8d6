import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { getLoopbackUrl, LOOPBACK_HOST, type Ports, PROJECT_ID } from '../config';
import { type InboxMessage, REJECTED_MAIL_DOMAIN } from '../mail/inbox';
import { type DevServer, startHttpServer } from './loopback';

const MAX_MESSAGE_COUNT = 200;
const SMTP_USER = 'rallyform';
const SMTP_PASSWORD = 'local-smtp-password';

/** Accepts mail over SMTP, delivers none, and lists it over HTTP. */
export async function startServer(ports: Ports): Promise<DevServer> {
  const messages: InboxMessage[] = [];

  async function storeMessage(stream: Readable, recipient: string): Promise<void> {
    const { subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
    messages.unshift({ id: randomUUID(), recipient, subject, text, html, receivedAt: Date.now() });
    messages.splice(MAX_MESSAGE_COUNT);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, callback) =>
      username === SMTP_USER && password === SMTP_PASSWORD
        ? callback(null, { user: username })
        : callback(new Error('Invalid username or password')),
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith(`@${REJECTED_MAIL_DOMAIN}`) ? new Error('Unknown mailbox') : null),
    onData(stream, { envelope }, callback) {
      const recipient = envelope.rcptTo.map(({ address }) => address).join(', ');
      storeMessage(stream, recipient).then(() => callback(), callback);
    },
  });
  smtpServer.on('error', error => console.warn(`SMTP sink connection failed: ${error.message}`));
  await once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  const stopInbox = await startHttpServer(ports.inbox, (_request, response) =>
    response.setHeader('content-type', 'application/json').end(JSON.stringify(messages)),
  );

  return {
    parameters: {
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(ports.smtp),
      SMTP_SECURITY: 'none',
      SMTP_USER,
      MAIL_FROM: 'Rallyform <no-reply@rallyform.test>',
      SIGN_IN_PAGE_URL: `${getLoopbackUrl(ports.functions)}/${PROJECT_ID}/us-central1/signInPage`,
    },
    secrets: { SMTP_PASSWORD },
    async stopServer() {
      await Promise.all([stopInbox(), new Promise<void>(resolve => smtpServer.close(resolve))]);
    },
  };
}
