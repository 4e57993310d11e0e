import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStores } from '../context/StoresContext';
import type { PurchaseOutcome } from '../store/purchaseStore';

/**
 * The outcome of a purchase or restore, which is dismissed when the user leaves the screen. One that
 * arrives in a player, which does not call this, therefore waits for the next screen.
 */
export function usePurchaseOutcome(): PurchaseOutcome | null {
  const navigation = useNavigation();
  const { purchase } = useStores();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  useFocusEffect(
    useCallback(() => {
      setOutcome(purchase.getState().outcome);
      const unsubscribe = purchase.subscribe(state =>
        setOutcome(state.outcome),
      );
      return () => {
        if (!navigation.isFocused()) {
          purchase.dismissOutcome();
        }
        unsubscribe();
      };
    }, [navigation, purchase]),
  );

  return outcome;
}
