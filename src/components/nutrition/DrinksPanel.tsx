import type { ReactNode } from 'react';
import { formatNumber } from '../../domain/common/format';
import {
  getBaseDrinkTarget,
  getHydrationStatus,
  getPlanDrinkTarget,
} from '../../domain/nutrition/hydration';
import { formatVolume } from '../../domain/nutrition/labels';
import type { NutritionPlan } from '../../domain/nutrition/planTypes';
import { useNow } from '../../hooks/common/useClock';
import { useTodayDrinks } from '../../hooks/nutrition/useDrinkLogs';
import { type PlanOwner, useNutritionSettings } from '../../hooks/nutrition/usePlanSources';
import { AppText, Banner, Card, Column, QueryState, Row } from '../ui';
import { DrinkControls } from './DrinkControls';
import { DrinkWeekChart } from './DrinkWeekChart';
import { HydrationSettings } from './HydrationSettings';
import { WaterBottle } from './WaterBottle';

interface Props {
  owner: PlanOwner;
  /** The plan of the player's today, or null without a weight on file. */
  plan: NutritionPlan | null;
}

function TodayDrinks({ owner, plan, bottleMl }: Props & { bottleMl: number }): ReactNode {
  const { records, status } = useTodayDrinks(owner);
  const target = plan ? getPlanDrinkTarget(plan) : getBaseDrinkTarget(owner.birthYear, owner.today);
  const hydration = getHydrationStatus(records, target, useNow());
  return (
    <>
      {/* Without a connection, the drinks that this phone holds are the best known total. */}
      <QueryState status={status === 'unreachable' ? 'ready' : status} shimmerHeights={[222]}>
        <Card tint="water">
          <Row gap="lg">
            <WaterBottle fillFraction={hydration.fillFraction} />
            <Column isFlexible gap="sm">
              <Column gap="none" testID="drink-total" aria-live="polite">
                <AppText variant="display" maxFontSizeMultiplier={1.3}>
                  {formatNumber(hydration.totalMl)}
                  <AppText variant="subheading" color="textSecondary">
                    {' ml'}
                  </AppText>
                </AppText>
                <AppText
                  variant="bodyStrong"
                  color="water"
                >{`of ${formatVolume(target.targetMl)} today`}</AppText>
              </Column>
              <AppText color="textSecondary">{hydration.message}</AppText>
              <AppText variant="caption" color="textMuted">
                {target.reason}
              </AppText>
            </Column>
          </Row>
        </Card>
      </QueryState>
      {owner.isEditable && <DrinkControls bottleMl={bottleMl} lastDrink={records.at(0)} />}
      {hydration.isOverHourlyLimit && (
        <Banner
          tone="amber"
          title={`Over ${formatVolume(target.limitMlPerHour)} logged in one hour`}
          message="If it was all drunk just now, stop drinking for a while. A headache, feeling sick or confusion needs an adult and a doctor straight away."
        />
      )}
    </>
  );
}

export function DrinksPanel({ owner, plan }: Props): ReactNode {
  const { settings } = useNutritionSettings(owner.playerId);
  return (
    <>
      <TodayDrinks owner={owner} plan={plan} bottleMl={settings.bottleMl} />
      <DrinkWeekChart owner={owner} />
      <HydrationSettings owner={owner} settings={settings} hasWeight={plan !== null} />
    </>
  );
}
