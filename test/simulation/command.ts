import { parseArgs } from 'node:util';
import { meanBy, uniq, zip } from 'es-toolkit';
import { type Check, type CheckResult, isPassed, runKindChecks } from './check';

const formatPercent = (share: number, digitCount: number) =>
  `${(100 * share).toFixed(digitCount)}%`;
const formatRow = (cells: string[]) => `| ${cells.join(' | ')} |`;

function parsePositiveInteger(optionName: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(
      `--${optionName} must be a positive integer, received "${text}"`,
    );
  }
  return Number(text);
}

function parseOptions(args: string[], allChecks: readonly Check[]) {
  const { values } = parseArgs({
    args,
    options: {
      seed: { type: 'string', multiple: true, default: ['1', '2', '3'] },
      candidates: { type: 'string', default: '300' },
      kind: { type: 'string', default: '' },
    },
  });
  const checks = allChecks.filter(({ kind }) =>
    kind.label.toLowerCase().includes(values.kind.toLowerCase()),
  );
  if (checks.length === 0) {
    throw new Error(`--kind "${values.kind}" matches no kind's label`);
  }
  return {
    checks,
    seeds: values.seed.map(seed => parsePositiveInteger('seed', seed)),
    candidateCount: parsePositiveInteger('candidates', values.candidates),
  };
}

function formatResult(result: CheckResult): string {
  const { matchCount, eligibleCount } = result;
  const rate = formatPercent(matchCount / eligibleCount, 1);
  return `${rate} (${matchCount}/${eligibleCount})${isPassed(result) ? '' : ' FAIL'}`;
}

/** Prints a Markdown row as each check finishes. Returns the exit code: 1 if a bound fails on any seed. */
export function runSimulationCommand(
  args: string[],
  allChecks: readonly Check[],
  printLine: (line: string) => void,
): number {
  const { checks, seeds, candidateCount } = parseOptions(args, allChecks);
  const header = [
    'Kind',
    'Truth',
    'Check',
    'Bound',
    ...seeds.map(seed => `Seed ${seed}`),
  ];
  printLine(formatRow(header));
  printLine(formatRow(header.map(() => '---')));
  let failedCount = 0;
  for (const kind of uniq(checks.map(check => check.kind))) {
    const runs = seeds.map(seed =>
      runKindChecks(kind, checks, { seed, candidateCount }),
    );
    const truth = meanBy(runs, run => run.measureWeakestSectionShare());
    for (const seedResults of zip(...runs.map(run => run.results))) {
      const { description, comparison, bound } = seedResults[0].check;
      failedCount += Number(!seedResults.every(isPassed));
      printLine(
        formatRow([
          kind.label,
          formatPercent(truth, 0),
          description,
          `${comparison} ${formatPercent(bound, 0)}`,
          ...seedResults.map(formatResult),
        ]),
      );
    }
  }
  printLine(`\n${failedCount} of ${checks.length} checks failed.`);
  return failedCount > 0 ? 1 : 0;
}
