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
  replyId: string,
  text: string,
  createdAt: number,
): Promise<string> {
  return getDatabase().runTransaction(async transaction => {
    const [user, storedReply] = await Promise.all([
      readRecord(usersCollection, userId, transaction),
      readRecord(chatMessagesCollection, replyId, transaction),
    ]);
    // The account can be deleted while the model answers.
    if (!storedReply && user && !user.isDeleting) {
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
    const replyId = getReplyId(questionId);
    const [storedReply, recentMessages] = await Promise.all([
      readRecord(chatMessagesCollection, replyId),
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
    return { text: await storeReply(user.id, replyId, text, createdAt) };
  },
);

export const clearChatHandler = createUserHandler(
  clearChatCallable,
  ALL_ROLES,
  async (_input, user) => {
    const { docs } = await getCollectionRef(chatMessagesCollection)
      .where('userId', '==', user.id)
      .select()
      .get();
    const writer = getDatabase().bulkWriter();
    await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
    return {};
  },
);
