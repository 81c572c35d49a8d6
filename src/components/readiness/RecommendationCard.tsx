import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { explainRecommendation } from '../../domain/readiness/guidance';
import type { Band, DayStatus, Recommendation } from '../../domain/readiness/schemas';
import { AppText, Card, Column, Row } from '../ui';
import { ReadinessRing } from './ReadinessRing';

const TINTS: Record<Recommendation, Band> = { asPlanned: 'green', reduce: 'amber', rest: 'red' };
/** At a font scale of 1. With less room, the ring wraps under the text. */
const MIN_TEXT_WIDTH = 120;

interface Props {
  day: Pick<DayStatus, 'score' | 'band' | 'recommendation' | 'reasons'>;
  headline: string;
  /** Shown under the headline when there is no recommendation to explain. */
  emptyMessage: string;
  children?: ReactNode;
}

/** The hero card of a day: the recommendation and its reason beside the ring. */
export function RecommendationCard({ day, headline, emptyMessage, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card tint={day.recommendation ? TINTS[day.recommendation] : 'slate'} testID="recommendation">
      <Row gap="md" isWrapping>
        <Column gap="xs" style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="overline" color="textSecondary">
            Readiness
          </AppText>
          <AppText role="heading" variant="title">
            {headline}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {explainRecommendation(day) ?? emptyMessage}
          </AppText>
        </Column>
        <ReadinessRing score={day.score} band={day.band} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 } });
