import type { SectionId } from '../../../content/types';
import { usePracticeContext } from '../../../hooks/usePractice';
import { getOrderOfAttack } from '../../../modules/questionTypes/orderOfAttack';
import { Card } from '../../atoms/Card';
import { OrderOfAttackSteps } from './OrderOfAttackSteps';

/** Shows the order that a paper's report will check. Renders nothing if there is none. */
export function RankedOrderCard({ sectionId }: { sectionId: SectionId }) {
  const { access, summary } = usePracticeContext();
  const order = getOrderOfAttack(summary.typeRecords, sectionId);
  return (
    access.isPremium &&
    order.kind === 'ranked' && (
      <Card title={`Your order of attack in ${sectionId}`}>
        <OrderOfAttackSteps order={order} />
      </Card>
    )
  );
}
