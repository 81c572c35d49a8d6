import { format } from 'date-fns';
import { type ReactNode, useEffect, useState } from 'react';
import { readPendingReminders } from './fakeReminderScheduler';

export function PanelSection(): ReactNode {
  const [reminders, setReminders] = useState(readPendingReminders);
  useEffect(() => {
    const refreshReminders = (): void => setReminders(readPendingReminders());
    window.addEventListener('storage', refreshReminders);
    return () => window.removeEventListener('storage', refreshReminders);
  }, []);
  return (
    <>
      <h2>Scheduled reminders</h2>
      {reminders.length === 0 ? (
        <p>None. A player turns them on under Profile, Reminders.</p>
      ) : (
        <details>
          <summary>{reminders.length} pending</summary>
          {reminders.map(({ id, title, body, atMs }) => (
            <p key={id} title={body}>
              {format(atMs, 'EEE d MMM HH:mm')} · {title}
            </p>
          ))}
        </details>
      )}
    </>
  );
}
