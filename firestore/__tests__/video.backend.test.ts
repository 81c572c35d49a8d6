import { videoSchema } from '../../src/domain/video/schemas';
import { buildNewVideo } from '../../src/domain/video/videos';
import {
  buildActorUser,
  buildDelete,
  buildGet,
  buildList,
  buildSet,
  buildUpdate,
  describeRules,
  STAFF,
  VIEWERS,
} from './rulesTable';

const path = 'videos/player_a';
const absent = { [path]: null };
const clip = {
  id: 'player_a',
  playerId: 'player',
  strokeType: 'serve',
  contentType: 'video/mp4',
  byteCount: 200_000_000,
  durationSec: 60.03,
  createdAt: 5,
};
const buildFields = ownerId => videoSchema.parse(buildNewVideo(clip, ownerId));
const markReady = buildUpdate(path, { status: 'ready', strokeType: 'forehand', updatedAt: 6 });

describeRules('videos', { [path]: { ...buildFields('coach'), staffIds: STAFF } }, [
  ['get', buildGet(path), VIEWERS],
  ['get a missing document', buildGet(path), VIEWERS, absent],
  ['get with a stale staff copy', buildGet(path), VIEWERS, { [path]: buildFields('removedCoach') }],
  ['list by playerId', buildList('videos', ['playerId', '==', 'player']), VIEWERS],
  ["list by a coach's id", buildList('videos', ['staffIds', 'array-contains', 'coach']), ['coach']],
  [
    "list by a removed coach's id",
    buildList('videos', ['staffIds', 'array-contains', 'removedCoach']),
    [],
  ],
  ['list by ownerId', buildList('videos', ['ownerId', '==', 'coach']), []],
  [
    'create as the owner',
    (database, actor) => buildSet(path, buildFields(actor))(database),
    ['player', ...STAFF],
    absent,
  ],
  ['create with a fixed ownerId', buildSet(path, buildFields('coach')), ['coach'], absent],
  [
    'create during account deletion',
    buildSet(path, buildFields('coach')),
    [],
    { ...absent, 'users/coach': buildActorUser('coach', { isDeleting: true }) },
  ],
  [
    "create during the player's account deletion",
    buildSet(path, buildFields('coach')),
    [],
    { ...absent, 'users/player': buildActorUser('player', { isDeleting: true }) },
  ],
  ...[
    { playerId: 'teammate' },
    { objectKey: 'clips/teammate_a' },
    { thumbKey: 'clips/player_a' },
    { contentType: 'text/html' },
    { byteCount: 200_000_001 },
    { durationSec: 61 },
    { strokeType: 'volley' },
    { status: 'ready' },
    { staffIds: ['coach', 'otherCoach'] },
    { feedbackCount: 1 },
    { isAdmin: true },
  ].map(changes => [
    `create with ${JSON.stringify(changes)}`,
    buildSet(path, { ...buildFields('coach'), ...changes }),
    [],
    absent,
  ]),
  ['update the status and the stroke', markReady, ['coach']],
  ['update after losing access', markReady, [], { [path]: buildFields('removedCoach') }],
  ...[
    { ownerId: 'player' },
    { feedbackCount: 3 },
    { byteCount: 1 },
    { status: 'done' },
    { updatedAt: 4 },
  ].map(changes => [`update ${JSON.stringify(changes)}`, buildUpdate(path, changes), []]),
  ['delete', buildDelete(path), []],
]);
