import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { getLoopbackUrl, LOOPBACK_HOST } from '../../../../dev/config';
import { buildDocument, writeDocuments } from '../../../../dev/seed/documents';
import { MODEL_RESPONDERS } from '../../../../dev/servers/modelServer';
import {
  createTestAccount,
  generateTestId,
  grantPlayerAccess,
} from '../../../../dev/testing/accounts';
import { chatMessagesCollection, MEDICAL_NOTE } from '../../../../src/domain/assistant/chat';
import {
  computeAreaScores,
  parentAssessmentsCollection,
} from '../../../../src/domain/assistant/parentAssessment';
import { readRecord, readRecords } from '../../core/firebase';
import { askAssistantHandler, clearChatHandler } from '../chat';
import { requestGuidanceHandler } from '../guidance';

jest.mock('firebase-functions/logger');

const EXPECTED_REPLY = `Hit deep.\n\n${MEDICAL_NOTE}`;
const contextDay = {
  date: '2027-01-07',
  load: 540,
  score: 82,
  band: 'green',
  recommendation: 'asPlanned',
  loadRatio: 1.1,
};
let fault, modelRequests;

const server = createServer(async (request, response) => {
  modelRequests.push(await readJson(request));
  MODEL_RESPONDERS[fault](response, 'Hit deep.');
});

const callHandler = (handler, account, input) =>
  handler.handleCall(input, {
    auth: { uid: account.id, token: { auth_time: Math.ceil(Date.now() / 1000) } },
  });
const listMessages = account =>
  readRecords(chatMessagesCollection, messages => messages.where('userId', '==', account.id));

async function storeQuestion(account, text, context = null) {
  const questionId = `${account.id}_${generateTestId('q')}`;
  const createdAt = Date.now();
  await writeDocuments([
    buildDocument(chatMessagesCollection, questionId, {
      userId: account.id,
      role: 'user',
      text,
      createdAt,
      updatedAt: createdAt,
    }),
  ]);
  return { questionId, createdAt, message: text, context };
}

const askQuestion = async (account, text, context) =>
  callHandler(askAssistantHandler, account, await storeQuestion(account, text, context));

beforeAll(() => once(server.listen(0, LOOPBACK_HOST), 'listening'));
afterAll(() => server.close().closeAllConnections());
beforeEach(() => {
  fault = 'none';
  modelRequests = [];
  Object.assign(process.env, {
    MODEL_URL: getLoopbackUrl(server.address().port),
    MODEL_NAME: 'test',
    MODEL_API_KEY: 'test',
    MODEL_TIMEOUT_MS: '20000',
  });
});

test('sends the context and earlier exchanges, and no name, email, id, note or safety message', async () => {
  const player = await createTestAccount('player', { displayName: 'Zinnia Quill' });
  await askQuestion(player, 'How do I beat a pusher?');
  expect((await askQuestion(player, 'my chest hurts')).text).toMatch(
    /get medical help now[^]*not medical advice/,
  );
  const reply = await askQuestion(player, 'And on clay?', {
    playerId: player.id,
    days: [{ ...contextDay, note: 'private note' }],
  });

  expect(reply).toEqual({ text: EXPECTED_REPLY });
  expect(modelRequests).toHaveLength(2);
  const [system, ...conversation] = modelRequests[1].messages.map(({ content }) => content);
  expect(system).toContain('2027-01-07: load 540, readiness 82 of 100 (green)');
  expect(conversation).toEqual(['How do I beat a pusher?', 'Hit deep.', 'And on clay?']);
  expect(JSON.stringify(modelRequests)).not.toMatch(new RegExp(`Zinnia|${player.id}|private note`));
});

