import type { GradedResponse } from '../exam/grading';
import {
  listDeferredAnswers,
  listUnplannedLosses,
  summariseQuestions,
} from './questionGroups';
import type { RushingFinding, SectionFigures } from './types';

/** Lists the numbers of the questions that the user began while behind the ideal line. */
function listNumbersBegunBehind({ pacing }: SectionFigures): number[] {
  return pacing.pacePoints
    .slice(1)
    .filter((_, previousIndex) => {
      const { cumSeconds, idealSeconds } = pacing.pacePoints[previousIndex];
      return cumSeconds !== null && cumSeconds > idealSeconds;
    })
    .map(point => point.number);
}

/** Explains a section's unplanned rushing losses by the first kind that applies. */
export function explainRushingLosses(
  section: SectionFigures,
  paperResults: readonly GradedResponse[],
): RushingFinding {
  const { results, pace, verdicts } = section;
  const losses = listUnplannedLosses(results, 'rushing');
  const paperLosses = listUnplannedLosses(paperResults, 'rushing');
  const figures = { pace, rushed: summariseQuestions(paperLosses) };
  const deferred = listDeferredAnswers(results);
  const deferredLosses = losses.filter(loss => deferred.includes(loss));
  if (deferredLosses.length > losses.length / 2) {
    return { kind: 'overParked', ...figures, deferredCount: deferred.length };
  }
  if (pace.kind === 'ranOutOfTime') {
    return { kind: 'rushedAndExpired', ...figures };
  }
  const numbersBegunBehind = listNumbersBegunBehind(section);
  const catchUpLosses = losses.filter(loss =>
    numbersBegunBehind.includes(loss.number),
  );
  if (
    pace.kind === 'behind' &&
    pace.lag &&
    catchUpLosses.length > losses.length / 2
  ) {
    return {
      kind: 'rushedToCatchUp',
      ...figures,
      lagSeconds: pace.lag.seconds,
    };
  }
  if (!pace.hadTimeLeft) {
    return { kind: 'rushed', ...figures };
  }
  return {
    kind: 'rushedWithTimeLeft',
    ...figures,
    verdicts: verdicts.filter(
      ({ hadTimeLeft, sectionId }) =>
        hadTimeLeft && paperLosses.some(loss => loss.sectionId === sectionId),
    ),
  };
}
