import { extractCode } from '../../../dev/mail/inbox';
import { callAs } from '../../../dev/testing/calls';
import { generateTestEmail, readLatestMessage } from '../../../dev/testing/mail';
import { ACTORS, STAFF, VIEWERS } from '../../../firestore/__tests__/actors';
import { usersCollection } from '../../../src/domain/account/user';
import { EMPTY_GROUP_EDIT } from '../academy/__tests__/support';
import { getDocumentRef } from '../core/firebase';

const PLAYERS = ['player', 'teammate'];
const PARENTS = ['parent', 'pendingParent', 'formerParent'];
const DIRECTORS = ['director', 'otherDirector'];
const listSignedInExcept = (...excludedActors) =>
  ACTORS.filter(actor => actor !== 'signedOut' && !excludedActors.includes(actor));
const SIGNED_IN = listSignedInExcept();

const buildEmptyInput = () => ({});
const buildGroupInput = changes => ({ ...EMPTY_GROUP_EDIT, ...changes });

async function requestMailedCode(account, name, input, address) {
  await callAs(account, { name }, input);
  return extractCode(await readLatestMessage(address));
}

/**
 * Each row is `[title, expectedActors, buildInput(fixture), options?]`, and its title starts
 * with the callable's name. An input that names no record applies to the caller's own, and
 * `CALLER` stands for the caller's id.
 * - `isReadOnly`: no actor's call may change a document.
 * - `isGranted(response)`: for a callable that refuses by an empty answer.
 * - `repeatRefusal`: the reason with which one of two concurrent calls may be refused.
 * - `optionalPath`: matches the input fields that may be missing.
 */
