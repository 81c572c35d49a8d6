import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHECK_LABELS_MESSAGE } from '../../domain/nutrition/labels';
import {
  buildPackingList,
  formatPackingList,
  type PackingItem,
} from '../../domain/nutrition/packingList';
import type { NutritionPlan } from '../../domain/nutrition/planTypes';
import { useAction } from '../../hooks/common/useAction';
import { useServices } from '../../hooks/common/useServices';
import { usePackedItems } from '../../hooks/nutrition/useNutritionPreferences';
import type { PlanOwner } from '../../hooks/nutrition/usePlanSources';
import { useTapWrite } from '../../hooks/nutrition/useTapWrite';
import { colors, radii, spacing } from '../../theme';
import {
  AppText,
  Button,
  Card,
  Column,
  ErrorBanner,
  Icon,
  ListGroup,
  Section,
  Touchable,
} from '../ui';
import { ExclusionsCard } from './ExclusionsCard';

interface RowProps {
  item: PackingItem;
  isPacked: boolean;
  onToggle(): void;
}

function PackingRow({ item, isPacked, onToggle }: RowProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isPacked} onPress={onToggle} style={styles.row}>
      <View style={[styles.checkbox, isPacked && styles.checked]}>
        {isPacked && <Icon icon="check" size={18} color="textOnAccent" />}
      </View>
      <Column isFlexible gap="none">
        {item.occasion ? (
          <AppText variant="caption" color="textMuted">
            {item.occasion}
          </AppText>
        ) : null}
        <AppText variant="bodyStrong" color={isPacked ? 'textMuted' : 'text'}>
          {item.label}
        </AppText>
        {item.detail ? (
          <AppText color={isPacked ? 'textMuted' : 'textSecondary'}>{item.detail}</AppText>
        ) : null}
      </Column>
    </Touchable>
  );
}

export function PackingPanel({
  owner,
  plan,
}: {
  owner: PlanOwner;
  plan: NutritionPlan;
}): ReactNode {
  const { textSharer } = useServices();
  const { isItemPacked, toggleItem } = usePackedItems(owner, plan.day.date);
  const { exclusions } = plan.profile;
  const list = buildPackingList(plan, owner.displayName);
  const share = useAction(() => textSharer.shareText(list.title, formatPackingList(list)));
  const { runWrite, errorMessage } = useTapWrite();
  return (
    <>
      <Card tint="accent">
        <Column gap="xs">
          <AppText variant="overline" color="accent">
            {list.dayLabel}
          </AppText>
          <AppText variant="heading">{list.title}</AppText>
          <AppText
            variant="bodyStrong"
            color={exclusions?.allergens.length === 0 ? 'text' : 'amber'}
          >
            {list.exclusions}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {CHECK_LABELS_MESSAGE}
          </AppText>
        </Column>
        <ErrorBanner message={share.errorMessage ?? errorMessage} />
        <Button icon="share" label="Share list" onPress={share.runAction} />
      </Card>
      {!exclusions && <ExclusionsCard owner={owner} exclusions={null} />}
      {list.sections.map(({ title, items }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {items.map(item => (
              <PackingRow
                key={item.key}
                item={item}
                isPacked={isItemPacked(item.key)}
                onToggle={() => runWrite(item.key, () => toggleItem(item.key))}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      {list.totals.length > 0 && (
        <Section title="To buy">
          <Card>
            <AppText color="textSecondary">{list.totals.join('\n')}</AppText>
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
  },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
