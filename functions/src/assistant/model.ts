import * as logger from 'firebase-functions/logger';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';
import type { User } from '../../../src/domain/account/user';
import {
  appendMedicalNote,
  ASSISTANT_UNAVAILABLE_MESSAGE,
} from '../../../src/domain/assistant/chat';
import { MS_PER_DAY } from '../../../src/domain/common/dates';
import { formatCount } from '../../../src/domain/common/format';
import { createCallError } from '../core/errors';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../core/rateLimit';

const modelUrl = defineString('MODEL_URL', {
  default: '',
  description: 'Full URL of the chat-completions endpoint',
});
const modelName = defineString('MODEL_NAME', { default: '' });
const modelTimeoutMs = defineInt('MODEL_TIMEOUT_MS', { default: 30_000 });
export const modelApiKey = defineSecret('MODEL_API_KEY');

const MAX_REPLY_TOKENS = 600;
const MAX_REPLY_LENGTH = 6000;

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

const completionSchema = z.object({
  choices: z
    .array(
      z.object({ message: z.object({ content: z.string().trim().min(1).max(MAX_REPLY_LENGTH) }) }),
    )
    .min(1),
});

async function fetchCompletion(messages: ModelMessage[]): Promise<string> {
  const response = await fetch(modelUrl.value(), {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${modelApiKey.value()}` },
    body: JSON.stringify({ model: modelName.value(), messages, max_tokens: MAX_REPLY_TOKENS }),
    signal: AbortSignal.timeout(modelTimeoutMs.value()),
  });
  if (!response.ok) {
    throw new Error(`MODEL_URL responded with status ${response.status}`);
  }
  return completionSchema.parse(await response.json()).choices[0].message.content;
}

/** Returns the model's reply with the medical note. Only a successful reply counts against the quota. */
export async function generateReply(user: User, messages: ModelMessage[]): Promise<string> {
  if (!modelUrl.value()) {
    throw createCallError(
      'failed-precondition',
      'modelNotConfigured',
      "The assistant hasn't been set up for this app yet.",
    );
  }
  const maxCount = user.entitlements.assistantDailyQuota;
  const quota: RateLimit = {
    name: 'assistant',
    maxCount,
    windowMs: MS_PER_DAY,
    userMessage: `You've had your ${formatCount(maxCount, 'answer')} for today. Try again tomorrow.`,
  };
  await consumeRateLimit(quota, user.id);
  try {
    return appendMedicalNote(await fetchCompletion(messages));
  } catch (error) {
    logger.warn('Model request failed', { cause: String(error) });
    await refundRateLimit(quota, user.id);
    throw createCallError('unavailable', 'modelUnavailable', ASSISTANT_UNAVAILABLE_MESSAGE);
  }
}
