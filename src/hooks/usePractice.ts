import { useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../context/StoresContext';
import type { Access } from '../modules/access/access';
import type { PracticeContext } from '../modules/planning/practiceContext';

export function usePracticeContext(): PracticeContext {
  return useStore(useStores().practice);
}

export function useAccess(): Access {
  return usePracticeContext().access;
}

/**
 * The practice context for an intro screen. It ignores the session that the intro starts, which would
 * otherwise change the counts and the paper while the screen is closing.
 */
export function useIntroContext(): PracticeContext {
  const context = usePracticeContext();
  const [initialContext] = useState(context);
  const hasStarted =
    context.activeSession !== null &&
    context.activeSession.id !== initialContext.activeSession?.id;
  return hasStarted ? initialContext : context;
}
