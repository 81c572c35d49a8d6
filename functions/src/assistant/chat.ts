import { usersCollection } from '../../../src/domain/account/user';
import {
  appendMedicalNote,
  askAssistantCallable,
  chatMessagesCollection,
  clearChatCallable,
  getReplyId,
  pairMessages,
} from '../../../src/domain/assistant/chat';
import { buildScopedId } from '../../../src/domain/common/records';
import { classifyMessage } from '../../../src/domain/safety/classifyMessage';
import { getSafetyReply } from '../../../src/domain/safety/replies';
import { drainQuery } from '../core/drainQuery';
import { createRefusal } from '../core/errors';
import {
  getCollectionRef,
  getDatabase,
  getDocumentRef,
  readRecord,
  readRecords,
} from '../core/firebase';
import { ALL_ROLES, createUserHandler } from '../core/handlers';
import { requirePlayerAccess } from '../core/playerAccess';
import { generateReply } from './model';
import { buildChatPrompt } from './prompts';

const HISTORY_MESSAGE_COUNT = 13;

/** Returns the reply that counts, which is the earlier one when two attempts overlap. */
function storeReply(
  userId: string,
  questionId: string,
  text: string,
  createdAt: number,
): Promise<string> {
  const replyId = getReplyId(questionId);
  return getDatabase().runTransaction(async transaction => {
    const [user, question, storedReply] = await Promise.all([
      readRecord(usersCollection, userId, transaction),
      readRecord(chatMessagesCollection, questionId, transaction),
      readRecord(chatMessagesCollection, replyId, transaction),
    ]);
    // The chat can be cleared or the account deleted while the model answers.
    if (!storedReply && question && user && !user.isDeleting) {
      transaction.create(getDocumentRef(chatMessagesCollection, replyId), {
        userId,
        role: 'assistant',
        text,
        createdAt,
        updatedAt: Date.now(),
      });
    }
    return storedReply?.text ?? text;
  });
}

export const askAssistantHandler = createUserHandler(
  askAssistantCallable,
  ALL_ROLES,
  async ({ questionId, createdAt, message, context }, user) => {
    const safetyCategory = classifyMessage(message);
    if (safetyCategory) {
      return { text: appendMedicalNote(getSafetyReply(safetyCategory, user.role)) };
    }
    if (!questionId.startsWith(buildScopedId(user.id, ''))) {
      throw createRefusal('foreignQuestionId', "This question isn't yours.");
    }
    const [storedReply, recentMessages] = await Promise.all([
      readRecord(chatMessagesCollection, getReplyId(questionId)),
      readRecords(chatMessagesCollection, messages =>
        messages
          .where('userId', '==', user.id)
          .orderBy('createdAt', 'desc')
          .limit(HISTORY_MESSAGE_COUNT),
      ),
      context && requirePlayerAccess(context.playerId, user.id, 'viewer'),
    ]);
    if (storedReply) {
      return { text: storedReply.text };
    }
    const text = await generateReply(
      user,
      buildChatPrompt(user.role, context?.days ?? [], pairMessages(recentMessages), message),
    );
    return { text: await storeReply(user.id, questionId, text, createdAt) };
  },
);

export const clearChatHandler = createUserHandler(
  clearChatCallable,
  ALL_ROLES,
  async ({ maxCreatedAt }, user) => {
    await drainQuery(
      getCollectionRef(chatMessagesCollection)
        .where('userId', '==', user.id)
        .where('createdAt', '<=', maxCreatedAt)
        .orderBy('createdAt', 'desc'),
      (batch, reference) => batch.delete(reference),
    );
    return {};
  },
);
