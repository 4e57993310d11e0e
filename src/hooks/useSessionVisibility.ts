import { useLayoutEffect } from 'react';
import { useStores } from '../context/StoresContext';
import type { Visibility } from '../modules/exam/records';

/** Tells the engine which part of the player the user can see. Question time depends on it. */
export function useSessionVisibility(
  visibility: Exclude<Visibility, 'hidden'>,
): void {
  const { setScreenVisibility } = useStores().session;
  useLayoutEffect(
    () => setScreenVisibility(visibility),
    [setScreenVisibility, visibility],
  );
}
