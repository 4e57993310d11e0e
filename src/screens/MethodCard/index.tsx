import { Screen } from '../../components/templates/Screen';
import { METHOD_CARD_TITLES } from '../../config/methodCards';
import type { ScreenProps } from '../../config/routes';

export function MethodCardScreen({ route }: ScreenProps<'MethodCard'>) {
  return <Screen title={METHOD_CARD_TITLES[route.params.cardId]} />;
}
