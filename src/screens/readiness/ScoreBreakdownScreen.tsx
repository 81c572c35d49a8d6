import type { ReactNode } from 'react';
import { IconLine } from '../../components/readiness/IconLine';
import { ReadinessRing } from '../../components/readiness/ReadinessRing';
import {
  AppText,
  Card,
  Column,
  EmptyState,
  ProgressBar,
  Row,
  Screen,
  Section,
} from '../../components/ui';
import { formatCount, formatDate } from '../../domain/common/format';
import { type BreakdownRow, buildScoreBreakdown } from '../../domain/readiness/breakdown';
import { getBand, MIN_AMBER_SCORE, MIN_GREEN_SCORE } from '../../domain/readiness/score';
import { useTodayReadiness } from '../../hooks/readiness/useTodayReadiness';
import type { ScreenProps } from '../../routes';

const TITLE = 'Why this score';

function InputRow({ label, valueText, usualText, lostPoints, subScore }: BreakdownRow): ReactNode {
  return (
    <Column gap="xs" testID={`input-${label}`}>
      <Row justify="space-between" align="flex-start">
        <Column isFlexible gap="none">
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" color="textMuted">
            {usualText ? `${valueText} · usually ${usualText}` : valueText}
          </AppText>
        </Column>
        <AppText variant="bodyStrong" color={lostPoints > 0 ? 'text' : 'textMuted'}>
          {lostPoints > 0 ? `−${formatCount(lostPoints, 'point')}` : 'Full marks'}
        </AppText>
      </Row>
      <ProgressBar fraction={subScore} color={getBand(Math.round(100 * subScore))} />
    </Column>
  );
}

export function ScoreBreakdownScreen({ navigation }: ScreenProps<'ScoreBreakdown'>): ReactNode {
  const { history, today, day } = useTodayReadiness();
  const breakdown = buildScoreBreakdown(history, today);
  if (!breakdown) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="gauge"
          title="No score yet today"
          message="Your score starts with how you feel."
          action={{ label: 'Log wellness', onPress: () => navigation.navigate('WellnessLog') }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} subtitle={formatDate(today)}>
      <Card tint={day.band ?? undefined}>
        <Row gap="base">
          <ReadinessRing score={day.score} band={day.band} />
          <Column isFlexible gap="xs">
            <AppText variant="subheading">Each day starts at 100</AppText>
            <AppText variant="caption" color="textSecondary">
              {day.usedBiometrics
                ? 'Your log is worth 60 points and your watch 40.'
                : 'Today your log is worth all 100 points.'}
              {` Green starts at ${MIN_GREEN_SCORE} and amber at ${MIN_AMBER_SCORE}.`}
            </AppText>
          </Column>
        </Row>
      </Card>
      <Section title="Where the points went">
        <Card>
          <Column gap="base">
            {breakdown.rows.map(row => (
              <InputRow key={row.label} {...row} />
            ))}
          </Column>
        </Card>
      </Section>
      {breakdown.missingInputs.length > 0 && (
        <Section title="Not counted yet">
          <Card>
            {breakdown.missingInputs.map(sentence => (
              <IconLine key={sentence} icon="watch" text={sentence} />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
