import {
  StackActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import { takeRightWhile } from 'es-toolkit';
import { BEHAVIOUR_DRILLS } from '../../../config/behaviourDrills';
import { LockIcon } from '../../../config/icons';
import type { MethodCardId } from '../../../content/methods/cardIds';
import { useLauncher } from '../../../context/LauncherContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import { canStart } from '../../../modules/planning/launch';
import { createMethodDrillRequest } from '../../../modules/planning/methodDrills';
import { Button } from '../../atoms/Button';

const METHOD_ROUTE_NAMES = ['MethodCards', 'MethodCard', 'WorkedExample'];

/** The screens on which the user has already chosen their practice. */
const RETURN_LABELS: Record<string, string | undefined> = {
  DrillIntro: 'Back to the drill',
  Redo: 'Back to the redo',
  TrainerIntro: 'Back to the trainer',
};

/** A method card's main action: its own drill, or the way back to the practice that opened the card. */
export function MethodDrillButton({ cardId }: { cardId: MethodCardId }) {
  const navigation = useNavigation();
  const routes = useNavigationState(state => state.routes);
  const { openRequest } = useLauncher();
  const context = usePracticeContext();

  const methodRouteCount = takeRightWhile(routes, ({ name }) =>
    METHOD_ROUTE_NAMES.includes(name),
  ).length;
  const returnLabel =
    RETURN_LABELS[routes[routes.length - methodRouteCount - 1].name];
  if (methodRouteCount > 0 && returnLabel) {
    return (
      <Button
        label={returnLabel}
        shape="footer"
        onPress={() => navigation.dispatch(StackActions.pop(methodRouteCount))}
      />
    );
  }

  if (cardId === 'calculator') {
    return (
      <Button
        label="Try the trainer"
        shape="footer"
        onPress={() =>
          navigation.navigate('TrainerIntro', { trainerId: 'calculator' })
        }
      />
    );
  }

  const request = createMethodDrillRequest(cardId, context);
  const label =
    'sectionId' in request
      ? BEHAVIOUR_DRILLS[request.mode].title
      : 'Drill this type';
  const isLocked = !canStart(request, context);
  return (
    <Button
      label={label}
      aria-label={isLocked ? `${label}, needs Premium` : label}
      icon={isLocked ? LockIcon : undefined}
      shape="footer"
      onPress={() => openRequest(request)}
    />
  );
}
