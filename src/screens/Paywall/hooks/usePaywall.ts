import { useCallback, useEffect, useState } from 'react';
import { useStores } from '../../../context/StoresContext';
import type { PlanId } from '../../../modules/access/entitlement';
import type { Plan } from '../../../services/billing';
import type {
  PurchaseFailure,
  PurchaseOutcome,
} from '../../../store/entitlementStore';

type PendingCall = 'plans' | 'restore' | PlanId;

export function usePaywall() {
  const { fetchPlans, purchasePlan, restorePurchases } =
    useStores().entitlement;
  const [plans, setPlans] = useState<Plan[] | null>(null);
  const [pendingCall, setPendingCall] = useState<PendingCall | null>('plans');
  const [failure, setFailure] = useState<PurchaseFailure | null>(null);

  const trackCall = useCallback(
    async (name: PendingCall, call: () => Promise<PurchaseOutcome>) => {
      setPendingCall(name);
      setFailure(null);
      const outcome = await call();
      setFailure(outcome === 'success' ? null : outcome);
      setPendingCall(null);
    },
    [],
  );

  const loadPlans = useCallback(() => {
    trackCall('plans', async () => {
      const result = await fetchPlans();
      setPlans(result.value);
      return result.failure ?? 'success';
    });
  }, [fetchPlans, trackCall]);

  useEffect(loadPlans, [loadPlans]);

  return {
    plans,
    pendingCall,
    failure,
    loadPlans,
    buyPlan: (planId: PlanId) => trackCall(planId, () => purchasePlan(planId)),
    restorePlan: () => trackCall('restore', restorePurchases),
  };
}
