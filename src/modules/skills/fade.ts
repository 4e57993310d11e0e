import * as v from 'valibot';
import { sectionIdSchema } from '../../content/schema';
import { SECTION_IDS } from '../../content/sections';
import type { SectionId } from '../../content/types';
import type { GradedResponse } from '../exam/grading';
import type { Session } from '../exam/records';
import { getRules, type SessionFormat } from '../exam/sessionKinds';
import {
  countStandardErrors,
  createSample,
  getSampleMean,
  mergeSamples,
  type Sample,
  sampleSchema,
  shiftSample,
} from './sample';
import { RATED_EVIDENCE_COUNT } from './skills';

// Accuracy by quarter mostly compares one section with another. The fade verdict removes that effect
// by measuring each answer against the user's own mean for its section.

const MOCK_COUNT = 3;
const WITHIN_SECTIONS_THRESHOLD = 2;
const ACROSS_PAPER_THRESHOLD = 2.6;
const EARLY_SECTION_IDS = SECTION_IDS.slice(0, SECTION_IDS.length / 2);

/** The credits of one section's worked, first-sight answers, by half of the section. */
export const sectionHalvesSchema = v.object({
  sectionId: sectionIdSchema,
  firstHalf: sampleSchema,
  secondHalf: sampleSchema,
});

export const fadeEvidenceSchema = v.object({
  /** Each section's credits in drills and sprints. */
  baselines: v.object(v.entriesFromList(SECTION_IDS, sampleSchema)),
  /** The latest full mocks, oldest first. */
  mocks: v.array(v.array(sectionHalvesSchema)),
});

export type SectionHalves = v.InferOutput<typeof sectionHalvesSchema>;
export type FadeEvidence = v.InferOutput<typeof fadeEvidenceSchema>;

export type FadeVerdict =
  | { kind: 'notEnoughData' }
  /** `wasPaperTested` is false until every section has a rated baseline. */
  | { kind: 'steady'; mockCount: number; wasPaperTested: boolean }
  | {
      kind: 'fadesWithinSections' | 'fadesAcrossPaper';
      mockCount: number;
      dropPoints: number;
    };

export const EMPTY_FADE_EVIDENCE: FadeEvidence = {
  baselines: Object.fromEntries(
    SECTION_IDS.map(sectionId => [sectionId, createSample([])]),
  ) as Record<SectionId, Sample>,
  mocks: [],
};

export function measureSectionHalves(
  session: Session,
  countedResults: readonly GradedResponse[],
): SectionHalves[] {
  const isInFirstHalf = ({ number, sectionIndex }: GradedResponse) =>
    number <= session.sections[sectionIndex].questionIds.length / 2;
  return SECTION_IDS.flatMap(sectionId => {
    const results = countedResults.filter(
      result => result.sectionId === sectionId && result.isWorked,
    );
    const sampleHalf = (isFirst: boolean) =>
      createSample(
        results
          .filter(result => isInFirstHalf(result) === isFirst)
          .map(result => result.credit),
      );
    return results.length === 0
      ? []
      : {
          sectionId,
          firstHalf: sampleHalf(true),
          secondHalf: sampleHalf(false),
        };
  });
}

/** A full mock that was ended early, or had no new answer, displaces no earlier one. */
export function applyFadeEvidence(
  evidence: FadeEvidence,
  session: SessionFormat & Pick<Session, 'wasEndedEarly'>,
  sections: SectionHalves[],
): FadeEvidence {
  const { fadeRole } = getRules(session);
  if (fadeRole === 'none' || sections.length === 0) {
    return evidence;
  }
  if (fadeRole === 'sample') {
    const mocks = [...evidence.mocks, sections].slice(-MOCK_COUNT);
    return session.wasEndedEarly ? evidence : { ...evidence, mocks };
  }
  const baselines = { ...evidence.baselines };
  for (const { sectionId, firstHalf, secondHalf } of sections) {
    baselines[sectionId] = mergeSamples([
      baselines[sectionId],
      firstHalf,
      secondHalf,
    ]);
  }
  return { ...evidence, baselines };
}

function mergeHalves(sections: readonly SectionHalves[]): Sample {
  return mergeSamples(
    sections.flatMap(section => [section.firstHalf, section.secondHalf]),
  );
}

function isBaselineRated(baseline: Sample): boolean {
  return baseline.count >= RATED_EVIDENCE_COUNT;
}

/** Subtracts each section's usual credit. Until that is rated, its mean in these mocks stands in. */
function centreSections({ baselines, mocks }: FadeEvidence): SectionHalves[] {
  const sections = mocks.flat();
  return sections.map(({ sectionId, firstHalf, secondHalf }) => {
    const mean = getSampleMean(
      isBaselineRated(baselines[sectionId])
        ? baselines[sectionId]
        : mergeHalves(sections.filter(other => other.sectionId === sectionId)),
    );
    return {
      sectionId,
      firstHalf: shiftSample(firstHalf, mean),
      secondHalf: shiftSample(secondHalf, mean),
    };
  });
}

export function getFadeVerdict(evidence: FadeEvidence): FadeVerdict {
  const mockCount = evidence.mocks.length;
  const sections = centreSections(evidence);
  const firstHalves = mergeSamples(sections.map(section => section.firstHalf));
  const secondHalves = mergeSamples(
    sections.map(section => section.secondHalf),
  );
  if (Math.min(firstHalves.count, secondHalves.count) < RATED_EVIDENCE_COUNT) {
    return { kind: 'notEnoughData' };
  }
  const isEarly = ({ sectionId }: SectionHalves) =>
    EARLY_SECTION_IDS.includes(sectionId);
  const early = mergeHalves(sections.filter(isEarly));
  const late = mergeHalves(sections.filter(section => !isEarly(section)));
  const wasPaperTested =
    Object.values(evidence.baselines).every(isBaselineRated) &&
    Math.min(early.count, late.count) >= RATED_EVIDENCE_COUNT;
  const getDropPoints = (earlier: Sample, later: Sample) =>
    Math.round(100 * (getSampleMean(earlier) - getSampleMean(later)));
  // A fade across the paper also lowers each section's second half, so it is tested first.
  // Doing better than usual at the start is no fade, unless the end is worse than usual.
  if (
    wasPaperTested &&
    getSampleMean(late) < 0 &&
    countStandardErrors(early, late) >= ACROSS_PAPER_THRESHOLD
  ) {
    const dropPoints = getDropPoints(early, late);
    return { kind: 'fadesAcrossPaper', mockCount, dropPoints };
  }
  if (
    countStandardErrors(firstHalves, secondHalves) >= WITHIN_SECTIONS_THRESHOLD
  ) {
    const dropPoints = getDropPoints(firstHalves, secondHalves);
    return { kind: 'fadesWithinSections', mockCount, dropPoints };
  }
  return { kind: 'steady', mockCount, wasPaperTested };
}
