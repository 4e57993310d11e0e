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

export function getSampleVariance(sample: Sample): number {
  const { squaredTotal } = shiftSample(sample, getSampleMean(sample));
  // Rounding can leave the sum of squares of equal values just below 0.
  return Math.max(0, squaredTotal) / (sample.count - 1);
}

/** Returns by how many standard errors the mean of `first` exceeds that of `second`, with their variance pooled. */
export function countStandardErrors(first: Sample, second: Sample): number {
  const variance = getSampleVariance(mergeSamples([first, second]));
  const standardError = Math.sqrt(
    variance * (1 / first.count + 1 / second.count),
  );
  // The error is 0 if all values are equal, up to rounding, and infinite or NaN if a sample is empty.
  return standardError > 1e-6
    ? (getSampleMean(first) - getSampleMean(second)) / standardError
    : 0;
}
