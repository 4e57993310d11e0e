import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStores } from '../../../context/StoresContext';
import { useAccess } from '../../../hooks/usePractice';
import type { DrillRequest } from '../../../modules/planning/requests';

/** Returns the seconds on the clock that `request` would start with, or null until its questions have loaded. */
export function useDrillBudget(request: DrillRequest): number | null {
  const { planSession } = useStores().launcher;
  const { showBoundary } = useErrorBoundary();
  // The plan draws on the unlocked packs.
  const { isPremium } = useAccess();
  const [budgetSeconds, setBudgetSeconds] = useState<number | null>(null);
  useEffect(() => {
    let isCurrent = true;
    planSession(request).then(({ plan }) => {
      if (isCurrent) {
        setBudgetSeconds(plan.sections[0].durationSeconds);
      }
    }, showBoundary);
    return () => {
      isCurrent = false;
      setBudgetSeconds(null);
    };
  }, [isPremium, planSession, request, showBoundary]);
  return budgetSeconds;
}
