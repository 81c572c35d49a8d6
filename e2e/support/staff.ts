import { expect, type Locator, type Page } from '@playwright/test';
import { fillField, openTab, pickDateTime, selectOption, tapButton } from './actions';

export function findPlayerRow(page: Page, displayName: string, detailText = ''): Locator {
  return page
    .getByRole('button', { name: new RegExp(`^${displayName}`) })
    .filter({ hasText: detailText });
}

async function submitScreen(page: Page, buttonName: string): Promise<void> {
  await tapButton(page, buttonName);
  await expect(page.getByRole('button', { name: buttonName })).toBeHidden();
}

export async function openPlayerProfile(page: Page, displayName: string): Promise<void> {
  await openTab(page, 'Roster');
  await findPlayerRow(page, displayName).first().click();
}

/** Taps "All present" and then each exception, for example `{ 'Ben Brook': 'Absent' }`. */
export async function takeAttendance(
  page: Page,
  groupName: string,
  exceptions: Record<string, 'Present' | 'Absent' | 'Excused'> = {},
  date?: string,
): Promise<void> {
  await openTab(page, 'Roster');
  await tapButton(page, `Attendance for ${groupName}`);
  if (date) {
    await pickDateTime(page, 'Date', date);
  }
  await tapButton(page, 'All present');
  for (const [displayName, status] of Object.entries(exceptions)) {
    await selectOption(page, `${displayName}: ${status}`);
  }
  await submitScreen(page, 'Save attendance');
}

export async function startAssessment(
  page: Page,
  groupName: string,
  templateName: 'Technique' | 'Physical' | 'Match play',
): Promise<void> {
  await openTab(page, 'Roster');
  await tapButton(page, `Assess ${groupName}`);
  await page.getByRole('button', { name: templateName }).first().click();
}

/** Each score fills the next item. A player has five items, and players are in name order. */
export async function enterScores(page: Page, scores: number[]): Promise<void> {
  for (const score of scores) {
    await tapButton(page, new RegExp(`^${score} for `));
  }
}

/** Ends on the Roster. */
export async function runAssessment(
  page: Page,
  groupName: string,
  scores: number[],
): Promise<void> {
  await startAssessment(page, groupName, 'Technique');
  await enterScores(page, scores);
  await submitScreen(page, 'Save assessment');
  await tapButton(page, 'Back');
}

/** Reports from Today or from a player's profile. */
export async function reportInjury(
  page: Page,
  { bodyArea = 'Knee', side = '', severity = 'Medium', note = '' } = {},
): Promise<void> {
  await tapButton(page, 'Report an injury');
  for (const option of [bodyArea, side, severity].filter(Boolean)) {
    await selectOption(page, option);
  }
  await fillField(page, 'What happened?', note);
  await submitScreen(page, 'Save report');
}

export async function changeInjuryStatus(
  page: Page,
  bodyArea: string,
  actionName: 'Start monitoring' | 'Mark as resolved' | 'Reopen',
): Promise<void> {
  await tapButton(page, new RegExp(`^${bodyArea}`));
  await submitScreen(page, actionName);
}
