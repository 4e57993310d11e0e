import { useEffect, useState } from 'react';
import { Banner } from '../../components/molecules/Banner';
import { Screen } from '../../components/templates/Screen';
import { PURCHASE_MESSAGES } from '../../config/purchaseText';
import type { ScreenProps } from '../../config/routes';
import { useLauncher } from '../../context/LauncherContext';
import { useStores } from '../../context/StoresContext';
import { usePurchaseOutcome } from '../../hooks/usePurchaseOutcome';
import { useCurrentPlan } from '../../hooks/useStoreState';
import { listOfferedPlanIds } from '../../modules/access/purchase';
import { CoachingPreview } from './components/CoachingPreview';
import { Confirmation } from './components/Confirmation';
import { Offer } from './components/Offer';
import { PremiumDetails } from './components/PremiumDetails';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { request } = route.params;
  const { entitlement, purchase } = useStores();
  const { openRequest } = useLauncher();
  const outcome = usePurchaseOutcome();
  const plan = useCurrentPlan();
  const [previousPlan, setPreviousPlan] = useState(plan);
  // A plan that ends during this visit is not one that a purchase replaces.
  if (previousPlan && !plan) {
    setPreviousPlan(null);
  }

  // The user may have bought on another device since the last check.
  useEffect(() => {
    entitlement.refreshEntitlement();
  }, [entitlement]);

  function continueToRequest() {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) {
      navigation.goBack();
      if (request) {
        openRequest(request);
      }
    }
  }

  if (!purchase.hasAdapter) {
    return (
      <Screen
        title="Premium"
        banner={<Banner isFixed message={PURCHASE_MESSAGES.noAdapter} />}
      >
        <CoachingPreview />
        <PremiumDetails />
      </Screen>
    );
  }

  const isFinished =
    outcome === 'purchased' ||
    plan?.planId !== previousPlan?.planId ||
    listOfferedPlanIds(plan).length === 0;
  return plan && isFinished ? (
    <Confirmation
      plan={plan}
      previousPlan={previousPlan}
      onContinue={continueToRequest}
    />
  ) : (
    <Offer currentPlan={plan} />
  );
}
