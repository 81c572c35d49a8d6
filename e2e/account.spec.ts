import { DEMO_PASSWORD } from '../dev/config';
import { extractPageUrl, toAppUrl } from '../dev/mail/inbox';
import { createTestAcademy } from '../dev/testing/academy';
import { createTestAccount } from '../dev/testing/accounts';
import { generateTestEmail, readLatestMessage } from '../dev/testing/mail';
import { getAdminAuth, getDatabase } from '../functions/src/core/firebase';
import { fillMailedCode, finishOnboarding, signOut, signUp } from './support/account';
import { fillField, findText, openTab, setDevSetting, tapButton } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

const currentYear = new Date().getFullYear();
const WELCOME_TEXT = 'Know when to push';

async function requestApproval(page) {
  const guardianEmail = generateTestEmail();
  await fillField(page, "Parent or guardian's email", guardianEmail);
  await tapButton(page, 'Send the email');
  await expect(findText(page, 'We sent them a code')).toBeVisible();
  return guardianEmail;
}

/** Returns every key of the page's IndexedDB databases, and its localStorage. */
function dumpDeviceStorage(page) {
  return page.evaluate(async () => {
    const getResult = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const entries = [{ ...localStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        entries.push(
          await getResult(database.transaction(storeName).objectStore(storeName).getAllKeys()),
        );
      }
    }
    return JSON.stringify(entries);
  });
}

test("a young player's onboarding needs a guardian and resumes at every step", async ({
  openApp,
}) => {
  const page = await openApp(null);
  await expect(findText(page, WELCOME_TEXT)).toBeVisible();
  await checkScreen(page, 'account-welcome');
  await tapButton(page, 'How we look after your data');
  await checkScreen(page, 'account-privacy');
  await tapButton(page, 'Back');
  const player = await signUp(page, {
    role: 'player',
    displayName: 'Isla Murray',
    birthYear: currentYear - 10,
  });

  await tapButton(page, 'Change my details');
  await expect(findText(page, 'Who are you?')).toBeVisible();
  await checkScreen(page, 'account-role');
  await tapButton(page, /^Player/);
  await fillField(page, 'Year you were born', String(currentYear - 16));
  await checkScreen(page, 'account-details');
  await tapButton(page, 'Continue');
  await fillField(page, "Parent or guardian's email", player.email);
  await tapButton(page, 'Send the email');
  await expect(findText(page, "That's the email for this account")).toBeVisible();
  await checkScreen(page, 'account-guardian-email');
  const guardianEmail = await requestApproval(page);

  await page.reload();
  await fillMailedCode(page, guardianEmail);
  await checkScreen(page, 'account-guardian-code');
  await tapButton(page, 'Approve');
  await expect(findText(page, 'Join your academy')).toBeVisible();
  await page.reload();
  await finishOnboarding(page, 'player');
  await openTab(page, 'Profile');
  await tapButton(page, 'Edit details');
  await expect(findText(page, `Approved by ${guardianEmail}`)).toBeVisible();
  await checkScreen(page, 'account-editor');
});

test('a mailed link gives an address back to its owner and signs out whoever registered it', async ({
  openApp,
}) => {
  const registrantPage = await openApp(null);
  const { email } = await signUp(registrantPage, { role: 'parent', displayName: 'Pat Parent' });
  await finishOnboarding(registrantPage, 'parent');

  const page = await openApp(null, { devSettings: { network: 'offline' } });
  await tapButton(page, 'I have an account');
  await fillField(page, 'Email', ` ${email.toUpperCase()}`);
  await tapButton(page, 'Email me a code instead');
  await expect(findText(page, "Can't reach the server")).toBeVisible();
  await checkScreen(page, 'account-sign-in');
  await setDevSetting(page, 'network', 'online');
  await tapButton(page, 'Email me a code instead');
  await expect(findText(page, 'Check your email')).toBeVisible();

  await page.goto(extractPageUrl(await readLatestMessage(email)));
  const link = await page.getByRole('link', { name: 'Open the app' }).getAttribute('href');
  await page.goto(`/app.html?${new URLSearchParams({ link })}`);
  await expect(findText(page, 'Your old password was cleared')).toBeVisible();
  await checkScreen(page, 'account-password-notice');
  await expect(findText(registrantPage, WELCOME_TEXT)).toBeVisible();
  await fillField(page, 'New password', 'my own password');
  await tapButton(page, 'Save password');
  await expect(page.getByRole('dialog')).toBeHidden();

  await openTab(page, 'Profile');
  await signOut(page);
  await tapButton(page, 'I have an account');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', DEMO_PASSWORD);
  await tapButton(page, 'Sign in');
  await expect(findText(page, "That email and password don't match")).toBeVisible();
  await fillField(page, 'Password', 'my own password');
  await tapButton(page, 'Sign in');
  await expect(page.getByRole('tab')).toHaveText(['Child', 'Assessments', 'Ask', 'Profile']);
});

