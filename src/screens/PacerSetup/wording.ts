import { sumBy } from 'es-toolkit';
import { describePlanSize } from '../../config/labels';
import { LEAD_IN_SECONDS } from '../../modules/pacer/run';
import { listSetupSizes, type PacerSetup } from '../../modules/pacer/setup';

export function describeSetupSize(setup: PacerSetup): string {
  const sizes = listSetupSizes(setup);
  return describePlanSize({
    questionCount: sumBy(sizes, size => size.questionCount),
    durationSeconds: sumBy(sizes, size => size.durationSeconds),
  });
}

export function describeSetupStart({ kind }: PacerSetup): string {
  return kind === 'full'
    ? 'Start the pacer as the first timed instructions appear. It times those too, and moves on by itself.'
    : `The pacer counts you in for ${LEAD_IN_SECONDS} seconds. Start your paper as it reaches zero.`;
}
