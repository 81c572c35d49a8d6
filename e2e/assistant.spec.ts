import { setModelFault } from '../dev/servers/modelFaults';
import { getStackPorts } from '../dev/stack/environment';
import { createTestAcademy, linkTestParent } from '../dev/testing/academy';
import { createTestAccount, generateTestId } from '../dev/testing/accounts';
import { fillField, findText, openTab, setDevSetting, tapButton } from './support/actions';
import { completeParentAssessment, sendQuestion } from './support/assistant';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { addSession } from './support/training';

const modelPort = getStackPorts().model;

test('acceptance check 11: with the assistant unreachable, the error shows and the message is kept for a retry', async ({
  openApp,
}) => {
  const page = await openApp(await createTestAccount('player'));
  const marker = generateTestId('opponent');
  const question = `How do I beat <b>${marker}</b>?`;
  await openTab(page, 'Training');
  await addSession(page, { durationMin: 90, rpe: 6 });
  await openTab(page, 'Ask');
  await expect(page.getByRole('button', { name: 'Match strategy' })).toBeVisible();
  await checkScreen(page, 'ask-empty');
  await tapButton(page, 'Your last 7 days are attached');
  await expect(page.getByRole('dialog')).toContainText('Load 540');
  await checkScreen(page, 'ask-attached');
  await tapButton(page, 'Close');

  await setModelFault(modelPort, 'disconnect', marker);
  await sendQuestion(page, question);
  await expect(findText(page, 'Assistant unavailable, try again')).toBeVisible();
  await page.reload();
  await openTab(page, 'Ask');
  await setModelFault(modelPort, 'none', marker);
  await tapButton(page, 'Retry');
  await expect(findText(page, 'The attached week has a load of 540')).toHaveCount(1);
  await expect(findText(page, 'not medical advice')).toHaveCount(1);
  await expect(findText(page, question)).toHaveCount(1);

  await setDevSetting(page, 'network', 'offline');
  await sendQuestion(page, 'cant breath');
  await expect(findText(page, 'get medical help now')).toBeVisible();
  await sendQuestion(page, 'my serve is killing me');
  await expect(findText(page, 'Assistant unavailable, try again')).toBeInViewport();
  await checkScreen(page, 'ask-conversation');
  await fillField(page, 'Your question', 'x'.repeat(2001));
  await tapButton(page, 'Send');
  await expect(findText(page, 'Use 2000 characters or fewer')).toBeVisible();

  await tapButton(page, 'Clear chat');
  await tapButton(page, 'Clear');
  await expect(page.getByRole('button', { name: 'Match strategy' })).toBeVisible();
  await setDevSetting(page, 'network', 'online');
  await sendQuestion(page, 'Any tips?');
  await expect(findText(page, 'The attached week has a load of 540')).toHaveCount(1);
  await expect(findText(page, /cant breath|killing me|How do I beat/)).toHaveCount(0);
});

test("acceptance check 8: a parent's assessment is not visible on the coach's player profile", async ({
  openApp,
}) => {
  const [
    {
      coach,
      players: [player, uncachedPlayer],
    },
    parent,
  ] = await Promise.all([createTestAcademy({ playerCount: 2 }), createTestAccount('parent')]);
  await linkTestParent(player, parent);
  const page = await openApp(parent);
  await openTab(page, 'Assessments');
  await tapButton(page, 'Start assessment');
  await tapButton(page, 'See my results');
  await expect(findText(page, 'Choose an answer.')).toHaveCount(12);
  await checkScreen(page, 'assessment-questions');
  await tapButton(page, 'Back');

  const scoreMarker = 'Expectations: 1.3';
  await setModelFault(modelPort, 'status500', scoreMarker);
  await completeParentAssessment(page, [5, 5, 1, 2, 5, 5, 3, 3, 3, 4, 5, 2]);
  await expect(findText(page, '4.3 of 5')).toBeVisible();
  await expect(findText(page, 'Your answers are saved')).toBeVisible();
  await setModelFault(modelPort, 'none', scoreMarker);
  await tapButton(page, 'Retry');
  await expect(findText(page, 'Two things to try this week')).toBeVisible();
  await checkScreen(page, 'assessment-result');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Today.*Support 5\.0 of 5/ })).toBeVisible();
  await checkScreen(page, 'assessment-list');

  const coachPage = await openApp(coach);
  await openTab(coachPage, 'Roster');
  await tapButton(coachPage, new RegExp(player.displayName));
  await expect(findText(coachPage, /^Injury history$/i)).toBeVisible();
  await expect(coachPage.locator('body')).not.toContainText(
    /Matchday behaviour|4\.3 of 5|Two things/,
  );

  await openTab(coachPage, 'Ask');
  await expect(coachPage.getByRole('button', { name: 'Recovery' })).toBeVisible();
  await tapButton(coachPage, 'Attach a player');
  await setDevSetting(coachPage, 'network', 'stalled');
  await tapButton(coachPage.getByRole('dialog'), new RegExp(uncachedPlayer.displayName));
  await expect(coachPage.getByRole('button', { name: /waiting for their week/ })).toBeVisible();
  await tapButton(coachPage, 'Recovery');
  await setDevSetting(coachPage, 'network', 'online');
  await expect(coachPage.getByRole('button', { name: /last 7 days/ })).toBeVisible();
  await expect(findText(coachPage, 'The attached week has a load of 0')).toBeVisible();
});
