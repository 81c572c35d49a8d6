import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import VideoPlayer from 'react-native-video';
import { getLimitMessage } from '../../domain/clip/limits';
import type { LocalClip } from '../../domain/video/localClips';
import type { Video } from '../../domain/video/schemas';
import { formatClipFacts } from '../../domain/video/videos';
import { useClipSource } from '../../hooks/video/useClipSource';
import { useDraftActions } from '../../hooks/video/useDraftActions';
import { colors, radii } from '../../theme';
import { AppText, Avatar, Button, Card, Column, ConfirmationPrompt, IconButton, Row } from '../ui';
import { OverLimitNotice } from './OverLimitNotice';
import { PlayerPickerSheet } from '../academy/PlayerPickerSheet';
import { StrokeField } from './StrokeField';

interface Props {
  draft: LocalClip;
  /** The record that `draft` will become. */
  video: Video;
  /** Set for staff, who can give the clip to another player. */
  playerName?: string;
}

export function DraftEditor({ draft, video, playerName }: Props): ReactNode {
  const { labelDraft, discardDraft } = useDraftActions();
  const { source, errorMessage } = useClipSource(video);
  const [openSheet, setOpenSheet] = useState<'player' | 'discard' | null>(null);
  const [isPreviewReady, setIsPreviewReady] = useState(false);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Card>
      {playerName && (
        <Row gap="md">
          <Avatar displayName={playerName} tone="green" />
          <Column isFlexible>
            <AppText variant="subheading">{playerName}</AppText>
          </Column>
          <Button
            variant="text"
            label="Change"
            accessibilityLabel="Change player"
            onPress={() => setOpenSheet('player')}
          />
        </Row>
      )}
      {getLimitMessage(draft) !== null && <OverLimitNotice video={video} />}
      <View aria-hidden style={styles.preview}>
        {source && (
          <VideoPlayer
            muted
            repeat
            disableFocus
            paused={!isPreviewReady}
            onReadyForDisplay={() => setIsPreviewReady(true)}
            resizeMode="contain"
            source={{ uri: source.uri }}
            style={styles.player}
          />
        )}
      </View>
      <StrokeField
        value={draft.strokeType}
        onChange={strokeType => labelDraft(draft, { strokeType })}
      />
      <Row>
        <Column isFlexible>
          <AppText variant="caption" color="textMuted">
            {source ? formatClipFacts(source.clip, draft.byteCount) : errorMessage}
          </AppText>
        </Column>
        <IconButton
          icon="trash"
          color="red"
          label="Discard clip"
          onPress={() => setOpenSheet('discard')}
        />
      </Row>
      {openSheet === 'player' && (
        <PlayerPickerSheet
          title="Who is in this clip?"
          onSelect={({ id }) => labelDraft(draft, { playerId: id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'discard' && (
        <ConfirmationPrompt
          title="Discard this clip?"
          message="It hasn't been uploaded. If you recorded it in Rallyform, there is no other copy."
          confirmLabel="Discard"
          onConfirm={() => discardDraft(draft)}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 260,
    borderRadius: radii.control,
    backgroundColor: colors.letterbox,
    overflow: 'hidden',
  },
  player: { width: '100%', height: '100%' },
});
