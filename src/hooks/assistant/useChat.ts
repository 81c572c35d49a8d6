import { useMemo, useState } from 'react';
import { buildChatQuery, buildQuestionCreation } from '../../db/chatMessages';
import { generateScopedId } from '../../db/ids';
import {
  askAssistantCallable,
  ASSISTANT_UNAVAILABLE_MESSAGE,
  type ChatContext,
  type ChatMessage,
  pairMessages,
} from '../../domain/assistant/chat';
import { AppError } from '../../domain/common/errors';
import { classifyMessage } from '../../domain/safety/classifyMessage';
import { getSafetyReply } from '../../domain/safety/replies';
import { useCallable } from '../common/useCallable';
import { type PagedRecordsResult, usePagedRecords } from '../common/useRecords';
import { useCurrentUser } from '../common/useUser';
import { useEnqueueWrite } from '../common/useWriteQueue';

const PAGE_SIZE = 30;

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
}

const UNAVAILABLE_REPLY: Reply = { state: 'failed', text: ASSISTANT_UNAVAILABLE_MESSAGE };

export function useChat(context: ChatContext | null): Chat {
  const { id: userId, role } = useCurrentUser();
  const enqueueWrite = useEnqueueWrite();
  const askAssistant = useCallable(askAssistantCallable);
  const messages = usePagedRecords(buildChatQuery(userId), PAGE_SIZE);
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

  async function requestReply({ id, text, createdAt }: ChatMessage): Promise<void> {
    setAttempt(id, { state: 'pending', text: '' });
    try {
      setAttempt(id, {
        state: 'answered',
        ...(await askAssistant({ questionId: id, createdAt, message: text, context })),
      });
    } catch (error) {
      const userMessage = error instanceof AppError && error.details.userMessage;
      setAttempt(id, userMessage ? { state: 'failed', text: userMessage } : UNAVAILABLE_REPLY);
    }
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
    setAttempt(question.id, { state: 'pending', text: '' });
    await enqueueWrite(buildQuestionCreation(question));
    if (!classifyMessage(text)) {
      void requestReply(question);
    }
  }

  return { ...messages, records, sendQuestion, requestReply };
}
