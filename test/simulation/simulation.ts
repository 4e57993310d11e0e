import { once } from 'es-toolkit';
import { SECTION_IDS } from '../../src/content/sections';
import { sumScores } from '../../src/modules/reports/score';
import {
  type Candidate,
  type CandidateKind,
  createCandidate,
} from './candidate';
import { createGeneratorFactory } from './random';
import { FULL_MOCK, playSession } from './schedule';
import { SimulatedApp } from './simulatedApp';
import {
  type Bank,
  createHoldoutBank,
  createPracticeBank,
} from './syntheticBank';

const HOLDOUT_PAPER_COUNT = 6;
/** The largest share of marks that a candidate who finishes on time loses to the clock. */
const ON_TIME_LOSS_LIMIT = 0.05;

export interface SimulationOptions {
  seed: number;
  candidateCount: number;
}

/** What a candidate achieves on full mocks outside the practice bank. */
export interface GroundTruth {
  weakestSectionShare: number;
  isOnTime: boolean;
}

/** One candidate, and their app after the last day. */
export interface CandidateRun {
  candidate: Candidate;
  app: SimulatedApp;
  /** The first call plays the holdout papers. */
  getGroundTruth(): GroundTruth;
}

function measureGroundTruth(
  candidate: Candidate,
  holdoutBank: Bank,
): GroundTruth {
  const app = new SimulatedApp(holdoutBank);
  const scores = holdoutBank.catalogue.mocks.flatMap(
    () => playSession(app, candidate, FULL_MOCK).sectionScores,
  );
  const sectionShares = SECTION_IDS.map(sectionId => {
    const total = sumScores(
      scores.filter(score => score.sectionId === sectionId),
    );
    return total.marks / total.marksAvailable;
  });
  const { marksLostTime, marksAvailable } = sumScores(scores);
  return {
    weakestSectionShare: Math.min(...sectionShares),
    isOnTime: marksLostTime / marksAvailable <= ON_TIME_LOSS_LIMIT,
  };
}

/** Every kind gets the same banks and random streams, so variants of a kind are the same candidates. */
export function* simulateCandidates(
  kind: CandidateKind,
  { seed, candidateCount }: SimulationOptions,
): Generator<CandidateRun> {
  const createGenerator = createGeneratorFactory(seed);
  const practiceBank = createPracticeBank(createGenerator());
  const holdoutBank = createHoldoutBank(createGenerator(), HOLDOUT_PAPER_COUNT);
  for (let index = 0; index < candidateCount; index++) {
    const candidate = createCandidate(kind, index, createGenerator());
    const app = new SimulatedApp(practiceBank);
    for (let day = 1; day <= kind.dayCount; day++) {
      app.startDay(day);
      kind.playDay(app, candidate, day);
    }
    yield {
      candidate,
      app,
      getGroundTruth: once(() => measureGroundTruth(candidate, holdoutBank)),
    };
  }
}
