import { expect, type Page } from '@playwright/test';
import { fillField, openTab, pickDateTime, selectOption, tapButton } from './actions';

interface SessionInput {
  type?: string;
  durationMin: number;
  rpe: number;
  date?: string;
  startTime?: string;
  isPlanned?: boolean;
}

async function submitSessionForm(
  page: Page,
  { type = 'Court', durationMin, rpe, date, startTime, isPlanned }: SessionInput,
): Promise<void> {
  if (isPlanned) {
    await selectOption(page, "It's planned");
  }
  await selectOption(page, type);
  if (date) {
    await pickDateTime(page, 'Date', date);
  }
  if (startTime) {
    await pickDateTime(page, 'Start time', startTime);
  }
  await fillField(page, 'How long', String(durationMin));
  await selectOption(page, new RegExp(`^${rpe},`));
  await tapButton(page, 'Save session');
  await expect(page.getByRole('button', { name: 'Save session' })).toBeHidden();
}

/** Adds a session from the Training tab. */
export async function addSession(page: Page, session: SessionInput): Promise<void> {
  await tapButton(page, 'Add session');
  await submitSessionForm(page, session);
}

/** Plans a session for the coach's only group, and stays on its plan. */
export async function planGroupSession(page: Page, session: SessionInput): Promise<void> {
  await openTab(page, 'Roster');
  await tapButton(page, /^Plan for /);
  await tapButton(page, 'Plan a session');
  await submitSessionForm(page, session);
}
