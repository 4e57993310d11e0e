import { sum, sumBy } from 'es-toolkit';
import * as v from 'valibot';
import { countSchema } from '../../utils/schemas';

/** The sufficient statistics of a list of values, from which its mean and variance follow. */
export const sampleSchema = v.object({
  count: countSchema,
  total: v.number(),
  squaredTotal: v.number(),
});

export type Sample = v.InferOutput<typeof sampleSchema>;

export function createSample(values: readonly number[]): Sample {
  return {
    count: values.length,
    total: sum(values),
    squaredTotal: sumBy(values, value => value ** 2),
  };
}

export function mergeSamples(samples: readonly Sample[]): Sample {
  return {
    count: sumBy(samples, sample => sample.count),
    total: sumBy(samples, sample => sample.total),
    squaredTotal: sumBy(samples, sample => sample.squaredTotal),
  };
}

/** Returns the sample of the same values, each less `offset`. */
export function shiftSample(
  { count, total, squaredTotal }: Sample,
  offset: number,
): Sample {
  return {
    count,
    total: total - count * offset,
    squaredTotal: squaredTotal - 2 * offset * total + count * offset ** 2,
  };
}

/** Returns 0 for an empty sample. */
export function getSampleMean({ count, total }: Sample): number {
  return count === 0 ? 0 : total / count;
}

/** Returns by how many standard errors the mean of `first` exceeds that of `second`, with their variance pooled. */
export function countStandardErrors(first: Sample, second: Sample): number {
  const pooled = mergeSamples([first, second]);
  const variance =
    shiftSample(pooled, getSampleMean(pooled)).squaredTotal /
    (pooled.count - 1);
  const standardError = Math.sqrt(
    variance * (1 / first.count + 1 / second.count),
  );
  // The error is 0 or NaN if all values are equal, up to rounding, and infinite if a sample is empty.
  return standardError > 1e-6
    ? (getSampleMean(first) - getSampleMean(second)) / standardError
    : 0;
}