export const CALLABLE_TABLE = [
  ['requestSignInCode', ACTORS, () => ({ email: generateTestEmail(), purpose: 'signIn' })],
  [
    'verifySignInCode',
    ACTORS,
    async () => {
      const email = generateTestEmail();
      return {
        email,
        code: await requestMailedCode(
          null,
          'requestSignInCode',
          { email, purpose: 'signIn' },
          email,
        ),
      };
    },
    { repeatRefusal: 'codeExpired' },
  ],
  [
    'requestGuardianCode',
    SIGNED_IN,
    () => ({ guardianEmail: generateTestEmail(), displayName: 'Ana' }),
  ],
  [
    'verifyGuardianCode with the code that the player requested',
    ['player'],
    async ({ actors }) => {
      const guardianEmail = generateTestEmail();
      const input = { guardianEmail, displayName: 'Ana' };
      return {
        guardianEmail,
        code: await requestMailedCode(actors.player, 'requestGuardianCode', input, guardianEmail),
      };
    },
  ],
  [
    'createProfile',
    SIGNED_IN,
    () => ({
      role: 'director',
      displayName: 'Sam',
      birthYear: null,
      handedness: null,
      rating: null,
      timeZone: 'UTC',
    }),
    { isReadOnly: true },
  ],
  ['changeBirthYear', PLAYERS, () => ({ birthYear: new Date().getFullYear() - 17 })],
  ['getAccountStatus', SIGNED_IN, buildEmptyInput, { isReadOnly: true }],
  ['deleteAccount', listSignedInExcept(...DIRECTORS), () => ({ isConfirmed: true })],

  [
    'createAcademy',
    ['otherDirector'],
    async ({ actors }) => {
      await getDocumentRef(usersCollection, actors.otherDirector.id).update({ academyId: null });
      return { name: 'Riverside' };
    },
  ],
  ['renameAcademy', DIRECTORS, () => ({ name: 'Riverside' })],
  ['replaceInviteCode', DIRECTORS, buildEmptyInput],
  ['joinAcademy', listSignedInExcept(...DIRECTORS), ({ inviteCode }) => ({ code: inviteCode })],
  ['leaveAcademy', listSignedInExcept(...DIRECTORS), buildEmptyInput],
  [
    'answerCoachRequest',
    ['director'],
    ({ actors }) => ({ coachId: actors.unapprovedCoach.id, isApproved: true }),
  ],
  ['removeMember', ['director'], ({ coach }) => ({ memberId: coach.id })],
  [
    'transferAcademy',
    ['director'],
    ({ coach }) => ({ coachId: coach.id }),
    { repeatRefusal: 'roleNotAllowed' },
  ],
  [
    'saveGroup that is new',
    [...STAFF, 'otherCoach', 'otherDirector'],
    () => buildGroupInput({ name: 'U12' }),
  ],
  ['saveGroup with a new name', STAFF, ({ groupId }) => buildGroupInput({ groupId, name: 'U12' })],
  [
    'saveGroup that takes the player',
    STAFF,
    ({ playerId }) => buildGroupInput({ name: 'U12', addedPlayerIds: [playerId], isMove: true }),
  ],
  [
    'saveGroup with another coach',
    ['director'],
    ({ groupId, actors }) => buildGroupInput({ groupId, addedCoachIds: [actors.otherCoach.id] }),
  ],
  ['deleteGroup', STAFF, ({ groupId }) => ({ groupId })],
  ['createLinkCode', PLAYERS, buildEmptyInput],
  ['requestParentLink', PARENTS, ({ linkCode }) => ({ code: linkCode })],
  ['acceptParentLink', ['player'], ({ actors }) => ({ parentId: actors.pendingParent.id })],
  [
    'endParentLink',
    ['player', 'parent'],
    ({ playerId, actors }) => ({ playerId, parentId: actors.parent.id }),
  ],

  ...['playerId', 'groupId'].flatMap(field => [
    [
      `savePlans by ${field}`,
      STAFF,
      fixture => ({
        target: { [field]: fixture[field] },
        plans: [{ ...fixture.plan, planId: 'second' }],
      }),
    ],
    [
      `deletePlan by ${field}`,
      STAFF,
      fixture => ({ target: { [field]: fixture[field] }, planId: fixture.plan.planId }),
    ],
  ]),
  [
    'saveAttendance',
    STAFF,
    ({ groupId, date, playerId }) => ({
      groupId,
      date,
      marks: [{ playerId, explicitStatus: 'present', markedAt: 1, allPresentAt: 0 }],
    }),
  ],
  [
    'saveGroupAssessment that is new',
    STAFF,
    ({ groupAssessment, groupId }) => ({ ...groupAssessment, id: `${groupId}_second` }),
    { optionalPath: /^scores\./ },
  ],
  [
    'saveGroupAssessment that the coach ran',
    ['coach'],
    ({ groupAssessment }) => ({ ...groupAssessment, updatedAt: 2 }),
    { optionalPath: /^scores\./ },
  ],
  ['deleteGroupAssessment', ['coach'], ({ groupAssessment: { id, groupId } }) => ({ id, groupId })],
  [
    'setInjuryStatus',
    STAFF,
    ({ injuryId, playerId }) => ({ id: injuryId, playerId, status: 'resolved', updatedAt: 2 }),
  ],

  [
    'signMediaUpload',
    ['coach'],
    ({ video: { objectKey, byteCount, contentType } }) => ({
      key: objectKey,
      byteCount,
      contentType,
    }),
  ],
  [
    'signMediaDownloads',
    VIEWERS,
    ({ video }) => ({ keys: [video.objectKey] }),
    { isGranted: ({ urls }) => urls[0] !== null, isReadOnly: true },
  ],
  [
    'signMediaDeletion',
    ['player', 'coach'],
    ({ video }) => ({ key: video.objectKey }),
    { isReadOnly: true },
  ],
  ['deleteVideo', ['player', 'coach'], ({ video }) => ({ videoId: video.id })],

  [
    "askAssistant with the player's context",
    VIEWERS,
    ({ playerId, date }) => ({
      questionId: 'CALLER_question',
      createdAt: 1,
      message: 'How do I return a kick serve?',
      context: {
        playerId,
        days: [
          { date, score: 80, band: 'green', recommendation: null, loadRatio: null, load: 300 },
        ],
      },
    }),
  ],
  [
    "askAssistant in the player's chat",
    ['player'],
    ({ playerId }) => ({
      questionId: `${playerId}_question`,
      createdAt: 1,
      message: 'How do I return a kick serve?',
      context: null,
    }),
  ],
  ['clearChat', SIGNED_IN, () => ({ maxCreatedAt: Date.now() })],
  ['requestGuidance', ['parent'], fixture => ({ assessmentId: fixture.parentAssessmentId })],
];
