import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { getTrackRate } from '../../domain/analysis/timeline';
import { isDecoderError } from '../../domain/clip/playbackErrors';
import type { Playback } from '../../hooks/analysis/playback';
import type { PlayableClip } from '../../hooks/analysis/usePlayableClip';
import { usePlaybackState } from '../../hooks/analysis/usePlayback';

export type PlaybackFailure = 'codec' | 'source';

interface Props {
  playableClip: PlayableClip;
  playback: Playback;
  onFailure(failure: PlaybackFailure): void;
}

/** Mount it with the uri as its key. */
export function ClipVideo({ playableClip, playback, onFailure }: Props): ReactNode {
  const { uri, clip, player, renewUri } = playableClip;
  const trackIndex = playback.players.indexOf(player);
  const isPlaying = usePlaybackState(playback, state => state.isPlaying);
  const speed = usePlaybackState(playback, state => state.speed);
  // On iOS, a rate change moves a paused player, so the rate changes only during playback.
  const [rate, setRate] = useState(1);
  const targetRate = isPlaying ? getTrackRate(playback.timeline, trackIndex, speed) : rate;
  if (targetRate !== rate) {
    setRate(targetRate);
  }
  const source = useMemo(() => ({ uri }), [uri]);
  useEffect(() => () => player.setIsLoaded(false), [player]);

  function reportFailure(failure: PlaybackFailure): void {
    playback.stopPlayback();
    onFailure(failure);
  }

  return (
    <Video
      ref={player.setHandle}
      source={source}
      paused={!isPlaying}
      rate={rate}
      muted={rate !== 1 || playback.players.length > 1}
      // On Android, a player that takes the audio focus pauses the other one.
      disableFocus
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
      // A device that decodes the sound but not the picture reports no error, only an empty picture.
      onLoad={({ naturalSize }) =>
        naturalSize.width === 0 ? reportFailure('codec') : player.setIsLoaded(true)
      }
      onSeek={player.finishSeek}
      onEnd={playback.handleEnd}
      onError={async ({ error }) => {
        player.setIsLoaded(false);
        if (!(await renewUri())) {
          reportFailure(isDecoderError(error, clip.codec) ? 'codec' : 'source');
        }
      }}
    />
  );
}
