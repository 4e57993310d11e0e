import type { SectionId } from '../../content/types';
import { isTimingCause } from '../exam/grading';
import type { SessionOutcome } from '../history/sessionOutcome';
import { findMockChange, type MockChange } from '../reports/mockChange';
import { findFreeFinding, getFreeFigures } from './freeFindings';
import { findLeadFinding } from './leadFinding';
import { findWorstPace } from './paceVerdict';
import {
  findAccurateWork,
  findMinorStrength,
  findPromptParking,
  findSteadyPace,
  findStrongSection,
  findStrongType,
  type Strength,
} from './strengths';
import type { Finding, FreeFigures } from './types';

/** What a mock's report leads with. */
export interface Coaching {
  finding: Finding;
  /** Null if nothing went well, or if memory of the questions could explain it. */
  strength: Strength | null;
  change: MockChange | null;
  /** The section on which the pacing curve opens. If none fell behind, it is the one that the finding names. */
  worstSectionId: SectionId;
}

type PaperCoaching = Omit<Coaching, 'change'>;

function buildFreeCoaching(figures: FreeFigures): PaperCoaching {
  const finding = findFreeFinding(figures);
  const pace =
    'pace' in finding ? finding.pace : findWorstPace(figures.verdicts);
  const worstSectionId = pace.sectionId;
  if (finding.kind === 'fullMarks') {
    return { finding, strength: findSteadyPace(figures, null), worstSectionId };
  }
  // If even the worst section was on pace, the finding has already said so.
  const strength =
    pace.kind === 'onPace'
      ? findStrongSection(figures, null)
      : (findStrongSection(figures, worstSectionId) ??
        findSteadyPace(figures, null));
  return {
    finding,
    strength: strength ?? findMinorStrength(figures),
    worstSectionId,
  };
}

function buildPremiumCoaching(
  outcome: SessionOutcome,
  figures: FreeFigures,
): PaperCoaching {
  const { nextAction } = outcome.report;
  if (!nextAction) {
    return buildFreeCoaching(figures);
  }
  const { cause, sectionId } = nextAction;
  const mistimedSectionId = isTimingCause(cause) ? sectionId : null;
  const finding = findLeadFinding(outcome, figures);
  const isAboutParking = ['goodTriage', 'overParked'].includes(finding.kind);
  const worstPace = findWorstPace(figures.verdicts, mistimedSectionId);
  const findingSectionId =
    finding.kind === 'goodTriage' && finding.spareTimePace
      ? finding.spareTimePace.sectionId
      : sectionId;
  const wasEverBehind = !['onPace', 'finishedEarly'].includes(worstPace.kind);
  return {
    finding,
    strength:
      (isAboutParking ? null : findPromptParking(outcome)) ??
      findAccurateWork(outcome) ??
      findStrongSection(figures, sectionId) ??
      // A curve can stay on the ideal line through rushed answers.
      (cause === 'rushing'
        ? null
        : findSteadyPace(figures, mistimedSectionId)) ??
      findStrongType(outcome) ??
      findMinorStrength(figures),
    worstSectionId: wasEverBehind ? worstPace.sectionId : findingSectionId,
  };
}

/** `outcome` must be a mock's, with a marked question. Without Premium, only the score and the curve are used. */
export function buildCoaching(
  outcome: SessionOutcome,
  isPremium: boolean,
): Coaching {
  const figures = getFreeFigures(outcome);
  const coaching = isPremium
    ? buildPremiumCoaching(outcome, figures)
    : buildFreeCoaching(figures);
  return {
    ...coaching,
    strength: figures.isMostlyRepeats ? null : coaching.strength,
    change: findMockChange(
      outcome.summaryBefore.comparableMocks,
      outcome.entry.comparableMock,
      isPremium ? ['score', 'time', 'rushing'] : ['score'],
    ),
  };
}
