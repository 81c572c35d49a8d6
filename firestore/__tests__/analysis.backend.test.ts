import { PHASE_LABELS } from '../../src/domain/analysis/phases';
import {
  MAX_COMMENT_LENGTH,
  MAX_DRAWING_COUNT,
  MAX_DRAWING_POINT_COUNT,
} from '../../src/domain/analysis/schemas';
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

const annotation = {
  videoId: 'player_video',
  playerId: 'player',
  authorId: 'coach',
  atMs: 3200,
  updatedAt: 5,
};
const buildDrawing = (pointCount, fields = {}) => ({
  kind: 'freehand',
  color: 'amber',
  points: Array(pointCount).fill({ x: 0.5, y: 0.5 }),
  ...fields,
});

function describeAnnotationRules(collectionName, fields, { edit, validChanges, invalidChanges }) {
  const path = `${collectionName}/player_a`;
  const absent = { [path]: null };
  const buildCreationRow = (changes, expectedActors) => [
    `create with ${JSON.stringify(changes).slice(0, 70)}`,
    buildSet(path, { ...fields, ...changes }),
    expectedActors,
    absent,
  ];
  const documents = {
    [path]: fields,
    'videos/player_video': { playerId: 'player' },
    'videos/teammate_video': { playerId: 'teammate' },
  };
  describeRules(collectionName, documents, [
    ['get a missing document', buildGet(path), VIEWERS, absent],
    ['list by playerId', buildList(collectionName, ['playerId', '==', 'player']), VIEWERS],
    ['list by videoId alone', buildList(collectionName, ['videoId', '==', 'player_video']), []],
    [
      'create as oneself',
      (database, authorId) => buildSet(path, { ...fields, authorId })(database),
      ['player', ...STAFF],
      absent,
    ],
    [
      'create during account deletion',
      buildSet(path, fields),
      [],
      { ...absent, 'users/coach': buildActorUser('coach', { isDeleting: true }) },
    ],
    ['edit', buildUpdate(path, { ...edit, updatedAt: 6 }), ['coach']],
    ['edit with an older time', buildUpdate(path, { ...edit, updatedAt: 4 }), []],
    ['change authorId', buildUpdate(path, { authorId: 'director' }), []],
    ['change videoId', buildUpdate(path, { videoId: 'teammate_video' }), []],
    ['delete', buildDelete(path), ['coach']],
    [
      'edit after removal from the staff',
      buildUpdate(path, edit),
      [],
      { [path]: { ...fields, authorId: 'removedCoach' } },
    ],
    ['delete without an author', buildDelete(path), [], { [path]: { ...fields, authorId: null } }],
    ...validChanges.map(changes => buildCreationRow(changes, ['coach'])),
    ...[
      { videoId: 'player_deleted' },
      { videoId: 'teammate_video' },
      { videoId: 'teammate_video', playerId: 'teammate' },
      { atMs: -1 },
      { isPinned: true },
      ...invalidChanges,
    ].map(changes => buildCreationRow(changes, [])),
  ]);
}

const largestDrawings = Array(MAX_DRAWING_COUNT)
  .fill(buildDrawing(2))
  .with(0, buildDrawing(MAX_DRAWING_POINT_COUNT));

describeAnnotationRules(
  'videoComments',
  { ...annotation, parentId: null, text: 'Reach up', drawings: [], createdAt: 5 },
  {
    edit: { text: 'Reach higher', drawings: largestDrawings },
    validChanges: [
      { text: '', drawings: largestDrawings },
      { parentId: 'player_b', text: 'é'.repeat(MAX_COMMENT_LENGTH) },
    ],
    invalidChanges: [
      { text: ' ' },
      { text: 'x'.repeat(MAX_COMMENT_LENGTH + 1) },
      { text: 'too many drawings', drawings: [...largestDrawings, buildDrawing(2)] },
      { text: 'too many points', drawings: [buildDrawing(MAX_DRAWING_POINT_COUNT + 1)] },
      { drawings: [buildDrawing(2, { imageUrl: 'x' })] },
    ],
  },
);

describeAnnotationRules(
  'phaseMarkers',
  { ...annotation, phase: 'contact' },
  {
    edit: { atMs: 100 },
    validChanges: [{ phase: Object.keys(PHASE_LABELS).at(-1) }],
    invalidChanges: [{ phase: 'warmUp' }],
  },
);
