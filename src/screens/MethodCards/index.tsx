import { Card } from '../../components/atoms/Card';
import { MethodCardLink } from '../../components/organisms/MethodCardLink';
import { Screen } from '../../components/templates/Screen';
import { METHOD_CARD_IDS } from '../../content/methods/cardIds';

export function MethodCardsScreen() {
  return (
    <Screen title="Method cards">
      <Card>
        {METHOD_CARD_IDS.map(cardId => (
          <MethodCardLink key={cardId} cardId={cardId} />
        ))}
      </Card>
    </Screen>
  );
}
