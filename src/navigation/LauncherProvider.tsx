import type { NavigationContainerRef } from '@react-navigation/native';
import { type PropsWithChildren, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { PLAYER_ROUTES, type RouteParams } from '../config/routes';
import { LauncherContext } from '../context/LauncherContext';
import { useStores } from '../context/StoresContext';
import { getRules } from '../modules/exam/sessionKinds';
import type { SessionRequest } from '../modules/planning/requests';
import type { Stores } from '../store';
import { getActiveSession } from '../store/sessionStore';
import { ConflictDialog } from './ConflictDialog';

type Navigation = NavigationContainerRef<RouteParams>;

function createLaunchActions(
  navigation: Navigation,
  { launcher, session }: Stores,
  showConflict: (request: SessionRequest) => void,
  showError: (error: unknown) => void,
) {
  const getPlayerName = () =>
    PLAYER_ROUTES[getRules(session.getState().current!.session).player];
  const isPlayerOpen = () =>
    Object.values<string | undefined>(PLAYER_ROUTES).includes(
      navigation.getCurrentRoute()?.name,
    );

  /** Only Home stays under a player, so leaving it always leads to "Resume". */
  function openPlayer(): void {
    if (!isPlayerOpen()) {
      const key = navigation.getRootState()?.routes[0].key;
      navigation.reset({
        index: 1,
        routes: [{ key, name: 'Home' }, { name: getPlayerName() }],
      });
    }
  }

  function launchAndOpen(request: SessionRequest): void {
    if (launcher.getLaunchDecision(request) === 'locked') {
      navigation.navigate('Paywall', { request });
    } else {
      launcher.launchSession(request).then(openPlayer, showError);
    }
  }

  function startRequest(request: SessionRequest): void {
    const decision = launcher.getLaunchDecision(request);
    const activeSession = getActiveSession(session.getState());
    if (activeSession && (decision === 'start' || decision === 'reopen')) {
      showConflict(request);
    } else {
      launchAndOpen(request);
    }
  }

  function openRequest(request: SessionRequest): void {
    const isNew = launcher.getLaunchDecision(request) === 'start';
    if (isNew && request.type === 'mock') {
      navigation.navigate('MockIntro', { request });
    } else if (isNew && request.type === 'drill') {
      navigation.navigate('DrillIntro', { request });
    } else {
      startRequest(request);
    }
  }

  return { openPlayer, launchAndOpen, startRequest, openRequest };
}

/** Every screen starts sessions through this, so access and conflicts are handled once. */
export function LauncherProvider({
  navigation,
  children,
}: PropsWithChildren<{ navigation: Navigation }>) {
  const stores = useStores();
  const { showBoundary } = useErrorBoundary();
  const [pendingRequest, setPendingRequest] = useState<SessionRequest | null>(
    null,
  );
  const actions = useMemo(
    () =>
      createLaunchActions(navigation, stores, setPendingRequest, showBoundary),
    [navigation, stores, showBoundary],
  );
  return (
    <LauncherContext value={actions}>
      {children}
      {pendingRequest && (
        <ConflictDialog
          onResume={actions.openPlayer}
          onEnd={() => actions.launchAndOpen(pendingRequest)}
          onClose={() => setPendingRequest(null)}
        />
      )}
    </LauncherContext>
  );
}
