import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { Banner } from '../../../components/molecules/Banner';
import { ListRow } from '../../../components/molecules/ListRow';
import { CheckIcon, CrownIcon } from '../../../config/icons';
import { PURCHASE_FAILURE_MESSAGES } from '../../../config/labels';
import { useStores } from '../../../context/StoresContext';
import type { PurchaseOutcome } from '../../../store/entitlementStore';
import { describeCurrentPlan } from '../helpers';

export function CurrentPlanCard() {
  const navigation = useNavigation();
  const { entitlement } = useStores();
  const state = useStore(entitlement);
  const [isRestoring, setIsRestoring] = useState(false);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  async function handleRestore() {
    setIsRestoring(true);
    setOutcome(null);
    setOutcome(await entitlement.restorePurchases());
    setIsRestoring(false);
  }

  return (
    <Card title="Your plan">
      <ListRow
        leading={
          <IconTile
            icon={CrownIcon}
            tone={state.isPremium ? 'brand' : 'quiet'}
          />
        }
        {...describeCurrentPlan(state)}
        onPress={
          state.isPremium ? undefined : () => navigation.navigate('Paywall', {})
        }
      />
      <Button
        label="Restore purchases"
        tone="quiet"
        isLoading={isRestoring}
        disabled={isRestoring}
        onPress={handleRestore}
      />
      {outcome === 'success' && (
        <Banner tone="good" icon={CheckIcon} message="Premium is restored." />
      )}
      {outcome && outcome !== 'success' && (
        <Banner tone="warning" message={PURCHASE_FAILURE_MESSAGES[outcome]} />
      )}
    </Card>
  );
}
