// The phrases that the screens share for a question type's figures and verdict.
import { upperFirst } from 'es-toolkit';
import type { QuestionType } from '../content/questionTypes';
import type { OrderOfAttack } from '../modules/questionTypes/orderOfAttack';
import type { TypeAssessment } from '../modules/questionTypes/typeAssessment';
import type { TypeFigures } from '../modules/questionTypes/typeFigures';
import { describeSeconds, formatCount, formatPercent } from '../utils/format';
import {
  joinSentences,
  QUESTION_TYPE_NOUNS,
  type Sentences,
} from './findingPhrases';

export function getTypePlural(questionType: QuestionType): string {
  return `${QUESTION_TYPE_NOUNS[questionType]}s`;
}

export function formatMarksPerMinute({ marksPerMinute }: TypeFigures): string {
  return marksPerMinute.toFixed(2);
}

/** Formats the time against its target: "20% over", "5% under" or "On target". */
export function formatTimeRatio({ timeRatio }: TypeFigures): string {
  const percent = Math.round(100 * (timeRatio - 1));
  return percent === 0
    ? 'On target'
    : `${Math.abs(percent)}% ${percent > 0 ? 'over' : 'under'}`;
}

function describeAccuracy(figures: TypeFigures, rest: TypeFigures | null) {
  const comparison = rest
    ? `, against ${formatPercent(rest.accuracy)} on the rest of the section`
    : '';
  return `You score ${formatPercent(figures.accuracy)} on them${comparison}.`;
}

function describeTime({ seconds, targetSeconds }: TypeFigures): string {
  return `Each takes you ${describeSeconds(seconds)}, for a target of ${Math.round(targetSeconds)}.`;
}

function explainUncertainty(
  { weakness, slowness, restFigures }: TypeAssessment,
  figures: TypeFigures,
): string {
  const answers = formatCount(figures.answerCount, 'answer');
  const suspicion = joinSentences(
    weakness === 'suspected' && describeAccuracy(figures, restFigures),
    slowness === 'suspected' && describeTime(figures),
  );
  if (suspicion) {
    return `${suspicion} After ${answers}, that could still be chance.`;
  }
  return weakness === 'untested' && slowness !== 'untested'
    ? 'The section’s other types have too few answers to compare them with.'
    : `It takes more than ${answers} to be sure either way.`;
}

export function describeAssessment(assessment: TypeAssessment): Sentences {
  const { questionType, figures, restFigures, verdict } = assessment;
  const plural = getTypePlural(questionType);
  if (!figures) {
    return [
      `No ${plural} have counted yet.`,
      'Work through some new ones to get your first figures.',
    ];
  }
  const subject = upperFirst(plural);
  const accuracy = describeAccuracy(figures, restFigures);
  const time = describeTime(figures);
  switch (verdict) {
    case 'weakAndSlow':
      return [
        `${subject} cost you both marks and time.`,
        `${accuracy} ${time}`,
      ];
    case 'weak':
      return [`${subject} are a weak spot.`, accuracy];
    case 'slow':
      return [`${subject} take you too long.`, time];
    case 'improved':
      return [
        `You have improved at ${plural}.`,
        'After your last drill, they are no longer clearly weak or slow. Your next mock will show whether that holds.',
      ];
    case 'noFault':
      return [`${subject} do not stand out as weak or slow.`, accuracy];
    case 'tooEarly':
      return [
        `It is too early to tell if ${plural} are weak or slow.`,
        explainUncertainty(assessment, figures),
      ];
  }
}

export function describeOrder(order: OrderOfAttack): string {
  switch (order.kind) {
    case 'ranked': {
      const { questionType, figures, restFigures } = order.last;
      return `${upperFirst(getTypePlural(questionType))} earn you ${formatMarksPerMinute(figures!)} marks a minute, against ${formatMarksPerMinute(restFigures!)} on the rest.`;
    }
    case 'paperOrder':
      return 'Take this section in order. Its questions are short and follow their scenario, so skipping about only costs reading time. If you are torn, give your best answer, flag it and move on.';
    case 'evenYield':
      return 'No type earns you far less a minute than the others, so take the questions as they come. Guess, flag and come back to any that looks long.';
    case 'tooEarly':
      return 'It is too early to tell which types pay you least. For now, take the questions as they come. Guess, flag and come back to any that looks long.';
  }
}

/** Says how to apply an order to questions that share a stimulus. Returns null for stand-alone questions. */
export function describeOrderInSets({
  sectionId,
  questionType,
}: TypeAssessment): string | null {
  if (questionType === 'true-false') {
    return 'These come as whole passages, so park up to two without reading them: there is no time to come back to more. In the other passages, use this order one passage at a time.';
  }
  if (sectionId === 'VR') {
    return 'Use this order within each passage. If you are on time, come back before you leave the passage, so that you read it only once. Park no more than a quarter of the section.';
  }
  return sectionId === 'QR'
    ? 'Use this order within each data set, and come back to the flagged questions at the end.'
    : null;
}
