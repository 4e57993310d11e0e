import type { NavigationContainerRef } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useMemo,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Dialog } from '../components/molecules/Dialog';
import { TimerIcon } from '../config/icons';
import { FREE_SPRINT_NOTE, getSessionTitle } from '../config/labels';
import { useStores } from '../context/StoresContext';
import type { SessionRequest } from '../modules/coaching/requests';
import type { Session } from '../modules/exam/records';
import type { Stores } from '../store';
import { getActiveSession } from '../store/sessionStore';
import type { RouteParams } from './types';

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
    session.getState().current?.session.type === 'drill'
      ? 'Drill'
      : 'MockPlayer';
  const isPlayerOpen = () =>
    navigation.getCurrentRoute()?.name === getPlayerName();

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

  /** Starts at once, unless the request is locked or another session is in progress. */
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

  /** Shows the request's intro screen if it has one, and otherwise starts it. */
  function openRequest(request: SessionRequest): void {
    const isNew = launcher.getLaunchDecision(request) === 'start';
    if (isNew && request.type === 'mock') {
      navigation.navigate('MockIntro', { kind: request.kind });
    } else if (isNew && 'sectionId' in request) {
      navigation.navigate('DrillIntro', { request });
    } else {
      startRequest(request);
    }
  }

  return { openPlayer, launchAndOpen, startRequest, openRequest };
}

const LauncherContext = createContext<ReturnType<
  typeof createLaunchActions
> | null>(null);

export function useLauncher() {
  const actions = useContext(LauncherContext);
  if (!actions) {
    throw new Error('useLauncher was called outside LauncherProvider');
  }
  return actions;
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
