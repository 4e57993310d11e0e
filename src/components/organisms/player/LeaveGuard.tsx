import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { LogOutIcon } from '../../../config/icons';
import { useSessionState } from '../../../hooks/useStoreState';
import { getRules } from '../../../modules/exam/sessionKinds';
import { hasTimeLimit } from '../../../modules/exam/timing';
import { Dialog } from '../../molecules/Dialog';

/**
 * Asks before the Leave button or Android's Back closes a player. It listens for `beforeRemove`
 * because `usePreventRemove` together with a modal can freeze iOS; the back swipe is off in players.
 */
export function LeaveGuard() {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const noun = useSessionState(state => getRules(state.session).player);
  const isTimed = useSessionState(state => hasTimeLimit(state.session));

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          setIsAsking(true);
        }
      }),
    [navigation],
  );

  return (
    isAsking && (
      <Dialog
        icon={LogOutIcon}
        title={`Leave this ${noun}?`}
        message={`${isTimed ? 'The clock keeps running while you are away.' : 'The drill will pause.'} Your answers are saved, and you can resume from Home.`}
        secondaryLabel="Stay"
        confirmLabel={`Leave ${noun}`}
        onConfirm={() => navigation.dispatch(StackActions.popToTop())}
        onClose={() => setIsAsking(false)}
      />
    )
  );
}
