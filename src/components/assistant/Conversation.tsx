import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Chat } from '../../hooks/assistant/useChat';
import { spacing } from '../../theme';
import { Button, QueryState } from '../ui';
import { ChatBubbles } from './ChatBubbles';
import { TopicSuggestions } from './TopicSuggestions';

export function Conversation({ chat }: { chat: Chat }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const lastEntry = chat.records.at(-1);
  const lastEntryKey = `${lastEntry?.question.id}:${lastEntry?.reply.state}`;
  const scrolledEntryKey = useRef('');
  const scrollToEnd = (): void => scrollRef.current?.scrollToEnd({ animated: false });

  // Loading earlier messages also changes the content size, and must not scroll.
  function handleContentSizeChange(): void {
    if (scrolledEntryKey.current !== lastEntryKey) {
      scrolledEntryKey.current = lastEntryKey;
      scrollToEnd();
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={scrollToEnd}
      onContentSizeChange={handleContentSizeChange}
    >
      <QueryState status={chat.status}>
        {chat.hasMore && (
          <Button variant="text" label="Show earlier messages" onPress={chat.loadMore} />
        )}
        {!lastEntry && <TopicSuggestions onSelect={chat.sendQuestion} />}
      </QueryState>
      {chat.records.map(entry => (
        <ChatBubbles
          key={entry.question.id}
          {...entry}
          onRetry={() => chat.requestReply(entry.question)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.base, paddingHorizontal: spacing.base, paddingBottom: spacing.base },
});
