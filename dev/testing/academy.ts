import { randomInt } from 'node:crypto';
import { generateCode, INVITE_CODE_LENGTH } from '../../src/domain/academy/codes';
import {
  type AcademyFixture,
  buildAcademyDocuments,
  buildActiveLinkDocument,
  writeAccessLists,
} from '../seed/academyDocuments';
import { writeDocuments } from '../seed/documents';
import { createTestAccount, generateTestId, grantPlayerAccess, type TestAccount } from './accounts';

const PLAYER_NAMES = ['Ana Alves', 'Ben Brook', 'Cleo Costa', 'Dev Desai', 'Eva Engel'];

export interface TestAcademy {
  academyId: string;
  groupId: string;
  inviteCode: string;
  director: TestAccount;
  coach: TestAccount;
  players: TestAccount[];
}

/** Creates "Test Academy" with the group "Squad", which holds the coach and every player. */
export async function createTestAcademy({
  playerCount,
}: {
  playerCount: number;
}): Promise<TestAcademy> {
  const academyId = generateTestId('academy');
  const groupId = generateTestId('group');
  const inviteCode = generateCode(INVITE_CODE_LENGTH, randomInt);
  const members = await Promise.all([
    createTestAccount('director', { academyId, displayName: 'Dana Director' }),
    createTestAccount('coach', { academyId, displayName: 'Chris Coach' }),
    ...Array.from({ length: playerCount }, (_, index) =>
      createTestAccount('player', {
        academyId,
        displayName: PLAYER_NAMES[index] ?? `Player ${index + 1}`,
      }),
    ),
  ]);
  const [director, coach, ...players] = members;
  const academy: AcademyFixture = {
    id: academyId,
    name: 'Test Academy',
    directorId: director.id,
    inviteCode,
    members,
    groups: [
      { id: groupId, name: 'Squad', coachIds: [coach.id], playerIds: players.map(({ id }) => id) },
    ],
  };
  await Promise.all([writeDocuments(buildAcademyDocuments(academy)), writeAccessLists(academy)]);
  return { academyId, groupId, inviteCode, director, coach, players };
}

export async function linkTestParent(player: TestAccount, parent: TestAccount): Promise<void> {
  await Promise.all([
    writeDocuments([buildActiveLinkDocument(player, parent)]),
    grantPlayerAccess(player, parent),
  ]);
}
