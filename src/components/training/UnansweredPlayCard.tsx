import { type ReactNode, useRef, useState } from 'react';
import type { DateKey } from '../../domain/common/dates';
import { formatRelativeDate } from '../../domain/common/format';
import { listUnansweredPlay, type UnansweredPlay } from '../../domain/training/schedule';
import { SESSION_TYPE_LABELS } from '../../domain/training/schemas';
import { formatSessionDetails } from '../../domain/training/sessions';
import { useAccount } from '../../hooks/common/useAccount';
import { useAction } from '../../hooks/common/useAction';
import { useSchedule } from '../../hooks/training/useSchedule';
import { useTrainingWrites } from '../../hooks/training/useTrainingWrites';
import { AppText, Badge, Button, Card, ErrorBanner, Row } from '../ui';
import { CompletionSheet } from './CompletionSheet';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Asks the signed-in player about one recent unlogged plan or competition day at a time. */
export function UnansweredPlayCard({ today }: { today: DateKey }): ReactNode {
  const schedule = useSchedule(useAccount().userId, today);
  const { skipSession } = useTrainingWrites();
  const lastSkipMs = useRef(0);
  const skip = useAction(async (skippedPlay: UnansweredPlay) => {
    // The next question appears under the same finger, so a double tap must not answer it too.
    if (Math.abs(Date.now() - lastSkipMs.current) > DOUBLE_TAP_INTERVAL_MS) {
      lastSkipMs.current = Date.now();
      await skipSession(skippedPlay.sourceId, skippedPlay);
    }
  });
  const [openPlay, setOpenPlay] = useState<UnansweredPlay | null>(null);
  const [play, ...otherPlays] =
    schedule.status === 'ready' ? listUnansweredPlay(schedule, today) : [];

  return (
    <>
      {play && (
        <Card>
          <Row justify="space-between">
            <AppText variant="subheading">Did you play?</AppText>
            {otherPlays.length > 0 && <Badge label={`${otherPlays.length} more`} />}
          </Row>
          <AppText color="textSecondary">
            {`${formatRelativeDate(play.date, today)}: ${play.competitionName ?? `${SESSION_TYPE_LABELS[play.type]} · ${formatSessionDetails(play)}`}`}
          </AppText>
          <ErrorBanner message={skip.errorMessage} />
          <Row isWrapping>
            <Button
              isFlexible
              variant="secondary"
              icon="check"
              label="Yes, I did"
              onPress={() => setOpenPlay(play)}
            />
            <Button
              isFlexible
              variant="secondary"
              icon="close"
              label="No, I didn't"
              onPress={() => skip.runAction(play)}
            />
          </Row>
        </Card>
      )}
      {openPlay && (
        <CompletionSheet
          sourceId={openPlay.sourceId}
          details={openPlay}
          onClose={() => setOpenPlay(null)}
        />
      )}
    </>
  );
}
