import { randomInt } from 'node:crypto';
import { writeMembership } from '../../functions/src/academy/joining';
import { getDatabase } from '../../functions/src/core/firebase';
import { generateCode, INVITE_CODE_LENGTH } from '../../src/domain/academy/codes';
import type { Role, UserFields } from '../../src/domain/account/user';
import {
  type AcademyFixture,
  buildAcademyDocuments,
  buildActiveLinkDocument,
  writeAccessLists,
} from '../seed/academyDocuments';
import { buildAccountDocuments, writeDocuments } from '../seed/documents';
import { getDemoEmail } from '../seed/people';
import { createTestAccount, generateTestId, grantPlayerAccess, type TestAccount } from './accounts';

const PLAYER_NAMES = ['Ana Alves', 'Ben Brook', 'Cleo Costa', 'Dev Desai', 'Eva Engel'];
const LARGE_ACADEMY_GROUP_SIZE = 30;

export interface TestAcademy {
  academyId: string;
  /** The id of the first group, "Squad". */
  groupId: string;
  inviteCode: string;
  director: TestAccount;
  coach: TestAccount;
  players: TestAccount[];
}

function getPlayerName(index: number): string {
  return PLAYER_NAMES[index] ?? `Player ${index + 1}`;
}

async function createAcademyForPlayers(
  academyId: string,
  players: TestAccount[],
  groupSize: number,
): Promise<TestAcademy> {
  const [director, coach] = await Promise.all([
    createTestAccount('director', { academyId, displayName: 'Dana Director' }),
    createTestAccount('coach', { academyId, displayName: 'Chris Coach' }),
  ]);
  const inviteCode = generateCode(INVITE_CODE_LENGTH, randomInt);
  const academy: AcademyFixture = {
    id: academyId,
    name: 'Test Academy',
    directorId: director.id,
    inviteCode,
    members: [director, coach, ...players],
    groups: Array.from({ length: Math.ceil(players.length / groupSize) || 1 }, (_, index) => ({
      id: generateTestId('group'),
      name: index === 0 ? 'Squad' : `Squad ${index + 1}`,
      coachIds: [coach.id],
      playerIds: players.slice(index * groupSize, (index + 1) * groupSize).map(({ id }) => id),
    })),
  };
  await Promise.all([writeDocuments(buildAcademyDocuments(academy)), writeAccessLists(academy)]);
  return { academyId, groupId: academy.groups[0].id, inviteCode, director, coach, players };
}

/** Creates "Test Academy" with one group, which holds the coach and every player. */
export async function createTestAcademy({
  playerCount,
}: {
  playerCount: number;
}): Promise<TestAcademy> {
  const academyId = generateTestId('academy');
  const players = await Promise.all(
    Array.from({ length: playerCount }, (_, index) =>
      createTestAccount('player', { academyId, displayName: getPlayerName(index) }),
    ),
  );
  return createAcademyForPlayers(academyId, players, playerCount);
}

/** Creates an academy whose coach has every group. Its players have documents but no sign-in. */
export async function createLargeTestAcademy(playerCount: number): Promise<TestAcademy> {
  const academyId = generateTestId('academy');
  const players = Array.from({ length: playerCount }, (_, index): TestAccount => {
    const id = generateTestId('player');
    return { id, email: getDemoEmail(id), role: 'player', displayName: getPlayerName(index) };
  });
  await writeDocuments(
    players.flatMap(player => buildAccountDocuments(player.id, { ...player, academyId })),
  );
  return createAcademyForPlayers(academyId, players, LARGE_ACADEMY_GROUP_SIZE);
}

/** Creates an approved coach, a parent or a player who is in no group. */
export async function createTestMember(
  academyId: string,
  role: Role,
  fields: Partial<UserFields> = {},
): Promise<TestAccount> {
  const account = await createTestAccount(role, fields);
  await getDatabase().runTransaction(async transaction =>
    writeMembership(account, academyId, transaction),
  );
  return account;
}

export async function linkTestParent(player: TestAccount, parent: TestAccount): Promise<void> {
  await Promise.all([
    writeDocuments([buildActiveLinkDocument(player, parent)]),
    grantPlayerAccess(player, parent),
  ]);
}
