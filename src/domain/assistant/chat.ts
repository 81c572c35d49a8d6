import { z } from 'zod';
import { defineCallable, emptySchema } from '../common/callable';
import { createTextSchema } from '../common/input';
import { defineCollection, idSchema, instantSchema, type RecordOf } from '../common/records';
import { dayStatusSchema } from '../readiness/schemas';

export const MEDICAL_NOTE = 'This is general guidance, not medical advice.';
export const ASSISTANT_UNAVAILABLE_MESSAGE = 'Assistant unavailable, try again';
const CONTEXT_DAY_COUNT = 7;
/** Longer than the server's default model timeout, so that the server's answer arrives first. */
export const MODEL_CALL_TIMEOUT_MS = 45_000;

export const questionSchema = createTextSchema(2000, 'Type a question first.');

/** `chatMessages/{userId}_{suffix}`. The user writes questions and the server writes replies. */
const chatMessageSchema = z.object({
  userId: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type ChatMessage = RecordOf<typeof chatMessageSchema>;
export const chatMessagesCollection = defineCollection('chatMessages', chatMessageSchema);

/** Has no free-text field, so no name or note can reach the model through it. */
const contextDaySchema = dayStatusSchema
  .pick({ date: true, score: true, band: true, recommendation: true, loadRatio: true })
  .extend({ load: z.int().nonnegative() });
export type ContextDay = z.infer<typeof contextDaySchema>;

const chatContextSchema = z.object({
  playerId: idSchema,
  days: z.array(contextDaySchema).max(CONTEXT_DAY_COUNT),
});
export type ChatContext = z.infer<typeof chatContextSchema>;

export const askAssistantCallable = defineCallable(
  'askAssistant',
  z.object({
    questionId: idSchema,
    createdAt: instantSchema,
    message: questionSchema,
    context: chatContextSchema.nullable(),
  }),
  z.object({ text: z.string() }),
  MODEL_CALL_TIMEOUT_MS,
);

/** `maxCreatedAt` keeps a replayed call from deleting messages that were written after it. */
export const clearChatCallable = defineCallable(
  'clearChat',
  z.object({ maxCreatedAt: instantSchema }),
  emptySchema,
);

/** A question has one reply id, so a retry cannot add a second reply. */
export function getReplyId(questionId: string): string {
  return `${questionId}_reply`;
}

export interface ChatExchange {
  question: ChatMessage;
  replyText: string | null;
}

/** Pairs each question with its reply, oldest first. */
export function pairMessages(messages: readonly ChatMessage[]): ChatExchange[] {
  const textsById = new Map(messages.map(({ id, text }) => [id, text]));
  return messages
    .filter(({ role }) => role === 'user')
    .sort((left, right) => left.createdAt - right.createdAt)
    .map(question => ({ question, replyText: textsById.get(getReplyId(question.id)) ?? null }));
}

export function appendMedicalNote(text: string): string {
  return `${text}\n\n${MEDICAL_NOTE}`;
}

export function removeMedicalNote(text: string): string {
  return text.replace(MEDICAL_NOTE, '').trim();
}
