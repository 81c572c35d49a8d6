import { useState } from 'react';
import { findLatestMarker } from '../../domain/analysis/phases';
import { getFirstName } from '../../domain/common/format';
import type { Video } from '../../domain/video/schemas';
import { formatVideoDate } from '../../domain/video/videos';
import { useToday } from '../common/useClock';
import { usePlayerSummary } from '../common/usePlayers';
import { useAnnotationWrites, useCanAnnotate, usePhaseMarkers } from './useAnnotations';
import { type PlayableClip, type PlayableClipResult, usePlayableClip } from './usePlayableClip';

export interface ComparedClip extends PlayableClip {
  label: string;
  isLeftHanded: boolean;
  contactAtMs: number | null;
  /** Aligns this comparison. It also marks contact on a clip that has no such mark yet. */
  setContact(atMs: number): Promise<void>;
}

export function useComparedClip(
  video: Video,
): PlayableClipResult & { comparedClip: ComparedClip | null } {
  const result = usePlayableClip(video);
  const today = useToday();
  const { record: summary } = usePlayerSummary(video.playerId);
  const markers = usePhaseMarkers(video);
  const canAnnotate = useCanAnnotate(video);
  const { markPhase } = useAnnotationWrites(video);
  const [chosenAtMs, setChosenAtMs] = useState<number | null>(null);
  const marker = findLatestMarker(markers.records, 'contact');
  if (!result.playableClip || markers.status === 'loading') {
    return { ...result, comparedClip: null };
  }
  const date = formatVideoDate(video, today);
  return {
    ...result,
    comparedClip: {
      ...result.playableClip,
      label: summary ? `${getFirstName(summary.displayName)} · ${date}` : date,
      isLeftHanded: summary?.handedness === 'left',
      contactAtMs: chosenAtMs ?? marker?.atMs ?? null,
      async setContact(atMs) {
        if (canAnnotate && !marker && markers.status === 'ready') {
          await markPhase('contact', atMs, markers.records);
        }
        setChosenAtMs(atMs);
      },
    },
  };
}
