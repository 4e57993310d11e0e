import dayjs from 'dayjs';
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
      return `The questions that you worked through earned ${formatScore(strength.worked)} marks.`;
    case 'strongSection':
      return `You scored ${formatScore(strength.score)} in ${nameSection(strength.score)}.`;
    case 'steadyPace':
      return `You kept a good pace in ${nameSections(strength.sectionIds)}, with nothing left blank.`;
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
      : `No clear change. You scored ${formatScore(before)} then, and a gap of this size can be chance.`;
  }
  return measure === 'score'
    ? `Your score ${direction} from ${formatScore(before)} to ${formatScore(after)}.`
    : `Your unplanned losses to ${measure} ${direction} from ${formatMarkCount(before.marks)} to ${formatMarks(after.marks)}.`;
}
