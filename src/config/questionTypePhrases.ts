// The phrases that the screens share for a question type's figures and verdict.
import { upperFirst } from 'es-toolkit';
import type { QuestionType } from '../content/questionTypes';
import type { TypeAssessment } from '../modules/questionTypes/typeAssessment';
import type { TypeFigures } from '../modules/questionTypes/typeFigures';
import { formatCount, formatPercent } from '../utils/format';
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
  return `Each takes you ${formatCount(Math.round(seconds), 'second')}, for a target of ${Math.round(targetSeconds)}.`;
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
