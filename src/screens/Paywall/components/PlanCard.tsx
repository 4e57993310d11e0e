import { TouchableCard } from '../../../components/atoms/Card';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { CircleCheckIcon, CircleIcon } from '../../../config/icons';
import { PLAN_NAMES } from '../../../config/purchaseText';
import { useLayout } from '../../../hooks/useLayout';
import { useCurrentPlan } from '../../../hooks/useStoreState';
import type { PlanId } from '../../../modules/access/entitlement';
import type { Plan } from '../../../services/billing';
import { useTheme } from '../../../theme';
import { describeOffer } from '../offerText';
import { useStyles } from '../styles';

interface Props {
  planId: PlanId;
  /** Undefined until the store has returned this plan. */
  plan: Plan | undefined;
  isLoading: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function PlanCard({
  planId,
  plan,
  isLoading,
  isSelected,
  isDisabled,
  onSelect,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { isTextLarge } = useLayout();
  const currentPlan = useCurrentPlan();
  const offer = plan && describeOffer(plan, currentPlan);
  const missingPriceText = isLoading
    ? 'Loading the price…'
    : 'No price from the store';
  const RadioIcon = isSelected ? CircleCheckIcon : CircleIcon;
  const Details = isTextLarge ? Column : Row;
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      aria-busy={isLoading && !plan}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        styles.plan,
        isSelected && styles.selectedPlan,
        isDisabled && !isSelected && styles.disabledPlan,
      ]}
    >
      <RadioIcon
        size={22}
        color={isSelected ? colors.selected : colors.outline}
      />
      <Details fill>
        <Column gap="none" fill={!isTextLarge}>
          <Text variant="cardTitle" color="heading">
            {PLAN_NAMES[planId]}
          </Text>
          <Text variant="caption" color="textBody">
            {offer?.summary ?? missingPriceText}
          </Text>
        </Column>
        {offer && (
          <Column gap="none" style={!isTextLarge && styles.price}>
            <Text variant="cardTitle" color="heading">
              {plan.price}
            </Text>
            <Text variant="caption" color="textBody">
              {offer.period}
            </Text>
          </Column>
        )}
      </Details>
    </TouchableCard>
  );
}
