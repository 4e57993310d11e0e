import { useStore } from 'zustand';
import {
  CheckIcon,
  HourglassIcon,
  type Icon,
  WifiOffIcon,
} from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { usePurchaseOutcome } from '../../../hooks/usePurchaseOutcome';
import type { PurchaseOutcome } from '../../../store/purchaseStore';
import { Banner } from '../../molecules/Banner';
import { describeOutcome } from './outcomeText';

const ICONS: Partial<Record<PurchaseOutcome, Icon>> = {
  purchased: CheckIcon,
  restored: CheckIcon,
  pending: HourglassIcon,
  timedOut: WifiOffIcon,
  offline: WifiOffIcon,
};

export function OutcomeBanner({
  outcome,
  onDismiss,
}: {
  outcome: PurchaseOutcome;
  onDismiss?(): void;
}) {
  const previousPlanId = useStore(
    useStores().purchase,
    state => state.latestPurchase?.previousPlan?.planId,
  );
  const isSuccess = outcome === 'purchased' || outcome === 'restored';
  return (
    <Banner
      isFixed
      tone={isSuccess ? 'good' : 'warning'}
      icon={ICONS[outcome]}
      message={describeOutcome(outcome, previousPlanId)}
      onDismiss={onDismiss}
    />
  );
}

/** Shows the result of a purchase or restore on the screen that is open when it arrives. */
export function PurchaseBanner() {
  const { dismissOutcome } = useStores().purchase;
  const outcome = usePurchaseOutcome();
  return (
    outcome && <OutcomeBanner outcome={outcome} onDismiss={dismissOutcome} />
  );
}
