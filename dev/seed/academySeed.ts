import { syncClaims } from '../../functions/src/academy/claims';
import { coachRequestsCollection } from '../../src/domain/academy/membership';
import { MS_PER_HOUR } from '../../src/domain/common/dates';
import type { Viewer } from '../../src/domain/players/access';
import {
  type AcademyFixture,
  buildAcademyDocuments,
  buildActiveLinkDocument,
  writeAccessLists,
} from './academyDocuments';
import { buildDocument, type SeedDocument } from './documents';
import { DEMO_ACADEMY, DEMO_GROUPS, DEMO_PEOPLE, DEMO_PLAYERS, getDemoEmail } from './people';
import type { SeedContext } from './seedModule';

const ACADEMY: AcademyFixture = {
  ...DEMO_ACADEMY,
  inviteCode: 'HTC479',
  members: DEMO_PEOPLE.filter(({ isAcademyMember }) => isAcademyMember),
  groups: DEMO_GROUPS.map(({ id, name, coachIds }) => ({
    id,
    name,
    coachIds: [...coachIds],
    playerIds: DEMO_PLAYERS.filter(({ groupId }) => groupId === id).map(player => player.id),
  })),
};

function listParents(playerId: string): Viewer[] {
  const parentIds = DEMO_PLAYERS.find(({ id }) => id === playerId)?.parentIds;
  return DEMO_PEOPLE.filter(({ id }) => parentIds?.includes(id)).map(
    ({ id, displayName, role }) => ({ id, displayName, role }),
  );
}

export function buildDocuments({ nowMs }: SeedContext): SeedDocument[] {
  return [
    ...buildAcademyDocuments(ACADEMY),
    ...DEMO_PLAYERS.flatMap(player =>
      listParents(player.id).map(parent => buildActiveLinkDocument(player, parent)),
    ),
    ...DEMO_PEOPLE.filter(({ role, isAcademyMember }) => role === 'coach' && !isAcademyMember).map(
      ({ id, displayName }) =>
        buildDocument(coachRequestsCollection, id, {
          academyId: ACADEMY.id,
          academyName: ACADEMY.name,
          displayName,
          email: getDemoEmail(id),
          isEmailVerified: true,
          createdAt: nowMs - 3 * MS_PER_HOUR,
        }),
    ),
  ];
}

export function deriveDocuments(): Promise<unknown> {
  return Promise.all([
    writeAccessLists(ACADEMY, listParents),
    ...DEMO_PEOPLE.map(({ id }) => syncClaims(id)),
  ]);
}
