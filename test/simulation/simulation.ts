import { range, minBy, sumBy } from 'es-toolkit';
import { SECTION_IDS } from '../../src/content/sections';
import type { SectionId } from '../../src/content/types';
import type { Score } from '../../src/modules/reports/score';
import type { Readiness } from '../../src/modules/skills/readiness';
import type { SkillKey } from '../../src/modules/skills/skills';
import type { Candidate } from './candidate';
import { type CandidateKind, createCandidate } from './candidateKinds';
import { createGeneratorFactory } from './random';
import { DAY_COUNT, playSession } from './schedule';
import { SimulatedApp } from './simulatedApp';
import {
  type Bank,
  createHoldoutBank,
  createPracticeBank,
} from './syntheticBank';

export const HOLDOUT_PAPER_COUNT = 6;

/** The largest share of marks that a candidate who finishes on time loses to the clock. */
const ON_TIME_LOSS_LIMIT = 0.05;

export interface SimulationOptions {
  seed: number;
  candidateCount: number;
  /** How many of the candidates also sit the holdout papers, which nearly doubles their run time. */
  groundTruthCount: number;
}

/** What a candidate achieves on full mocks outside the practice bank. */
export interface GroundTruth {
  weakestSectionShare: number;
  isOnTime: boolean;
}

export interface Outcome {
  groundTruth: GroundTruth | null;
  wasEverReady: boolean;
  isReadyOnLastDay: boolean;
  /** The section with the candidate's lowest defined accuracy. */
  weakestSectionId: SectionId;
  /** The skill that the first completed full mock's next action targets. */
  nextActionSkillKey: SkillKey | undefined;
}

const isReady = (readiness?: Readiness) => readiness?.band === 'ready';

function getMarkShare(scores: Score[], field: keyof Score): number {
  return (
    sumBy(scores, score => score[field]) /
    sumBy(scores, score => score.marksAvailable)
  );
}

function measureGroundTruth(
  candidate: Candidate,
  holdoutBank: Bank,
): GroundTruth {
  const app = new SimulatedApp(holdoutBank);
  holdoutBank.catalogue.mocks.forEach(({ kind }) =>
    playSession(
      app,
      { ...candidate, abandonThreshold: 0 },
      { type: 'mock', kind },
    ),
  );
  const scores = app.mockReports.flatMap(report => report.sectionScores);
  const sectionShares = SECTION_IDS.map(sectionId =>
    getMarkShare(
      scores.filter(score => score.sectionId === sectionId),
      'marks',
    ),
  );
  return {
    weakestSectionShare: Math.min(...sectionShares),
    isOnTime: getMarkShare(scores, 'marksLostTime') <= ON_TIME_LOSS_LIMIT,
  };
}

/** Every kind gets the same banks and random streams, so variants of a kind are the same candidates. */
export function simulateKind(
  kind: CandidateKind,
  { seed, candidateCount, groundTruthCount }: SimulationOptions,
): Outcome[] {
  const createGenerator = createGeneratorFactory(seed);
  const practiceBank = createPracticeBank(createGenerator());
  const holdoutBank = createHoldoutBank(createGenerator(), HOLDOUT_PAPER_COUNT);
  return range(0, candidateCount).map(index => {
    const candidate = createCandidate(kind, createGenerator());
    const app = new SimulatedApp(practiceBank);
    for (let day = 1; day <= DAY_COUNT; day++) {
      app.startDay(day);
      kind.strategy(app, candidate, day);
    }
    const firstFullReport = app.mockReports.find(
      report => report.type === 'full',
    );
    return {
      groundTruth:
        index < groundTruthCount
          ? measureGroundTruth(candidate, holdoutBank)
          : null,
      wasEverReady: app.readinessLog.some(isReady),
      isReadyOnLastDay: isReady(app.readinessLog.at(-1)),
      weakestSectionId: minBy(SECTION_IDS, id => candidate.accuracies[id]),
      nextActionSkillKey: firstFullReport?.nextAction.target?.skillKey,
    };
  });
}
