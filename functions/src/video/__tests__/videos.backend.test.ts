import { getDevBucket } from '../../../../dev/media/devBucket';
import { writeDocuments } from '../../../../dev/seed/documents';
import { getStackPorts } from '../../../../dev/stack/environment';
import {
  createTestAccount,
  generateTestId,
  grantPlayerAccess,
} from '../../../../dev/testing/accounts';
import { closeTestClients, createTestClient } from '../../../../dev/testing/clients';
import { readStoredObject, storeReadyVideo } from '../../../../dev/testing/videos';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { invokeCallable } from '../../../../src/db/callables';
import { createMediaSigner } from '../../../../src/db/mediaSigner';
import { buildInitialAccess } from '../../../../src/domain/players/access';
import { deleteVideoCallable } from '../../../../src/domain/video/media';
import { videosCollection } from '../../../../src/domain/video/schemas';
import { getDatabase, readRecord } from '../../core/firebase';
import { requireBucketConfig } from '../bucket';
import { recountFeedback, removeFormerStaffFromVideos } from '../derivedFields';
import { removeUserVideos } from '../userDeletion';

jest.mock('firebase-functions/logger');

const readVideo = ({ id }) => readRecord(videosCollection, id);
const readFields = async path => (await getDatabase().doc(path).get()).data();
const expectRefusal = (call, reason) =>
  expect(call).rejects.toMatchObject({ kind: 'refused', details: { reason } });

async function createActors(...roles) {
  const actors = await Promise.all(
    ['player', ...roles].map(async role => {
      const account = await createTestAccount(role);
      const client = await createTestClient(account);
      return { ...account, client, signer: createMediaSigner(client) };
    }),
  );
  await Promise.all(actors.slice(1).map(actor => grantPlayerAccess(actors[0], actor)));
  return actors;
}

async function storeAnnotation(collectionName, { id: videoId, playerId }, author) {
  const path = `${collectionName}/${playerId}_${generateTestId('annotation')}`;
  await writeDocuments([{ path, fields: { videoId, playerId, authorId: author.id } }]);
  return path;
}

function setBucketEnvironment(bucketUrl) {
  const bucket = getDevBucket(getStackPorts().media);
  Object.assign(process.env, {
    MEDIA_BUCKET_URL: bucketUrl ?? bucket.bucketUrl,
    MEDIA_REGION: bucket.region,
    MEDIA_ACCESS_KEY_ID: bucket.accessKeyId,
    MEDIA_SECRET_ACCESS_KEY: bucket.secretAccessKey,
  });
}

afterAll(closeTestClients);

test('only the uploader gets an upload URL, and only for the declared size and type', async () => {
  const [player, coach] = await createActors('coach');
  const video = await storeReadyVideo({ playerId: player.id, ownerId: coach.id });
  const upload = { key: video.objectKey, byteCount: video.byteCount, contentType: 'video/mp4' };
  expect(await coach.signer.signUpload(upload)).toContain('content-length%3Bcontent-type%3Bhost');
  await expectRefusal(player.signer.signUpload(upload), 'uploadMismatch');
  for (const [changes, reason] of [
    [{ byteCount: video.byteCount + 1 }, 'uploadMismatch'],
    [{ contentType: 'image/jpeg' }, 'uploadMismatch'],
    [{ key: video.thumbKey, contentType: 'image/jpeg', byteCount: 2_000_001 }, 'uploadMismatch'],
    [{ key: `clips/${player.id}_missing` }, 'videoDeleted'],
    [{ key: `clips/${video.id}/../other` }, 'invalidInput:key'],
  ]) {
    await expectRefusal(coach.signer.signUpload({ ...upload, ...changes }), reason);
  }
});

test("a coach's access to files and to the list follows the player's summary", async () => {
  const [player, coach, parent] = await createActors('coach', 'parent');
  const video = await storeReadyVideo({ playerId: player.id });
  await waitUntil(async () => expect((await readVideo(video)).staffIds).toEqual([coach.id]));
  const keys = Array.from({ length: 130 }, (_, index) =>
    index % 2 ? video.objectKey : `clips/${player.id}_missing`,
  );
  const urls = await Promise.all(keys.map(parent.signer.signDownload));
  expect(urls.map(url => url !== null)).toEqual(keys.map(key => key === video.objectKey));

  await getDatabase().doc(`playerSummaries/${player.id}`).update(buildInitialAccess(player.id));
  expect(await coach.signer.signDownload(video.objectKey)).toBeNull();
  await expectRefusal(coach.signer.signDeletion(`clips/${player.id}_missing`), 'noPlayerAccess');
  await waitUntil(async () => expect((await readVideo(video)).staffIds).toEqual([]));
});

