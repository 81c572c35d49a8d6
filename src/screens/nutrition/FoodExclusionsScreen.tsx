import type { ReactNode } from 'react';
import { AllergensField } from '../../components/nutrition/AllergensField';
import { Banner, ChoiceField, EditorScreen, FormField, toChoiceOptions } from '../../components/ui';
import { exclusionsFormSchema } from '../../domain/nutrition/forms';
import { CHECK_LABELS_MESSAGE } from '../../domain/nutrition/labels';
import { DIET_LABELS } from '../../domain/nutrition/schemas';
import { useAccount } from '../../hooks/common/useAccount';
import { useNutritionWrites } from '../../hooks/nutrition/useNutritionWrites';
import { useNutritionSettings } from '../../hooks/nutrition/usePlanSources';

const DIET_OPTIONS = toChoiceOptions(DIET_LABELS);

/** Opens from the plan, so the stored settings are already loaded. */
export function FoodExclusionsScreen(): ReactNode {
  const { exclusions } = useNutritionSettings(useAccount().userId).settings;
  const { saveSetting } = useNutritionWrites();
  return (
    <EditorScreen
      title="Allergies and diet"
      schema={exclusionsFormSchema}
      defaultValues={{ diet: exclusions?.diet ?? 'any', allergens: exclusions?.allergens ?? null }}
      saveLabel="Save answers"
      savedMessage="Answers saved"
      onSave={values => saveSetting({ kind: 'exclusions', ...values })}
    >
      {({ control }) => (
        <>
          <FormField control={control} name="allergens">
            {field => <AllergensField {...field} />}
          </FormField>
          <FormField control={control} name="diet">
            {field => <ChoiceField label="I eat" options={DIET_OPTIONS} {...field} />}
          </FormField>
          <Banner
            icon="shield"
            message={`We also leave out foods that often carry traces. ${CHECK_LABELS_MESSAGE} For an allergy that isn’t listed here, go through the plan with a parent.`}
          />
        </>
      )}
    </EditorScreen>
  );
}
