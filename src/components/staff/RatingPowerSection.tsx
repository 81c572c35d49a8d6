import type { ReactNode } from 'react';
import { formatNumber } from '../../domain/common/format';
import type { PlayerSummary } from '../../domain/players/summary';
import {
  computeRatingPower,
  formatRating,
  formatRatingRange,
} from '../../domain/staff/ratingPower';
import { ListGroup, ListRow, Row, Section, StatTile } from '../ui';

export function RatingPowerSection({ players }: { players: readonly PlayerSummary[] }): ReactNode {
  const power = computeRatingPower(players);
  return (
    <Section title="Rating power">
      {power ? (
        <Row isWrapping align="stretch" testID="rating-power">
          <StatTile
            label={`Top ${power.topCount} total`}
            value={formatRating(power.topSum)}
            caption={`${formatNumber(power.ratedCount)} of ${formatNumber(players.length)} rated`}
          />
          <StatTile
            label="Mean"
            value={formatRating(power.mean)}
            caption={`Range ${formatRatingRange(power)}`}
          />
        </Row>
      ) : (
        <ListGroup>
          <ListRow
            icon="chart"
            title="No rated players yet"
            subtitle="Players add their rating in Profile"
          />
        </ListGroup>
      )}
    </Section>
  );
}