test('former staff are removed from the videos of a large group without a trigger', async () => {
  const [player, coach] = await createActors('coach');
  const video = await storeReadyVideo({ playerId: player.id });
  await waitUntil(async () => expect((await readVideo(video)).staffIds).toEqual([coach.id]));
  await getDatabase()
    .doc(`videos/${video.id}`)
    .update({ staffIds: [coach.id, 'formerCoach'] });
  const otherPlayerIds = Array.from({ length: 40 }, () => generateTestId('player'));
  await removeFormerStaffFromVideos([...otherPlayerIds, player.id]);
  expect((await readVideo(video)).staffIds).toEqual([coach.id]);
});

test("the feedback count excludes the player's replies and is the same after a repeated run", async () => {
  const [player, coach] = await createActors('coach');
  const video = await storeReadyVideo({ playerId: player.id });
  const expectFeedback = fields =>
    waitUntil(async () => expect(await readVideo(video)).toMatchObject(fields));
  const commentPath = await storeAnnotation('videoComments', video, coach);
  await storeAnnotation('videoComments', video, player);
  await expectFeedback({
    feedbackCount: 1,
    needsFeedback: false,
    lastReplyAt: expect.any(Number),
    staffIds: [coach.id],
  });
  const expectedVideo = await readVideo(video);
  await recountFeedback(video.id);
  expect(await readVideo(video)).toEqual(expectedVideo);

  await getDatabase().doc(commentPath).delete();
  await expectFeedback({ feedbackCount: 0, needsFeedback: true, lastFeedbackAt: null });
});

test('the player and the uploader can delete a video at once, with its files and annotations', async () => {
  const [player, coach, director] = await createActors('coach', 'director');
  const video = await storeReadyVideo({ playerId: player.id, ownerId: coach.id });
  const thumbnail = { key: video.thumbKey, byteCount: 3, contentType: 'image/jpeg' };
  await fetch(await coach.signer.signUpload(thumbnail), {
    method: 'PUT',
    headers: { 'content-type': thumbnail.contentType },
    body: 'jpg',
  });
  const paths = [
    await storeAnnotation('videoComments', video, director),
    await storeAnnotation('phaseMarkers', video, coach),
    `videos/${video.id}`,
  ];
  const deleteAs = ({ client }) =>
    invokeCallable(client, deleteVideoCallable, { videoId: video.id });
  await expectRefusal(deleteAs(director), 'notVideoOwner');
  await expectRefusal(director.signer.signDeletion(video.objectKey), 'notVideoOwner');
  expect(String(await readStoredObject(video.thumbKey))).toBe('jpg');

  await Promise.all([deleteAs(player), deleteAs(coach)]);
  expect((await Promise.all(paths.map(readFields))).filter(Boolean)).toEqual([]);
  expect(await Promise.all([video.objectKey, video.thumbKey].map(readStoredObject))).toEqual([
    null,
    null,
  ]);
});

test("a deleted coach's clips pass to the player, and a deleted player's are removed", async () => {
  setBucketEnvironment();
  const [player, coach] = await Promise.all(
    ['player', 'coach'].map(role => createTestAccount(role)),
  );
  const labels = { playerId: player.id, ownerId: coach.id };
  const video = await storeReadyVideo(labels);
  const unfinishedVideo = await storeReadyVideo({ ...labels, status: 'failed' });
  const markerPath = await storeAnnotation('phaseMarkers', video, coach);

  await Promise.all([removeUserVideos(coach), removeUserVideos(coach)]);
  expect(await readVideo(video)).toMatchObject({ ownerId: player.id });
  expect(JSON.stringify(await readVideo(video))).not.toContain(coach.id);
  expect(await readFields(markerPath)).toMatchObject({ authorId: null });
  expect(await readVideo(unfinishedVideo)).toBeNull();

  await removeUserVideos(player);
  expect([await readVideo(video), await readStoredObject(video.objectKey)]).toEqual([null, null]);
  expect(await readFields(markerPath)).toBeUndefined();
});

test('an unconfigured bucket gives an error that names the cause', () => {
  setBucketEnvironment('');
  expect(requireBucketConfig).toThrow(
    expect.objectContaining({
      details: {
        reason: 'mediaNotConfigured',
        userMessage: expect.stringContaining("isn't set up"),
      },
    }),
  );
});
