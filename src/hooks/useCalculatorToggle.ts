import { useCallback, useEffect, useState } from 'react';
import { getSection } from '../content/sections';
import { useStores } from '../context/StoresContext';
import {
  getCurrentQuestion,
  isQuestionMissing,
} from '../modules/exam/selectors';
import { useHardwareBack } from './useHardwareBack';
import { useSessionState } from './useStoreState';

/** The calculator closes whenever the question changes. */
export function useCalculatorToggle() {
  const { session } = useStores();
  const [isOpen, setIsOpen] = useState(false);
  const isAvailable = useSessionState(
    state =>
      !isQuestionMissing(state) &&
      getSection(getCurrentQuestion(state).sectionId).calculator,
  );
  useHardwareBack(() => setIsOpen(false), isOpen);

  // A subscription, not a selector, so that the caller does not render for every new question.
  useEffect(
    () =>
      session.subscribe((state, previousState) => {
        if (
          isOpen &&
          state.current?.session.currentIndex !==
            previousState.current?.session.currentIndex
        ) {
          setIsOpen(false);
        }
      }),
    [session, isOpen],
  );

  return {
    isAvailable,
    isOpen,
    toggleOpen: useCallback(() => setIsOpen(wasOpen => !wasOpen), []),
  };
}
