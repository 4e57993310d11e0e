import { ActivityIndicator } from 'react-native';
import { TouchableCard } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { ChevronRightIcon } from '../../../config/icons';
import { PLAN_NAMES } from '../../../config/labels';
import type { PlanId } from '../../../modules/access/entitlement';
import type { Plan } from '../../../services/billing';
import { useTheme } from '../../../theme';
import { describePlan } from '../helpers';
import { useStyles } from '../styles';

interface Props {
  planId: PlanId;
  /** Undefined until the store has returned this plan. */
  plan: Plan | undefined;
  isLoading: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function PlanCard({
  planId,
  plan,
  isLoading,
  isDisabled,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const missingPriceText = isLoading
    ? 'Loading the price…'
    : 'No price from the store. Tap to try again.';
  return (
    <TouchableCard
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.plan}
    >
      <Row>
        <Row wrap fill>
          <Text variant="header" color="heading" style={styles.planName}>
            {PLAN_NAMES[planId]}
          </Text>
          {plan && <Text variant="header">{plan.price}</Text>}
        </Row>
        {isLoading ? (
          <ActivityIndicator color={colors.action} />
        ) : (
          <ChevronRightIcon size={20} color={colors.action} />
        )}
      </Row>
      <Text>{plan ? describePlan(plan) : missingPriceText}</Text>
    </TouchableCard>
  );
}
