import type { ServerFeature } from '../core/handlers';
import { askAssistantHandler, clearChatHandler } from './chat';
import { requestGuidanceHandler } from './guidance';
import { modelApiKey } from './model';

export const assistantFeature: ServerFeature = {
  handlers: [askAssistantHandler, clearChatHandler, requestGuidanceHandler],
  secrets: [modelApiKey],
};
