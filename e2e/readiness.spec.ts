import { buildHistoryDocuments } from '../dev/history/historyDocuments';
import { simulateJunior } from '../dev/history/simulateJunior';
import { writeDocuments } from '../dev/seed/documents';
import { createTestAccount, grantPlayerAccess } from '../dev/testing/accounts';
import { readRecord } from '../functions/src/core/firebase';
import { usersCollection } from '../src/domain/account/user';
import { shiftDate, toDateKey, toLocalDate } from '../src/domain/common/dates';
import { readinessCollection, wellnessLogsCollection } from '../src/domain/readiness/schemas';
import { fillField, findText, selectOption, setDevSetting, tapButton } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { findReadinessRing, findSlider, logWellness, setSliders } from './support/readiness';

const today = toDateKey(Date.now());
/** Keeps the page on `today` when a run crosses midnight. */
const time = toLocalDate(today, '00:01');

const pollRecord = (collection, player, date = today) =>
  expect.poll(() => readRecord(collection, `${player.id}_${date}`));

test('acceptance check 1: a new player who logs 1/1/1/5/5 scores 100, green', async ({
  openApp,
}) => {
  const [player, coach] = await Promise.all([
    createTestAccount('player'),
    createTestAccount('coach'),
  ]);
  await grantPlayerAccess(player, coach);
  const page = await openApp(player, { time });
  await expect(page.getByRole('img', { name: 'No readiness score yet' })).toBeVisible();
  await checkScreen(page, 'readiness-today-empty');
  await page.evaluate(() => {
    window.touchCount = 0;
    window.addEventListener('pointerdown', () => (window.touchCount += 1), true);
  });
  await tapButton(page, 'Log wellness');
  await expect(findSlider(page, 'Fatigue')).toHaveAttribute('aria-valuetext', 'Not answered');
  await expect(findSlider(page, 'Sleep quality')).toBeInViewport({ ratio: 1 });
  await expect(findText(page, 'Sam Coach (coach) can read this note.')).toBeVisible();
  await setSliders(page, [1, 1, 1, 5, 5]);
  await tapButton(page, 'Save log');
  await expect(findReadinessRing(page, 100, 'Green')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Train as planned' })).toBeVisible();
  expect(await page.evaluate(() => window.touchCount)).toBe(7);
  await pollRecord(readinessCollection, player).toMatchObject({
    score: 100,
    band: 'green',
    usedBiometrics: false,
  });
});

test('acceptance check 2: 5/5/5/1/1 scores 0, red, with advice to reduce intensity', async ({
  openApp,
}) => {
  const player = await createTestAccount('player');
  const page = await openApp(player, { time });
  await logWellness(page, [5, 5, 5, 1, 1]);
  await expect(findReadinessRing(page, 0, 'Red')).toBeVisible();
  await expect(findText(page, /reduce intensity/)).toBeVisible();
  await checkScreen(page, 'readiness-today-red');

  await test.step('a drag edits the same log', async () => {
    await tapButton(page, 'Edit log');
    const { x, y, width } = await findSlider(page, 'Hydration').boundingBox();
    await page.mouse.move(x + width * 0.1, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width * 0.9, y + 24, { steps: 8 });
    await page.mouse.up();
    await tapButton(page, 'Save log');
    await expect(findReadinessRing(page, 20, 'Red')).toBeVisible();
  });

  await test.step('an earlier day starts empty and leaves today unchanged', async () => {
    await tapButton(page, 'Edit log');
    await selectOption(page, 'Yesterday');
    await setSliders(page, [2, 3, 4]);
    await tapButton(page, 'Save log');
    await expect(findText(page, 'Choose the word that fits best.')).toHaveCount(2);
    await checkScreen(page, 'readiness-log');
    await page.getByRole('radio').last().click();
    await expect(findSlider(page, 'Stress')).toHaveAttribute('aria-valuetext', 'Stressed');
    await setSliders(page, [2, 2, 2, 4, 4]);
    await tapButton(page, 'Save log');
    await expect(findReadinessRing(page, 20, 'Red')).toBeVisible();
    await pollRecord(readinessCollection, player, shiftDate(today, -3)).toMatchObject({
      score: 75,
    });
  });
});

test('acceptance check 7: a log saved offline shows at once and syncs on reconnection', async ({
  openApp,
}) => {
  const player = await createTestAccount('player');
  const page = await openApp(player, { time });
  await expect(page.getByRole('button', { name: 'Log wellness' })).toBeVisible();
  await setDevSetting(page, 'network', 'offline');
  await tapButton(page, 'Log wellness');
  await setSliders(page, [2, 2, 2, 4, 4]);
  await fillField(page, 'Note (optional)', 'i want to hurt myself');
  await tapButton(page, 'Save log');
  await tapButton(page, "Don't share my note");
  await expect(findReadinessRing(page, 75, 'Green')).toBeVisible();

  await page.reload();
  await expect(findReadinessRing(page, 75, 'Green')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Go easier' })).toBeVisible();
  await checkScreen(page, 'readiness-today-offline');
  await pollRecord(wellnessLogsCollection, player).toBeNull();
  await setDevSetting(page, 'network', 'online');
  await pollRecord(wellnessLogsCollection, player).toMatchObject({ fatigue: 2, note: null });
  await pollRecord(readinessCollection, player).toMatchObject({ score: 75 });
});

test('late sleep moves the score, and the breakdown and trends explain it', async ({ openApp }) => {
  const player = await createTestAccount('player');
  const { biometricDays } = simulateJunior({
    seed: 1,
    endDate: today,
    dayCount: 60,
    missingRate: 0,
  });
  const lastNight = { ...biometricDays.pop(), hrvMs: null, restingHr: null, sleepMin: 180 };
  const session = { type: 'court', startTime: null, durationMin: 90, rpe: 6 };
  const sessions = [-2, -1, 0].map(offset => ({
    ...session,
    date: shiftDate(today, offset),
    planned: offset > -2,
  }));
  await writeDocuments(buildHistoryDocuments(player.id, { biometricDays, sessions }));
  const page = await openApp(player, { time });
  await logWellness(page, [1, 1, 1, 5, 5]);
  await writeDocuments(buildHistoryDocuments(player.id, { biometricDays: [lastNight] }));
  await expect(
    findText(page, 'Your sleep arrived after you logged, so your score went from 100 to 75.'),
  ).toBeVisible();
  await expect(
    findText(page, /green, but this counts for more: less than 5 hours of sleep/),
  ).toBeVisible();
  await expect(findText(page, "Cut today's court session to 1 h")).toBeVisible();
  await expect(page.getByTestId('overtraining')).toHaveText(
    /4\.0 times.*only looks high.*1 unanswered session counts as rest/,
  );
  await checkScreen(page, 'readiness-today-watch');

  await tapButton(page, 'Why this score');
  await expect(page.getByTestId('input-Sleep')).toHaveText(/3 h · usually 8 h.*−25 points/);
  await expect(findText(page, "Today's HRV has not arrived")).toBeVisible();
  await checkScreen(page, 'readiness-breakdown');
  await tapButton(page, 'Back');

  await page.getByTestId('metric-sleepMin').click();
  await expect(findText(page, 'Need for this age: 8 h to 10 h')).toBeVisible();
  await expect(page.getByTestId('trend-sleepMin-value')).toHaveText('3 hToday');
  await selectOption(page, '90 days');
  await page
    .getByRole('img', { name: 'Sleep over 90 days' })
    .click({ position: { x: 240, y: 80 } });
  await expect(page.getByTestId('trend-sleepMin-value')).toHaveText(/^\d+ h.*\w{3} \d+ \w{3}$/);
  await checkScreen(page, 'readiness-trends');
  await tapButton(page, /^Readiness/);
  await expect(page.getByTestId('trend-readiness-value')).toHaveText('75 · GreenToday');
});

test('Today rolls over at midnight, and a flight from Auckland to Los Angeles regroups nothing', async ({
  openApp,
}) => {
  const player = await createTestAccount('player');
  const page = await openApp(player, { time: '2026-09-27T22:30:00+13:00' });
  const devTools = await page.context().newCDPSession(page);
  async function travelTo(timezoneId, duration) {
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.clock.fastForward(duration);
    await expect
      .poll(() => readRecord(usersCollection, player.id))
      .toMatchObject({ timeZone: timezoneId });
  }
  await expect(page.getByRole('button', { name: 'Log wellness' })).toBeVisible();
  // Daylight saving starts in Auckland on 27 September, so that day has 23 hours.
  await travelTo('Pacific/Auckland', '01:00:00');
  await logWellness(page, [2, 2, 3, 4, 4]);
  await tapButton(page, 'Edit log');
  await page.clock.fastForward('31:00');
  await expect(findSlider(page, 'Stress')).toHaveAttribute('aria-valuetext', 'Not answered');
  await tapButton(page, 'Back');
  await expect(findText(page, 'Mon 28 Sep')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Log wellness' })).toBeVisible();

  await travelTo('America/Los_Angeles', '12:00:00');
  await expect(findText(page, 'Sun 27 Sep')).toBeVisible();
  await expect(findReadinessRing(page, 70, 'Amber')).toBeVisible();
  await pollRecord(wellnessLogsCollection, player, '2026-09-27').toMatchObject({ stress: 3 });
});
