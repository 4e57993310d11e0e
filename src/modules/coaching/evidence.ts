import { SECTION_IDS } from '../../content/sections';
import { sumBy } from '../../utils/collections';
import { type GradedResponse, gradeSession } from '../exam/grading';
import type { Response, Session, SessionState } from '../exam/records';
import { isMock } from '../exam/selectors';
import {
  countGoodTriageCalls,
  countGuesses,
  getMeanCredit,
  splitIntoQuarters,
} from './metrics';
import { type Evidence, getAccuracySkillKey } from './skills';

const PACE_PENALTY_FACTOR = 3;

/** An abandoned session never counts, even if it is later resumed and completed. */
export function isSessionCounted(session: Session): boolean {
  return session.status === 'completed' && session.reopenedAt === null;
}

export function isOverBudget({ answeredAtRemainingSec }: Response): boolean {
  return answeredAtRemainingSec !== null && answeredAtRemainingSec <= 0;
}

/** Grades the questions met for the first time, treating answers after a drill's budget as blank. */
function gradeCountedResponses(state: SessionState): GradedResponse[] {
  if (!isSessionCounted(state.session)) {
    return [];
  }
  const responses = state.responses.map(response =>
    isOverBudget(response) ? { ...response, answer: null } : response,
  );
  return gradeSession({ ...state, responses })
    .slice(0, state.session.seenCount)
    .filter(result => result.response.isFirstSight);
}

function measureAccuracy(results: GradedResponse[]): Evidence[] {
  return SECTION_IDS.flatMap(sectionId => {
    const sectionResults = results.filter(
      result => result.sectionId === sectionId,
    );
    const count = sectionResults.length;
    return count === 0
      ? []
      : {
          skillKey: getAccuracySkillKey(sectionId),
          rawValue: 100 * getMeanCredit(sectionResults),
          count,
        };
  });
}

function measurePace(results: GradedResponse[]): Evidence {
  const lostCredit = sumBy(
    results.filter(
      result => result.lossCause === 'time' || result.lossCause === 'rushing',
    ),
    result => 1 - result.credit,
  );
  const lostPercent = (100 * lostCredit) / results.length;
  return {
    skillKey: 'pace',
    rawValue: Math.max(0, 100 - PACE_PENALTY_FACTOR * lostPercent),
    count: results.length,
  };
}

function measureTriage(results: GradedResponse[]): Evidence {
  return {
    skillKey: 'triage',
    rawValue: (100 * countGoodTriageCalls(results)) / results.length,
    count: results.length,
  };
}

function measureGuessing(results: GradedResponse[]): Evidence[] {
  const { guessCount, plannedGuessCount, blankCount } = countGuesses(results);
  if (guessCount > 0) {
    return [
      {
        skillKey: 'guess',
        rawValue: (100 * plannedGuessCount) / guessCount,
        count: guessCount,
      },
    ];
  }
  return blankCount === 0
    ? [{ skillKey: 'guess', rawValue: 100, count: results.length }]
    : [];
}

function measureFatigue(results: GradedResponse[]): Evidence[] {
  const accuracies = splitIntoQuarters(results).map(getMeanCredit);
  if (accuracies.length === 0) {
    return [];
  }
  return [
    {
      skillKey: 'fatigue',
      rawValue: 100 - Math.max(0, (accuracies[0] - accuracies[3]) * 100),
      count: results.length,
    },
  ];
}

export function measureEvidence(state: SessionState): Evidence[] {
  const results = gradeCountedResponses(state);
  if (results.length === 0) {
    return [];
  }
  const isFatigueMeasured =
    isMock(state.session) || state.session.drillMode === 'stamina';
  return [
    ...measureAccuracy(results),
    measurePace(results),
    measureTriage(results),
    ...measureGuessing(results),
    ...(isFatigueMeasured ? measureFatigue(results) : []),
  ];
}
