import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMinute, toMinute } from '../../domain/nutrition/minutes';
import {
  countScheduledMatches,
  findCompetition,
  findMatchesAnswer,
  type PlanSources,
} from '../../domain/nutrition/planInput';
import type { NutritionPlan } from '../../domain/nutrition/planTypes';
import type { DayAdjustment } from '../../domain/nutrition/schemas';
import { buildTimingChange, listReschedulableBlocks } from '../../domain/nutrition/timing';
import { useAction } from '../../hooks/common/useAction';
import { useNutritionWrites } from '../../hooks/nutrition/useNutritionWrites';
import { Card, ErrorBanner, Row, SwitchRow, TimeField } from '../ui';
import { MatchesQuestion } from './MatchesQuestion';

interface Props {
  plan: NutritionPlan;
  sources: PlanSources;
}

/** The player's answers about one day: matches, start times and heat. */
export function DaySetupCard({ plan, sources }: Props): ReactNode {
  const { date, isHotDay } = plan.day;
  const { saveAdjustment } = useNutritionWrites();
  const { runAction, errorMessage } = useAction((adjustment: DayAdjustment) =>
    saveAdjustment(date, adjustment),
  );
  const competition = findCompetition(sources.schedule, date);
  const answer = findMatchesAnswer(sources.adjustments, date);
  const blocks = listReschedulableBlocks(plan.blocks);
  return (
    <Card tint={competition && !answer ? 'amber' : undefined}>
      {competition && (
        <MatchesQuestion
          competitionName={competition.name}
          date={date}
          answer={answer}
          needsDuration={(answer?.matchCount ?? 0) > countScheduledMatches(sources.schedule, date)}
        />
      )}
      {blocks.length > 0 && (
        <Row isWrapping align="flex-end">
          {blocks.map(block => (
            <View key={block.session.id} style={styles.timeField}>
              <TimeField
                label={`${block.label} starts`}
                value={block.isTimed ? formatMinute(block.startMinute) : null}
                defaultTime={formatMinute(block.startMinute)}
                onChange={time => runAction(buildTimingChange('start', block, toMinute(time)))}
              />
            </View>
          ))}
        </Row>
      )}
      <SwitchRow
        label="Hot day"
        hint="Adds drink, salt and ways to cool down"
        value={isHotDay}
        onChange={value => runAction({ kind: 'heat', isHotDay: value })}
      />
      <ErrorBanner message={errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({ timeField: { flexGrow: 1, flexShrink: 1, minWidth: 98 } });
