import { upperFirst } from 'es-toolkit';
import {
  describeDuration,
  describeEarnings,
  describeMeanTime,
  describeRushedTime,
  joinSentences,
  spellCount,
} from '../../../config/findingPhrases';
import { getTypePlural } from '../../../config/questionTypePhrases';
import {
  type DrillFinding,
  findDrillFinding,
} from '../../../modules/findings/drillFindings';
import { listAnswered } from '../../../modules/findings/questionGroups';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import {
  formatCount,
  formatList,
  formatMarkCount,
  formatMarks,
} from '../../../utils/format';
import { describeBehaviour } from './behaviour';
import { ADVICE, type Lesson } from './lesson';

function describeFinding(finding: DrillFinding): Lesson {
  switch (finding.kind) {
    case 'nothingAnswered':
      return {
        lead: 'You gave no answers, so this score says nothing about what you can do.',
        advice: ADVICE.guess,
      };
    case 'expiredWhileAway':
      return {
        lead: 'The clock ran out while you were away.',
        detail: `That left ${formatCount(finding.blankCount, 'question')} blank.`,
        advice: ADVICE.stayInApp,
      };
    case 'review':
      return {
        lead: `You put ${finding.rightCount} of ${formatCount(finding.questionCount, 'earlier mistake')} right.`,
      };
    case 'slowThroughout':
      return {
        lead: `You took ${describeMeanTime(finding.answers)}.`,
        questionType: finding.answers.questionType,
        advice: ADVICE.moveOn,
      };
    case 'timeSinks': {
      const { count, numbers, secondsSpent, targetSeconds, marks } =
        finding.sinks;
      return {
        lead: `${count === 1 ? 'Question' : 'Questions'} ${formatList(numbers.map(String))} took ${describeDuration(secondsSpent)} and ${describeEarnings(marks)}.`,
        detail: `The target was ${describeDuration(targetSeconds)}.`,
        advice: ADVICE.parkEarly,
        questionType: finding.sinks.questionType,
      };
    }
    case 'overBudget':
      return {
        lead: 'You ran over the time for this drill.',
        advice: ADVICE.moveOn,
      };
    case 'tooFewAnswers': {
      const { count, marks, marksAvailable } = finding.answered;
      return {
        lead: `${spellCount(count, 'answer')} earned ${formatMarks(marks)} of ${formatMarkCount(marksAvailable)}.`,
        detail: 'That is too little to show a pattern.',
        advice: ADVICE.doMore,
      };
    }
    case 'leftBlank':
      return {
        lead: `You left ${formatCount(finding.blankCount, 'question')} blank.`,
        detail: 'Even a guess would have had a chance.',
        advice: ADVICE.guess,
      };
    case 'overParked':
      return {
        lead: `You flagged or skipped ${formatCount(finding.deferredCount, 'question')}, which is more than the test leaves time to go back to.`,
        advice: ADVICE.parkLess,
      };
    case 'rushed':
      return {
        lead: `${spellCount(finding.rushed.count, 'rushed answer')} cost you ${formatMarkCount(finding.rushed.marksLost)}.`,
        detail: describeRushedTime(finding.rushed),
        advice: ADVICE.slowDown,
      };
    case 'costlyType':
      return {
        lead: `${upperFirst(getTypePlural(finding.questionType))} that you worked through cost you ${formatMarkCount(finding.typeMarksLost)}.`,
        detail: 'You gave them enough time, so look at the method.',
        questionType: finding.questionType,
      };
    case 'nearMisses':
      return {
        lead: `You were often close: ${finding.halfCount} answers that you worked through earned half marks.`,
        questionType: finding.errors.questionType,
      };
    case 'scatteredErrors':
      return {
        lead: `${spellCount(finding.errors.count, 'question')} that you worked through cost you ${formatMarkCount(finding.errors.marksLost)}.`,
        detail: 'That is a matter of method, not of timing.',
        questionType: finding.errors.questionType,
      };
    case 'parkedOnly':
      return {
        lead: 'Good triage: you lost marks only on what you chose to park.',
      };
    case 'allRight':
      return {
        lead: 'Every answer was right.',
        detail: joinSentences(
          `You took ${describeMeanTime(finding.answered)}.`,
          finding.hasBlank &&
            'The question that you stopped on counts as blank.',
        ),
      };
    default:
      return describeBehaviour(finding);
  }
}

function chooseDefaultAdvice({ results, report }: SessionOutcome): string {
  const errors = listAnswered(results).filter(result => result.credit < 1);
  if (errors.length > 0) {
    return errors.every(error => error.isParked)
      ? ADVICE.reviewParked
      : ADVICE.review;
  }
  return report.overBudgetCount > 0 ? ADVICE.moveOn : ADVICE.carryOn;
}

/** Late answers are told as what the test's clock would have done, in place of any lesser detail. */
export function describeDrill(outcome: SessionOutcome) {
  const finding = findDrillFinding(outcome);
  const { lead, detail, advice, questionType } = describeFinding(finding);
  const { overBudgetCount } = outcome.report;
  const lateDetail = `On the test’s clock, time would have run out before ${overBudgetCount === 1 ? 'your last answer' : `your last ${overBudgetCount} answers`}.`;
  return {
    lead,
    detail:
      overBudgetCount > 0 && finding.kind !== 'pace' ? lateDetail : detail,
    advice: advice ?? chooseDefaultAdvice(outcome),
    questionType,
  };
}
