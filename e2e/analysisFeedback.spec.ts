import { getTestClipPath } from '../dev/clips/clipPaths';
import { createTestAccount, generateTestId, grantPlayerAccess } from '../dev/testing/accounts';
import { storeReadyVideo } from '../dev/testing/videos';
import { fillField, findText, selectOption, setDevSetting, tapButton } from './support/actions';
import {
  addComment,
  dragPointer,
  expectBarCode,
  findVideos,
  getScreenPoint,
  openAnalysis,
  pinchOutwards,
  readScreenPixels,
  stepFrames,
} from './support/analysis';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { uploadClip } from './support/video';

test('acceptance check 6: a comment at 3.2 s gets a marker that seeks to it', async ({
  openApp,
}) => {
  const [player, coach, parent] = await Promise.all([
    createTestAccount('player'),
    createTestAccount('coach', { academyId: generateTestId('academy') }),
    createTestAccount('parent'),
  ]);
  await Promise.all([coach, parent].map(viewer => grantPlayerAccess(player, viewer)));
  await storeReadyVideo({ playerId: player.id });

  const coachPage = await openApp(coach);
  await openAnalysis(coachPage, 'Serve');
  await expect(findText(coachPage, 'No feedback yet')).toBeVisible();
  await stepFrames(coachPage, 96);
  await addComment(coachPage, 'Reach <b>higher</b> 🎾');

  const page = await openApp(player);
  await openAnalysis(page, 'Serve');
  await tapButton(page, 'Comment at 3.200 s');
  await expect(page.getByTestId('frame-time')).toHaveText('3.200 s');
  await expectBarCode(findVideos(page), 96);

  await test.step('the player replies, and only authors edit', async () => {
    await expect(page.getByRole('button', { name: 'Edit or delete' })).toHaveCount(0);
    await tapButton(page, 'Reply at 3.200 s');
    await fillField(page, 'Reply', 'Like this?');
    await tapButton(page, 'Save reply');
    await expect(findText(coachPage, 'Like this?')).toBeVisible();
    await tapButton(coachPage, 'Edit or delete your comment at 3.200 s');
    await tapButton(coachPage, 'Edit comment');
    await fillField(coachPage, 'Comment', 'Reach up');
    await tapButton(coachPage, 'Save comment');
    await expect(findText(page, 'Reach up')).toBeVisible();
  });

  await test.step('markers one frame apart are both reachable', async () => {
    await stepFrames(coachPage, 1);
    await addComment(coachPage, 'Eyes on the ball');
    for (const expectedIndex of [97, 96]) {
      await tapButton(page, 'Comments from 3.200 s to 3.233 s');
      await expectBarCode(findVideos(page), expectedIndex);
    }
    await checkScreen(page, 'analysis');
    await tapButton(coachPage, 'Edit or delete your comment at 3.233 s');
    await tapButton(coachPage, 'Delete comment');
    await tapButton(coachPage, 'Delete');
    await expect(findText(page, 'Eyes on the ball')).toBeHidden();
  });

  await test.step('a parent watches and reads', async () => {
    const parentPage = await openApp(parent);
    await parentPage.getByRole('button', { name: /Serve/ }).click();
    await tapButton(parentPage, /Reach up/);
    await expectBarCode(findVideos(parentPage), 96);
    await expect(parentPage.getByRole('button', { name: /Add comment|Reply at/ })).toHaveCount(0);
  });
});

/** The red, green and blue squares of the rotated figure, as fractions of its frame. */
const FIGURE_POINTS = [
  [560, 300],
  [280, 300],
  [146, 68],
].map(([x, y]) => [1 - y / 360, x / 640]);

