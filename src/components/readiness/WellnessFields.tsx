import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { ROLE_LABELS } from '../../domain/account/user';
import type { DateKey } from '../../domain/common/dates';
import { formatList, formatRelativeDate } from '../../domain/common/format';
import type { PlayerSummary } from '../../domain/players/summary';
import type { WellnessLog } from '../../domain/readiness/schemas';
import { getSliderBand } from '../../domain/readiness/score';
import {
  listLoggableDates,
  SLIDER_NAMES,
  SLIDERS,
  toWellnessFormInput,
  type WellnessFormInput,
  type WellnessFormOutput,
} from '../../domain/readiness/wellness';
import { useAccount } from '../../hooks/common/useAccount';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import type { SchemaForm } from '../../hooks/common/useSchemaForm';
import { Card, ChoiceField, FormField, FormTextField, SwitchRow } from '../ui';
import { StepSlider } from './StepSlider';

interface Props {
  form: SchemaForm<WellnessFormInput, WellnessFormOutput>;
  logs: readonly WellnessLog[];
  today: DateKey;
}

function describeNoteReaders(summary: PlayerSummary | null): string {
  if (!summary) {
    return 'Your linked parents and your coaches can read this note.';
  }
  const names = summary.viewers.map(
    ({ displayName, role }) => `${displayName} (${ROLE_LABELS[role].toLowerCase()})`,
  );
  return names.length > 0
    ? `${formatList(names)} can read this note.`
    : 'Only you can read this note, until you link a parent or join a group.';
}

export function WellnessFields({ form, logs, today }: Props): ReactNode {
  const { control, formState, getValues, reset } = form;
  const summary = usePlayerSummary(useAccount().userId).record;
  const hasAnswers = Object.keys(formState.dirtyFields).length > 0;
  const dateOptions = listLoggableDates(today).map(date => {
    const label = formatRelativeDate(date, today);
    return { value: date, label: label.split(' ')[0], accessibilityLabel: label };
  });
  const selectDate = (date: DateKey): void =>
    reset(toWellnessFormInput(date, logs), { keepDirtyValues: true });
  // An untouched form that stays open overnight must not take the morning's answers for yesterday.
  const followToday = useEffectEvent((date: DateKey) => {
    if (!hasAnswers && getValues('date') !== date) {
      selectDate(date);
    }
  });
  useEffect(() => followToday(today), [today]);

  return (
    <>
      <FormField control={control} name="date">
        {field => (
          <ChoiceField
            {...field}
            label="Day"
            isLabelHidden
            layout="fill"
            options={dateOptions}
            onChange={selectDate}
            hint={
              logs.some(({ date }) => date === field.value)
                ? 'You logged this day already. Saving changes that log.'
                : undefined
            }
          />
        )}
      </FormField>
      {SLIDER_NAMES.map(name => (
        <FormField key={name} control={control} name={name}>
          {field => (
            <StepSlider
              {...field}
              label={SLIDERS[name].label}
              stepLabels={SLIDERS[name].stepLabels}
              color={field.value ? getSliderBand(name, field.value) : 'textMuted'}
            />
          )}
        </FormField>
      ))}
      <Card>
        <FormField control={control} name="isIll">
          {field => (
            <SwitchRow
              {...field}
              label="I feel ill"
              hint="Such as a cold, a fever or feeling sick"
            />
          )}
        </FormField>
      </Card>
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        hint={describeNoteReaders(summary)}
        multiline
      />
    </>
  );
}
