import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStores } from '../context/StoresContext';
import type { PurchaseOutcome } from '../store/purchaseStore';

/** The outcome of a purchase or restore, if it arrived during this visit to the screen. */
export function usePurchaseOutcome(): PurchaseOutcome | null {
  const { purchase } = useStores();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = purchase.subscribe((state, previous) => {
        if (state.outcome !== previous.outcome) {
          setOutcome(state.outcome);
        }
      });
      return () => {
        unsubscribe();
        setOutcome(null);
      };
    }, [purchase]),
  );

  return outcome;
}
