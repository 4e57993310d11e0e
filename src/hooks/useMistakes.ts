import { useStore } from 'zustand';
import type { SectionId } from '../content/types';
import { useStores } from '../context/StoresContext';
import { findCommonestReason } from '../modules/mistakes/reasons';
import type { MistakesState } from '../store/mistakesStore';
import { useProgress } from './useStoreState';

export function useMistakes(): MistakesState {
  return useStore(useStores().mistakes);
}

export function useCommonestReason(sectionId: SectionId) {
  const sectionLog = useProgress(progress => progress.questionLog[sectionId]);
  return findCommonestReason(sectionLog, useMistakes().notes);
}
