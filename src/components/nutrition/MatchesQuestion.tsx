import type { ReactNode } from 'react';
import type { DateKey } from '../../domain/common/dates';
import { formatDuration } from '../../domain/common/format';
import { DEFAULT_DURATION_MIN } from '../../domain/nutrition/planInput';
import { type MatchesAnswer, MAX_MATCH_COUNT } from '../../domain/nutrition/schemas';
import { useAction } from '../../hooks/common/useAction';
import { useNutritionWrites } from '../../hooks/nutrition/useNutritionWrites';
import { AppText, ChoiceField, ErrorBanner } from '../ui';

const COUNT_OPTIONS = Array.from({ length: MAX_MATCH_COUNT + 1 }, (_, value) => ({
  value,
  label: value === 0 ? 'None' : String(value),
}));
const DURATION_OPTIONS = [30, 60, 90, 120].map(value => ({ value, label: formatDuration(value) }));

interface Props {
  competitionName: string;
  date: DateKey;
  answer?: MatchesAnswer;
  /** True when a match has no length in the training schedule. */
  needsDuration: boolean;
}

export function MatchesQuestion({
  competitionName,
  date,
  answer,
  needsDuration,
}: Props): ReactNode {
  const { saveAdjustment } = useNutritionWrites();
  const { runAction, errorMessage } = useAction((matchCount: number, durationMin: number) =>
    saveAdjustment(date, { kind: 'matches', matchCount, durationMin }),
  );
  return (
    <>
      <AppText variant="subheading">{competitionName}</AppText>
      <ChoiceField
        label="How many matches?"
        layout="fill"
        options={COUNT_OPTIONS}
        value={answer?.matchCount}
        onChange={matchCount => runAction(matchCount, answer?.durationMin ?? DEFAULT_DURATION_MIN)}
      />
      {answer && needsDuration && (
        <ChoiceField
          label="About how long is a match?"
          layout="fill"
          options={DURATION_OPTIONS}
          value={answer.durationMin}
          onChange={durationMin => runAction(answer.matchCount, durationMin)}
        />
      )}
      <ErrorBanner message={errorMessage} />
    </>
  );
}
