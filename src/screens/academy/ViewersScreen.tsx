import type { ReactNode } from 'react';
import { ViewerList } from '../../components/academy/ViewerList';
import { ListGroup, ListRow, Screen, Section } from '../../components/ui';
import { getFirstName } from '../../domain/common/format';
import { useAccount } from '../../hooks/common/useAccount';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import type { ScreenProps } from '../../routes';

export function ViewersScreen({ route }: ScreenProps<'Viewers'>): ReactNode {
  const { playerId } = route.params;
  const isSelf = useAccount().userId === playerId;
  const { record: player } = usePlayerSummary(playerId);
  const owner = player && !isSelf ? `${getFirstName(player.displayName)}'s` : 'my';
  return (
    <Screen title={`Who can see ${owner} data`}>
      <Section title="Only these people">
        <ViewerList playerId={playerId} />
      </Section>
      <Section title="What they see">
        <ListGroup>
          <ListRow
            icon="eye"
            title="Shared"
            subtitle="Readiness, wellness logs and notes, health data, weight, training, food and drink, injuries, attendance and videos."
          />
          <ListRow
            icon="lock"
            tone="green"
            title="Never shared"
            subtitle="Chats in Ask, and a parent's own assessments."
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
