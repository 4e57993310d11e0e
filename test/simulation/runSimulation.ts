import { parseArgs } from 'node:util';
import { format } from 'prettier';
import { meanBy } from '../../src/utils/collections';
import { CANDIDATE_KINDS } from './candidateKinds';
import { type Check, CHECKS, evaluateCheck } from './checks';
import { DAY_COUNT } from './schedule';
import {
  type Outcome,
  simulateKind,
  type SimulationOptions,
} from './simulation';

const formatPercent = (share: number) => `${(100 * share).toFixed(1)}%`;

function formatTable(header: string[], rows: string[][]): Promise<string> {
  const lines = [header, header.map(() => '---'), ...rows].map(
    cells => `| ${cells.join(' | ')} |`,
  );
  return format(lines.join('\n'), { parser: 'markdown' });
}

function formatCheckCells(check: Check, outcomes: Outcome[]): string[] {
  const { rate, matchCount, eligibleCount, isPassed } = evaluateCheck(
    check,
    outcomes,
  );
  return [
    check.description,
    `${formatPercent(rate)} (${matchCount}/${eligibleCount})`,
    `${check.comparison} ${Math.round(100 * check.bound)}%`,
    isPassed ? 'pass' : 'FAIL',
  ];
}

function formatKindCells(outcomes: Outcome[]): string[] {
  const fields = [
    'weakestSectionShare',
    'isOnTime',
    'wasEverReady',
    'isReadyOnLastDay',
  ] as const;
  return fields.map(field =>
    formatPercent(meanBy(outcomes, outcome => Number(outcome[field]))),
  );
}

function parseOptions(): SimulationOptions {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' } },
  });
  const seed = Number(values.seed);
  if (!Number.isInteger(seed)) {
    throw new Error(`--seed must be an integer, received "${values.seed}"`);
  }
  return { seed, candidateCount: 300, holdoutPaperCount: 6 };
}

async function main(): Promise<void> {
  const options = parseOptions();
  console.log(
    `Simulating ${options.candidateCount} invented candidates of each kind for ${DAY_COUNT} days (seed ${options.seed}).`,
    `Ground truth comes from ${options.holdoutPaperCount} fresh full mocks each.\n`,
  );
  const checkRows: string[][] = [];
  const kindRows: string[][] = [];
  for (const [id, kind] of Object.entries(CANDIDATE_KINDS)) {
    const outcomes = simulateKind(kind, options);
    kindRows.push([kind.label, ...formatKindCells(outcomes)]);
    for (const check of CHECKS.filter(({ kindId }) => kindId === id)) {
      checkRows.push([kind.label, ...formatCheckCells(check, outcomes)]);
    }
  }
  console.log(
    await formatTable(
      ['Kind', 'Check', 'Measured', 'Bound', 'Verdict'],
      checkRows,
    ),
  );
  console.log(
    await formatTable(
      [
        'Kind',
        'True weakest section',
        'On time',
        'Ever "Ready"',
        '"Ready" on the last day',
      ],
      kindRows,
    ),
  );
}

main();
