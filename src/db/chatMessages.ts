import { type ChatMessage, chatMessagesCollection } from '../domain/assistant/chat';
import type { FieldsOf } from '../domain/common/records';
import type { QuerySpec } from '../domain/offline/query';
import { buildSetWrite, type WriteRequest } from '../domain/offline/writes';

export function buildChatQuery(userId: string): QuerySpec<FieldsOf<ChatMessage>> {
  return {
    collection: chatMessagesCollection,
    cacheName: 'own',
    filters: [['userId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
  };
}

export function buildQuestionCreation(question: ChatMessage): WriteRequest {
  return {
    label: 'Your question to the assistant',
    writes: [buildSetWrite(chatMessagesCollection, question.id, question)],
  };
}
