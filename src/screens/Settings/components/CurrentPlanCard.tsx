import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Card } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { CurrentPlanRow } from '../../../components/organisms/purchases/CurrentPlanRow';
import { RestoreButton } from '../../../components/organisms/purchases/RestoreButton';
import { SubscriptionsLink } from '../../../components/organisms/purchases/SubscriptionsLink';
import { CalendarPlusIcon, CrownIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useCurrentPlan } from '../../../hooks/useStoreState';
import { listOfferedPlanIds } from '../../../modules/access/purchase';

export function CurrentPlanCard() {
  const navigation = useNavigation();
  const { purchase } = useStores();
  const plan = useCurrentPlan();
  const openPurchase = useStore(purchase, state => state.openPurchase);
  const waitingText = openPurchase && 'A purchase is waiting for the store';
  const openPaywall = () => navigation.navigate('Paywall', {});

  return (
    <Card title="Premium">
      {plan ? (
        <CurrentPlanRow plan={plan} />
      ) : (
        <ListRow
          leading={<IconTile icon={CrownIcon} />}
          title="Free plan"
          subtitle={waitingText ?? 'See what Premium unlocks'}
          onPress={openPaywall}
        />
      )}
      {plan && listOfferedPlanIds(plan).length > 0 && (
        <ListRow
          leading={<IconTile icon={CalendarPlusIcon} />}
          title={
            plan.planId === 'monthly' ? 'Change Premium plan' : 'Extend Premium'
          }
          subtitle={waitingText ?? 'Pay once for 3 months or Lifetime'}
          onPress={openPaywall}
        />
      )}
      {/* An entitlement names one plan, so any user may also have a subscription that still renews. */}
      {purchase.hasAdapter && (
        <SubscriptionsLink
          title="Manage or cancel a subscription"
          subtitle={
            plan && plan.planId !== 'monthly'
              ? 'If you also have Monthly, cancel it in your app store'
              : 'Opens your app store'
          }
        />
      )}
      <RestoreButton />
    </Card>
  );
}
