import { type ReactNode, useLayoutEffect, useState } from 'react';
import { AttachmentControl } from '../../components/assistant/AttachmentControl';
import { ChatComposer } from '../../components/assistant/ChatComposer';
import { Conversation } from '../../components/assistant/Conversation';
import { ConfirmationPrompt, IconButton, Screen } from '../../components/ui';
import { type ChatContext, clearChatCallable } from '../../domain/assistant/chat';
import { useChat } from '../../hooks/assistant/useChat';
import { useChatContext } from '../../hooks/assistant/useChatContext';
import { useCallable } from '../../hooks/common/useCallable';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import { useCurrentUser } from '../../hooks/common/useUser';

interface ContextSourceProps {
  playerId: string;
  onChange(context: ChatContext | null): void;
}

/** A sibling of the chat, so that attaching a player does not remount it and lose typed text. */
function ContextSource({ playerId, onChange }: ContextSourceProps): null {
  const context = useChatContext(playerId);
  useLayoutEffect(() => {
    onChange(context);
    return () => onChange(null);
  }, [context, onChange]);
  return null;
}

export function AskScreen(): ReactNode {
  const user = useCurrentUser();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { record: attachedPlayer } = usePlayerSummary(selectedId ?? user.id);
  const [context, setContext] = useState<ChatContext | null>(null);
  const [isClearPromptOpen, setIsClearPromptOpen] = useState(false);
  const chat = useChat(context);
  const clearChat = useCallable(clearChatCallable);

  return (
    <Screen
      title="Ask"
      isScrollable={false}
      headerAction={
        chat.records.length > 0 && (
          <IconButton
            icon="trash"
            color="textSecondary"
            label="Clear chat"
            onPress={() => setIsClearPromptOpen(true)}
          />
        )
      }
      footer={
        <>
          <AttachmentControl context={context} onChange={setSelectedId} />
          <ChatComposer onSend={chat.sendQuestion} />
        </>
      }
    >
      {attachedPlayer && <ContextSource playerId={attachedPlayer.id} onChange={setContext} />}
      <Conversation chat={chat} />
      {isClearPromptOpen && (
        <ConfirmationPrompt
          title="Clear this chat?"
          message="All your questions and their answers are removed for good."
          confirmLabel="Clear"
          onConfirm={() => clearChat({})}
          onClose={() => setIsClearPromptOpen(false)}
        />
      )}
    </Screen>
  );
}
