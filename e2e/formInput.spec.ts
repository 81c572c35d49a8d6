import { createTestAccount } from '../dev/testing/accounts';
import { getDatabase } from '../functions/src/core/firebase';
import { generateTestEmail } from '../dev/testing/mail';
import { storeReadyVideo } from '../dev/testing/videos';
import { signUp } from './support/account';
import { fillField, findText, openTab, selectOption, tapButton } from './support/actions';
import { openAnalysis } from './support/analysis';
import { expect, test } from './support/fixtures';
import { setSliders } from './support/readiness';

const HUGE_TEXT = '9'.repeat(20_000);
const MIXED_TEXT = '🎾 مرحبا <img src=x onerror=f()> "&\'';

/**
 * Submits each text that `field` must reject, expecting a message with the text kept. A free-text
 * field then gets emoji, right-to-left and markup text, which it must accept.
 */
async function checkField(
  page,
  field,
  submitLabel,
  { isFreeText = false, isOptional = false } = {},
) {
  const input = page.getByRole('textbox', { name: field, exact: true });
  const message = input.locator('../..').getByRole('alert');
  for (const text of [
    HUGE_TEXT,
    ...(isOptional ? [] : ['  ']),
    ...(isFreeText ? [] : [MIXED_TEXT]),
  ]) {
    await input.fill(text);
    await page.getByRole('button', { name: submitLabel, exact: true }).last().click();
    await expect(message, `${field}: ${text.slice(0, 20)}`).toHaveText(
      /^(?!Invalid|Too (big|small))[A-Z].{5,160}$/,
    );
    expect((await input.inputValue()).trim()).toBe(text.trim());
  }
  if (isFreeText) {
    await input.fill(MIXED_TEXT);
    await page.getByRole('button', { name: submitLabel, exact: true }).last().click();
    await expect(message).toBeHidden();
  }
}

async function expectLiteralText(page) {
  await expect(findText(page, MIXED_TEXT).first()).toBeVisible();
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
}

async function discardForm(page) {
  await tapButton(page, 'Back');
  await tapButton(page, 'Leave');
}

test('the sign-up forms take empty, huge, emoji, right-to-left and markup text', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await tapButton(page, 'Get started');
  await checkField(page, 'Email', 'Create account');
  await fillField(page, 'Email', generateTestEmail());
  await checkField(page, 'Password', 'Create account', { isFreeText: true });
  await tapButton(page, /^Player/);
  await checkField(page, 'Name', 'Continue', { isFreeText: true });
  await checkField(page, 'Year you were born', 'Continue');
  await checkField(page, 'Rating (optional)', 'Continue', { isOptional: true });
  await fillField(page, 'Year you were born', String(new Date().getFullYear() - 10));
  await fillField(page, 'Rating (optional)', '');
  await selectOption(page, 'Left');
  await tapButton(page, 'Continue');
  await checkField(page, "Parent or guardian's email", 'Send the email');

  const directorPage = await openApp(null);
  await signUp(directorPage, { role: 'director', displayName: 'Dana' });
  await checkField(directorPage, 'Academy name', 'Create academy', { isFreeText: true });
  await expectLiteralText(directorPage);
  await openTab(directorPage, 'Roster');
  await tapButton(directorPage, 'New group');
  await checkField(directorPage, 'Group name', 'Save group', { isFreeText: true });
  await expectLiteralText(directorPage);

  const parentPage = await openApp(null);
  await signUp(parentPage, { role: 'parent', displayName: MIXED_TEXT });
  await checkField(parentPage, 'Invite code', 'Join academy');
  await tapButton(parentPage, 'Skip for now');
  await openTab(parentPage, 'Profile');
  await expectLiteralText(parentPage);
  await tapButton(parentPage, 'Link a child');
  await checkField(parentPage, 'Family code', 'Send request');
});

test("a player's forms take empty, huge, emoji, right-to-left and markup text", async ({
  openApp,
}) => {
  const player = await createTestAccount('player');
  await storeReadyVideo({ playerId: player.id });
  const page = await openApp(player);
  const optionalText = { isFreeText: true, isOptional: true };

  await tapButton(page, 'Log wellness');
  await setSliders(page, [2, 2, 2, 4, 4]);
  await checkField(page, 'Note (optional)', /^Save/, optionalText);
  await tapButton(page, 'Report an injury');
  await selectOption(page, 'Knee');
  await selectOption(page, 'Low');
  await checkField(page, 'What happened?', 'Save report', optionalText);

  await tapButton(page, 'Open plan');
  await checkField(page, 'Weight', 'Build my plan');
  await fillField(page, 'Weight', ' 42,5 ');
  await tapButton(page, 'Build my plan');
  await openTab(page, 'Drinks');
  await tapButton(page, 'Other amount');
  await checkField(page, 'How much', 'Log drink');
  await tapButton(page, 'Close');
  await tapButton(page, /^(Your bottle|Bottle)/);
  await checkField(page, 'Bottle size', 'Save bottle');
  await tapButton(page, 'Close');
  await tapButton(page, /^Do a sweat test/);
  for (const field of ['Weight before', 'Weight after', 'Drink in between', 'Time played']) {
    await checkField(page, field, 'Work out my rate');
  }

  await discardForm(page);

  await openTab(page, 'Training');
  await tapButton(page, 'Add session');
  await checkField(page, 'How long', 'Save session');
  await discardForm(page);
  await tapButton(page, 'Add competition');
  await checkField(page, 'Name', 'Save competition', { isFreeText: true });
  await expectLiteralText(page);

  await openTab(page, 'Ask');
  await checkField(page, 'Your question', 'Send', optionalText);
  await expectLiteralText(page);

  await openTab(page, 'Profile');
  await tapButton(page, 'Edit details');
  await checkField(page, 'Weight (optional)', 'Save details', { isOptional: true });
  await discardForm(page);

  await openAnalysis(page, /./);
  await tapButton(page, 'Add comment');
  await checkField(page, 'Comment', 'Save comment', optionalText);
  await expectLiteralText(page);

  for (const [collectionName, ownerField, textField] of [
    ['wellnessLogs', 'playerId', 'note'],
    ['injuryAlerts', 'playerId', 'note'],
    ['competitions', 'playerId', 'name'],
    ['chatMessages', 'userId', 'text'],
    ['videoComments', 'playerId', 'text'],
  ]) {
    const query = getDatabase()
      .collection(collectionName)
      .where(ownerField, '==', player.id)
      .where(textField, '==', MIXED_TEXT);
    await expect.poll(async () => (await query.get()).size, collectionName).toBe(1);
  }
});
