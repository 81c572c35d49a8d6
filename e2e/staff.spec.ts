import { buildHistoryDocuments } from '../dev/history/historyDocuments';
import { buildDocument, writeDocuments } from '../dev/seed/documents';
import { createTestAcademy, linkTestParent } from '../dev/testing/academy';
import { createTestAccount } from '../dev/testing/accounts';
import { shiftDate, toDateKey } from '../src/domain/common/dates';
import { competitionsCollection } from '../src/domain/training/schemas';
import {
  fillField,
  findText,
  openTab,
  selectOption,
  setDevSetting,
  tapButton,
} from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import {
  changeInjuryStatus,
  enterScores,
  findPlayerRow,
  openPlayerProfile,
  reportInjury,
  startAssessment,
  takeAttendance,
} from './support/staff';
import { addSession } from './support/training';

test('acceptance check 9: 2 present and 1 absent show as 2/3 on the dashboard', async ({
  openApp,
}) => {
  const { coach, director } = await createTestAcademy({ playerCount: 3 });
  const [coachPage, directorPage] = await Promise.all([openApp(coach), openApp(director)]);
  const today = toDateKey(Date.now());
  await expect(findText(directorPage, 'None taken in 30 days')).toBeVisible();
  await takeAttendance(coachPage, 'Squad', { 'Ben Brook': 'Absent' });
  await expect(directorPage.getByTestId(`attendance-${today}`)).toHaveText('Today2/3');
  await checkScreen(coachPage, 'staff-roster');
  await openTab(coachPage, 'Dashboard');
  await expect(coachPage.getByTestId('attendance-rate')).toContainText('67%2/3');

  await test.step('a later "All present" from an offline phone keeps an explicit mark', async () => {
    const yesterday = shiftDate(today, -1);
    await setDevSetting(coachPage, 'network', 'offline');
    await takeAttendance(directorPage, 'Squad', { 'Ana Alves': 'Excused' }, yesterday);
    await takeAttendance(coachPage, 'Squad', { 'Cleo Costa': 'Absent' }, yesterday);
    await coachPage.reload();
    const yesterdayRow = coachPage.getByTestId(`attendance-${yesterday}`);
    await expect(yesterdayRow).toHaveText('Yesterday2/3');
    await setDevSetting(coachPage, 'network', 'online');
    await expect(yesterdayRow).toHaveText('Yesterday · 1 excused1/2');
  });

  await test.step("the director corrects the coach's mark", async () => {
    await tapButton(directorPage, 'Attendance for Squad');
    await expect(directorPage.getByRole('radio', { name: 'Ben Brook: Absent' })).toBeChecked();
    await selectOption(directorPage, 'Ben Brook: Present');
    await checkScreen(directorPage, 'staff-attendance');
    await tapButton(directorPage, 'Save attendance');
    await expect(coachPage.getByTestId('attendance-rate')).toContainText('80%4/5');
  });
});

test('acceptance check 12: a load ratio of 1.6 flags the player on the open dashboard', async ({
  openApp,
}) => {
  const { coach, players } = await createTestAcademy({ playerCount: 6 });
  const today = toDateKey(Date.now());
  const sessions = [10, 20, 30].map(ageInDays => ({
    date: shiftDate(today, -ageInDays),
    type: 'court' as const,
    startTime: null,
    durationMin: 120,
    rpe: 5,
    planned: false,
  }));
  await writeDocuments([
    ...buildHistoryDocuments(players[0].id, { sessions }),
    ...players.slice(0, 2).map(({ id }) =>
      buildDocument(competitionsCollection, `${id}_cup`, {
        playerId: id,
        name: 'County Cup',
        startDate: shiftDate(today, 9),
        endDate: null,
        key: true,
        peakPlan: null,
        updatedAt: 1,
      }),
    ),
  ]);
  const [coachPage, playerPage] = await Promise.all([openApp(coach), openApp(players[0])]);
  await expect(findText(coachPage, 'Nothing urgent so far')).toBeVisible();

  // The acute load is 800 and the chronic load is (600 + 600 + 800) / 4 = 500.
  await openTab(playerPage, 'Training');
  await addSession(playerPage, { durationMin: 100, rpe: 8 });
  await expect(findPlayerRow(coachPage, 'Ana Alves', 'Injury risk')).toContainText(
    '1.6 times their usual week',
  );
  await expect(findText(coachPage, '1 player needs attention')).toBeVisible();
  await checkScreen(coachPage, 'staff-dashboard');

  await tapButton(coachPage, 'See all 6');
  await expect(findPlayerRow(coachPage, 'Player 6')).toBeVisible();
  await checkScreen(coachPage, 'staff-dashboard-list');
  await tapButton(coachPage, 'Back');
  await tapButton(coachPage, /^County Cup.*2 players/);
  await expect(findPlayerRow(coachPage, 'Ben Brook', 'Not logged')).toBeVisible();
  await checkScreen(coachPage, 'staff-player-list');
});

