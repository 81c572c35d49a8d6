import { expect, type Page } from '@playwright/test';
import { fillField, openTab, tapButton } from './actions';

// Each flow opens the tab that it needs, which must be on its first screen.

export function toggleCheckbox(page: Page, name: string): Promise<void> {
  return page.getByRole('checkbox', { name }).click();
}

/** Taps a button of the open sheet and waits until the sheet has closed. */
export async function submitSheet(page: Page, label: string): Promise<void> {
  await tapButton(page.getByRole('dialog'), label);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function answerRequest(page: Page, label: string): Promise<void> {
  await tapButton(page, label);
  await expect(page.getByRole('button', { name: label })).toBeHidden();
}

export async function readInviteCode(staffPage: Page): Promise<string> {
  await openTab(staffPage, 'Roster');
  await tapButton(staffPage, 'Invite code');
  const code = await staffPage.getByTestId('code').innerText();
  await tapButton(staffPage, 'Back');
  return code;
}

export async function joinAcademy(page: Page, inviteCode: string): Promise<void> {
  await openTab(page, 'Profile');
  await tapButton(page, /^Join an academy/);
  await fillField(page, 'Invite code', inviteCode);
  await submitSheet(page, 'Join academy');
}

export async function approveCoach(directorPage: Page, coachName: string): Promise<void> {
  await openTab(directorPage, 'Roster');
  await tapButton(directorPage, 'Members');
  await answerRequest(directorPage, `Approve ${coachName}`);
  await tapButton(directorPage, 'Back');
}

/** `memberNames` are the players and, for a director, the coaches. */
export async function createGroup(
  staffPage: Page,
  name: string,
  memberNames: string[],
): Promise<void> {
  await openTab(staffPage, 'Roster');
  await tapButton(staffPage, 'New group');
  await fillField(staffPage, 'Group name', name);
  for (const memberName of memberNames) {
    await toggleCheckbox(staffPage, memberName);
  }
  await tapButton(staffPage, 'Save group');
  await expect(staffPage.getByRole('heading', { name: 'New group' })).toBeHidden();
}

export async function linkParent(
  playerPage: Page,
  parentPage: Page,
  parentName: string,
): Promise<void> {
  await Promise.all([playerPage, parentPage].map(page => openTab(page, 'Profile')));
  await tapButton(playerPage, 'Link a parent');
  await tapButton(parentPage, 'Link a child');
  await fillField(parentPage, 'Family code', await playerPage.getByTestId('code').innerText());
  await submitSheet(parentPage, 'Send request');
  await answerRequest(playerPage, `Accept ${parentName}`);
}
