import type { NavigationContainerRef } from '@react-navigation/native';
import { type PropsWithChildren, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Dialog } from '../components/molecules/Dialog';
import { TimerIcon } from '../config/icons';
import { FREE_SPRINT_NOTE, getSessionTitle } from '../config/labels';
import { PLAYER_ROUTES, type RouteParams } from '../config/routes';
import { LauncherContext } from '../context/LauncherContext';
import { useStores } from '../context/StoresContext';
import type { Session } from '../modules/exam/records';
import { getRules } from '../modules/exam/sessionKinds';
import type { SessionRequest } from '../modules/planning/requests';
import type { Stores } from '../store';
import { getActiveSession } from '../store/sessionStore';

type Navigation = NavigationContainerRef<RouteParams>;

interface Conflict {
  request: SessionRequest;
  activeSession: Session;
}

function createLaunchActions(
  navigation: Navigation,
  { launcher, session }: Stores,
  showConflict: (conflict: Conflict) => void,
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
    if (isPlayerOpen()) {
      // The second tap of a double tap.
      return;
    }
    const decision = launcher.getLaunchDecision(request);
    const activeSession = getActiveSession(session.getState());
    if (activeSession && (decision === 'start' || decision === 'reopen')) {
      showConflict({ request, activeSession });
    } else {
      launchAndOpen(request);
    }
  }

  function openRequest(request: SessionRequest): void {
    const isNew = launcher.getLaunchDecision(request) === 'start';
    if (isNew && request.type === 'mock') {
      navigation.navigate('MockIntro', { request });
    } else if (isNew && request.type === 'drill' && 'sectionId' in request) {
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
  const [conflict, setConflict] = useState<Conflict | null>(null);
  const actions = useMemo(
    () => createLaunchActions(navigation, stores, setConflict, showBoundary),
    [navigation, stores, showBoundary],
  );
  return (
    <LauncherContext value={actions}>
      {children}
      {conflict && (
        <Dialog
          icon={TimerIcon}
          title="You have a session in progress"
          message={`Resume “${getSessionTitle(conflict.activeSession)}”, or abandon it and start the new one. An abandoned session does not count towards your skills.${conflict.activeSession.isFreeSprint ? FREE_SPRINT_NOTE : ''}`}
          secondaryLabel="Abandon it"
          confirmLabel="Resume it"
          onSecondary={() => actions.launchAndOpen(conflict.request)}
          onConfirm={actions.openPlayer}
          onClose={() => setConflict(null)}
        />
      )}
    </LauncherContext>
  );
}
