import { range } from 'es-toolkit';

const MAX_INTERVAL_COUNT = 4;

/** Returns round tick values from 0 to at least `maxValue`. */
export function getAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(maxValue, 1) / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude *
    ([1, 2, 2.5, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return range(0, intervalCount + 1).map(index =>
    Number((index * step).toPrecision(6)),
  );
}
