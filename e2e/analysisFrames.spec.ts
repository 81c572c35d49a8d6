import { getTestClipPath } from '../dev/clips/clipPaths';
import { createTestAccount } from '../dev/testing/accounts';
import { storeReadyVideo } from '../dev/testing/videos';
import { findText, openTab, selectOption, tapButton } from './support/actions';
import {
  dragPointer,
  expectBarCode,
  findVideos,
  getScreenPoint,
  openAnalysis,
  readBarCode,
  stepFrames,
} from './support/analysis';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import { findVideoRows } from './support/video';

/** The list shows the clips in the order of `fileNames`. */
async function createPlayerWithClips(...fileNames: string[]) {
  const player = await createTestAccount('player');
  const nowMs = Date.now();
  await Promise.all(
    fileNames.map((fileName, index) =>
      storeReadyVideo({
        playerId: player.id,
        clipPath: getTestClipPath(fileName),
        createdAt: nowMs - index,
      }),
    ),
  );
  return player;
}

const readFrameIndex = async page =>
  Number((await page.getByTestId('frame-number').innerText()).match(/\d+/)[0]) - 1;

const STEPPED_CLIPS = [
  { fileName: '24fps.mp4', frameCount: 24 },
  { fileName: '29.97fps.mp4', frameCount: 30 },
  { fileName: '60fps.mp4', frameCount: 30 },
  { fileName: '120fps.mp4', frameCount: 30 },
  { fileName: '240fps.mp4', frameCount: 30 },
  { fileName: 'variable-rate.mp4', frameCount: 30 },
  { fileName: 'b-frames-trimmed.mov', frameCount: 25, hiddenFrameCount: 5 },
  { fileName: 'rotated.mp4', frameCount: 24, orientation: 'rotated' as const },
];

test('each step shows the next frame of every kind of clip', async ({ openApp }) => {
  const page = await openApp(
    await createPlayerWithClips(...STEPPED_CLIPS.map(clip => clip.fileName)),
  );
  await openTab(page, 'Video');
  for (const [
    clipIndex,
    { fileName, frameCount, hiddenFrameCount = 0, orientation },
  ] of STEPPED_CLIPS.entries()) {
    await test.step(fileName, async () => {
      await findVideoRows(page, 'Serve').nth(clipIndex).click();
      await expect(page.getByTestId('frame-number')).toHaveText(`Frame 1 of ${frameCount}`);
      await expect(findVideos(page)).toHaveJSProperty('readyState', 4);
      for (let index = 0; index < frameCount; index += 1) {
        await expectBarCode(findVideos(page), hiddenFrameCount + index, orientation);
        await stepFrames(page, 1);
      }
      await stepFrames(page, -10);
      await expectBarCode(findVideos(page), hiddenFrameCount + frameCount - 11, orientation);
      expect(await readFrameIndex(page)).toBe(frameCount - 11);
      await tapButton(page, 'Back');
    });
  }
});

