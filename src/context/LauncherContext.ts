import { createContext, useContext } from 'react';
import type { SessionRequest } from '../modules/planning/requests';

export interface LaunchActions {
  /** Opens the player of the session in progress. */
  openPlayer(): void;
  /** Starts at once, unless the request is locked or another session is in progress. */
  startRequest(request: SessionRequest): void;
  /** Shows the intro of a new session. Any other request goes to `startRequest`. */
  openRequest(request: SessionRequest): void;
}

export const LauncherContext = createContext<LaunchActions | null>(null);

export function useLauncher(): LaunchActions {
  const actions = useContext(LauncherContext);
  if (!actions) {
    throw new Error('useLauncher was called outside LauncherContext');
  }
  return actions;
}
