import { groupBy } from 'es-toolkit';
import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { OrderOfAttackSteps } from '../../../components/organisms/questionTypes/OrderOfAttackSteps';
import { SECTIONS } from '../../../content/sections';
import { useProgress } from '../../../hooks/useStoreState';
import { getOrderOfAttack } from '../../../modules/questionTypes/orderOfAttack';
import { createThemedStyles, spacing } from '../../../theme';
import { formatList } from '../../../utils/format';

/** Every section's order of attack. Sections with the same advice share it. */
export function AttackOrdersCard() {
  const styles = useStyles();
  const typeRecords = useProgress(progress => progress.summary.typeRecords);
  const groups = groupBy(
    SECTIONS.map(section => ({
      ...section,
      order: getOrderOfAttack(typeRecords, section.id),
    })),
    ({ id, order }) => (order.kind === 'ranked' ? id : order.kind),
  );
  return (
    <Card testID="attack-orders" title="Your order of attack">
      {Object.entries(groups).map(([key, sections]) => (
        <Column key={key} style={styles.group}>
          <Text role="heading" variant="label" color="heading">
            {sections.length === 1
              ? sections[0].name
              : formatList(sections.map(section => section.id))}
          </Text>
          <OrderOfAttackSteps order={sections[0].order} />
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    paddingTop: spacing.compact,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
