import type { WorkedExample } from '../../content/methods/types';
import { getKey } from '../../modules/exam/marking';

/** Returns what the question shows once the first `stepCount` steps have been read. */
export function getExampleProgress(
  { question, steps }: WorkedExample,
  stepCount: number,
) {
  const readSteps = steps.slice(0, stepCount);
  return {
    ruledOutIndexes: readSteps.flatMap(step => step.ruledOutIndexes ?? []),
    revealedSlots:
      stepCount === steps.length
        ? getKey(question).map((_, slot) => slot)
        : readSteps.flatMap(step => step.revealedSlots ?? []),
  };
}
