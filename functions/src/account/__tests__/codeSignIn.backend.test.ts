import { signInWithCustomToken } from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';
import { Timestamp } from 'firebase-admin/firestore';
import {
  extractCode,
  extractPageUrl,
  REJECTED_MAIL_DOMAIN,
  toAppUrl,
} from '../../../../dev/mail/inbox';
import { createTestAccount, generateTestId } from '../../../../dev/testing/accounts';
import { callAs } from '../../../../dev/testing/calls';
import { closeTestClients, createTestClient } from '../../../../dev/testing/clients';
import { loadFunctionParameters } from '../../../../dev/testing/functionParameters';
import { generateTestEmail, readLatestMessage } from '../../../../dev/testing/mail';
import { signInWithCode, signInWithPassword, signUpWithPassword } from '../../../../src/db/auth';
import { invokeCallable } from '../../../../src/db/callables';
import { buildNoticeDismissal } from '../../../../src/db/emailVerifications';
import { sendQueueItem } from '../../../../src/db/queueTransport';
import { createProfileCallable } from '../../../../src/domain/account/profile';
import {
  parseSignInUrl,
  requestSignInCodeCallable,
  verifySignInCodeCallable,
} from '../../../../src/domain/account/signInCode';
import { getSignInScope } from '../codeSignIn';
import { getCodeRef } from '../oneTimeCodes';

jest.mock('firebase-functions/logger');

const password = 'first password';
const profile = {
  role: 'parent',
  displayName: 'Pat',
  birthYear: null,
  handedness: null,
  rating: null,
  timeZone: 'UTC',
};

let client;
beforeAll(loadFunctionParameters);
beforeEach(async () => {
  client = await createTestClient(null);
});
afterAll(closeTestClients);

const sendRequest = email => callAs(null, requestSignInCodeCallable, { email, purpose: 'signIn' });
const verifyCode = (email, code) => callAs(null, verifySignInCodeCallable, { email, code });
const requestCode = email =>
  sendRequest(email).then(() => readLatestMessage(email).then(extractCode));
const getOutcome = operation =>
  operation.then(
    () => 'success',
    error => error.details.reason,
  );
const readDocument = (backend, collectionName) =>
  getDocFromServer(doc(backend.firestore, collectionName, backend.auth.currentUser.uid));

test('a code is stored hashed for 10 minutes, creates the account and works once', async () => {
  const email = generateTestEmail();
  await sendRequest(` ${email.toUpperCase()} `);
  const message = await readLatestMessage(email);
  const code = extractCode(message);
  expect(parseSignInUrl(toAppUrl(extractPageUrl(message)))).toEqual({
    email,
    code,
    purpose: 'signIn',
  });

  const snapshot = await getCodeRef(getSignInScope(email)).get();
  expect(Object.keys(snapshot.data()).sort()).toEqual([
    'attemptCount',
    'codeHash',
    'expiresAt',
    'salt',
  ]);
  expect(snapshot.get('codeHash').includes(code)).toBe(false);
  const lifetimeMs = snapshot.get('expiresAt').toMillis() - snapshot.createTime.toMillis();
  expect(Math.round(lifetimeMs / 60_000)).toBe(10);

  const outcomes = await Promise.all(
    [1, 2].map(() =>
      getOutcome(
        verifyCode(email, code).then(({ customToken }) =>
          signInWithCustomToken(client.auth, customToken),
        ),
      ),
    ),
  );
  expect(outcomes.sort()).toEqual(['codeExpired', 'success']);
  expect(client.auth.currentUser).toMatchObject({ email, emailVerified: true });
});

test.each([
  [4, 'success'],
  [5, 'attemptsExhausted'],
])('after %i wrong attempts the right code gives %s', async (attemptCount, expectedOutcome) => {
  const email = generateTestEmail();
  const code = await requestCode(email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(verifyCode(email, wrongCode)).rejects.toMatchObject({ code: 'permission-denied' });
  }
  expect(await getOutcome(verifyCode(email, code))).toBe(expectedOutcome);
});

test('a code fails for another address and after it expires', async () => {
  const email = generateTestEmail();
  const code = await requestCode(email);
  expect(await getOutcome(verifyCode(generateTestEmail(), code))).toBe('codeExpired');
  await getCodeRef(getSignInScope(email)).update({ expiresAt: Timestamp.now() });
  expect(await getOutcome(verifyCode(email, code))).toBe('codeExpired');
});

test('the answers and the rate limit are the same with and without an account', async () => {
  const listOutcomes = async email => {
    const outcomes = [];
    while (outcomes.length < 6) {
      outcomes.push(await getOutcome(sendRequest(email)));
    }
    return outcomes;
  };
  const expectedOutcomes = [...Array(5).fill('success'), 'rateLimited'];
  expect(await listOutcomes((await createTestAccount('coach')).email)).toEqual(expectedOutcomes);
  expect(await listOutcomes(generateTestEmail())).toEqual(expectedOutcomes);

  const rejectedEmail = `${generateTestId('user')}@${REJECTED_MAIL_DOMAIN}`;
  expect(await listOutcomes(rejectedEmail)).toEqual(Array(6).fill('mailNotSent'));
  expect((await getCodeRef(getSignInScope(rejectedEmail)).get()).exists).toBe(false);
});

test("whoever registered another person's address loses access at once", async () => {
  const email = generateTestEmail();
  const registrant = await createTestClient(null);
  await signUpWithPassword(registrant, { email, password });
  await invokeCallable(registrant, createProfileCallable, profile);
  expect((await readDocument(registrant, 'users')).exists()).toBe(true);

  await signInWithCode(client, { email, code: await requestCode(email) });
  expect((await readDocument(client, 'emailVerifications')).get('notice')).toBe('passwordCleared');
  const { uid } = client.auth.currentUser;
  await sendQueueItem(client, uid, { ...buildNoticeDismissal(uid), updatedAt: Date.now() });
  expect((await readDocument(client, 'emailVerifications')).get('notice')).toBeNull();

  await expect(readDocument(registrant, 'users')).rejects.toMatchObject({
    code: 'permission-denied',
  });
  expect(await getOutcome(invokeCallable(registrant, createProfileCallable, profile))).toBe(
    'signedOut',
  );
  expect(await getOutcome(signInWithPassword(registrant, { email, password }))).toBe(
    'auth/wrong-password',
  );
});

test('a code keeps the password of its signed-in owner, and a reset replaces it', async () => {
  const email = generateTestEmail();
  await signUpWithPassword(client, { email, password });
  await signInWithCode(client, { email, code: await requestCode(email) });
  const secondDevice = await createTestClient(null);
  await signInWithCode(secondDevice, { email, code: await requestCode(email) });
  expect(await getOutcome(signInWithPassword(client, { email, password }))).toBe('success');

  const newPassword = 'second password';
  await signInWithCode(secondDevice, { email, code: await requestCode(email), newPassword });
  expect(await getOutcome(signInWithPassword(client, { email, password }))).toBe(
    'auth/wrong-password',
  );
  expect(await getOutcome(signUpWithPassword(client, { email, password }))).toBe(
    'auth/email-already-in-use',
  );
  expect(await getOutcome(signInWithPassword(client, { email, password: newPassword }))).toBe(
    'success',
  );
});
