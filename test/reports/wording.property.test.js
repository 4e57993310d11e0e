import { compact } from 'es-toolkit';
import fc from 'fast-check';
import { traceSections } from '../../src/components/organisms/paceChart/paceTraces';
import { describeSessionStatus } from '../../src/config/sessionStatus';
import { getRules } from '../../src/modules/exam/sessionKinds';
import { buildCoaching } from '../../src/modules/findings/coaching';
import { getPaceVerdict } from '../../src/modules/findings/paceVerdict';
import { listSkillChanges } from '../../src/modules/history/sessionOutcome';
import { buildReport } from '../../src/modules/reports/report';
import { describeDrill } from '../../src/screens/DrillSummary/wording/finding';
import { explainSkillChange } from '../../src/screens/DrillSummary/wording/skills';
import { describeDrillTime } from '../../src/screens/DrillSummary/wording/timing';
import { toChartSection } from '../../src/screens/Report/chartSections';
import { describeFinding } from '../../src/screens/Report/wording/finding';
import { describeStrength } from '../../src/screens/Report/wording/highlights';
import {
  describeGuesses,
  describeMarksLost,
  describeParking,
} from '../../src/screens/Report/wording/losses';
import { describeNextAction } from '../../src/screens/Report/wording/nextAction';
import {
  describePaperPace,
  describeSectionPace,
} from '../../src/screens/Report/wording/pacing';
import { checkEndedStates } from '../support/sessionArbitraries';
import { createOutcome } from '../support/sessionFixtures';

/** A missing value, a negative number, an empty list, a plural after 1, or a complaint about nothing. */
const MALFORMED_TEXT =
  /NaN|undefined|null|false|Infinity|-\d| {2}| [.,]|(?<![\d½])1 (questions|answers|marks|guesses)|\b0 questions|(cost you|lost) 0 marks/;

function listMockSentences(outcome) {
  const verdicts = outcome.report.pacing.map(getPaceVerdict);
  const [premium, free] = [true, false].map(isPremium =>
    buildCoaching(outcome, isPremium),
  );
  return [
    ...[premium, free].flatMap(({ finding, strength }) => [
      ...describeFinding(finding),
      strength && describeStrength(strength),
    ]),
    ...verdicts.map(pace => describeSectionPace(pace, false)),
    describePaperPace(verdicts),
    describeMarksLost(outcome),
    describeParking(outcome),
    describeGuesses(outcome),
    describeNextAction(outcome, premium.finding),
  ];
}

function listDrillSentences(outcome) {
  const { lead, detail, advice } = describeDrill(outcome);
  return [
    lead,
    detail,
    advice,
    describeDrillTime(outcome),
    ...listSkillChanges(outcome).map(change =>
      explainSkillChange(outcome, change),
    ),
  ];
}

describe('for any events and clock readings', () => {
  test('every sentence of the result is well formed', () => {
    checkEndedStates(state => {
      const outcome = createOutcome(state);
      // A session with no marked question has no report.
      fc.pre(outcome.results.length > 0);
      const sentences =
        getRules(state.session).player === 'mock'
          ? listMockSentences(outcome)
          : listDrillSentences(outcome);
      expect(
        compact([...sentences, describeSessionStatus(outcome)]).filter(
          sentence => MALFORMED_TEXT.test(sentence),
        ),
      ).toEqual([]);
    });
  });

  test('the pacing curve never goes back in time', () => {
    checkEndedStates(state => {
      const seconds = traceSections(
        buildReport(state).pacing.map(pacing =>
          toChartSection(state.session, pacing),
        ),
      )
        .flatMap(trace => trace.vertices)
        .map(vertex => vertex.seconds);
      expect(seconds).toEqual(
        seconds.filter(Number.isFinite).sort((a, b) => a - b),
      );
    });
  });
});
