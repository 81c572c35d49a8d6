import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPhaseOffset } from '../../domain/analysis/phases';
import {
  buildAlignedTimeline,
  buildSingleTimeline,
  findTrackFrameIndex,
} from '../../domain/analysis/timeline';
import { formatNumber } from '../../domain/common/format';
import type { Playback } from '../../hooks/analysis/playback';
import type { ComparedClip } from '../../hooks/analysis/useComparedClip';
import { usePlayback, usePlaybackState } from '../../hooks/analysis/usePlayback';
import { useAction } from '../../hooks/common/useAction';
import { spacing } from '../../theme';
import { AppText, Button, Column, ErrorBanner } from '../ui';
import { ANALYSIS_ICONS } from './analysisIcons';
import { BottomToolbar } from './BottomToolbar';
import { ClipStage } from './ClipStage';
import { FrameStepper } from './FrameStepper';
import { PlayerLayout, useIsLandscape } from './PlayerLayout';
import { StageLabel } from './StageLabel';
import { TimelineBar } from './TimelineBar';
import { ToolbarButton } from './ToolbarButton';
import { TransportBar } from './TransportBar';

const ORDINALS = ['first', 'second'];

function ClipCaption({
  playback,
  comparedClip,
}: {
  playback: Playback;
  comparedClip: ComparedClip;
}): ReactNode {
  const { tracks, frameTimesMs } = playback.timeline;
  const track = tracks[playback.players.indexOf(comparedClip.player)];
  const frameIndex = usePlaybackState(playback, state =>
    findTrackFrameIndex(track, frameTimesMs[state.frameIndex]),
  );
  return (
    <View style={styles.caption}>
      <StageLabel text={comparedClip.label} />
      <StageLabel text={`Frame ${formatNumber(frameIndex + 1)}`} />
    </View>
  );
}

function ContactOffset({ playback }: { playback: Playback }): ReactNode {
  const frameIndex = usePlaybackState(playback, state => state.frameIndex);
  return (
    <AppText
      variant="captionStrong"
      isCentered
      maxFontSizeMultiplier={1.3}
      style={styles.contactOffset}
    >
      {formatPhaseOffset(playback.timeline.frameTimesMs[frameIndex], 'contact')}
    </AppText>
  );
}

/** Two clips on one timeline. A clip whose contact is unknown is first shown alone, to find it. */
export function ComparisonWorkspace({
  first,
  second,
}: {
  first: ComparedClip;
  second: ComparedClip;
}): ReactNode {
  const clips = [first, second];
  const isLandscape = useIsLandscape();
  const [isStackChosen, setIsStackChosen] = useState<boolean | null>(null);
  const [areMirrored, setAreMirrored] = useState(() =>
    clips.map(({ isLeftHanded }) => isLeftHanded && first.isLeftHanded !== second.isLeftHanded),
  );
  const [realignedIndexes, setRealignedIndexes] = useState<number[]>([]);
  const aligningIndex = clips.findIndex(
    ({ contactAtMs }, index) => contactAtMs === null || realignedIndexes.includes(index),
  );
  const isAligned = aligningIndex === -1;
  const isStacked =
    isStackChosen ?? (!isLandscape && clips.some(({ clip }) => clip.width >= clip.height));

  const playback = usePlayback(
    useMemo(() => {
      const tracks = [
        { clip: first.clip, player: first.player, alignedAtMs: first.contactAtMs ?? 0 },
        { clip: second.clip, player: second.player, alignedAtMs: second.contactAtMs ?? 0 },
      ];
      if (aligningIndex === -1) {
        return {
          timeline: buildAlignedTimeline(tracks),
          players: tracks.map(track => track.player),
          initialTimeMs: 0,
        };
      }
      const { clip, player, alignedAtMs } = tracks[aligningIndex];
      return { timeline: buildSingleTimeline(clip), players: [player], initialTimeMs: alignedAtMs };
    }, [
      aligningIndex,
      first.clip,
      first.player,
      first.contactAtMs,
      second.clip,
      second.player,
      second.contactAtMs,
    ]),
  );
  const confirmContact = useAction(async () => {
    await clips[aligningIndex].setContact(playback.getAtMs());
    setRealignedIndexes(realignedIndexes.filter(index => index !== aligningIndex));
  });

  const stage = (
    <>
      <View style={[styles.panes, !isStacked && styles.sideBySide]}>
        {clips.map((comparedClip, index) => {
          const isShown = isAligned || index === aligningIndex;
          return (
            isShown && (
              <ClipStage
                key={index}
                playableClip={comparedClip}
                playback={playback}
                isMirrored={areMirrored[index]}
              >
                <ClipCaption playback={playback} comparedClip={comparedClip} />
              </ClipStage>
            )
          );
        })}
      </View>
      <View>
        {isAligned && <ContactOffset playback={playback} />}
        <TimelineBar
          playback={playback}
          phaseTicks={isAligned ? [{ timeMs: 0, isContact: true }] : []}
        />
      </View>
    </>
  );

  return (
    <PlayerLayout stage={stage}>
      <FrameStepper playback={playback} />
      <TransportBar playback={playback} />
      {isAligned ? (
        <BottomToolbar>
          <ToolbarButton icon="ball" label="Contact" onPress={() => playback.showTime(0)} />
          <ToolbarButton icon="flag" label="Realign" onPress={() => setRealignedIndexes([0, 1])} />
          <ToolbarButton
            icon={isStacked ? ANALYSIS_ICONS.sideBySide : ANALYSIS_ICONS.stacked}
            label={isStacked ? 'Side by side' : 'Stack'}
            onPress={() => setIsStackChosen(!isStacked)}
          />
          {areMirrored.map((isMirrored, index) => (
            <ToolbarButton
              key={index}
              role="switch"
              icon={ANALYSIS_ICONS.mirror}
              label={`Mirror ${index + 1}`}
              isSelected={isMirrored}
              onPress={() =>
                setAreMirrored(
                  areMirrored.map((value, otherIndex) => (otherIndex === index ? !value : value)),
                )
              }
            />
          ))}
        </BottomToolbar>
      ) : (
        <Column gap="sm" style={styles.prompt}>
          <AppText color="textSecondary" isCentered>
            {`Find the frame in the ${ORDINALS[aligningIndex]} clip where the racket meets the ball.`}
          </AppText>
          <ErrorBanner message={confirmContact.errorMessage} />
          <Button label="This is contact" onPress={confirmContact.runAction} />
        </Column>
      )}
    </PlayerLayout>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: 2 },
  sideBySide: { flexDirection: 'row' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 'auto',
  },
  contactOffset: { position: 'absolute', bottom: spacing.xl, left: 0, right: 0 },
  prompt: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
