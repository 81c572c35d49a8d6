import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatPhaseOffset, PHASE_LABELS, type PhaseRow } from '../../domain/analysis/phases';
import type { PhaseMarker } from '../../domain/analysis/schemas';
import { formatClipTime } from '../../domain/clip/frames';
import type { Video } from '../../domain/video/schemas';
import type { Playback } from '../../hooks/analysis/playback';
import { useAnnotationWrites, useCanAnnotate } from '../../hooks/analysis/useAnnotations';
import { useAccount } from '../../hooks/common/useAccount';
import { useAction } from '../../hooks/common/useAction';
import type { RecordsResult } from '../../hooks/common/useRecords';
import { spacing } from '../../theme';
import { Badge, Button, ErrorBanner, ListGroup, ListRow, Shimmer } from '../ui';

interface Props {
  video: Video;
  playback: Playback;
  markers: RecordsResult<PhaseMarker>;
  rows: readonly PhaseRow[];
  /** The markers of the displayed frame. */
  activeMarkers?: readonly PhaseMarker[];
}

function describeRow({ marker, interval }: PhaseRow): string {
  if (!marker) {
    return 'Not marked';
  }
  const time = formatClipTime(marker.atMs);
  return interval ? `${time} · ${formatPhaseOffset(interval.realMs, interval.fromPhase)}` : time;
}

export function PhaseList({ video, playback, markers, rows, activeMarkers }: Props): ReactNode {
  const { userId } = useAccount();
  const canAnnotate = useCanAnnotate(video);
  const { markPhase, clearPhase } = useAnnotationWrites(video);
  const { runAction, errorMessage } = useAction((performWrite: () => Promise<void>) =>
    performWrite(),
  );

  function renderControl({ phase, marker }: PhaseRow): ReactNode {
    const name = PHASE_LABELS[phase].toLowerCase();
    if (marker && activeMarkers?.includes(marker)) {
      return marker.authorId === userId ? (
        <Button
          variant="text"
          label="Clear"
          accessibilityLabel={`Clear ${name}`}
          onPress={() => runAction(() => clearPhase(marker))}
        />
      ) : (
        <Badge label="This frame" />
      );
    }
    const verb = marker ? 'Move' : 'Mark';
    return (
      <Button
        variant="text"
        label={`${verb} here`}
        accessibilityLabel={`${verb} ${name} here`}
        onPress={() => {
          playback.stopPlayback();
          const atMs = playback.getAtMs();
          return runAction(() => markPhase(phase, atMs, markers.records));
        }}
      />
    );
  }

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <ErrorBanner message={errorMessage} />
      {markers.status === 'loading' ? (
        <Shimmer heights={[160]} />
      ) : (
        <ListGroup>
          {rows.map(row => {
            const { phase, marker } = row;
            return (
              <ListRow
                key={phase}
                title={PHASE_LABELS[phase]}
                subtitle={marker || markers.status === 'ready' ? describeRow(row) : undefined}
                onPress={marker ? () => playback.showTime(marker.atMs) : undefined}
                control={canAnnotate ? renderControl(row) : undefined}
              />
            );
          })}
        </ListGroup>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