test('the frame number matches the picture after playing, looping, holding and scrubbing', async ({
  openApp,
}) => {
  const page = await openApp(await createPlayerWithClips('30fps.mp4', 'hevc.mp4'));
  await openAnalysis(page, 'Serve');
  const video = findVideos(page);
  const expectMatchingPicture = () =>
    expect.poll(async () => (await readBarCode(video)) - (await readFrameIndex(page))).toBe(0);

  await tapButton(page, 'Play');
  for (const speed of [0.25, 0.5]) {
    await selectOption(page, `${speed}×`);
    await expect(video).toHaveJSProperty('playbackRate', speed);
  }
  await expect.poll(() => readFrameIndex(page)).toBeGreaterThan(3);
  await tapButton(page, 'Pause');
  await expect(video).toHaveJSProperty('paused', true);
  await expectMatchingPicture();

  const timeline = page.getByTestId('timeline');
  await dragPointer(
    page,
    await getScreenPoint(timeline, [0.5, 0.7]),
    await getScreenPoint(timeline, [0.01, 0.7]),
  );
  await expectBarCode(video, 0);
  const jogStart = await getScreenPoint(
    page.getByRole('slider', { name: 'Jog strip' }),
    [0.5, 0.5],
  );
  await dragPointer(page, jogStart, { ...jogStart, x: jogStart.x - 33 });
  await expectBarCode(video, 3);

  await tapButton(page, 'Loop from here');
  await page.getByRole('button', { name: 'Next frame' }).hover();
  await page.mouse.down();
  await expect.poll(() => readFrameIndex(page)).toBeGreaterThan(9);
  await page.mouse.up();
  await expectMatchingPicture();
  await tapButton(page, 'Loop to here');
  for (let lap = 0; lap < 2; lap += 1) {
    const restartSec = await video.evaluate(
      (element: HTMLVideoElement) =>
        new Promise(resolve =>
          element.addEventListener('seeking', () => resolve(element.currentTime), { once: true }),
        ),
    );
    expect(restartSec).toBeCloseTo(3.5 / 30);
  }
  await tapButton(page, 'Stop loop');
  await timeline.click({ position: { x: 350, y: 40 } });
  await tapButton(page, 'Play');
  await expect(page.getByTestId('frame-number')).toHaveText('Frame 150 of 150');
  await expectBarCode(video, 149);

  // The tests' Chromium runs without a GPU, and then has no HEVC decoder.
  await tapButton(page, 'Back');
  await findVideoRows(page, 'Serve').nth(1).click();
  await expect(findText(page, 'It was filmed in the HEVC format.')).toBeVisible();
  await checkScreen(page, 'analysis-unplayable');
});

test('phases show real time, and a comparison steps two rates together from contact', async ({
  openApp,
}) => {
  const page = await openApp(await createPlayerWithClips('slow-motion.mp4', '60fps.mp4'));
  await openAnalysis(page, 'Serve');
  await page.getByRole('switch', { name: 'Phases' }).click();
  await stepFrames(page, 30);
  await tapButton(page, 'Mark loading here');
  await stepFrames(page, 20);
  await tapButton(page, 'Mark contact here');
  await stepFrames(page, 40);
  await tapButton(page, 'Move contact here');
  await expect(findText(page, '3.000 s · 250 ms after loading')).toBeVisible();
  await tapButton(page, /^Loading/);
  await expectBarCode(findVideos(page), 30);
  await expect(page.getByTestId('frame-phase')).toHaveText('Phase: loading');
  await checkScreen(page, 'analysis-phases');
  await tapButton(page, 'Clear loading');
  await expect(findText(page, 'after loading')).toBeHidden();

  await tapButton(page, 'Compare');
  await expect(page.getByRole('button', { name: /^Serve/ })).toHaveCount(1);
  await checkScreen(page, 'comparison-picker');
  await tapButton(page, /^Serve/);
  await expect(findText(page, 'Find the frame in the second clip')).toBeVisible();
  await stepFrames(page, 12);
  await tapButton(page, 'This is contact');
  await expect(findText(page, 'At contact')).toBeVisible();
  const [first, second] = [0, 1].map(index => findVideos(page).nth(index));
  await expectBarCode(first, 90);
  await expectBarCode(second, 12);

  await stepFrames(page, -12);
  await expect(findText(page, '50 ms before contact')).toBeVisible();
  await checkScreen(page, 'comparison');
  await tapButton(page, 'Side by side');
  await page.getByRole('switch', { name: 'Mirror 2' }).click();
  await expectBarCode(first, 78);
  await expectBarCode(second, 9, 'mirrored');
  expect((await first.boundingBox()).y).toBe((await second.boundingBox()).y);

  await tapButton(page, 'Play');
  await expectBarCode(first, 149);
  await expectBarCode(second, 27, 'mirrored');
});
