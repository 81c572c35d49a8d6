import { useMemo, useState } from 'react';
import {
  buildChatDeletion,
  buildChatQuery,
  buildQuestionCreation,
  CHAT_PAGE_SIZE,
} from '../../db/chatMessages';
import { generateScopedId } from '../../db/ids';
import {
  askAssistantCallable,
  ASSISTANT_UNAVAILABLE_MESSAGE,
  type ChatMessage,
  pairMessages,
} from '../../domain/assistant/chat';
import { AppError } from '../../domain/common/errors';
import { classifyMessage } from '../../domain/safety/classifyMessage';
import { getSafetyReply } from '../../domain/safety/replies';
import { useAccount } from '../common/useAccount';
import { useCallable } from '../common/useCallable';
import { type PagedRecordsResult, usePagedRecords } from '../common/useRecords';
import { useCurrentUser } from '../common/useUser';
import { type ChatAttachment, useAttachmentResolver } from './useChatAttachment';

export interface Reply {
  state: 'pending' | 'answered' | 'safety' | 'failed';
  text: string;
}

export interface ChatEntry {
  question: ChatMessage;
  reply: Reply;
}

export interface Chat extends PagedRecordsResult<ChatEntry> {
  /** Resolves when the question is on disk. The reply follows in `records`. */
  sendQuestion(text: string): Promise<void>;
  requestReply(question: ChatMessage): Promise<void>;
  clearChat(): Promise<void>;
}

const PENDING_REPLY: Reply = { state: 'pending', text: '' };
const UNAVAILABLE_REPLY: Reply = { state: 'failed', text: ASSISTANT_UNAVAILABLE_MESSAGE };

export function useChat(attachment: ChatAttachment | null): Chat {
  const { id: userId, role } = useCurrentUser();
  const { enqueueWrite, replayItems } = useAccount().writeQueue;
  const resolveAttachment = useAttachmentResolver(attachment);
  const askAssistant = useCallable(askAssistantCallable);
  const messages = usePagedRecords(buildChatQuery(userId), CHAT_PAGE_SIZE);
  const [attemptsById, setAttemptsById] = useState<Record<string, Reply>>({});

  const records = useMemo(
    () =>
      pairMessages(messages.records).map(({ question, replyText }): ChatEntry => {
        if (replyText !== null) {
          return { question, reply: { state: 'answered', text: replyText } };
        }
        const category = classifyMessage(question.text);
        return {
          question,
          reply: category
            ? { state: 'safety', text: getSafetyReply(category, role) }
            : (attemptsById[question.id] ?? UNAVAILABLE_REPLY),
        };
      }),
    [messages.records, attemptsById, role],
  );

  const setAttempt = (questionId: string, reply: Reply): void =>
    setAttemptsById(attempts => ({ ...attempts, [questionId]: reply }));

  async function fetchReply({ id, text, createdAt }: ChatMessage): Promise<Reply> {
    // The server stores a reply only for a stored question, so the queue is sent first.
    const [week] = await Promise.all([resolveAttachment(), replayItems()]);
    if (week && week.status !== 'ready') {
      return UNAVAILABLE_REPLY;
    }
    try {
      const context = week && { playerId: week.playerId, days: week.days };
      const reply = await askAssistant({ questionId: id, createdAt, message: text, context });
      return { state: 'answered', text: reply.text };
    } catch (error) {
      const userMessage = error instanceof AppError && error.details.userMessage;
      return userMessage ? { state: 'failed', text: userMessage } : UNAVAILABLE_REPLY;
    }
  }

  async function requestReply(question: ChatMessage): Promise<void> {
    setAttempt(question.id, PENDING_REPLY);
    setAttempt(question.id, await fetchReply(question));
  }

  async function sendQuestion(text: string): Promise<void> {
    // The question stays last even when this device's clock is behind the previous message's.
    const createdAt = Math.max(Date.now(), (messages.records[0]?.createdAt ?? 0) + 1);
    const question: ChatMessage = {
      id: generateScopedId(userId),
      userId,
      role: 'user',
      text,
      createdAt,
      updatedAt: createdAt,
    };
    setAttempt(question.id, PENDING_REPLY);
    await enqueueWrite(buildQuestionCreation(question));
    if (!classifyMessage(text)) {
      void requestReply(question);
    }
  }

  async function clearChat(): Promise<void> {
    if (messages.records.length > 0) {
      await enqueueWrite(buildChatDeletion(messages.records));
    }
  }

  return { ...messages, records, sendQuestion, requestReply, clearChat };
}
