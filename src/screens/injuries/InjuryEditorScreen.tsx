import type { ReactNode } from 'react';
import { useNoteScreening } from '../../components/safety/useNoteScreening';
import {
  Banner,
  ChoiceField,
  EditorScreen,
  FormField,
  FormTextField,
  toChoiceOptions,
} from '../../components/ui';
import { type InjurySeverity, SEVERITY_LABELS } from '../../domain/injuries/alerts';
import {
  BODY_AREAS,
  BODY_SIDES,
  getStoredSeverity,
  hasBodySide,
  injuryFormSchema,
  isUrgentBodyArea,
} from '../../domain/injuries/form';
import { useAccount } from '../../hooks/common/useAccount';
import { usePlayerSummary, usePlayerToday } from '../../hooks/common/usePlayers';
import { useInjuryWrites } from '../../hooks/injuries/useInjuryWrites';
import type { ScreenProps } from '../../routes';

const AREA_OPTIONS = BODY_AREAS.map(value => ({ value, label: value }));
const SIDE_OPTIONS = BODY_SIDES.map(value => ({ value, label: value }));
const SEVERITY_HINTS: Record<InjurySeverity, string> = {
  low: 'A bit sore, but playing feels normal.',
  medium: 'It hurts to play.',
  high: "Can't play, or it hurts even at rest.",
};

function getSeverityHint(bodyArea: string, severity: InjurySeverity): string {
  const storedSeverity = getStoredSeverity(bodyArea, severity);
  return storedSeverity === severity
    ? SEVERITY_HINTS[severity]
    : `Because of where it hurts, this is saved as ${SEVERITY_LABELS[storedSeverity]}.`;
}

export function InjuryEditorScreen({ route }: ScreenProps<'InjuryEditor'>): ReactNode {
  const { playerId } = route.params;
  const isOwnInjury = useAccount().userId === playerId;
  const { record: player } = usePlayerSummary(playerId);
  const today = usePlayerToday(playerId);
  const { reportInjury } = useInjuryWrites();
  const { screenNote, prompt } = useNoteScreening();
  return (
    <EditorScreen
      title="Report an injury"
      subtitle={isOwnInjury ? undefined : player?.displayName}
      schema={injuryFormSchema}
      defaultValues={{ bodyArea: '', side: null, severity: null, note: '' }}
      saveLabel="Save report"
      savedMessage="Injury report saved"
      onSave={async values =>
        reportInjury(playerId, today, {
          ...values,
          note: isOwnInjury ? await screenNote(values.note, today) : values.note,
        })
      }
    >
      {({ control, watch }) => (
        <>
          <FormField control={control} name="bodyArea">
            {field => (
              <ChoiceField
                {...field}
                label="Where does it hurt?"
                layout="fill"
                options={AREA_OPTIONS}
              />
            )}
          </FormField>
          {hasBodySide(watch('bodyArea')) && (
            <FormField control={control} name="side">
              {field => (
                <ChoiceField {...field} label="Which side?" layout="fill" options={SIDE_OPTIONS} />
              )}
            </FormField>
          )}
          <FormField control={control} name="severity">
            {field => (
              <ChoiceField
                {...field}
                label="How bad is it?"
                layout="fill"
                options={toChoiceOptions(SEVERITY_LABELS)}
                hint={field.value ? getSeverityHint(watch('bodyArea'), field.value) : undefined}
              />
            )}
          </FormField>
          {(isUrgentBodyArea(watch('bodyArea')) || watch('severity') === 'high') && (
            <Banner
              tone="amber"
              title={isOwnInjury ? 'Stop playing and tell an adult now' : 'Take them off court'}
              message="Chest pain, a blow to the head or neck, or severe pain needs medical help straight away."
            />
          )}
          <FormTextField
            control={control}
            name="note"
            label="What happened?"
            hint={
              isOwnInjury
                ? 'Optional. Your coaches and parents can read this.'
                : 'Optional. The player and their parents can read this.'
            }
            multiline
          />
          {prompt}
        </>
      )}
    </EditorScreen>
  );
}
