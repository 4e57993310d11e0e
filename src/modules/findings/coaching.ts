import type { SectionId } from '../../content/types';
import type { SessionOutcome } from '../history/sessionOutcome';
import { findMockChange, type MockChange } from '../reports/mockChange';
import { findFreeFinding, getFreeFigures } from './freeFindings';
import { findLeadFinding } from './leadFinding';
import { findWorstPace } from './paceVerdict';
import {
  findAccurateWork,
  findPromptParking,
  findSteadyPace,
  findStrongSection,
  type Strength,
} from './strengths';
import type { Finding, FreeFigures } from './types';

/** What a mock's report leads with. */
export interface Coaching {
  finding: Finding;
  /** Null if nothing went well, or if it would only repeat the finding. */
  strength: Strength | null;
  change: MockChange | null;
  /** The section on which the pacing curve opens. */
  worstSectionId: SectionId;
}

type PaperCoaching = Omit<Coaching, 'change'>;

function buildFreeCoaching(figures: FreeFigures): PaperCoaching {
  const finding = findFreeFinding(figures);
  const pace =
    'pace' in finding ? finding.pace : findWorstPace(figures.verdicts);
  const strength =
    pace.kind === 'onPace'
      ? findStrongSection(figures, null)
      : (findStrongSection(figures, pace.sectionId) ??
        findSteadyPace(figures, null));
  return {
    finding,
    strength:
      finding.kind === 'fullMarks' ? findSteadyPace(figures, null) : strength,
    worstSectionId: pace.sectionId,
  };
}

function buildPremiumCoaching(outcome: SessionOutcome): PaperCoaching {
  const figures = getFreeFigures(outcome);
  const { nextAction } = outcome.report;
  if (!nextAction) {
    return buildFreeCoaching(figures);
  }
  const { cause, sectionId } = nextAction;
  const mistimedSectionId =
    cause === 'time' || cause === 'rushing' ? sectionId : null;
  const finding = findLeadFinding(outcome);
  const isAboutParking = ['goodTriage', 'overParked'].includes(finding.kind);
  return {
    finding,
    strength:
      (isAboutParking ? null : findPromptParking(outcome)) ??
      findAccurateWork(outcome) ??
      findStrongSection(figures, sectionId) ??
      findSteadyPace(figures, mistimedSectionId),
    worstSectionId: findWorstPace(figures.verdicts, mistimedSectionId)
      .sectionId,
  };
}

/** `outcome` must be a mock's, with a marked question. Without Premium, only the score and the curve are used. */
export function buildCoaching(
  outcome: SessionOutcome,
  isPremium: boolean,
): Coaching {
  return {
    ...(isPremium
      ? buildPremiumCoaching(outcome)
      : buildFreeCoaching(getFreeFigures(outcome))),
    change: findMockChange(
      outcome.summaryBefore.comparableMocks,
      outcome.entry.comparableMock,
      isPremium ? ['score', 'time', 'rushing'] : ['score'],
    ),
  };
}
