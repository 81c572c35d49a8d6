import type { Page } from '@playwright/test';
import { buildDocument, writeDocuments } from '../dev/seed/documents';
import { createTestAccount, grantPlayerAccess } from '../dev/testing/accounts';
import { storePlannedMatches } from '../dev/testing/nutrition';
import { getDatabase } from '../functions/src/core/firebase';
import { toDateKey, toLocalDate, toTimeOfDay } from '../src/domain/common/dates';
import { competitionsCollection } from '../src/domain/training/schemas';
import {
  fillField,
  findText,
  openTab,
  pickDateTime,
  selectOption,
  setDevSetting,
  tapButton,
} from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

const today = toDateKey(Date.now());
const time = toLocalDate(today, '08:40');

async function listReminderTimes(page: Page, title: RegExp): Promise<string[]> {
  const reminders = await page.evaluate(() => JSON.parse(localStorage['dev:reminders'] ?? '[]'));
  return reminders
    .filter(reminder => title.test(reminder.title))
    .map(({ atMs }) => toTimeOfDay(atMs))
    .sort();
}

test('acceptance check 10: 60 kg and a match today show 90 g of carbohydrate and 500 ml per hour', async ({
  openApp,
}) => {
  const player = await createTestAccount('player');
  await storePlannedMatches(player.id, today, [null]);
  const page = await openApp(player, { time });
  await tapButton(page, /^Log a drink/);
  await tapButton(page, /^Add 250 ml/);
  await expect(page.getByTestId('drink-total')).toHaveText('250 mlof 1,750 ml today');
  await openTab(page, 'Plan');
  await fillField(page, 'Weight', '600');
  await tapButton(page, 'Build my plan');
  await expect(findText(page, 'Enter a weight from 15 to 150 kg.')).toBeVisible();
  await checkScreen(page, 'nutrition-weight');
  await fillField(page, 'Weight', '60');
  await tapButton(page, 'Build my plan');

  const figures = page.getByTestId('key-figures');
  await expect(figures).toContainText('Before a match90 g carbohydrate');
  await expect(figures).toContainText('During play500 ml per hour');
  await expect(figures).toContainText('Within 60 minutes after60 g carbohydrate + 20 g protein');
  await expect(page.getByTestId('step-meal0')).toHaveText(
    '3 h before Pre-match meal90 g carbohydrate350 ml (¾ bottle) of water',
  );
  await checkScreen(page, 'nutrition-plan-untimed');

  await tapButton(page, 'Type of day: Matchday');
  await tapButton(page, /^Training day/);
  await expect(page.getByTestId('step-play0')).toContainText('Court session');
  await selectOption(page, 'Tomorrow');
  await expect(figures).toContainText('Normal meals and snacks');
});

