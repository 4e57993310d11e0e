import { CrownIcon } from '../../../config/icons';
import { describePlanEnd, PLAN_NAMES } from '../../../config/purchaseText';
import type { CurrentPlan } from '../../../modules/access/entitlement';
import { IconTile } from '../../atoms/IconTile';
import { ListRow } from '../../molecules/ListRow';

export function CurrentPlanRow({ plan }: { plan: CurrentPlan }) {
  return (
    <ListRow
      leading={
        <IconTile
          icon={CrownIcon}
          tone={plan.isInGrace ? 'warning' : 'brand'}
        />
      }
      title={`Premium: ${PLAN_NAMES[plan.planId]}`}
      subtitle={describePlanEnd(plan)}
    />
  );
}
