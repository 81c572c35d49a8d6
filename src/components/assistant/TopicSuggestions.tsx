import type { ReactNode } from 'react';
import { CHAT_TOPICS } from '../../data/chatTopics';
import { useAction } from '../../hooks/common/useAction';
import { useCurrentUser } from '../../hooks/common/useUser';
import { AppText, Card, Chip, ErrorBanner, Row } from '../ui';

export function TopicSuggestions({
  onSelect,
}: {
  onSelect(question: string): Promise<void>;
}): ReactNode {
  const { role } = useCurrentUser();
  const { runAction, errorMessage } = useAction(onSelect);
  return (
    <Card tint="accent">
      <AppText variant="heading">What's on your mind?</AppText>
      <AppText color="textSecondary">
        Ask about tactics, recovery or the mental game at any hour. An AI writes the answers, so it
        can be wrong.
      </AppText>
      <Row isWrapping>
        {CHAT_TOPICS[role].map(({ label, question }) => (
          <Chip key={label} label={label} onPress={() => runAction(question)} />
        ))}
      </Row>
      <ErrorBanner message={errorMessage} />
    </Card>
  );
}
