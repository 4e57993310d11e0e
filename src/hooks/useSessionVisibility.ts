import { useLayoutEffect } from 'react';
import { useStores } from '../context/StoresContext';
import type { Visibility } from '../modules/exam/records';

/** Tells the engine what the user can see while the caller is mounted. Question time depends on it. */
export function useSessionVisibility(visibility: Visibility): void {
  const { setScreenVisibility } = useStores().session;
  useLayoutEffect(
    () => setScreenVisibility(visibility),
    [setScreenVisibility, visibility],
  );
  useLayoutEffect(
    () => () => setScreenVisibility('hidden'),
    [setScreenVisibility],
  );
}
