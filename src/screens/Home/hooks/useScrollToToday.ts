import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../../context/StoresContext';

/** Returns the ref for Home's scroll view. It scrolls to the top after a session starts or ends, and on a new day. */
export function useScrollToToday() {
  const scrollRef = useRef<ScrollView>(null);
  const stateKey = useStore(
    useStores().practice,
    ({ today, activeSession, summary }) =>
      [today, activeSession?.id, summary.completedSessionCount].join(),
  );
  const shownKeyRef = useRef(stateKey);
  useFocusEffect(
    useCallback(() => {
      if (shownKeyRef.current !== stateKey) {
        shownKeyRef.current = stateKey;
        scrollRef.current?.scrollTo({ y: 0, animated: false });
      }
    }, [stateKey]),
  );
  return scrollRef;
}
