import { getTestClipPath } from '../dev/clips/clipPaths';
import { shiftDate, toDateKey } from '../src/domain/common/dates';
import { approveCoach, createGroup, linkParent, readInviteCode } from './support/academy';
import { finishOnboarding, signUp } from './support/account';
import { fillField, findText, openTab, pickDateTime, tapButton } from './support/actions';
import { addComment, openAnalysis, stepFrames } from './support/analysis';
import { completeParentAssessment, sendQuestion } from './support/assistant';
import { expect, test } from './support/fixtures';
import { findReadinessRing, logWellness } from './support/readiness';
import {
  changeInjuryStatus,
  findPlayerRow,
  openPlayerProfile,
  reportInjury,
  runAssessment,
  takeAttendance,
} from './support/staff';
import { addSession, planGroupSession } from './support/training';
import { findVideoRows, uploadClip } from './support/video';

test("an academy's first week, through the screens alone", async ({ openApp }) => {
  test.slow();
  const [director, coach, player, parent] = await Promise.all(
    Array.from({ length: 4 }, () => openApp(null)),
  );
  const today = toDateKey(Date.now());

  await test.step('the director opens the academy and everyone joins', async () => {
    await signUp(director, { role: 'director', displayName: 'Dana Ortiz' });
    await finishOnboarding(director, 'director', { academyName: 'Northside Tennis' });
    const inviteCode = await readInviteCode(director);
    await signUp(coach, { role: 'coach', displayName: 'Chris Bell' });
    await finishOnboarding(coach, 'coach', { inviteCode });
    await signUp(player, { role: 'player', displayName: 'Ana Silva' });
    await finishOnboarding(player, 'player', { inviteCode: ` ${inviteCode.toLowerCase()} ` });
    await signUp(parent, { role: 'parent', displayName: 'Paula Silva' });
    await finishOnboarding(parent, 'parent');
    await approveCoach(director, 'Chris Bell');
    await createGroup(coach, 'Juniors', ['Ana Silva']);
    await linkParent(player, parent, 'Paula Silva');
  });

  await test.step('the coach plans, and the player logs and trains', async () => {
    await planGroupSession(coach, { durationMin: 90, rpe: 6 });
    await tapButton(coach, 'Back');
    await openTab(player, 'Training');
    await addSession(player, { type: 'Gym', durationMin: 45, rpe: 4, date: shiftDate(today, -5) });
    await tapButton(player, 'Add competition');
    await fillField(player, 'Name', 'City Open');
    await pickDateTime(player, 'First day', shiftDate(today, 10));
    await player.getByRole('switch', { name: 'Key event' }).click();
    await tapButton(player, 'Save competition');
    await openTab(player, 'Today');
    await logWellness(player, [2, 2, 2, 4, 4]);
    await expect(findReadinessRing(player, 75)).toBeVisible();
    await tapButton(player, 'Done');
    await tapButton(player, 'Log session');
    await tapButton(player, 'Open plan');
    await fillField(player, 'Weight', '48');
    await tapButton(player, 'Build my plan');
    await expect(player.getByTestId('key-figures')).toContainText('500 ml per hour');
    await openTab(player, 'Drinks');
    await tapButton(player, /^Add 250 ml/);
    await tapButton(player, 'Back');
    await takeAttendance(coach, 'Juniors');
    await runAssessment(coach, 'Juniors', [6, 7, 5, 8, 7]);
  });

  await test.step('an injury reaches the coach, the director and the parent', async () => {
    await reportInjury(player);
    await openTab(director, 'Dashboard');
    await expect(findPlayerRow(director, 'Ana Silva', 'Knee')).toBeVisible();
    await expect(findText(director, '1/1 present')).toBeVisible();
    await expect(findText(director, 'City Open')).toBeVisible();
    await openTab(parent, 'Child');
    await expect(findText(parent, /^Go easier$/)).toBeVisible();
    await openPlayerProfile(coach, 'Ana Silva');
    await changeInjuryStatus(coach, 'Knee', 'Mark as resolved');
    await expect(findText(parent, /^Train as planned$/)).toBeVisible();
  });

  await test.step('a filmed serve gets feedback', async () => {
    await uploadClip(player, getTestClipPath('30fps.mp4'), 'Serve');
    await openTab(coach, 'Video');
    await expect(findVideoRows(coach, /Ana Silva.*No feedback yet/)).toBeVisible();
    await openAnalysis(coach, /Serve/);
    await stepFrames(coach, 5);
    await addComment(coach, 'Toss a little further forward');
    await openAnalysis(player, /New 1 coach comment/);
    await expect(findText(player, 'Toss a little further forward')).toBeVisible();
  });

  await test.step('the parent reflects and asks for advice', async () => {
    await completeParentAssessment(parent, Array(12).fill(4));
    await expect(findText(parent, 'not medical advice')).toBeVisible();
    await openTab(parent, 'Ask');
    await sendQuestion(parent, 'What do I say after a loss?');
    await expect(findText(parent, 'Keep it short and warm')).toBeVisible();
  });
});
