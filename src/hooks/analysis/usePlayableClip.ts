import { useMemo } from 'react';
import { Platform } from 'react-native';
import type { ClipInfo } from '../../domain/clip/schemas';
import type { Video } from '../../domain/video/schemas';
import { useClipSource } from '../video/useClipSource';
import { type ClipPlayer, createClipPlayer } from './clipPlayer';

export interface PlayableClip {
  uri: string;
  clip: ClipInfo;
  player: ClipPlayer;
  /** Resolves to whether `uri` had expired and is now replaced. */
  renewUri(): Promise<boolean>;
}

export interface PlayableClipResult {
  /** Null while it loads, and after a failure. */
  playableClip: PlayableClip | null;
  errorMessage: string | null;
  retryLoad(): void;
}

export function usePlayableClip(video: Video): PlayableClipResult {
  const { source, errorMessage, retryLoad, renewUri } = useClipSource(video);
  const clip = source?.clip;
  const player = useMemo(() => clip && createClipPlayer(clip, Platform.OS), [clip]);
  const playableClip = source && player ? { ...source, player, renewUri } : null;
  return { playableClip, errorMessage, retryLoad };
}
