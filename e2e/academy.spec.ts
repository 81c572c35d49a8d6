import { createTestAcademy, createTestMember } from '../dev/testing/academy';
import { createTestAccount } from '../dev/testing/accounts';
import {
  createGroup,
  joinAcademy,
  linkParent,
  submitSheet,
  toggleCheckbox,
} from './support/academy';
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

const LONG_NAME = 'Maximiliana Featherstonehaugh-Wolfeschle';

test('a coach sees nothing before approval and nothing after removal', async ({ openApp }) => {
  const [director, coach] = await Promise.all(
    [
      createTestAccount('director', { onboardingStep: 'academy' }),
      createTestAccount('coach', { onboardingStep: 'academy', displayName: LONG_NAME }),
    ].map(async account => openApp(await account)),
  );
  await fillField(director, 'Academy name', '<b>Riverside</b> Tennis');
  await checkScreen(director, 'academy-create');
  await director.getByRole('button', { name: 'Create academy' }).dblclick();
  await tapButton(director, /^Share the invite code/);
  const code = director.getByTestId('code');
  const oldCode = await code.innerText();
  await checkScreen(director, 'academy-invite-code');
  await tapButton(director, 'Replace code');
  await submitSheet(director, 'Replace');
  await expect(code).not.toHaveText(oldCode);
  const newCode = await code.innerText();
  await tapButton(director, 'Share code');
  await expect(director.getByRole('dialog')).toContainText(newCode);
  await tapButton(director, 'Close share sheet');
  await tapButton(director, 'Back');

  await fillField(coach, 'Invite code', oldCode);
  await tapButton(coach, 'Join academy');
  await expect(findText(coach, 'No academy has that code')).toBeVisible();
  await checkScreen(coach, 'academy-join');
  await fillField(coach, 'Invite code', ` ${newCode.toLowerCase()} `);
  await tapButton(coach, 'Join academy');
  await expect(findText(coach, 'The director of <b>Riverside</b> Tennis has')).toBeVisible();
  await checkScreen(coach, 'academy-waiting');

  await tapButton(director, 'Review');
  await expect(findText(director, 'No coaches yet')).toBeVisible();
  await checkScreen(director, 'academy-coach-request');
  await tapButton(director, `Approve ${LONG_NAME}`);
  await tapButton(coach, /^Share the invite code/);
  await expect(coach.getByTestId('code')).toHaveText(newCode);
  await expect(coach.getByRole('button', { name: 'Replace code' })).toBeHidden();

  await tapButton(director, `Remove ${LONG_NAME}`);
  await submitSheet(director, 'Remove');
  await expect(findText(coach, "You aren't in an academy")).toBeVisible();
  await expect(coach.getByTestId('code')).toBeHidden();
});

test('a director moves players between groups, hands over and leaves', async ({ openApp }) => {
  const academy = await createTestAcademy({ playerCount: 3 });
  await createTestMember(academy.academyId, 'player', { displayName: LONG_NAME });
  const page = await openApp(academy.director);
  await createGroup(page, 'U12', ['Ana Alves']);
  await tapButton(page, 'Edit U12');
  await toggleCheckbox(page, 'Chris Coach');
  await toggleCheckbox(page, 'Ben Brook');
  await expect(findText(page, 'Moves from Squad')).toBeVisible();
  await checkScreen(page, 'academy-group-editor');
  await page.getByRole('switch', { name: 'Move them' }).click();
  await setDevSetting(page, 'network', 'offline');
  await tapButton(page, 'Save group');
  await expect(findText(page, "Can't reach the server. Check")).toBeVisible();
  await setDevSetting(page, 'network', 'online');
  await tapButton(page, 'Save group');

  await tapButton(page, 'Members');
  await selectOption(page, 'Players');
  await expect(findText(page, 'Squad and U12')).toBeVisible();
  await checkScreen(page, 'academy-members');
  await fillField(page, 'Search by name', 'cleo');
  await tapButton(page, 'Remove Cleo Costa');
  await submitSheet(page, 'Remove');
  await expect(findText(page, 'No players with that name')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Edit Squad');
  await tapButton(page, 'Delete group');
  await submitSheet(page, 'Delete');
  await expect(page.getByRole('button', { name: /^Edit (Squad|U12)/ })).toHaveCount(1);

  await openTab(page, 'Profile');
  await checkScreen(page, 'academy-director-profile');
  await tapButton(page, /^Leave academy.*Hand it/);
  await selectOption(page, 'Chris Coach');
  await checkScreen(page, 'academy-handover');
  await submitSheet(page, 'Hand over');
  await tapButton(page, 'Leave academy');
  await submitSheet(page, 'Leave');
  await expect(findText(page, 'Join an academy')).toBeVisible();
});

test('a player sees who reads their data, and a parent link outlasts the academy', async ({
  openApp,
}) => {
  const academy = await createTestAcademy({ playerCount: 0 });
  const [coach, player, parent] = await Promise.all(
    [
      academy.coach,
      createTestAccount('player', { displayName: 'Ana Alves' }),
      createTestAccount('parent', { displayName: 'Rita Alves', onboardingStep: 'academy' }),
    ].map(async account => openApp(await account)),
  );
  await joinAcademy(player, academy.inviteCode);
  await createGroup(coach, 'U14', ['Ana Alves']);

  await tapButton(player, 'Link a parent');
  const code = await player.getByTestId('code').innerText();
  await checkScreen(player, 'academy-family-code');
  await tapButton(parent, /^I have a family code/);
  await fillField(parent, 'Family code', academy.inviteCode);
  await tapButton(parent, 'Send request');
  await expect(findText(parent, "That looks like an academy's invite code")).toBeVisible();
  await checkScreen(parent, 'academy-link-child');
  await fillField(parent, 'Family code', code.toLowerCase());
  await submitSheet(parent, 'Send request');
  await expect(findText(parent, 'Waiting for Ana to accept')).toBeVisible();
  await checkScreen(parent, 'academy-link-pending');
  await expect(player.getByRole('dialog')).toBeHidden();
  await checkScreen(player, 'academy-link-request');
  await tapButton(player, 'Decline Rita Alves');
  await expect(findText(parent, "Follow your child's week")).toBeVisible();

  await linkParent(player, parent, 'Rita Alves');
  await tapButton(parent, "Who can see Ana's data");
  await expect(findText(parent, /^(Rita Alves|Chris Coach|Dana Director)$/)).toHaveCount(3);
  await checkScreen(parent, 'academy-viewers');
  await tapButton(player, 'Leave academy');
  await submitSheet(player, 'Leave');
  await expect(findText(coach, 'Ana Alves')).toBeHidden();
  await expect(findText(parent, /^(Rita Alves|Chris Coach|Dana Director)$/)).toHaveText([
    'Rita Alves',
  ]);

  await tapButton(player, 'End link with Rita Alves');
  await submitSheet(player, 'End link');
  await expect(findText(parent, "You can't see this")).toBeVisible();
});
