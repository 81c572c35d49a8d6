import { type ReactNode, useLayoutEffect, useState } from 'react';
import { AttachmentControl } from '../../components/assistant/AttachmentControl';
import { ChatComposer } from '../../components/assistant/ChatComposer';
import { Conversation } from '../../components/assistant/Conversation';
import { ConfirmationPrompt, IconButton, Screen } from '../../components/ui';
import { useChat } from '../../hooks/assistant/useChat';
import { type ChatAttachment, useChatAttachment } from '../../hooks/assistant/useChatAttachment';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import { useCurrentUser } from '../../hooks/common/useUser';

interface AttachmentLoaderProps {
  playerId: string;
  onChange(attachment: ChatAttachment | null): void;
}

/** A sibling of the chat, so that attaching a player does not remount it and lose typed text. */
function AttachmentLoader({ playerId, onChange }: AttachmentLoaderProps): null {
  const attachment = useChatAttachment(playerId);
  useLayoutEffect(() => {
    onChange(attachment);
    return () => onChange(null);
  }, [attachment, onChange]);
  return null;
}

export function AskScreen(): ReactNode {
  const user = useCurrentUser();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPlayer = usePlayerSummary(selectedId ?? '').record;
  const attachedId = user.role === 'player' ? user.id : selectedPlayer?.id;
  const [attachment, setAttachment] = useState<ChatAttachment | null>(null);
  const [isClearPromptOpen, setIsClearPromptOpen] = useState(false);
  const chat = useChat(attachment);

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
          <AttachmentControl attachment={attachment} onChange={setSelectedId} />
          <ChatComposer onSend={chat.sendQuestion} />
        </>
      }
    >
      {attachedId ? <AttachmentLoader playerId={attachedId} onChange={setAttachment} /> : null}
      <Conversation chat={chat} />
      {isClearPromptOpen && (
        <ConfirmationPrompt
          title="Clear this chat?"
          message="All your questions and their answers are removed for good."
          confirmLabel="Clear"
          onConfirm={chat.clearChat}
          onClose={() => setIsClearPromptOpen(false)}
        />
      )}
    </Screen>
  );
}
