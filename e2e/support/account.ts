import { expect, type Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../../dev/config';
import { extractCode } from '../../dev/mail/inbox';
import type { TestAccount } from '../../dev/testing/accounts';
import { generateTestEmail, readLatestMessage } from '../../dev/testing/mail';
import { getAdminAuth } from '../../functions/src/core/firebase';
import { type Role, ROLE_LABELS } from '../../src/domain/account/user';
import { fillField, selectOption, tapButton } from './actions';

interface NewAccount {
  role: Role;
  displayName: string;
  birthYear?: number;
}

/** Goes from the welcome screen to the academy step or, for a player under 13, the guardian step. */
export async function signUp(
  page: Page,
  { role, displayName, birthYear = new Date().getFullYear() - 15 }: NewAccount,
): Promise<TestAccount> {
  const email = generateTestEmail();
  await tapButton(page, 'Get started');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', DEMO_PASSWORD);
  await tapButton(page, 'Create account');
  await tapButton(page, new RegExp(`^${ROLE_LABELS[role]}`));
  await fillField(page, 'Name', displayName);
  if (role === 'player') {
    await fillField(page, 'Year you were born', String(birthYear));
    await selectOption(page, 'Right');
  }
  await tapButton(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'About you' })).toBeHidden();
  return { id: (await getAdminAuth().getUserByEmail(email)).uid, email, role, displayName };
}

/** Goes from the academy step to the tabs. Without a name or a code it skips that step. */
export async function finishOnboarding(
  page: Page,
  role: Role,
  { academyName, inviteCode }: { academyName?: string; inviteCode?: string } = {},
): Promise<void> {
  if (academyName) {
    await fillField(page, 'Academy name', academyName);
    await tapButton(page, 'Create academy');
  } else if (inviteCode) {
    await fillField(page, 'Invite code', inviteCode);
    await tapButton(page, 'Join academy');
  } else {
    await tapButton(page, 'Skip for now');
  }
  if (role === 'player') {
    await tapButton(page, 'Not now');
  }
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
}

/** Waits for the code field, and types the latest code that was mailed to `email`. */
export async function fillMailedCode(page: Page, email: string): Promise<void> {
  const field = page.getByRole('textbox', { name: '6-digit code' });
  await field.waitFor();
  await field.fill(extractCode(await readLatestMessage(email)));
}

/** Starts on the Profile tab. */
export async function signOut(page: Page): Promise<void> {
  await tapButton(page, 'Sign out');
  await tapButton(page.getByRole('dialog'), 'Sign out');
}
