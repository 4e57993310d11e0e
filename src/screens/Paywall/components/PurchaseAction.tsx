import { type ComponentProps, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Dialog } from '../../../components/molecules/Dialog';
import { HourglassIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useCurrentPlan } from '../../../hooks/useStoreState';
import type { OpenPurchase } from '../../../modules/access/purchase';
import type { Plan } from '../../../services/billing';
import { canPurchase } from '../../../store/purchaseStore';
import { describeOffer, describeOpenPurchase } from '../offerText';
import { useStyles } from '../styles';

function CaptionedButton({
  caption,
  ...buttonProps
}: ComponentProps<typeof Button> & { caption?: string }) {
  const styles = useStyles();
  return (
    <Column fill style={styles.action}>
      {caption && (
        <Text variant="caption" color="textBody" isCentred>
          {caption}
        </Text>
      )}
      <Button {...buttonProps} />
    </Column>
  );
}

/** A store does not report a declined approval, so the user can end the wait. */
function PendingPurchaseAction({ purchase }: { purchase: OpenPurchase }) {
  const { discardOpenPurchase } = useStores().purchase;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <CaptionedButton
        label="My request was declined"
        tone="quiet"
        caption={describeOpenPurchase(purchase)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon={HourglassIcon}
          title="Stop waiting?"
          message="This does not cancel the request in your app store. If it is still approved after you buy again, you pay for both."
          secondaryLabel="Keep waiting"
          confirmLabel="Stop waiting"
          onConfirm={discardOpenPurchase}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface Props {
  /** The selected plan. Undefined until the store has returned it. */
  plan: Plan | undefined;
  isLoading: boolean;
  onReload(): void;
}

/** The one button that buys, under the terms that it accepts. */
export function PurchaseAction({ plan, isLoading, onReload }: Props) {
  const { purchase } = useStores();
  const state = useStore(purchase);
  const currentPlan = useCurrentPlan();
  const { openPurchase } = state;

  if (openPurchase?.status === 'pending') {
    return <PendingPurchaseAction purchase={openPurchase} />;
  }
  if (openPurchase) {
    return (
      <CaptionedButton
        label="Waiting for the store"
        tone="quiet"
        isLoading
        disabled
        caption={describeOpenPurchase(openPurchase)}
      />
    );
  }
  if (!plan) {
    return (
      <CaptionedButton
        label={isLoading ? 'Loading prices' : 'Load prices again'}
        tone={isLoading ? 'quiet' : 'primary'}
        isLoading={isLoading}
        disabled={isLoading}
        onPress={onReload}
      />
    );
  }
  const { buttonLabel, terms } = describeOffer(plan, currentPlan);
  return (
    <CaptionedButton
      label={buttonLabel}
      tone="accent"
      disabled={!canPurchase(state)}
      caption={terms}
      onPress={() => purchase.purchasePlan(plan.id)}
    />
  );
}