test('a player resets the password, edits details and signs out with an unsent entry', async ({
  openApp,
}) => {
  const { email } = await createTestAccount('player');
  const page = await openApp(null);
  await tapButton(page, 'I have an account');
  await fillField(page, 'Email', email);
  await tapButton(page, 'Forgot your password?');
  await expect(findText(page, 'Check your email')).toBeVisible();
  await checkScreen(page, 'account-reset');
  const link = toAppUrl(extractPageUrl(await readLatestMessage(email)));
  const openLink = () => page.evaluate(message => window.postMessage(message), { link });
  await openLink();
  await expect(findText(page, 'Is this your email?')).toBeVisible();
  await fillField(page, 'New password', 'second password');
  await tapButton(page, 'Save and sign in');

  await openTab(page, 'Profile');
  await tapButton(page, 'Change password');
  await fillField(page, 'Current password', 'second password');
  await tapButton(page, 'Continue');
  await fillField(page, 'New password', 'third password');
  await tapButton(page, 'Save password');

  await tapButton(page, 'Edit details');
  await fillField(page, 'Year you were born', String(currentYear - 11));
  await tapButton(page, 'Save details');
  await fillMailedCode(page, await requestApproval(page));
  await tapButton(page, 'Approve');
  await expect(findText(page, new RegExp(`^${currentYear - 11}$`))).toBeVisible();

  await setDevSetting(page, 'network', 'offline');
  await tapButton(page, 'Edit details');
  await fillField(page, 'Weight (optional)', '42,5');
  await tapButton(page, 'Save details');
  await expect(findText(page, '42.5 kg')).toBeVisible();
  await checkScreen(page, 'account-profile');
  await tapButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(/You have \d+ entr(y|ies) not sent yet/);
  await tapButton(page, 'Cancel');

  await setDevSetting(page, 'network', 'online');
  await openLink();
  await tapButton(page, 'Sign out and continue');
  await fillField(page, 'New password', 'fourth password');
  await tapButton(page, 'Save and sign in');
  await expect(findText(page, 'That code has expired or was used')).toBeVisible();
});

test('deletion needs a new sign-in and erases both of the phones', async ({ openApp }) => {
  const { coach } = await createTestAcademy({ playerCount: 1 });
  const [page, secondPage] = await Promise.all([openApp(coach), openApp(coach)]);
  await openTab(secondPage, 'Profile');
  await setDevSetting(secondPage, 'network', 'offline');
  await tapButton(secondPage, 'Edit details');
  await fillField(secondPage, 'Name', 'Restored');
  await tapButton(secondPage, 'Save details');
  expect(await dumpDeviceStorage(secondPage)).toContain(`account:${coach.id}`);

  await openTab(page, 'Profile');
  await tapButton(page, 'Delete account');
  await checkScreen(page, 'account-delete');
  await tapButton(page, 'Delete my account');
  await fillField(page, 'Current password', 'wrong password');
  await tapButton(page, 'Delete for good');
  await expect(findText(page, "That email and password don't match")).toBeVisible();
  await checkScreen(page, 'account-delete-confirmation');
  await tapButton(page, 'Email me a code instead');
  await fillMailedCode(page, coach.email);
  await tapButton(page, 'Delete for good');
  await expect(findText(page, WELCOME_TEXT)).toBeVisible();

  await setDevSetting(secondPage, 'network', 'online');
  await expect(findText(secondPage, WELCOME_TEXT)).toBeVisible();
  for (const devicePage of [page, secondPage]) {
    await expect.poll(() => dumpDeviceStorage(devicePage)).not.toContain(coach.id);
  }
  expect((await getDatabase().doc(`users/${coach.id}`).get()).exists).toBe(false);
});

test('an interrupted deletion finishes after a restart', async ({ openApp }) => {
  const parent = await createTestAccount('parent');
  const pages = await Promise.all([openApp(parent), openApp(parent)]);
  for (const page of pages) {
    await openTab(page, 'Profile');
    await page.route('**/api', route => route.abort());
  }
  await getDatabase().doc(`users/${parent.id}`).update({ isDeleting: true });
  await Promise.all(pages.map(page => expect(findText(page, 'Not finished yet')).toBeVisible()));
  await checkScreen(pages[0], 'account-deletion-progress');

  // The second phone restarts after the sign-in is deleted, as it would after a lost response.
  for (const page of pages) {
    await page.unrouteAll();
    await page.reload();
    await expect(findText(page, WELCOME_TEXT)).toBeVisible();
    await expect.poll(() => dumpDeviceStorage(page)).not.toContain(parent.id);
  }
  await expect(getAdminAuth().getUser(parent.id)).rejects.toThrow('no user record');
});
