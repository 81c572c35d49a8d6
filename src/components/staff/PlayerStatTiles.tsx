import type { ReactNode } from 'react';
import { RATING_RANGE } from '../../domain/account/user';
import {
  ATTENDANCE_WINDOW_DAYS,
  countAttendance,
  formatAttendanceCount,
  formatAttendanceRate,
} from '../../domain/attendance/rates';
import type { PlayerSummary } from '../../domain/players/summary';
import { formatRating, formatRatingRange } from '../../domain/staff/ratingPower';
import { usePlayerAttendance } from '../../hooks/attendance/useAttendance';
import { useToday } from '../../hooks/common/useClock';
import { Row, StatTile } from '../ui';

export function PlayerStatTiles({ player }: { player: PlayerSummary }): ReactNode {
  const { records, status } = usePlayerAttendance(player.id, useToday());
  const count = countAttendance(records);
  const pendingCaption = status === 'loading' ? 'Loading' : "Couldn't load";
  return (
    <Row isWrapping align="stretch">
      <StatTile
        label="Rating"
        value={player.rating === null ? 'Unrated' : formatRating(player.rating)}
        caption={`Scale ${formatRatingRange(RATING_RANGE)}`}
      />
      <StatTile
        label="Attendance"
        value={status === 'ready' ? formatAttendanceRate(count) : '–'}
        caption={
          status === 'ready'
            ? `${formatAttendanceCount(count)} in ${ATTENDANCE_WINDOW_DAYS} days`
            : pendingCaption
        }
      />
    </Row>
  );
}
