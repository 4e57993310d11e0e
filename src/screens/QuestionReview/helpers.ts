import type { ChipProps } from '../../components/atoms/Chip';
import { CheckIcon, XIcon } from '../../config/icons';
import type { GradedResponse } from '../../modules/exam/grading';
import type { Response } from '../../modules/exam/records';

const FIRST_ACTION_TEXTS = {
  answer: 'Your first move was to answer.',
  flag: 'Your first move was to flag it.',
  skip: 'Your first move was to skip it.',
};

export function getResultChip({
  credit,
  outcome,
}: Pick<GradedResponse, 'credit' | 'outcome'>): ChipProps {
  if (credit === 0) {
    return {
      label: outcome === 'blank' ? 'Left blank' : 'Wrong',
      tone: 'danger',
      icon: XIcon,
    };
  }
  return credit === 1
    ? { label: 'Correct', tone: 'good', icon: CheckIcon }
    : { label: 'Half marks', tone: 'warning' };
}

export function describeTriage({
  firstAction,
  wasDisplayed,
  changedCount,
}: Pick<Response, 'firstAction' | 'wasDisplayed' | 'changedCount'>): string {
  if (firstAction === null) {
    return wasDisplayed
      ? 'You saw it but did not answer, flag or skip.'
      : 'You did not reach it.';
  }
  const changeText =
    changedCount > 0
      ? ` You changed your answer ${changedCount === 1 ? 'once' : `${changedCount} times`}.`
      : '';
  return `${FIRST_ACTION_TEXTS[firstAction]}${changeText}`;
}
