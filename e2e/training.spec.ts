import { createTestAcademy } from '../dev/testing/academy';
import { createTestAccount } from '../dev/testing/accounts';
import { shiftDate, toDateKey } from '../src/domain/common/dates';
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
import { addSession, planGroupSession } from './support/training';

test('acceptance check 4: a court session of 90 min at RPE 6 gives 1.5 court hours and load 540', async ({
  openApp,
}) => {
  const page = await openApp(await createTestAccount('player'));
  await openTab(page, 'Training');
  await expect(findText(page, 'No sessions this week')).toBeVisible();
  await addSession(page, { durationMin: 90, rpe: 6 });
  await expect(page.getByTestId('week-courtHours')).toHaveText('Court1.5 h');
  await expect(page.getByTestId('week-load')).toHaveText('Load540 points');

  await tapButton(page, /^Court.*Logged/);
  await fillField(page, 'How long', '1,5');
  await tapButton(page, 'Save session');
  await expect(findText(page, 'Enter whole minutes from 1 to 600')).toBeVisible();
  await checkScreen(page, 'training-session-editor');
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');
  await tapButton(page, 'Delete session');
  await tapButton(page, 'Delete');
  await expect(findText(page, 'No sessions this week')).toBeVisible();
});

test('a plan counts only once it is done, also across an offline restart', async ({ openApp }) => {
  const player = await createTestAccount('player');
  const page = await openApp(player);
  await openTab(page, 'Training');
  await expect(findText(page, 'No sessions this week')).toBeVisible();
  await setDevSetting(page, 'network', 'offline');
  await addSession(page, {
    type: 'Match',
    durationMin: 60,
    rpe: 5,
    isPlanned: true,
    startTime: '09:30',
  });
  await expect(page.getByTestId('week-load')).toHaveText('Load0 points300 points planned');
  await tapButton(page, 'Done');
  await fillField(page, 'How long', ' 120 ');
  await selectOption(page, /^7,/);
  await checkScreen(page, 'training-completion');
  await page.getByRole('button', { name: 'Log session' }).dblclick();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await openTab(page, 'Training');
  await expect(page.getByTestId('week-load')).toHaveText('Load840 points300 points planned');
  await expect(findText(page, /Offline.*not sent yet/)).toBeVisible();
  await checkScreen(page, 'training-offline');
  await setDevSetting(page, 'network', 'online');
  await expect(findText(page, /Offline/)).toBeHidden();

  const secondPhone = await openApp(player);
  await openTab(secondPhone, 'Training');
  await expect(secondPhone.getByTestId('week-courtHours')).toHaveText('Court2 h1 h planned');
});

test('peaking for a key event sets a weekly target, and a planned spike gets a warning', async ({
  openApp,
}) => {
  const page = await openApp(await createTestAccount('player'));
  const today = toDateKey(Date.now());
  await openTab(page, 'Training');
  await addSession(page, { durationMin: 200, rpe: 10, date: shiftDate(today, -27) });
  await tapButton(page, 'Add competition');
  await fillField(page, 'Name', '<b>Spring</b> Open');
  await pickDateTime(page, 'First day', shiftDate(today, 42));
  await page.getByRole('switch', { name: 'Key event' }).click();
  await page.getByRole('switch', { name: 'Peak for this event' }).click();
  await checkScreen(page, 'training-competition-editor');
  await tapButton(page, 'Save competition');
  await expect(findText(page, '0 of 500 load target')).toBeVisible();
  await expect(findText(page, 'to peak for <b>Spring</b> Open')).toBeVisible();

  await addSession(page, { durationMin: 180, rpe: 8, isPlanned: true });
  await expect(findText(page, '1.68 times a usual week')).toBeVisible();
  await checkScreen(page, 'training-week');
});

test('a coach plans and repeats a week for a group, and a player marks a session done', async ({
  openApp,
}) => {
  const { coach, players } = await createTestAcademy({ playerCount: 2 });
  const [coachPage, page] = await Promise.all([openApp(coach), openApp(players[0])]);
  await planGroupSession(coachPage, { type: 'Gym', durationMin: 45, rpe: 5 });
  await tapButton(coachPage, 'Repeat this week');
  await checkScreen(coachPage, 'training-repeat');
  await tapButton(coachPage, 'Repeat');
  await expect(coachPage.getByRole('dialog')).toBeHidden();
  await checkScreen(coachPage, 'training-plan');

  await openTab(page, 'Training');
  await tapButton(page, 'Done');
  await tapButton(page, 'Log session');
  await expect(page.getByTestId('week-gymMinutes')).toHaveText('Gym45 min45 min planned');
  await tapButton(page, 'Next week');
  await expect(findText(page, 'Gym, from your coach')).toBeVisible();
});
