import { extractCode } from '../../../../dev/mail/inbox';
import { callAs, selectProjectWithoutTriggers } from '../../../../dev/testing/calls';
import { loadFunctionParameters } from '../../../../dev/testing/functionParameters';
import { generateTestEmail, readLatestMessage } from '../../../../dev/testing/mail';
import { guardianApprovalsCollection } from '../../../../src/domain/account/guardianApproval';
import { usersCollection } from '../../../../src/domain/account/user';
import { playerSummariesCollection } from '../../../../src/domain/players/summary';
import { getAdminAuth, readRecord } from '../../core/firebase';

const currentYear = new Date().getUTCFullYear();
const childBirthYear = currentYear - 13;
const profile = {
  role: 'player',
  displayName: 'Ana',
  birthYear: currentYear - 14,
  handedness: 'left',
  rating: 4.5,
  timeZone: 'UTC',
};

selectProjectWithoutTriggers();
loadFunctionParameters();

async function createNewAccount() {
  const email = generateTestEmail();
  const { uid: id } = await getAdminAuth().createUser({ email });
  const callServer = (name, input) => callAs({ id, email }, { name }, input);
  async function requestGuardianCode(guardianEmail) {
    await callServer('requestGuardianCode', { guardianEmail, displayName: 'Ana' });
    return { guardianEmail, code: extractCode(await readLatestMessage(guardianEmail)) };
  }
  return { id, email, callServer, requestGuardianCode };
}

test.concurrent('createProfile sets the role once, with the summary and the claims', async () => {
  const { id, callServer } = await createNewAccount();
  for (const changes of [{ birthYear: null }, { birthYear: currentYear }, { role: 'admin' }]) {
    await expect(callServer('createProfile', { ...profile, ...changes })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  }
  const input = { ...profile, academyId: 'harbour', entitlements: { assistantDailyQuota: 999 } };
  await Promise.all([callServer('createProfile', input), callServer('createProfile', input)]);
  await callServer('createProfile', {
    ...profile,
    role: 'director',
    birthYear: null,
    handedness: null,
    rating: null,
  });

  expect(await readRecord(usersCollection, id)).toMatchObject({
    ...profile,
    academyId: null,
    entitlements: { assistantDailyQuota: 30 },
    onboardingStep: 'academy',
  });
  expect(await readRecord(playerSummariesCollection, id)).toMatchObject({ viewerIds: [id] });
  expect((await getAdminAuth().getUser(id)).customClaims).toMatchObject({ role: 'player' });
});

test.concurrent(
  "a player who may be under 13 needs a guardian's code, whatever year follows",
  async () => {
    const { id, email, callServer, requestGuardianCode } = await createNewAccount();
    const childProfile = { ...profile, birthYear: childBirthYear };
    expect(await callServer('createProfile', childProfile)).toEqual({ isApprovalRequired: true });
    expect(await callServer('createProfile', profile)).toEqual({ isApprovalRequired: true });
    expect(await readRecord(usersCollection, id)).toBeNull();

    await expect(requestGuardianCode(email.replace('@', '+mum@'))).rejects.toMatchObject({
      details: { reason: 'ownAddress' },
    });
    const approval = await requestGuardianCode(generateTestEmail());
    await expect(
      callServer('verifyGuardianCode', { ...approval, guardianEmail: generateTestEmail() }),
    ).rejects.toMatchObject({ code: 'permission-denied' });
    await callServer('verifyGuardianCode', approval);
    await callServer('verifyGuardianCode', approval);
    expect(await callServer('createProfile', childProfile)).toEqual({ isApprovalRequired: false });

    expect((await readRecord(guardianApprovalsCollection, id)).approval).toEqual({
      guardianEmail: approval.guardianEmail,
      approvedAt: expect.any(Number),
    });
  },
);

test.concurrent('changing the birth year to one under 13 needs the approval too', async () => {
  const { id, callServer, requestGuardianCode } = await createNewAccount();
  await callServer('createProfile', profile);
  async function changeBirthYear(birthYear) {
    await callServer('changeBirthYear', { birthYear });
    return (await readRecord(usersCollection, id)).birthYear;
  }
  expect(await changeBirthYear(childBirthYear)).toBe(profile.birthYear);
  expect(await changeBirthYear(currentYear - 16)).toBe(currentYear - 16);
  await callServer('verifyGuardianCode', await requestGuardianCode(generateTestEmail()));
  expect(await changeBirthYear(childBirthYear)).toBe(childBirthYear);
});
