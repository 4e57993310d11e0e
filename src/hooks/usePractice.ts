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
