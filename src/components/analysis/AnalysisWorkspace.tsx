import { type ReactNode, useMemo, useState } from 'react';
import { type CommentThread, listFixedDrawings } from '../../domain/analysis/comments';
import { buildPhaseRows, PHASE_LABELS } from '../../domain/analysis/phases';
import { buildSingleTimeline } from '../../domain/analysis/timeline';
import { getRealTimeScale, groupByFrame } from '../../domain/clip/frames';
import type { Video } from '../../domain/video/schemas';
import { useCanAnnotate, usePhaseMarkers } from '../../hooks/analysis/useAnnotations';
import { useCommentDraft } from '../../hooks/analysis/useCommentDraft';
import type { PlayableClip } from '../../hooks/analysis/usePlayableClip';
import { usePausedFrameValue, usePlayback } from '../../hooks/analysis/usePlayback';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import type { PagedRecordsResult } from '../../hooks/common/useRecords';
import { Button, Row } from '../ui';
import { ANALYSIS_ICONS } from './analysisIcons';
import { BottomToolbar } from './BottomToolbar';
import { ClipStage } from './ClipStage';
import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';
import { FrameReadout } from './FrameReadout';
import { FrameStepper } from './FrameStepper';
import { PhaseList } from './PhaseList';
import { PlayerLayout } from './PlayerLayout';
import { StageLabel } from './StageLabel';
import { TimelineBar } from './TimelineBar';
import { ToolbarButton } from './ToolbarButton';
import { TransportBar } from './TransportBar';

const STAGE_FRACTIONS = { wideClip: 0.5, tallClip: 0.56 };

interface Props {
  video: Video;
  playableClip: PlayableClip;
  threads: PagedRecordsResult<CommentThread>;
}

export function AnalysisWorkspace({ video, playableClip, threads }: Props): ReactNode {
  const { clip, player } = playableClip;
  const navigation = useAppNavigation();
  const canAnnotate = useCanAnnotate(video);
  const markers = usePhaseMarkers(video);
  const playback = usePlayback(
    useMemo(
      () => ({ timeline: buildSingleTimeline(clip), players: [player], initialTimeMs: 0 }),
      [clip, player],
    ),
  );
  const { draft, openDraft, closeDraft } = useCommentDraft(playback);
  const [panel, setPanel] = useState<'feedback' | 'phases' | null>('feedback');

  const realTimeScale = useMemo(() => getRealTimeScale(clip), [clip]);
  const threadsByFrame = useMemo(
    () => groupByFrame(threads.records, clip.frameTimesMs),
    [threads.records, clip],
  );
  const phases = useMemo(() => {
    const rows = buildPhaseRows(video.strokeType, markers.records, realTimeScale);
    const latestMarkers = rows.flatMap(row => row.marker ?? []);
    const ticks = latestMarkers.map(({ atMs, phase }) => ({
      timeMs: atMs,
      isContact: phase === 'contact',
    }));
    return { rows, ticks, markersByFrame: groupByFrame(latestMarkers, clip.frameTimesMs) };
  }, [video.strokeType, markers.records, realTimeScale, clip]);
  const activeThreads = usePausedFrameValue(playback, threadsByFrame);
  const activeMarkers = usePausedFrameValue(playback, phases.markersByFrame);
  const phaseNames = activeMarkers?.map(({ phase }) => PHASE_LABELS[phase].toLowerCase());

  const stage = (
    <>
      <ClipStage
        playableClip={playableClip}
        playback={playback}
        drawings={listFixedDrawings(activeThreads ?? [], draft?.target)}
        draft={draft}
      >
        <Row>
          {phaseNames && (
            <StageLabel testID="frame-phase" text={`Phase: ${phaseNames.join(', ')}`} />
          )}
        </Row>
        <FrameReadout playback={playback} realTimeScale={realTimeScale} />
      </ClipStage>
      {!draft && (
        <TimelineBar
          playback={playback}
          commentTimesMs={[...threadsByFrame.keys()].map(index => clip.frameTimesMs[index])}
          phaseTicks={phases.ticks}
        />
      )}
    </>
  );

  if (draft) {
    return (
      <PlayerLayout stage={stage}>
        {/* A reply or an edit stays on its thread's frame. */}
        {draft.target.kind === 'new' && <FrameStepper playback={playback} />}
        <CommentComposer video={video} playback={playback} draft={draft} onClose={closeDraft} />
      </PlayerLayout>
    );
  }
  const stageFraction = STAGE_FRACTIONS[clip.height > clip.width ? 'tallClip' : 'wideClip'];
  const togglePanel = (name: typeof panel): void => setPanel(panel === name ? null : name);
  return (
    <PlayerLayout stage={stage} stageFraction={panel ? stageFraction : undefined}>
      <FrameStepper playback={playback} />
      <TransportBar playback={playback} />
      {panel === 'feedback' && (
        <CommentList
          video={video}
          threads={threads}
          activeThreads={activeThreads}
          onShowTime={playback.showTime}
          onOpenDraft={canAnnotate ? openDraft : undefined}
        />
      )}
      {panel === 'phases' && (
        <PhaseList
          video={video}
          playback={playback}
          markers={markers}
          rows={phases.rows}
          activeMarkers={activeMarkers}
        />
      )}
      <BottomToolbar>
        <ToolbarButton
          role="switch"
          icon="chat"
          label="Feedback"
          isSelected={panel === 'feedback'}
          onPress={() => togglePanel('feedback')}
        />
        <ToolbarButton
          role="switch"
          icon="flag"
          label="Phases"
          isSelected={panel === 'phases'}
          onPress={() => togglePanel('phases')}
        />
        <ToolbarButton
          icon={ANALYSIS_ICONS.sideBySide}
          label="Compare"
          onPress={() =>
            navigation.navigate('VideoComparison', { playerId: video.playerId, videoId: video.id })
          }
        />
        {canAnnotate && (
          <Button
            isFlexible
            label="Comment"
            accessibilityLabel="Add comment"
            onPress={() => openDraft({ kind: 'new' })}
          />
        )}
      </BottomToolbar>
    </PlayerLayout>
  );
}
