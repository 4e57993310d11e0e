import { groupBy } from 'es-toolkit';
import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { OrderOfAttackSteps } from '../../../components/organisms/questionTypes/OrderOfAttackSteps';
import { SECTIONS } from '../../../content/sections';
import { useProgress } from '../../../hooks/useStoreState';
import { getOrderOfAttack } from '../../../modules/questionTypes/orderOfAttack';
import { formatList } from '../../../utils/format';

/** Every section's order of attack. Sections with the same advice share a card. */
export function AttackOrders() {
  const typeRecords = useProgress(progress => progress.summary.typeRecords);
  const groups = groupBy(
    SECTIONS.map(section => ({
      ...section,
      order: getOrderOfAttack(typeRecords, section.id),
    })),
    ({ id, order }) => (order.kind === 'ranked' ? id : order.kind),
  );
  return (
    <Column testID="attack-orders" gap="compact">
      <Text role="heading" variant="title" color="heading">
        Your order of attack
      </Text>
      {Object.entries(groups).map(([key, sections]) => (
        <Card
          key={key}
          title={
            sections.length === 1
              ? sections[0].name
              : formatList(sections.map(section => section.id))
          }
        >
          <OrderOfAttackSteps order={sections[0].order} />
        </Card>
      ))}
    </Column>
  );
}
