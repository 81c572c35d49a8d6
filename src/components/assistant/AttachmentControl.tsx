import { type ReactNode, useState } from 'react';
import { formatDate, formatNumber } from '../../domain/common/format';
import type { ChatAttachment } from '../../hooks/assistant/useChatAttachment';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import { useCurrentUser } from '../../hooks/common/useUser';
import {
  AppText,
  Badge,
  Chip,
  IconButton,
  ListGroup,
  ListRow,
  QueryState,
  Row,
  Sheet,
} from '../ui';
import { PlayerPickerSheet } from '../academy/PlayerPickerSheet';

function AttachedDaysSheet({
  days,
  status,
  onClose,
}: ChatAttachment & { onClose(): void }): ReactNode {
  return (
    <Sheet title="Sent with each question" onClose={onClose}>
      <AppText color="textSecondary">
        The assistant gets these figures, with each day's load ratio and training advice. Rallyform
        adds no name, email or note.
      </AppText>
      <QueryState status={status}>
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
      </QueryState>
    </Sheet>
  );
}

interface Props {
  attachment: ChatAttachment | null;
  onChange(playerId: string | null): void;
}

/** Shows whose last seven days go with each question. A parent or coach chooses the player. */
export function AttachmentControl({ attachment, onChange }: Props): ReactNode {
  const isPlayer = useCurrentUser().role === 'player';
  const { record: player } = usePlayerSummary(attachment?.playerId ?? '');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const [readyLabel, waitingLabel] = isPlayer
    ? ['Your last 7 days are attached', 'Waiting for your last 7 days']
    : [`${player?.displayName}: last 7 days`, `${player?.displayName}: waiting for their week`];
  const attachedLabel = attachment?.status === 'ready' ? readyLabel : waitingLabel;
  if (isPlayer && !attachment) {
    return null;
  }
  return (
    <Row isWrapping>
      <Chip
        icon={attachment ? 'chart' : 'plus'}
        label={attachment ? attachedLabel : 'Attach a player'}
        onPress={() => setIsOpen(true)}
      />
      {attachment && !isPlayer && (
        <IconButton icon="close" label="Remove attached player" onPress={() => onChange(null)} />
      )}
      {isOpen && attachment && <AttachedDaysSheet {...attachment} onClose={closeSheet} />}
      {isOpen && !attachment && (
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
