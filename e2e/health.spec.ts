import { generateWatchDays } from '../dev/health/watchSamples';
import { createTestAccount } from '../dev/testing/accounts';
import { getDatabase } from '../functions/src/core/firebase';
import { shiftDate, toDateKey, toLocalDate } from '../src/domain/common/dates';
import { clampValue, computeMean } from '../src/domain/common/statistics';
import { signOut } from './support/account';
import { findText, openTab, pickDateTime, setDevSetting, tapButton } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { connectWatch, readStoredDays } from './support/health';
import { findReadinessRing, logWellness } from './support/readiness';

const ORDINARY_LOG = [2, 2, 2, 4, 4];
const today = toDateKey(Date.now());
const time = toLocalDate(today, '07:15');

async function readStoredReadiness(playerId) {
  return (await getDatabase().doc(`readiness/${playerId}_${today}`).get()).data();
}

/** Scores `ORDINARY_LOG` with the last of `days`, without the app's readiness code. */
function computeExpectedScore(days) {
  const { hrvMs, restingHr, sleepMin } = days.at(-1);
  const getBaseline = field => computeMean(days.slice(-29, -1).map(day => day[field]));
  const subScores = [
    (hrvMs / getBaseline('hrvMs') - 0.8) / 0.3,
    1 - 0.1 * (restingHr - getBaseline('restingHr')),
    sleepMin / 480,
  ];
  return Math.round(60 * 0.75 + 40 * computeMean(subScores.map(value => clampValue(value, 0, 1))));
}

test('acceptance check 3: denied health permission shows a settings link and a wellness-only score', async ({
  openApp,
}) => {
  const player = await createTestAccount('player', { onboardingStep: 'health' });
  const page = await openApp(player, { time, devSettings: { healthPermission: 'denied' } });
  await expect(page.getByRole('button', { name: 'Allow health access' })).toBeEnabled();
  await checkScreen(page, 'health-permission');
  await tapButton(page, 'Allow health access');
  await logWellness(page, ORDINARY_LOG);

  await expect(findText(page, 'Health access is off')).toBeVisible();
  await expect(findReadinessRing(page, 75)).toBeVisible();
  await expect(findText(page, 'without watch data')).toBeVisible();
  await expect
    .poll(() => readStoredReadiness(player.id))
    .toMatchObject({ score: 75, usedBiometrics: false });
  await checkScreen(page, 'health-denied');

  for (const [permission, expectedTitle] of [
    ['hidden', 'No data from Apple Health'],
    ['needsInstall', 'Health Connect is missing or out of date'],
    ['failing', "Your watch data didn't all sync"],
    ['denied', 'Health access is off'],
  ]) {
    await setDevSetting(page, 'healthPermission', permission);
    await expect(findText(page, expectedTitle)).toBeVisible();
  }
  expect(await readStoredDays(player.id)).toEqual([]);

  await tapButton(page, 'Open settings');
  await tapButton(page, 'Sleep and steps only');
  await expect(findText(page, "can't use your HRV and resting heart rate")).toBeVisible();
  await expect(findReadinessRing(page, 85)).toBeVisible();
  await openTab(page, 'Profile');
  await tapButton(page, /^Watch data/);
  await expect(findText(page, /^Access is off$/)).toHaveCount(4);
  await checkScreen(page, 'health-data');
});

test('raw samples reach the ring, for only the account that connected the store', async ({
  openApp,
}) => {
  const [player, sibling] = await Promise.all([
    createTestAccount('player'),
    createTestAccount('player'),
  ]);
  const page = await openApp(player, { time });
  await logWellness(page, ORDINARY_LOG);
  await connectWatch(page);
  await tapButton(page, 'Sync now');
  await expect(findText(page, 'Already up to date')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(
    findReadinessRing(page, computeExpectedScore(generateWatchDays('rested', today))),
  ).toBeVisible();

  // A change of scenario acts as a return to the foreground.
  const days = generateWatchDays('overreaching', today);
  const score = computeExpectedScore(days);
  await setDevSetting(page, 'network', 'offline');
  await setDevSetting(page, 'watchScenario', 'overreaching');
  await expect(findReadinessRing(page, score)).toBeVisible();
  // The ring changes before its sync ends, and a return to the foreground joins a running sync.
  await expect(async () => {
    await setDevSetting(page, 'watchScenario', 'noData');
    await expect(findText(page, 'No data from Apple Health')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await setDevSetting(page, 'network', 'online');
  await expect
    .poll(() => readStoredReadiness(player.id))
    .toMatchObject({ score, usedBiometrics: true });
  expect((await readStoredDays(player.id)).map(day => day.data())).toMatchObject(days.slice(-30));

  await setDevSetting(page, 'watchScenario', 'overreaching');
  await page.goto(`/app.html?account=${encodeURIComponent(sibling.email)}`);
  await tapButton(page, 'Connect a watch');
  await tapButton(page, 'Allow health access');
  await expect(findText(page, "connected to someone else's account")).toBeVisible();
  await checkScreen(page, 'health-other-account');
  expect(await readStoredDays(sibling.id)).toEqual([]);
  await tapButton(page, "Yes, it's my watch");
  await expect.poll(() => readStoredDays(sibling.id)).toHaveLength(30);

  await tapButton(page, 'Disconnect');
  await tapButton(page, 'Stop syncing');
  await tapButton(page, 'Continue without a watch');
  await expect(page.getByTestId('metric-sleepMin')).toBeVisible();
  await expect(findText(page, 'Connect a watch')).toBeHidden();
});

test('the wellness reminder follows its time, skips a logged day and ends at sign-out', async ({
  openApp,
}) => {
  const page = await openApp(await createTestAccount('player'), {
    time,
    devSettings: { notificationPermission: 'denied' },
  });
  const listReminderTimes = () =>
    page.evaluate(() =>
      JSON.parse(localStorage.getItem('dev:reminders') ?? '[]')
        .map(({ atMs }) => atMs)
        .sort(),
    );
  const expectedTimes = Array.from({ length: 14 }, (_, index) =>
    toLocalDate(shiftDate(today, index), '08:10').getTime(),
  );

  await openTab(page, 'Profile');
  await tapButton(page, /^Reminders/);
  await page.getByRole('switch', { name: 'Daily wellness reminder' }).click();
  await pickDateTime(page, 'Remind me at', '08:10');
  await checkScreen(page, 'reminders');
  expect(await listReminderTimes()).toEqual([]);
  await tapButton(page, 'Allow notifications');
  await tapButton(page, 'Allow');
  await expect.poll(listReminderTimes).toEqual(expectedTimes);
  await tapButton(page, 'Back');

  await openTab(page, 'Today');
  await logWellness(page, ORDINARY_LOG);
  await expect.poll(listReminderTimes).toEqual(expectedTimes.slice(1));

  await openTab(page, 'Profile');
  await signOut(page);
  await expect.poll(listReminderTimes).toEqual([]);
});
