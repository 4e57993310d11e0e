import { useState } from 'react';
import { useStore } from 'zustand';
import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Banner } from '../../../components/molecules/Banner';
import { CurrentPlanRow } from '../../../components/organisms/purchases/CurrentPlanRow';
import { OutcomeBanner } from '../../../components/organisms/purchases/PurchaseBanner';
import { RestoreButton } from '../../../components/organisms/purchases/RestoreButton';
import { Screen } from '../../../components/templates/Screen';
import { useStores } from '../../../context/StoresContext';
import type { CurrentPlan, PlanId } from '../../../modules/access/entitlement';
import { listOfferedPlanIds } from '../../../modules/access/purchase';
import { usePlans } from '../hooks/usePlans';
import { describeOverlap } from '../offerText';
import { CoachingPreview } from './CoachingPreview';
import { PlanCard } from './PlanCard';
import { PremiumDetails } from './PremiumDetails';
import { PurchaseAction } from './PurchaseAction';

function OverlapCard({ plan }: { plan: CurrentPlan }) {
  const warning = describeOverlap(plan);
  return (
    <Card title="You already have Premium">
      <CurrentPlanRow plan={plan} />
      {warning && <Banner tone="warning" message={warning} />}
    </Card>
  );
}

/** `currentPlan` must leave at least one plan to offer. */
export function Offer({ currentPlan }: { currentPlan: CurrentPlan | null }) {
  const { purchase } = useStores();
  const openPurchase = useStore(purchase, state => state.openPurchase);
  const { plans, failure, isLoading, reloadPlans } = usePlans();
  const planIds = listOfferedPlanIds(currentPlan);
  const [chosenPlanId, setChosenPlanId] = useState(planIds[0]);
  const selectedPlanId = openPurchase?.planId ?? chosenPlanId;
  const findPlan = (planId: PlanId) => plans.find(({ id }) => id === planId);

  function selectPlan(planId: PlanId) {
    setChosenPlanId(planId);
    // Confirms the price, and shows a lost connection before the user tries to buy.
    reloadPlans();
  }

  return (
    <Screen
      title="Premium"
      banner={failure && <OutcomeBanner outcome={failure} />}
      footer={
        <PurchaseAction
          plan={findPlan(selectedPlanId)}
          isLoading={isLoading}
          onReload={reloadPlans}
        />
      }
    >
      {currentPlan ? <OverlapCard plan={currentPlan} /> : <CoachingPreview />}
      <Column>
        <Text role="heading" variant="label" color="heading">
          Every plan unlocks everything
        </Text>
        <Column role="radiogroup" aria-label="Plans">
          {planIds.map(planId => (
            <PlanCard
              key={planId}
              planId={planId}
              plan={findPlan(planId)}
              isLoading={isLoading}
              isSelected={planId === selectedPlanId}
              isDisabled={openPurchase !== null}
              onSelect={() => selectPlan(planId)}
            />
          ))}
        </Column>
        <RestoreButton />
      </Column>
      <PremiumDetails />
    </Screen>
  );
}
