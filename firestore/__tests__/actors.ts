import { buildNewUser } from '../../src/domain/account/user';
import { buildInitialSummary } from '../../src/domain/players/summary';

/** Each actor's uid is its name. Every token claims the access that its holder has or once had. */
const ACTOR_ROLES = {
  player: 'player',
  teammate: 'player',
  parent: 'parent',
  pendingParent: 'parent',
  formerParent: 'parent',
  coach: 'coach',
  otherCoach: 'coach',
  unapprovedCoach: 'coach',
  removedCoach: 'coach',
  director: 'director',
  otherDirector: 'director',
};
const ACADEMY_IDS = { unapprovedCoach: null, removedCoach: null, otherDirector: 'otherAcademy' };

export const ACTORS = ['signedOut', ...Object.keys(ACTOR_ROLES)];
export const STAFF = ['coach', 'director'];
export const VIEWERS = ['player', 'parent', ...STAFF];

export function buildActorUser(actor, fields = {}) {
  const academyId = actor in ACADEMY_IDS ? ACADEMY_IDS[actor] : 'academy';
  return buildNewUser(
    { role: ACTOR_ROLES[actor], displayName: actor, timeZone: 'UTC', academyId, ...fields },
    1,
  );
}

function buildActorSummary(actor, groupId, viewerIds, staffIds) {
  return {
    ...buildInitialSummary(actor, buildActorUser(actor)),
    academyId: 'academy',
    groupIds: [groupId],
    viewerIds,
    staffIds,
  };
}

export const BASE_DOCUMENTS = {
  ...Object.fromEntries(
    Object.keys(ACTOR_ROLES).map(actor => [`users/${actor}`, buildActorUser(actor)]),
  ),
  'groups/group': {
    academyId: 'academy',
    name: 'Group',
    coachIds: ['coach'],
    playerIds: ['player', 'teammate'],
    staffIds: STAFF,
  },
  'playerSummaries/player': buildActorSummary('player', 'group', VIEWERS, STAFF),
  'playerSummaries/teammate': buildActorSummary('teammate', 'group', ['teammate', ...STAFF], STAFF),
};

export function buildToken(actor) {
  const role = ACTOR_ROLES[actor];
  const childIds = role === 'parent' ? ['player'] : [];
  return role && { sub: actor, role, academyId: ACADEMY_IDS[actor] ?? 'academy', childIds };
}
