import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildDocument, writeDocuments } from '../../../../dev/seed/documents';
import { ROOT_DIRECTORY } from '../../../../dev/stack/environment';
import { createTestAcademy, linkTestParent } from '../../../../dev/testing/academy';
import { createTestAccount } from '../../../../dev/testing/accounts';
import { callAs } from '../../../../dev/testing/calls';
import { MEDIA_DIRECTORY } from '../../../../dev/testing/scanStoredData';
import { toDateKey } from '../../../../src/domain/common/dates';
import { savePlansCallable } from '../../../../src/domain/training/staffPlans';
import { videosCollection } from '../../../../src/domain/video/schemas';
import { buildNewVideo } from '../../../../src/domain/video/videos';

/** The fixture fills these through their own code, because their cleanup follows references. */
const LINKED_COLLECTION_NAMES = [
  'attendance',
  'linkCodes',
  'parentLinks',
  'playerAssessments',
  'sessions',
  'videos',
];

export const sessionDetails = {
  date: toDateKey(Date.now()),
  type: 'court',
  startTime: null,
  durationMin: 60,
  rpe: 5,
};

/** Reads the collections from the source, so that a new one without a cleanup fails the tests. */
function listPlayerCollections() {
  const domainDirectory = path.join(ROOT_DIRECTORY, 'src/domain');
  return readdirSync(domainDirectory, { recursive: true })
    .filter(name => name.endsWith('.ts') && !name.includes('__tests__'))
    .map(name => path.join(domainDirectory, name))
    .filter(filePath => readFileSync(filePath, 'utf8').includes('defineCollection('))
    .flatMap(filePath => Object.values(require(filePath)))
    .filter(value => value?.schema?.shape?.playerId);
}

function buildVideoDocument(playerId, ownerId, suffix) {
  const clip = {
    strokeType: 'serve',
    contentType: 'video/mp4',
    byteCount: 4,
    durationSec: 1,
    createdAt: 1,
  };
  const video = buildNewVideo({ ...clip, id: `${playerId}_${suffix}`, playerId }, ownerId);
  for (const key of [video.objectKey, video.thumbKey]) {
    const filePath = path.join(MEDIA_DIRECTORY, key);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, 'clip');
  }
  return buildDocument(videosCollection, video.id, { ...video, status: 'ready' });
}

function buildPlayerDocuments(playerId, coachId) {
  const idFields = { playerId, authorId: coachId, raisedBy: coachId, videoId: `${playerId}_own` };
  return [
    buildVideoDocument(playerId, playerId, 'own'),
    buildVideoDocument(playerId, coachId, 'filmed'),
    { path: `guardianApprovals/${playerId}`, fields: { approval: null } },
    ...listPlayerCollections()
      .filter(({ name }) => !LINKED_COLLECTION_NAMES.includes(name))
      .map(({ name, schema }) => ({
        path: `${name}/${playerId}_record`,
        fields: Object.fromEntries(
          Object.entries({ ...idFields, date: '2020-01-01' }).filter(
            ([field]) => field in schema.shape,
          ),
        ),
      })),
  ];
}

/** Creates an academy whose two players, coach and parent have a record in every collection. */
export async function createPopulatedAcademy() {
  const { groupId, director, coach, players, ...academy } = await createTestAcademy({
    playerCount: 2,
  });
  const [player, teammate] = players;
  const parent = await createTestAccount('parent');
  const accounts = { director, coach, player, teammate, parent };
  const callServer = (actor, name, input = {}) => callAs(accounts[actor], { name }, input);
  const { date } = sessionDetails;

  await linkTestParent(player, parent);
  await linkTestParent(teammate, parent);
  await callServer('parent', 'joinAcademy', { code: academy.inviteCode });
  await callServer('player', 'createLinkCode');
  await callServer('coach', savePlansCallable.name, {
    target: { groupId },
    plans: [{ planId: 'plan', ...sessionDetails }],
  });
  await callServer('coach', 'saveAttendance', {
    groupId,
    date,
    marks: players.map(({ id }) => ({
      playerId: id,
      explicitStatus: 'present',
      markedAt: 1,
      allPresentAt: 0,
    })),
  });
  await callServer('coach', 'saveGroupAssessment', {
    id: `${groupId}_assessment`,
    groupId,
    date,
    template: 'technique',
    scores: Object.fromEntries(players.map(({ id }) => [id, { serve: 7 }])),
    updatedAt: 1,
  });
  await writeDocuments([
    ...players.flatMap(({ id }) => buildPlayerDocuments(id, coach.id)),
    { path: `parentAssessments/${parent.id}_record`, fields: { parentId: parent.id } },
    ...Object.values(accounts).flatMap(({ id }) => [
      { path: `chatMessages/${id}_record`, fields: { userId: id } },
      { path: `emailVerifications/${id}`, fields: { notice: null, updatedAt: 1 } },
    ]),
  ]);
  return { ...academy, groupId, accounts, callServer };
}
