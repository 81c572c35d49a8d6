import type { ReactNode } from 'react';
import { getFirstName } from '../../domain/common/format';
import { CHECK_LABELS_MESSAGE, formatExclusions } from '../../domain/nutrition/labels';
import type { Exclusions } from '../../domain/nutrition/schemas';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import type { PlanOwner } from '../../hooks/nutrition/usePlanSources';
import { Banner, ListGroup, ListRow } from '../ui';

interface Props {
  owner: PlanOwner;
  exclusions: Exclusions | null;
}

/** States what the foods leave out, or asks the allergy question. */
export function ExclusionsCard({ owner, exclusions }: Props): ReactNode {
  const navigation = useAppNavigation();
  const openEditor = (): void => navigation.navigate('FoodExclusions');
  if (exclusions) {
    return (
      <ListGroup>
        <ListRow
          icon="shield"
          tone={exclusions.allergens.length > 0 ? 'amber' : 'neutral'}
          title={formatExclusions(exclusions)}
          subtitle={CHECK_LABELS_MESSAGE}
          onPress={owner.isEditable ? openEditor : undefined}
        />
      </ListGroup>
    );
  }
  return owner.isEditable ? (
    <Banner
      tone="amber"
      icon="shield"
      title="Any food allergies?"
      message="Tell us first, and each step will show real foods."
      action={{ label: 'Answer now', onPress: openEditor }}
    />
  ) : (
    <Banner
      tone="amber"
      icon="shield"
      message={`Foods show here once ${getFirstName(owner.displayName)} has answered the allergy question in their app.`}
    />
  );
}
