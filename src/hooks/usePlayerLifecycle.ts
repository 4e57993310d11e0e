import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { getResultRoute } from '../config/routes';
import { useStores } from '../context/StoresContext';
import { useSessionState } from './useStoreState';

/** Call once in a player's screen. Leaves the screen when its session ends, and hides the session when the screen closes. */
export function usePlayerLifecycle(): void {
  const navigation = useNavigation();
  const { setScreenVisibility, dismissNotices } = useStores().session;
  const endedSession = useSessionState(({ session }) =>
    session.status === 'inProgress' ? null : session,
  );

  useLayoutEffect(
    () => () => setScreenVisibility('hidden'),
    [setScreenVisibility],
  );

  useEffect(() => {
    if (endedSession?.status === 'completed') {
      const { name, params } = getResultRoute(endedSession);
      dismissNotices();
      navigation.dispatch(StackActions.replace(name, params));
    } else if (endedSession) {
      // Home's notice says why it was abandoned, and opens its results.
      navigation.dispatch(StackActions.popToTop());
    }
  }, [dismissNotices, endedSession, navigation]);
}
