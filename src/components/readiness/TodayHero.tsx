import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { findAdviceTopic } from '../../domain/readiness/advice';
import type { AdviceTopic } from '../../domain/readiness/adviceRules';
import { buildGuidance } from '../../domain/readiness/guidance';
import type { Schedule } from '../../domain/training/schedule';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { type TodayReadiness, useScoreChangeNotice } from '../../hooks/readiness/useTodayReadiness';
import { colors, spacing } from '../../theme';
import { AppText, Button, Column, type IconSource, Row } from '../ui';
import { IconLine } from './IconLine';
import { RecommendationCard } from './RecommendationCard';

const TOPIC_ICONS: Record<AdviceTopic, IconSource> = {
  help: 'chat',
  body: 'firstAid',
  sleep: 'moon',
  heart: 'heart',
  effort: 'ball',
  load: 'chart',
  water: 'drop',
};

interface Props {
  readiness: TodayReadiness;
  schedule: Schedule;
}

function ScoreSourceNote({ readiness }: Pick<Props, 'readiness'>): ReactNode {
  const changeNotice = useScoreChangeNotice(readiness);
  const source = readiness.day.usedBiometrics
    ? 'Scored from your log and your watch.'
    : 'Scored from your log only, without watch data.';
  return (
    <AppText variant="caption" color={changeNotice ? 'water' : 'textMuted'}>
      {changeNotice ?? source}
    </AppText>
  );
}

export function TodayHero({ readiness, schedule }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { day } = readiness;
  const guidance = day.recommendation && buildGuidance(day.recommendation, schedule, day.date);
  const openLog = (): void => navigation.navigate('WellnessLog');
  return (
    <RecommendationCard
      day={day}
      headline={guidance?.headline ?? 'How do you feel today?'}
      emptyMessage="Five quick answers tell you how hard to train."
    >
      {day.score === null && <Button label="Log wellness" onPress={openLog} />}
      {(guidance || day.advice.length > 0) && (
        <Column gap="sm" style={styles.advice}>
          {guidance && <AppText variant="bodyStrong">{guidance.action}</AppText>}
          {day.advice.map(line => (
            <IconLine
              key={line}
              icon={TOPIC_ICONS[findAdviceTopic(line) ?? 'effort']}
              text={line}
            />
          ))}
        </Column>
      )}
      {day.score !== null && (
        <>
          <Row isWrapping>
            <Button
              isFlexible
              variant="secondary"
              label="Why this score"
              onPress={() => navigation.navigate('ScoreBreakdown')}
            />
            <Button isFlexible variant="secondary" label="Edit log" onPress={openLog} />
          </Row>
          <ScoreSourceNote readiness={readiness} />
        </>
      )}
    </RecommendationCard>
  );
}

const styles = StyleSheet.create({
  advice: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.borderStrong },
});