/** Expects each corner of the drawn angle to lie on its square. */
async function expectAngleOnFigure(page) {
  await expect(async () => {
    const corners = await page
      .getByTestId('drawing-angle')
      .evaluate((path: SVGPathElement) =>
        [...path.getAttribute('d').matchAll(/[ML](\S+) ([\d.-]+)/g)].map(([, x, y]) =>
          new DOMPoint(Number(x), Number(y)).matrixTransform(path.getScreenCTM()).toJSON(),
        ),
      );
    for (const index of FIGURE_POINTS.keys()) {
      const expected = await getScreenPoint(findVideos(page), FIGURE_POINTS[index]);
      expect(Math.hypot(corners[index].x - expected.x, corners[index].y - expected.y)).toBeLessThan(
        2,
      );
    }
  }).toPass({ timeout: 30_000 });
  await expect(page.getByTestId('angle-reading')).toHaveText(/^(119|120|121)°$/);
}

test('an angle drawn offline reads 120° and stays on its pixels at any size and zoom', async ({
  openApp,
}) => {
  const player = await createTestAccount('player');
  const page = await openApp(player);
  await expect(page.getByRole('tab', { name: 'Video' })).toBeVisible();
  await setDevSetting(page, 'network', 'offline');
  await uploadClip(page, getTestClipPath('angle-rotated.mp4'), 'Serve');
  await openAnalysis(page, 'Serve');
  await expect(findText(page, '1 entry not sent yet')).toBeVisible();
  await tapButton(page, 'Add comment');
  await tapButton(page, 'Save comment');
  await expect(findText(page, 'Write a comment or draw on the frame.')).toBeVisible();
  await fillField(page, 'Comment', 'Knee');
  const findPoint = point => getScreenPoint(findVideos(page), point);

  await selectOption(page, 'Angle');
  const squares = await Promise.all(FIGURE_POINTS.map(findPoint));
  const colors = await readScreenPixels(page, squares);
  expect(colors.map(channels => channels.findIndex(value => value > 200))).toEqual([0, 1, 2]);
  const misplacedPoint = await findPoint([0.8, 0.6]);
  for (const { x, y } of [squares[0], squares[1], misplacedPoint]) {
    await page.mouse.click(x, y);
    // An error line under the picture would resize it between two taps.
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
  await dragPointer(page, misplacedPoint, squares[2]);
  await expectAngleOnFigure(page);

  await selectOption(page, 'Blue');
  for (const [index, tool] of ['Line', 'Arrow', 'Circle', 'Freehand'].entries()) {
    await selectOption(page, tool);
    const y = 0.5 + index * 0.13;
    await dragPointer(page, await findPoint([0.6, y]), await findPoint([0.85, y]));
    await expect(page.getByTestId(`drawing-${tool.toLowerCase()}`)).toHaveAttribute(
      'stroke',
      '#6FB1DC',
    );
  }
  await tapButton(page, 'Undo');
  await expect(page.getByTestId('drawing-freehand')).toHaveCount(0);
  await checkScreen(page, 'analysis-composer');
  for (const exitLabel of ['Cancel', 'Back']) {
    await tapButton(page, exitLabel);
    await tapButton(page, 'Keep editing');
  }
  await page.setViewportSize({ width: 844, height: 390 });
  await expectAngleOnFigure(page);
  await tapButton(page, 'Save comment');
  await expect(findText(page, 'Not sent yet · 4 drawings')).toBeVisible();
  await setDevSetting(page, 'network', 'online');

  const otherPage = await openApp(player, {
    viewport: { width: 430, height: 932 },
    hasTouch: true,
  });
  await expect(findText(page, 'Not sent yet')).toBeHidden();
  await checkScreen(page, 'analysis-landscape');
  await openAnalysis(otherPage, 'Serve');
  await expect(findText(otherPage, 'Knee')).toBeVisible();
  await expectAngleOnFigure(otherPage);
  await pinchOutwards(otherPage, await getScreenPoint(findVideos(otherPage), FIGURE_POINTS[1]));
  await expect(otherPage.getByRole('button', { name: 'Reset zoom' })).toBeVisible();
  await expectAngleOnFigure(otherPage);
  await stepFrames(otherPage, 1);
  await expect(otherPage.getByTestId('drawing-angle')).toHaveCount(0);
});