test.each(['disconnect', 'hang', 'status429', 'status500', 'empty', 'malformed'])(
  '%s reports unavailable and costs no quota',
  async activeFault => {
    const player = await createTestAccount('player', { entitlements: { assistantDailyQuota: 1 } });
    const question = await storeQuestion(player, 'Any tips?');
    fault = activeFault;
    process.env.MODEL_TIMEOUT_MS = fault === 'hang' ? '200' : '20000';
    await expect(callHandler(askAssistantHandler, player, question)).rejects.toMatchObject({
      details: { userMessage: 'Assistant unavailable, try again' },
    });

    fault = 'none';
    process.env.MODEL_TIMEOUT_MS = '20000';
    await callHandler(askAssistantHandler, player, question);
    expect(await callHandler(askAssistantHandler, player, question)).toEqual({
      text: EXPECTED_REPLY,
    });
    expect(await listMessages(player)).toHaveLength(2);
  },
);

test('the quota and a missing endpoint stop the model but not the fixed reply', async () => {
  const player = await createTestAccount('player', { entitlements: { assistantDailyQuota: 1 } });
  await askQuestion(player, 'First');
  await expect(askQuestion(player, 'Second')).rejects.toMatchObject({
    details: { reason: 'rateLimited' },
  });
  process.env.MODEL_URL = '';
  await expect(askQuestion(player, 'Third')).rejects.toMatchObject({
    details: { reason: 'modelNotConfigured' },
  });
  expect((await askQuestion(player, 'i passed out')).text).toContain('emergency number');
  expect(modelRequests).toHaveLength(1);
});

test('clearChat deletes earlier messages and an in-flight reply, and keeps a later question', async () => {
  const player = await createTestAccount('player');
  await askQuestion(player, 'Answered');
  const inFlightQuestion = await storeQuestion(player, 'In flight');
  const input = { maxCreatedAt: inFlightQuestion.createdAt };
  await callHandler(clearChatHandler, player, input);
  await callHandler(askAssistantHandler, player, inFlightQuestion);
  expect(await listMessages(player)).toEqual([]);

  await storeQuestion(player, 'Later');
  await callHandler(clearChatHandler, player, input);
  expect(await listMessages(player)).toMatchObject([{ text: 'Later' }]);
});

test('a coach can attach only a player they may see', async () => {
  const [coach, player] = await Promise.all([
    createTestAccount('coach'),
    createTestAccount('player'),
  ]);
  const context = { playerId: player.id, days: [contextDay] };
  await expect(askQuestion(coach, 'Plan?', context)).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await grantPlayerAccess(player, coach);
  expect(await askQuestion(coach, 'Plan?', context)).toEqual({ text: EXPECTED_REPLY });
});

test('guidance can be retried, and another parent cannot tell whether an assessment exists', async () => {
  const [parent, otherParent] = await Promise.all([
    createTestAccount('parent'),
    createTestAccount('parent'),
  ]);
  const answers = [5, 5, 1, 1, 5, 5, 3, 3, 3, 4, 5, 2];
  const areaScores = computeAreaScores(answers);
  expect(areaScores).toEqual({ support: 5, expectations: 1, matchday: 3, independence: 4.3 });
  const assessmentId = `${parent.id}_a`;
  const requestGuidance = account =>
    callHandler(requestGuidanceHandler, account, { assessmentId }).catch(error => error.toJSON());
  const missingResponse = await requestGuidance(otherParent);
  await writeDocuments([
    buildDocument(parentAssessmentsCollection, assessmentId, {
      parentId: parent.id,
      answers,
      areaScores,
      guidance: null,
      createdAt: 1,
      updatedAt: 1,
    }),
  ]);
  expect(await requestGuidance(otherParent)).toEqual(missingResponse);

  fault = 'status500';
  expect(await requestGuidance(parent)).toMatchObject({ status: 'UNAVAILABLE' });
  fault = 'none';
  await requestGuidance(parent);
  expect(await readRecord(parentAssessmentsCollection, assessmentId)).toMatchObject({
    answers,
    guidance: EXPECTED_REPLY,
  });
});
