import { CATALOGUE } from '../content';
import { type Access, getAccess } from '../modules/access/access';
import type { PracticeContext } from '../modules/coaching/requests';
import { useIsPremium, useProgress, useSettings } from './useStoreState';

export function useAccess(): Access {
  const isPremium = useIsPremium();
  const freeSprintUsed = useSettings(settings => settings.freeSprintUsed);
  return getAccess(CATALOGUE, isPremium, freeSprintUsed);
}

export function usePracticeContext(): PracticeContext {
  const { unlockedPacks } = useAccess();
  const questionLog = useProgress(progress => progress.questionLog);
  const skills = useProgress(progress => progress.summary.skills);
  return { unlockedPacks, questionLog, skills };
}
