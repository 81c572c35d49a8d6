import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChatEntry } from '../../hooks/assistant/useChat';
import { colors, radii, spacing } from '../../theme';
import { AppText, Banner, Card, Column, Shimmer } from '../ui';
import { ReplyText } from './ReplyText';

export function ChatBubbles({
  question,
  reply,
  onRetry,
}: ChatEntry & { onRetry(): unknown }): ReactNode {
  return (
    <Column>
      <View style={styles.question}>
        <AppText selectable>{question.text}</AppText>
      </View>
      <View aria-live="polite" style={styles.reply}>
        {reply.state === 'pending' && <Shimmer heights={[72]} />}
        {reply.state === 'failed' && (
          <Banner tone="amber" message={reply.text} action={{ label: 'Retry', onPress: onRetry }} />
        )}
        {(reply.state === 'answered' || reply.state === 'safety') && (
          <Card tint={reply.state === 'safety' ? 'red' : undefined}>
            <ReplyText text={reply.text} />
          </Card>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accentFill,
  },
  reply: { marginRight: spacing.xl },
});
