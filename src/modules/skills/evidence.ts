import { sumBy } from 'es-toolkit';
import { SECTION_IDS } from '../../content/sections';
import {
  type GradedResponse,
  gradeSession,
  isOverBudget,
  isTimingCause,
} from '../exam/grading';
import type { Response, Session, SessionRecord } from '../exam/records';
import { getRules } from '../exam/sessionKinds';
import { countGuesses, getMeanCredit, splitIntoQuarters } from './metrics';
import { type Evidence, getAccuracySkillKey } from './skills';

const PACE_PENALTY_FACTOR = 3;

/** An abandoned session never counts, even if it is later resumed and completed. */
export function isSessionCounted(session: Session): boolean {
  return session.status === 'completed' && session.reopenedAt === null;
}

export function doesMeasureAccuracy(session: Session): boolean {
  return (
    isSessionCounted(session) && getRules(session).measures !== 'guessOnly'
  );
}

/** An unplayed start would otherwise score 100, as accuracy cannot fall from zero. */
export function wasPlayedToEnd(
  { wasEndedEarly, sectionEndings }: Session,
  results: readonly GradedResponse[],
  quarters: readonly GradedResponse[][],
): boolean {
  const wasMissedWhileAway = ({ response, sectionIndex }: GradedResponse) =>
    !response.wasDisplayed &&
    sectionEndings[sectionIndex].reason === 'expiredWhileAway';
  return (
    !wasEndedEarly &&
    quarters.length > 0 &&
    quarters.every(quarter =>
      quarter.some(({ outcome }) => outcome !== 'blank'),
    ) &&
    !results.some(wasMissedWhileAway)
  );
}

function clearOverBudgetAnswer(response: Response): Response {
  return isOverBudget(response)
    ? { ...response, answer: null, credit: 0 }
    : response;
}

/** Grades the new questions, reached or not, treating answers after a drill's budget as blank. */
export function gradeNewQuestions({
  session,
  responses,
}: SessionRecord): GradedResponse[] {
  if (!doesMeasureAccuracy(session)) {
    return [];
  }
  return gradeSession({
    session,
    responses: responses.map(clearOverBudgetAnswer),
  }).filter(result => result.response.isFirstSight);
}

/** Returns the results that count towards accuracy: those of questions seen for the first time. */
export function gradeCountedResponses(record: SessionRecord): GradedResponse[] {
  return gradeNewQuestions(record).filter(result => result.isSeen);
}

function measureAccuracy(results: GradedResponse[]): Evidence[] {
  return SECTION_IDS.map(sectionId => {
    const sectionResults = results.filter(
      result => result.sectionId === sectionId,
    );
    return {
      skillKey: getAccuracySkillKey(sectionId),
      rawValue: 100 * getMeanCredit(sectionResults),
      count: sectionResults.length,
    };
  });
}

/** Credit lost on a parked question was given up on purpose, so it is no fault of pace. */
function measurePace(results: GradedResponse[]): Evidence {
  const lostCredit = sumBy(
    results.filter(
      ({ lossCause, isParked }) => !isParked && isTimingCause(lossCause),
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
  const goodCalls = results.filter(result => result.isGoodTriageCall);
  return {
    skillKey: 'triage',
    rawValue: (100 * goodCalls.length) / results.length,
    count: results.length,
  };
}

function measureGuessing(results: GradedResponse[]): Evidence {
  const { planned, unplanned } = countGuesses(results);
  return {
    skillKey: 'guess',
    rawValue: (100 * planned) / (planned + unplanned),
    count: planned + unplanned,
  };
}

/** The value comes from the questions that the chart shows, and its weight from the counted ones. */
function measureFatigue(record: SessionRecord, count: number): Evidence[] {
  const { session } = record;
  if (getRules(session).measures !== 'allSkills') {
    return [];
  }
  const results = gradeSession(record);
  const quarters = splitIntoQuarters(session, results);
  if (!wasPlayedToEnd(session, results, quarters)) {
    return [];
  }
  const accuracies = quarters.map(getMeanCredit);
  const rawValue = 100 - Math.max(0, (accuracies[0] - accuracies[3]) * 100);
  return [{ skillKey: 'fatigue', rawValue, count }];
}

function measureAllSkills(record: SessionRecord): Evidence[] {
  const newResults = gradeNewQuestions(record);
  const results = newResults.filter(result => result.isSeen);
  return [
    ...measureAccuracy(results),
    measurePace(newResults),
    measureTriage(results),
    measureGuessing(results),
    ...measureFatigue(record, results.length),
  ];
}

export function measureEvidence(record: SessionRecord): Evidence[] {
  if (!isSessionCounted(record.session)) {
    return [];
  }
  const evidence =
    getRules(record.session).measures === 'guessOnly'
      ? [measureGuessing(gradeSession(record))]
      : measureAllSkills(record);
  return evidence.filter(({ count }) => count > 0);
}
