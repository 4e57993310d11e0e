import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Banner } from '../../../components/molecules/Banner';
import { Message } from '../../../components/molecules/Message';
import { CurrentPlanRow } from '../../../components/organisms/purchases/CurrentPlanRow';
import { SubscriptionsLink } from '../../../components/organisms/purchases/SubscriptionsLink';
import { Screen } from '../../../components/templates/Screen';
import { CheckIcon } from '../../../config/icons';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { CurrentPlan } from '../../../modules/access/entitlement';

interface Props {
  plan: CurrentPlan;
  previousPlan: CurrentPlan | null;
  onContinue(): void;
}

export function Confirmation({ plan, previousPlan, onContinue }: Props) {
  const title = previousPlan ? 'Your plan is updated' : 'Premium is unlocked';
  useAnnouncement(title);
  return (
    <Screen
      title="Premium"
      hasPurchaseBanner={false}
      footer={<Button label="Continue" shape="footer" onPress={onContinue} />}
    >
      <Message
        icon={CheckIcon}
        title={title}
        text={
          previousPlan
            ? 'Thank you. Your progress carries on as it was.'
            : 'Thank you. Every pack, paper and trainer is open, and so is the full report of any mock that you have sat.'
        }
      />
      {previousPlan?.planId === 'monthly' && plan.planId !== 'monthly' && (
        <Card>
          <Banner
            tone="warning"
            message="Monthly keeps renewing until you cancel it. Do that now, so that you don’t pay twice."
          />
          <SubscriptionsLink
            title="Cancel Monthly"
            subtitle="Opens your app store"
          />
        </Card>
      )}
      <Card>
        <CurrentPlanRow plan={plan} />
      </Card>
    </Screen>
  );
}
