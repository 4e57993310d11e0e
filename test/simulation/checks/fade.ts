import { sumBy } from 'es-toolkit';
import { SECTIONS } from '../../../src/content/sections';
import type { ProgressSummary } from '../../../src/modules/history/progressSummary';
import { getFadeVerdict } from '../../../src/modules/skills/fade';
import type { CandidateKind } from '../candidate';
import { ONE_WEAK_SECTION, TYPICAL } from '../candidateKinds';
import type { Check } from '../check';
import type { CandidateRun } from '../simulation';

const LAST_PAPER_INDEX = sumBy(SECTIONS, section => section.questionCount) - 1;

function isFadeNamed({ fadeEvidence }: ProgressSummary): boolean {
  const { kind } = getFadeVerdict(fadeEvidence);
  return kind === 'fadesWithinSections' || kind === 'fadesAcrossPaper';
}

/** Returns, for each full mock, whether its report named a fade. */
function listFadeFindings({ app }: CandidateRun): boolean[] {
  return app.mocks
    .filter(mock => mock.entry.type === 'full')
    .map(mock => isFadeNamed(mock.summaryAfter));
}

function createSteadyCheck(kind: CandidateKind): Check {
  return {
    kind,
    description: 'ever told they fade',
    isMatch: run => listFadeFindings(run).includes(true),
    comparison: '≤',
    bound: 0.1,
  };
}

export const FADE_CHECKS: Check[] = [
  createSteadyCheck(TYPICAL),
  createSteadyCheck({
    ...ONE_WEAK_SECTION,
    label: 'Weak in SJ',
    weakestSectionIds: ['SJ'],
  }),
  {
    kind: {
      ...TYPICAL,
      label: 'Fades by 30 points',
      getAccuracyOffset: (_candidate, _question, orderInSession) =>
        (-0.3 * orderInSession) / LAST_PAPER_INDEX,
    },
    description: 'told so after mock 3',
    isMatch: run => listFadeFindings(run)[2],
    comparison: '≥',
    bound: 0.75,
  },
];
