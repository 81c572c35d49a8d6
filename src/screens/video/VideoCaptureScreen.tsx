import type { ReactNode } from 'react';
import {
  AppText,
  Avatar,
  Card,
  Column,
  EmptyState,
  QueryState,
  Row,
  Screen,
} from '../../components/ui';
import { CaptureButtons } from '../../components/video/CaptureButtons';
import { FilmingGuide } from '../../components/video/FilmingGuide';
import { LineupFields } from '../../components/video/LineupFields';
import { StrokeField } from '../../components/video/StrokeField';
import { MAX_CLIP_DURATION_SEC } from '../../domain/clip/limits';
import { useCurrentUser } from '../../hooks/common/useUser';
import { useCaptureStroke, useLineup } from '../../hooks/video/useCapture';
import type { ScreenProps } from '../../routes';

type Props = ScreenProps<'VideoCapture'>;

function CaptureHint(): ReactNode {
  return (
    <AppText variant="caption" color="textMuted">
      Up to {MAX_CLIP_DURATION_SEC} seconds a clip. For slow motion, film with the phone's camera
      app, then choose the clip here.
    </AppText>
  );
}

function OwnCaptureScreen({ navigation }: Props): ReactNode {
  const { id, handedness } = useCurrentUser();
  const [strokeType, setStrokeType] = useCaptureStroke();
  return (
    <Screen
      title="Record a stroke"
      footer={
        <CaptureButtons
          playerId={id}
          cameraLabel="Open camera"
          onDraftAdded={() => navigation.navigate('VideoReview')}
        />
      }
    >
      <StrokeField value={strokeType} onChange={setStrokeType} />
      <FilmingGuide strokeType={strokeType} isLeftHanded={handedness === 'left'} />
      <CaptureHint />
    </Screen>
  );
}

function GroupCaptureScreen({ route }: Props): ReactNode {
  const [strokeType, setStrokeType] = useCaptureStroke();
  const lineup = useLineup(route.params.playerId);
  const { players, nextPlayer, filmedIds } = lineup;
  const filmedCount = players.filter(({ id }) => filmedIds.has(id)).length;
  if (!nextPlayer) {
    return (
      <Screen title="Film players">
        <QueryState status={lineup.status}>
          <EmptyState
            icon="people"
            title="No players to film yet"
            message="You can film a player once they are in one of your groups on the Roster tab."
          />
        </QueryState>
      </Screen>
    );
  }
  return (
    <Screen
      title="Film players"
      subtitle="Nothing is sent until you review it"
      footer={
        <CaptureButtons
          playerId={nextPlayer.id}
          cameraLabel={filmedCount > 0 && players.length > 1 ? 'Film next player' : 'Open camera'}
          onDraftAdded={() => lineup.selectPlayer(undefined)}
        />
      }
    >
      <Card tint="accent" testID="next-player">
        <Row gap="md">
          <Avatar displayName={nextPlayer.displayName} tone="green" />
          <Column isFlexible gap="none" aria-live="polite">
            <AppText variant="overline" color="accent">
              Up next
            </AppText>
            <AppText variant="title">{nextPlayer.displayName}</AppText>
            <AppText variant="caption" color="textSecondary">
              {filmedCount} of {players.length} filmed
            </AppText>
          </Column>
        </Row>
      </Card>
      <StrokeField value={strokeType} onChange={setStrokeType} />
      <LineupFields lineup={lineup} />
      <CaptureHint />
    </Screen>
  );
}

export function VideoCaptureScreen(props: Props): ReactNode {
  const { role } = useCurrentUser();
  return role === 'player' ? <OwnCaptureScreen {...props} /> : <GroupCaptureScreen {...props} />;
}
