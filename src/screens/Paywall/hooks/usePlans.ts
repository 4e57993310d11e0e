import { useEffect, useState } from 'react';
import { useStores } from '../../../context/StoresContext';
import { usePurchaseOutcome } from '../../../hooks/usePurchaseOutcome';
import type { Plan } from '../../../services/billing';
import type { CallFailure } from '../../../services/billingCalls';

/** Loads the store's plans. A reload that fails keeps the prices that were loaded before. */
export function usePlans() {
  const { purchase } = useStores();
  const outcome = usePurchaseOutcome();
  const [plans, setPlans] = useState<Plan[]>([]);
  const [failure, setFailure] = useState<CallFailure | null>(null);
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    if (isLoading) {
      purchase.fetchPlans().then(result => {
        setPlans(previousPlans => result.value ?? previousPlans);
        setFailure(result.failure);
        setIsLoading(false);
      });
    }
  }, [purchase, isLoading]);

  // A purchase or a restore reports on the store itself, and so supersedes `failure`.
  useEffect(() => purchase.subscribe(() => setFailure(null)), [purchase]);

  function reloadPlans() {
    purchase.dismissOutcome();
    setIsLoading(true);
  }

  return { plans, failure: outcome ? null : failure, isLoading, reloadPlans };
}
