import dayjs from 'dayjs';
import { getTypePlural } from '../../../config/questionTypePhrases';
import type { Strength } from '../../../modules/findings/strengths';
import type { MockChange } from '../../../modules/reports/mockChange';
import { getMarkShare } from '../../../modules/reports/score';
import {
  formatMarkCount,
  formatMarks,
  formatScore,
} from '../../../utils/format';
import { nameSection, nameSections } from './sectionNames';

export function describeStrength(strength: Strength): string {
  switch (strength.kind) {
    case 'promptParking':
      return `You parked ${strength.parkedCount} questions before they could drain your time, and left nothing blank.`;
    case 'accurateWhenWorked':
      return `Your method is sound: the questions that you worked through earned ${formatScore(strength.worked)} marks.`;
    case 'strongSection':
      return `You scored ${formatScore(strength.score)} in ${nameSection(strength.score)}.`;
    case 'bestSection':
      return `Your best section was ${nameSection(strength.score)}, at ${formatScore(strength.score)}.`;
    case 'strongType':
      return `You scored ${formatScore(strength.questions)} on ${getTypePlural(strength.questions.questionType!)}.`;
    case 'nothingBlank':
      return 'You gave every question an answer. Keep doing that: a blank can never score.';
    case 'steadyPace':
      return `You finished ${nameSections(strength.sectionIds)} in time, with nothing left blank.`;
  }
}

export function getChangeTitle({ previousDate }: MockChange): string {
  return `Since your paper on ${dayjs(previousDate).format('D MMMM')}`;
}

export function describeChange({
  measure,
  direction,
  before,
  after,
}: MockChange): string {
  if (direction === 'unclear') {
    return getMarkShare(before) === getMarkShare(after)
      ? `No change: you scored ${formatScore(before)} then too.`
      : `Your score went from ${formatScore(before)} to ${formatScore(after)}. A gap of that size can be chance.`;
  }
  return measure === 'score'
    ? `Your score ${direction} from ${formatScore(before)} to ${formatScore(after)}.`
    : `Your unplanned losses to ${measure} ${direction} from ${formatMarkCount(before.marks)} to ${formatMarks(after.marks)}.`;
}