test('an assessment skips an absent player, survives an offline restart and reaches the profile', async ({
  openApp,
}) => {
  const page = await openApp((await createTestAcademy({ playerCount: 3 })).coach);
  await takeAttendance(page, 'Squad', { 'Ben Brook': 'Absent' });
  await startAssessment(page, 'Squad', 'Technique');
  await enterScores(page, [7, 6, 8, 5, 10, 4]);
  await expect(findText(page, 'Cleo, backhand')).toBeVisible();
  await checkScreen(page, 'staff-assessment-editor');

  await setDevSetting(page, 'network', 'offline');
  await page.reload();
  await startAssessment(page, 'Squad', 'Technique');
  await tapButton(page, '2 for Cleo, backhand');
  await tapButton(page, 'Save assessment');
  await expect(findText(page, 'Today · 2 players')).toBeVisible();
  await setDevSetting(page, 'network', 'online');
  await checkScreen(page, 'staff-assessments');
  await tapButton(page, /^Technique.*2 players.*5\.1/);
  await tapButton(page, 'Edit scores');
  await tapButton(page, '9 for Cleo, serve');
  await tapButton(page, 'Save assessment');
  await expect(page.getByRole('button', { name: /^Technique.*2 players/ })).toContainText('6.1');

  await tapButton(page, 'Back');
  await fillField(page, 'Search by name', ' cósta');
  await expect(findPlayerRow(page, 'Ana Alves')).toBeHidden();
  await openPlayerProfile(page, 'Cleo Costa');
  await expect(findText(page, /Forehand\s4, Backhand\s2, Serve\s9/)).toBeVisible();
  await checkScreen(page, 'staff-player-profile');
  await setDevSetting(page, 'network', 'offline');
  await reportInjury(page, { bodyArea: 'Back', severity: 'Low' });
  await openTab(page, 'Dashboard');
  await expect(findPlayerRow(page, 'Cleo Costa', 'Back')).toContainText('Open');
});

test('an injury reported offline reaches the coach and the parent, and stays until it is resolved', async ({
  openApp,
}) => {
  const [{ coach, players }, parent] = await Promise.all([
    createTestAcademy({ playerCount: 2 }),
    createTestAccount('parent'),
  ]);
  await Promise.all(players.map(player => linkTestParent(player, parent)));
  const [playerPage, coachPage, parentPage] = await Promise.all(
    [players[1], coach, parent].map(account => openApp(account)),
  );
  await expect(findText(playerPage, 'Report an injury')).toBeVisible();
  await setDevSetting(playerPage, 'network', 'offline');
  await reportInjury(playerPage, { side: 'Left', note: '<b>Twisted</b> it on a lob' });
  await expect(findText(playerPage, 'Not sent yet, tell your coach')).toBeVisible();
  await setDevSetting(playerPage, 'network', 'online');

  await findPlayerRow(coachPage, 'Ben Brook', 'Left knee').click();
  await changeInjuryStatus(coachPage, 'Left knee', 'Start monitoring');
  await selectOption(parentPage, 'Ben');
  await checkScreen(parentPage, 'parent-child');
  await tapButton(parentPage, /^Left knee.*Monitoring/);
  await expect(findText(parentPage, '<b>Twisted</b> it on a lob')).toBeVisible();
  await expect(parentPage.getByRole('button', { name: /resolved|Report an/ })).toHaveCount(0);

  await changeInjuryStatus(coachPage, 'Left knee', 'Mark as resolved');
  await expect(coachPage.getByRole('button', { name: /^Left knee.*Resolved/ })).toBeVisible();
  await expect(playerPage.getByRole('button', { name: /^Left knee/ })).toBeHidden();
  await tapButton(playerPage, 'Report an injury');
  await tapButton(playerPage, 'Save report');
  await expect(findText(playerPage, 'Choose where it hurts.')).toBeVisible();
  await checkScreen(playerPage, 'injury-editor');
});
