import type { ReactNode } from 'react';
import { type Allergen, ALLERGEN_LABELS, ALLERGENS } from '../../domain/nutrition/schemas';
import { Chip, Field, Row } from '../ui';

const LABEL = 'I’m allergic to';

interface Props {
  /** Null means unanswered, and an empty list means no allergies. */
  value: Allergen[] | null;
  onChange(value: Allergen[] | null): void;
  errorMessage?: string;
}

export function AllergensField({ value, onChange, errorMessage }: Props): ReactNode {
  const isSelected = (allergen: Allergen): boolean => value?.includes(allergen) ?? false;
  const toggleAllergen = (toggled: Allergen): void => {
    const allergens = ALLERGENS.filter(allergen => isSelected(allergen) !== (allergen === toggled));
    onChange(allergens.length > 0 ? allergens : null);
  };
  return (
    <Field
      label={LABEL}
      errorMessage={errorMessage}
      hint="Choose all that apply. Not sure? Ask a parent first."
    >
      <Row isWrapping role="group" aria-label={LABEL}>
        {ALLERGENS.map(allergen => (
          <Chip
            key={allergen}
            role="checkbox"
            label={ALLERGEN_LABELS[allergen]}
            icon={isSelected(allergen) ? 'check' : undefined}
            isSelected={isSelected(allergen)}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
      </Row>
      <Chip
        role="checkbox"
        label="No allergies"
        icon={value?.length === 0 ? 'check' : undefined}
        isSelected={value?.length === 0}
        onPress={() => onChange([])}
      />
    </Field>
  );
}
