import { readFileSync } from 'node:fs';
import { getTestClipPath } from '../dev/clips/clipPaths';
import { createTestAcademy } from '../dev/testing/academy';
import { createTestAccount } from '../dev/testing/accounts';
import { readStoredObject, storeReadyVideo } from '../dev/testing/videos';
import { waitUntil } from '../dev/testing/waitUntil';
import { getDocumentRef, readRecords } from '../functions/src/core/firebase';
import { buildInitialAccess } from '../src/domain/players/access';
import { playerSummariesCollection } from '../src/domain/players/summary';
import { videosCollection } from '../src/domain/video/schemas';
import { signOut } from './support/account';
import { findText, openTab, selectOption, setDevSetting, tapButton } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import {
  chooseClip,
  listDeviceFileTypes,
  listVideoRowTexts,
  openCapture,
  openVideo,
} from './support/video';

const listVideos = owner =>
  readRecords(videosCollection, videos => videos.where('ownerId', '==', owner.id));

function expectRows(page, patterns) {
  return expect
    .poll(() => listVideoRowTexts(page))
    .toEqual(patterns.map(pattern => expect.stringMatching(pattern)));
}

async function recordClip(page, buttonLabel) {
  await tapButton(page, buttonLabel);
  await tapButton(page, 'Use video');
}

async function restartOnVideoTab(page) {
  await page.reload();
  await openTab(page, 'Video');
}

test('acceptance check 5: Upload refuses a 75-second recording with the 60-second limit', async ({
  openApp,
}) => {
  const player = await createTestAccount('player');
  const page = await openApp(player, { devSettings: { camera: 'overLimit' } });
  await openTab(page, 'Video');
  await expect(findText(page, 'Record your first stroke')).toBeVisible();
  await openCapture(page, 'Serve');
  await recordClip(page, 'Open camera');
  await tapButton(page, 'Upload');
  await expect(findText(page, 'Clips can be up to 60 seconds. This one is 75.')).toBeVisible();
  await checkScreen(page, 'video-over-limit');
  await tapButton(page, 'Save a copy');
  await expect(page.getByLabel('Share sheet')).toContainText(/serve-[\d-]+\.mp4/);
  await tapButton(page, 'Close share sheet');
  await tapButton(page, 'Discard clip');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Record a stroke');

  const clipBytes = readFileSync(getTestClipPath('30fps.mp4'));
  await chooseClip(page, {
    name: 'cut.mp4',
    mimeType: 'video/mp4',
    buffer: clipBytes.subarray(0, 3000),
  });
  await expect(findText(page, 'incomplete or damaged')).toBeVisible();
  await checkScreen(page, 'video-capture');
  expect(await listDeviceFileTypes(page)).toEqual([]);
  expect(await listVideos(player)).toEqual([]);

  await setDevSetting(page, 'camera', 'atLimit');
  await recordClip(page, 'Open camera');
  await expect(findText(page, 'original quality')).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await checkScreen(page, 'video-review');
  await tapButton(page, 'Upload');
  await expect.poll(() => listVideos(player)).toMatchObject([{ status: 'ready' }]);
});

test('a clip filmed offline opens at once, and its upload survives a cancel, a restart and a failure', async ({
  openApp,
}) => {
  const player = await createTestAccount('player');
  const clipPath = getTestClipPath('location-keys.mov');
  const page = await openApp(player, { devSettings: { uploads: 'stall' } });
  await openCapture(page, 'Backhand');
  await setDevSetting(page, 'network', 'offline');
  await chooseClip(page, clipPath);
  await tapButton(page, 'Upload');
  await openVideo(page, "Uploads when you're online");
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await tapButton(page, 'Back');

  await setDevSetting(page, 'network', 'online');
  await expect(page.getByRole('progressbar', { name: 'Upload' })).toHaveAttribute(
    'aria-valuenow',
    '40',
  );
  await tapButton(page, 'Cancel upload');
  await tapButton(page, 'Retry');
  await expect(findText(page, 'Uploading 40%')).toBeVisible();
  await checkScreen(page, 'video-uploading');

  await restartOnVideoTab(page);
  await expect(findText(page, 'The app closed before the upload finished.')).toBeVisible();
  await setDevSetting(page, 'uploads', 'fail');
  await tapButton(page, 'Retry');
  await expect(findText(page, "Can't reach the server")).toBeVisible();
  await expect.poll(() => listVideos(player)).toMatchObject([{ status: 'failed' }]);
  await checkScreen(page, 'video-failed');

  await setDevSetting(page, 'uploads', 'none');
  await tapButton(page, 'Retry');
  await expect
    .poll(() => listVideos(player))
    .toMatchObject([{ status: 'ready', strokeType: 'backhand' }]);
  const [video] = await listVideos(player);
  const [originalBytes, storedBytes] = [
    readFileSync(clipPath),
    await readStoredObject(video.objectKey),
  ];
  expect(originalBytes.includes('+51.4340')).toBe(true);
  expect(storedBytes.includes('+51.4340')).toBe(false);
  expect(storedBytes.length).toBe(originalBytes.length);

  await openVideo(page, 'Backhand');
  await tapButton(page, 'Video options');
  await checkScreen(page, 'video-options');
  await tapButton(page, 'Close');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete video');
  await expect(findText(page, 'Record your first stroke')).toBeVisible();
  await expect.poll(() => listVideos(player)).toEqual([]);
  expect(await listDeviceFileTypes(page)).toEqual([]);
});

