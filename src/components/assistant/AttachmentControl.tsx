import { type ReactNode, useState } from 'react';
import type { ChatContext, ContextDay } from '../../domain/assistant/chat';
import { formatDate, formatNumber } from '../../domain/common/format';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import { useCurrentUser } from '../../hooks/common/useUser';
import { AppText, Badge, Chip, IconButton, ListGroup, ListRow, Row, Sheet } from '../ui';
import { PlayerPickerSheet } from '../video/PlayerPickerSheet';

function AttachedDaysSheet({ days, onClose }: { days: ContextDay[]; onClose(): void }): ReactNode {
  return (
    <Sheet title="Sent with each question" onClose={onClose}>
      <AppText color="textSecondary">
        The assistant gets these figures, with each day's load ratio and training advice. Rallyform
        adds no name, email or note.
      </AppText>
      <ListGroup>
        {[...days].reverse().map(({ date, load, score, band }) => (
          <ListRow
            key={date}
            title={formatDate(date)}
            subtitle={load > 0 ? `Load ${formatNumber(load)}` : 'No training logged'}
            trailing={
              <Badge
                tone={band ?? 'neutral'}
                label={score === null ? 'No score' : `Readiness ${score}`}
              />
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

interface Props {
  context: ChatContext | null;
  onChange(playerId: string | null): void;
}

/** Shows whose last seven days go with each question. A parent or coach chooses the player. */
export function AttachmentControl({ context, onChange }: Props): ReactNode {
  const isPlayer = useCurrentUser().role === 'player';
  const { record: player } = usePlayerSummary(context?.playerId ?? '');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const attachedLabel = isPlayer
    ? 'Your last 7 days are attached'
    : `${player?.displayName}: last 7 days`;
  if (isPlayer && !context) {
    return null;
  }
  return (
    <Row isWrapping>
      <Chip
        icon={context ? 'chart' : 'plus'}
        label={context ? attachedLabel : 'Attach a player'}
        onPress={() => setIsOpen(true)}
      />
      {context && !isPlayer && (
        <IconButton icon="close" label="Remove attached player" onPress={() => onChange(null)} />
      )}
      {isOpen && context && <AttachedDaysSheet days={context.days} onClose={closeSheet} />}
      {isOpen && !context && (
        <PlayerPickerSheet
          title="Attach a player"
          onSelect={({ id }) => {
            closeSheet();
            onChange(id);
          }}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
