import { useStore } from 'zustand';
import { useStores } from '../../../context/StoresContext';
import { canRestore } from '../../../store/purchaseStore';
import { Button } from '../../atoms/Button';

export function RestoreButton() {
  const { purchase } = useStores();
  const state = useStore(purchase);
  return (
    <Button
      label="Restore purchases"
      tone="quiet"
      isLoading={state.isRestoring}
      disabled={!canRestore(state)}
      onPress={purchase.restorePurchases}
    />
  );
}
