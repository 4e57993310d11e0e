import { QUESTION_TYPE_NAMES } from '../../../config/questionTypeNames';
import {
  describeOrder,
  describeOrderInSets,
} from '../../../config/questionTypePhrases';
import type { OrderOfAttack } from '../../../modules/questionTypes/orderOfAttack';
import type { TypeAssessment } from '../../../modules/questionTypes/typeAssessment';
import type { Tone } from '../../../theme';
import { Chip } from '../../atoms/Chip';
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';

interface StepProps {
  title: string;
  types: TypeAssessment[];
  tone: Tone;
}

function OrderStep({ title, types, tone }: StepProps) {
  return (
    types.length > 0 && (
      <Column accessible>
        <Text variant="label">{title}</Text>
        <Row gap="xs" wrap>
          {types.map(({ questionType }) => (
            <Chip
              key={questionType}
              label={QUESTION_TYPE_NAMES[questionType]}
              tone={tone}
            />
          ))}
        </Row>
      </Column>
    )
  );
}

export function OrderOfAttackSteps({ order }: { order: OrderOfAttack }) {
  const note = order.kind === 'ranked' && describeOrderInSets(order.last);
  return (
    <>
      <Text>{describeOrder(order)}</Text>
      {order.kind === 'ranked' && (
        <>
          <OrderStep title="Do these first" types={order.first} tone="good" />
          <OrderStep title="Then these" types={order.next} tone="neutral" />
          <OrderStep
            title="Guess, flag and come back to these"
            types={[order.last]}
            tone="warning"
          />
        </>
      )}
      {note && <Text>{note}</Text>}
    </>
  );
}
