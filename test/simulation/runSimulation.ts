import { parseArgs } from 'node:util';
import { meanBy } from 'es-toolkit';
import { format } from 'prettier';
import { CANDIDATE_KINDS } from './candidateKinds';
import { type Check, CHECKS, evaluateCheck } from './checks';
import { DAY_COUNT } from './schedule';
import { HOLDOUT_PAPER_COUNT, type Outcome, simulateKind } from './simulation';

const CANDIDATE_COUNT = 300;
const GROUND_TRUTH_SAMPLE_SIZE = 30;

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
  const truths = outcomes.flatMap(outcome => outcome.groundTruth ?? []);
  return [
    meanBy(truths, truth => truth.weakestSectionShare),
    meanBy(truths, truth => Number(truth.isOnTime)),
    meanBy(outcomes, outcome => Number(outcome.wasEverReady)),
    meanBy(outcomes, outcome => Number(outcome.isReadyOnLastDay)),
  ].map(formatPercent);
}

function parseSeed(): number {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' } },
  });
  const seed = Number(values.seed);
  if (!Number.isInteger(seed)) {
    throw new Error(`--seed must be an integer, received "${values.seed}"`);
  }
  return seed;
}

async function main(): Promise<void> {
  const seed = parseSeed();
  console.log(
    `Simulating ${CANDIDATE_COUNT} invented candidates of each kind for ${DAY_COUNT} days (seed ${seed}).`,
  );
  console.log(
    `Ground truth: ${HOLDOUT_PAPER_COUNT} fresh full mocks, sat by ${GROUND_TRUTH_SAMPLE_SIZE} of each kind, or by all where a check depends on it.\n`,
  );
  const checkRows: string[][] = [];
  const kindRows: string[][] = [];
  for (const [kindId, kind] of Object.entries(CANDIDATE_KINDS)) {
    const check = CHECKS.find(item => item.kindId === kindId);
    const outcomes = simulateKind(kind, {
      seed,
      candidateCount: CANDIDATE_COUNT,
      groundTruthCount: check?.isEligible
        ? CANDIDATE_COUNT
        : GROUND_TRUTH_SAMPLE_SIZE,
    });
    kindRows.push([kind.label, ...formatKindCells(outcomes)]);
    if (check) {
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
