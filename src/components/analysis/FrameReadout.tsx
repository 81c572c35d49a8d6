import type { ReactNode } from 'react';
import { formatClipTime } from '../../domain/clip/frames';
import { formatNumber } from '../../domain/common/format';
import type { Playback } from '../../hooks/analysis/playback';
import { usePlaybackState } from '../../hooks/analysis/usePlayback';
import { Row } from '../ui';
import { StageLabel } from './StageLabel';

export function FrameReadout({
  playback,
  realTimeScale,
}: {
  playback: Playback;
  realTimeScale: number;
}): ReactNode {
  const frameIndex = usePlaybackState(playback, state => state.frameIndex);
  const { frameTimesMs } = playback.timeline;
  const timeMs = frameTimesMs[frameIndex];
  const realTime =
    realTimeScale === 1 ? '' : ` · real ${formatClipTime(Math.round(timeMs * realTimeScale))}`;
  return (
    <Row isWrapping gap="xs" justify="space-between">
      <StageLabel
        testID="frame-number"
        text={`Frame ${formatNumber(frameIndex + 1)} of ${formatNumber(frameTimesMs.length)}`}
      />
      <StageLabel testID="frame-time" text={formatClipTime(timeMs) + realTime} />
    </Row>
  );
}