test('a three-match hot day, as the player and as the parent', async ({ openApp }) => {
  const player = await createTestAccount('player', {
    displayName: 'Mia Torres',
    weightKg: 42,
    birthYear: new Date().getFullYear() - 12,
  });
  const parent = await createTestAccount('parent');
  await grantPlayerAccess(player, parent);
  await writeDocuments([
    buildDocument(competitionsCollection, `${player.id}_cup`, {
      playerId: player.id,
      name: 'Summer Cup',
      startDate: today,
      endDate: null,
      key: false,
      peakPlan: null,
      updatedAt: 1,
    }),
  ]);
  const page = await openApp(player, { time });
  await tapButton(page, /^How many matches today/);
  await selectOption(page, 'None');
  await expect(page.getByRole('button', { name: 'Type of day: Rest day' })).toBeVisible();
  await selectOption(page, '3');
  for (const [index, startTime] of ['09:00', '12:00', '16:00'].entries()) {
    await pickDateTime(page, `Match ${index + 1} starts`, startTime);
  }
  await page.getByRole('switch', { name: 'Hot day' }).click();
  await expect(page.getByTestId('key-figures')).toContainText(
    /625 ml per hour.*because it is hot/s,
  );

  await tapButton(page, 'Answer now');
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await selectOption(page, 'Vegetarian');
  await checkScreen(page, 'nutrition-exclusions');
  await tapButton(page, 'Save answers');
  await tapButton(page.getByTestId('step-recovery2'), /^Swap/);
  await checkScreen(page, 'nutrition-swap');
  const swapOption = page.getByRole('dialog').getByRole('button').last();
  const [dishName] = (await swapOption.innerText()).split('\n');
  await swapOption.click();
  await expect(page.getByTestId('step-recovery2')).toContainText(dishName);
  await expect(page.getByTestId('step-break0')).toContainText('10:40 Snack in the break');
  await expect(page.getByTestId('step-break1')).toContainText('13:45 Light meal in the break');

  await page.getByRole('switch', { name: 'Food and drink reminders' }).click();
  await expect.poll(() => listReminderTimes(page, /^Match/)).toEqual(['09:00', '12:00', '16:00']);
  await page.getByRole('button', { name: 'Delayed: Move match 1 to 09:30' }).click();
  await expect.poll(() => listReminderTimes(page, /^Match/)).toEqual(['09:30', '12:30', '16:30']);
  await page.clock.setFixedTime(toLocalDate(today, '11:20'));
  await page.clock.fastForward('01:00');
  await page.getByRole('button', { name: 'Just finished: Tap when match 1 ends' }).dblclick();
  await expect(page.getByTestId('next-step')).toContainText('11:30 · in 10 minSnack in the break');
  await expect.poll(() => listReminderTimes(page, /^Match [23]/)).toEqual(['12:50', '16:50']);
  await checkScreen(page, 'nutrition-plan');

  const parentPage = await openApp(parent, { time: toLocalDate(today, '11:20') });
  await tapButton(parentPage, /^Snack in the break/);
  await expect(parentPage.getByTestId('plan-timeline')).toHaveText(
    await page.getByTestId('plan-timeline').textContent(),
  );
  await expect(
    parentPage
      .getByRole('button', { name: /^(Swap|Delayed|Undo|Match \d starts)/ })
      .or(parentPage.getByRole('switch')),
  ).toHaveCount(0);
  await checkScreen(parentPage, 'nutrition-plan-parent');
  await openTab(parentPage, 'Packing');
  await parentPage.getByRole('checkbox', { name: /Cool bag/ }).check();
  await checkScreen(parentPage, 'nutrition-packing');
  await tapButton(parentPage, 'Share list');
  const shareSheet = parentPage.getByRole('dialog', { name: 'Share sheet' });
  await expect(shareSheet).toContainText(
    'Packing list for Mia Torres Vegetarian. Allergies: peanuts',
  );
  await expect(shareSheet).toContainText(`18:35 Recovery: ${dishName}`);
});

test('drinks from two phones add up across an offline restart, and a sweat test sets the rate', async ({
  openApp,
}) => {
  const player = await createTestAccount('player', { weightKg: 42 });
  await storePlannedMatches(player.id, today, ['10:00']);
  const [page, otherPage] = await Promise.all([
    openApp(player, { time }),
    openApp(player, { time }),
  ]);
  await expect(findText(page, 'None logged today')).toBeVisible();
  await setDevSetting(page, 'network', 'offline');
  await tapButton(page, /^Log a drink/);
  await tapButton(page, /^Add 250 ml/);
  await tapButton(page, /^Add 100 ml/);
  await tapButton(page, /^Undo 100 ml/);
  await tapButton(otherPage, /^Log a drink/);
  await tapButton(otherPage, 'Other amount');
  await fillField(otherPage, 'How much', '1,000');
  await tapButton(otherPage, 'Log drink');

  await page.reload();
  await tapButton(page, /^Log a drink/);
  await expect(page.getByTestId('drink-total')).toHaveText('250 mlof 2,700 ml today');
  await setDevSetting(page, 'network', 'online');
  for (const device of [page, otherPage]) {
    await expect(device.getByTestId('drink-total')).toHaveText('1,250 mlof 2,700 ml today');
  }

  await tapButton(page, /^Bottle size/);
  await fillField(page, 'Bottle size', '650');
  await tapButton(page, 'Save bottle');
  await tapButton(page, /^Do a sweat test/);
  await fillField(page, 'Weight before', '41,5');
  await fillField(page, 'Weight after', '42');
  await fillField(page, 'Drink in between', '475');
  await fillField(page, 'Time played', '90');
  await tapButton(page, 'Work out my rate');
  await expect(findText(page, 'Are the two weights swapped?')).toBeVisible();
  await checkScreen(page, 'nutrition-sweat-test');
  await fillField(page, 'Weight before', '42,5');
  await tapButton(page, 'Work out my rate');
  await expect(findText(page, 'Sip 750 ml in all over the next 2 hours')).toBeVisible();
  await checkScreen(page, 'nutrition-sweat-result');
  await tapButton(page, 'Done');
  await checkScreen(page, 'nutrition-drinks');
  await openTab(otherPage, 'Plan');
  await expect(otherPage.getByTestId('key-figures')).toContainText(
    /650 ml per hour.*1 bottle an hour/s,
  );
  const storedTest = await getDatabase().doc(`nutritionSettings/${player.id}_sweatTest`).get();
  expect(storedTest.get('setting')).toEqual({
    kind: 'sweatTest',
    date: today,
    isHotDay: false,
    rateMlPerHour: 650,
  });
});
