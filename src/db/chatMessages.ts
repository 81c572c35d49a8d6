import {
  type ChatMessage,
  chatMessagesCollection,
  clearChatCallable,
} from '../domain/assistant/chat';
import type { FieldsOf } from '../domain/common/records';
import type { QuerySpec } from '../domain/offline/query';
import {
  buildDeleteWrite,
  buildQueuedCall,
  buildSetWrite,
  type WriteRequest,
} from '../domain/offline/writes';

export const CHAT_PAGE_SIZE = 30;

export function buildChatQuery(userId: string): QuerySpec<FieldsOf<ChatMessage>> {
  return {
    collection: chatMessagesCollection,
    cacheName: 'own',
    filters: [['userId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    // A deletion lists only loaded messages, so a persisted older page would outlive it.
    maxPersistedLimit: CHAT_PAGE_SIZE,
  };
}

export function buildQuestionCreation(question: ChatMessage): WriteRequest {
  return {
    label: 'Your question to the assistant',
    writes: [buildSetWrite(chatMessagesCollection, question.id, question)],
  };
}

/** `messages` are the loaded ones, at least one. The server also deletes all older ones. */
export function buildChatDeletion(messages: readonly ChatMessage[]): WriteRequest {
  return {
    label: 'Your chat (cleared)',
    writes: messages.map(({ id }) => buildDeleteWrite(chatMessagesCollection, id)),
    call: buildQueuedCall(clearChatCallable, {
      maxCreatedAt: Math.max(...messages.map(({ createdAt }) => createdAt)),
    }),
  };
}
