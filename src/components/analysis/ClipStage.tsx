import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { applyZoomChange, computeFrameRect, INITIAL_ZOOM } from '../../domain/analysis/geometry';
import type { Drawing } from '../../domain/analysis/schemas';
import { describeUnplayableCodec } from '../../domain/clip/playbackErrors';
import { formatNumber } from '../../domain/common/format';
import type { Playback } from '../../hooks/analysis/playback';
import type { CommentDraft } from '../../hooks/analysis/useCommentDraft';
import type { PlayableClip } from '../../hooks/analysis/usePlayableClip';
import { useStageGesture } from '../../hooks/analysis/useStageGesture';
import { colors, spacing } from '../../theme';
import { Banner, Touchable } from '../ui';
import { ClipVideo, type PlaybackFailure } from './ClipVideo';
import { DrawingLayer } from './DrawingLayer';
import { StageLabel } from './StageLabel';

const BUTTON_ZOOM = { ...INITIAL_ZOOM, scale: 2 };

interface Props {
  playableClip: PlayableClip;
  playback: Playback;
  drawings?: readonly Drawing[];
  /** Its drawings are shown with handles, and touches edit them. */
  draft?: CommentDraft | null;
  isMirrored?: boolean;
  /** Labels, spread from the top to the bottom of the stage. */
  children: ReactNode;
}

/** The zoomable picture. It fills the space that its parent leaves. */
export function ClipStage({
  playableClip,
  playback,
  drawings = [],
  draft = null,
  isMirrored,
  children,
}: Props): ReactNode {
  const { clip, uri } = playableClip;
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const [failure, setFailure] = useState<PlaybackFailure | null>(null);
  const rect = computeFrameRect(stageSize, clip, zoom);
  const gesture = useStageGesture({
    rect,
    draft,
    onZoomChange: change => setZoom(current => applyZoomChange(current, change, stageSize, clip)),
    onTap: playback.togglePlayback,
  });
  // The player keeps its unzoomed size, because resizing a native video surface makes it flicker.
  const frameStyle = {
    width: rect.width / zoom.scale,
    height: rect.height / zoom.scale,
    transform: [
      { translateX: rect.x + (rect.width - rect.width / zoom.scale) / 2 },
      { translateY: rect.y + (rect.height - rect.height / zoom.scale) / 2 },
      { scaleX: isMirrored ? -zoom.scale : zoom.scale },
      { scaleY: zoom.scale },
    ],
  };
  const isZoomed = zoom.scale > 1;

  return (
    <View
      testID="clip-stage"
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setStageSize({ width: layout.width, height: layout.height })
      }
    >
      <View aria-hidden style={[styles.frame, frameStyle]}>
        {!failure && (
          <ClipVideo
            key={uri}
            playableClip={playableClip}
            playback={playback}
            onFailure={setFailure}
          />
        )}
      </View>
      {failure ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.failure}>
          {failure === 'codec' ? (
            <Banner
              tone="amber"
              title="This phone can't play this clip"
              message={describeUnplayableCodec(clip.codec)}
            />
          ) : (
            <Banner
              tone="amber"
              title="Couldn't load this clip"
              message="Check your connection and try again."
              action={{ label: 'Try again', onPress: () => setFailure(null) }}
            />
          )}
        </ScrollView>
      ) : (
        <>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.touchArea} />
          </GestureDetector>
          <View style={[StyleSheet.absoluteFill, styles.labels]}>{children}</View>
          {drawings.length > 0 && (
            <DrawingLayer drawings={drawings} rect={rect} stageSize={stageSize} />
          )}
          {draft && (
            <DrawingLayer
              drawings={draft.editor.drawings}
              selectedIndex={draft.editor.selectedIndex}
              rect={rect}
              stageSize={stageSize}
            />
          )}
          <Touchable
            aria-label={isZoomed ? 'Reset zoom' : 'Zoom in'}
            onPress={() => setZoom(isZoomed ? INITIAL_ZOOM : BUTTON_ZOOM)}
            style={styles.zoomButton}
          >
            <StageLabel text={isZoomed ? `Zoom ${formatNumber(zoom.scale, 1)}×` : 'Zoom'} />
          </Touchable>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.letterbox },
  frame: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  touchArea: { flex: 1 },
  labels: { justifyContent: 'space-between', padding: spacing.sm, pointerEvents: 'none' },
  zoomButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    justifyContent: 'flex-start',
    padding: spacing.sm,
  },
  failure: { flexGrow: 1, justifyContent: 'center', padding: spacing.base },
});
