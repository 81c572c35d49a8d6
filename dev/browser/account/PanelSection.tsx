import { type ReactNode, useEffect, useState } from 'react';
import { toTimeOfDay } from '../../../src/domain/common/dates';
import {
  extractCode,
  extractPageUrl,
  fetchMessages,
  type InboxMessage,
  toAppUrl,
} from '../../mail/inbox';
import { getPhoneFrame, restartApp } from '../panel/phoneFrame';
import { PORTS } from '../ports';
import './inbox.css';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 4;

function MessageCard({ message }: { message: InboxMessage }): ReactNode {
  const pageUrl = extractPageUrl(message);
  const link = pageUrl && toAppUrl(pageUrl);
  return (
    <article className="message" aria-label={`Mail to ${message.recipient}`}>
      <small>
        {toTimeOfDay(message.receivedAt)} to {message.recipient}
      </small>
      <details>
        <summary>{message.subject}</summary>
        <p>{message.text}</p>
      </details>
      <code>{extractCode(message)}</code>
      {link && (
        <div className="grid">
          <button onClick={() => getPhoneFrame().contentWindow?.postMessage({ link })}>
            Open link<small>in the running app</small>
          </button>
          <button onClick={() => restartApp({ link })}>
            Open link<small>from a cold start</small>
          </button>
        </div>
      )}
    </article>
  );
}

export function PanelSection(): ReactNode {
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);
  useEffect(() => {
    const timer = setInterval(
      () => fetchMessages(PORTS.inbox).then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <>
      <h2>Mail inbox</h2>
      {messages === null && <p>The mail sink is not running.</p>}
      {messages?.length === 0 && <p>Sign-in codes and guardian approvals arrive here.</p>}
      {messages?.slice(0, VISIBLE_MESSAGE_COUNT).map(message => (
        <MessageCard key={message.id} message={message} />
      ))}
    </>
  );
}