test('a coach films a group across a restart, corrects a name, and loses a player with their clips', async ({
  openApp,
}) => {
  const { coach, players } = await createTestAcademy({ playerCount: 3 });
  const [first, second, third] = players;
  const feedback = { feedbackCount: 2, needsFeedback: false, lastFeedbackAt: Date.now() };
  await storeReadyVideo({ playerId: third.id, strokeType: 'footwork', ...feedback });
  const page = await openApp(coach);
  await openCapture(page, 'Serve');
  await expect(page.getByTestId('next-player')).toContainText(first.displayName);
  await recordClip(page, 'Open camera');
  await expect(page.getByTestId('next-player')).toContainText(second.displayName);

  await restartOnVideoTab(page);
  await expect(findText(page, '1 clip saved on this phone')).toBeVisible();
  await tapButton(page, 'Record a stroke');
  await recordClip(page, 'Film next player');
  await expect(findText(page, '2 of 3 filmed')).toBeVisible();
  await checkScreen(page, 'video-capture-group');
  await tapButton(page, 'Review 2 clips');
  await tapButton(page, new RegExp(`^${second.displayName} Serve`));
  await tapButton(page, 'Change player');
  await tapButton(page, third.displayName);
  await checkScreen(page, 'video-review-group');
  expect(await listVideos(coach)).toEqual([]);
  await tapButton(page, 'Upload 2 clips');
  await expectRows(page, [
    new RegExp(`${third.displayName}Serve.*No feedback yet`),
    new RegExp(`${first.displayName}Serve.*No feedback yet`),
    new RegExp(`${third.displayName}Footwork.*2 coach comments`),
  ]);
  await checkScreen(page, 'video-list-coach');
  await selectOption(page, 'Serve');
  await tapButton(page, 'All players');
  await tapButton(page, third.displayName);
  await expectRows(page, [new RegExp(`${third.displayName}Serve`)]);

  await getDocumentRef(playerSummariesCollection, third.id).update(buildInitialAccess(third.id));
  await expectRows(page, [new RegExp(first.displayName)]);
  await expect.poll(() => listDeviceFileTypes(page)).toEqual(['jpg', 'mp4']);
  await openTab(page, 'Profile');
  await signOut(page);
  await expect.poll(() => listDeviceFileTypes(page)).toEqual([]);

  const playerPage = await openApp(third);
  await openTab(playerPage, 'Video');
  await expectRows(playerPage, [/New clip/, /New2 coach comments/]);
  await expect(playerPage.getByTestId('thumbnail')).toHaveCount(1);
  await openVideo(playerPage, 'Footwork');
  await tapButton(playerPage, 'Video options');
  await tapButton(playerPage, 'Share clip');
  await expect(playerPage.getByLabel('Share sheet')).toContainText(/footwork-[\d-]+\.mp4/);
  await setDevSetting(playerPage, 'network', 'offline');
  await restartOnVideoTab(playerPage);
  await expect(playerPage.getByTestId('thumbnail')).toHaveCount(1);
  await openVideo(playerPage, /^Footwork Today 2 coach comments/);
  await expect(playerPage.locator('video')).toHaveJSProperty('readyState', 4);
});

test('an expired playback URL is renewed without an error on screen', async ({ openApp }) => {
  const player = await createTestAccount('player');
  await storeReadyVideo({ playerId: player.id });
  const page = await openApp(player, { devSettings: { mediaLinks: 'expiring' } });
  const statuses = [];
  page.on('response', response => {
    if (response.request().resourceType() === 'media') {
      statuses.push(response.status());
    }
  });
  // Chromium buffers a small clip whole, so the player's first request is held until its URL expires.
  await page.route(/\/media\/clips\//, async (route, request) => {
    if (request.resourceType() === 'media' && statuses.length === 0) {
      await setDevSetting(page, 'mediaLinks', 'normal');
      await waitUntil(async () => expect((await fetch(request.url())).status).toBe(403));
    }
    await route.continue();
  });
  await openTab(page, 'Video');
  await openVideo(page, 'Serve');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  expect(statuses).toEqual([403, 206]);
  await expect(page.getByRole('button', { name: 'Try again' })).toHaveCount(0);
});
