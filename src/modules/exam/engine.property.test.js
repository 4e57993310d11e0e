import { omit, sumBy } from 'es-toolkit';
import * as v from 'valibot';
import {
  checkEndedStates,
  checkStateSequences,
  checkTransitions,
  mockArbitrary,
  sessionArbitrary,
} from '../../../test/support/sessionArbitraries';
import { buildHistoryEntry, historyEntrySchema } from '../history/historyEntry';
import { buildReport, reportSchema } from '../reports/report';
import { measureEvidence } from '../skills/evidence';
import { responseSchema, sessionHeaderSchema } from './records';
import {
  getCurrentQuestion,
  getSectionRange,
  getSectionResponses,
  isSectionOpen,
} from './selectors';
import { getRemainingMs } from './timing';

const sumMarksAndLosses = score =>
  score.marks +
  score.marksLostTime +
  score.marksLostRushing +
  score.marksLostAccuracy;
const sumTargets = ({ responses }) =>
  sumBy(responses, response => response.targetSeconds);

describe('for any events and clock readings', () => {
  test('score plus lost marks equals the marks available, in the paper and in each section', () => {
    checkEndedStates(state => {
      const scores = [
        buildReport(state),
        ...buildHistoryEntry(state).sectionScores,
      ];
      expect(scores.map(sumMarksAndLosses)).toEqual(
        scores.map(score => score.marksAvailable),
      );
    });
  });

  test('there is a next action, with a loss to name, exactly when marks were lost', () => {
    checkEndedStates(state => {
      const { nextAction, marks, marksAvailable } = buildReport(state);
      expect(nextAction?.sectionMarksLost > 0).toBe(marks < marksAvailable);
    });
  });

  test('a pacing curve never falls, and stays within the time used', () => {
    checkEndedStates(state => {
      for (const { pacePoints, usedSeconds } of buildReport(state).pacing) {
        // Points are rounded to 0.1 s.
        const readings = [
          0,
          ...pacePoints.flatMap(point => point.cumSeconds ?? []),
          usedSeconds + 0.1,
        ];
        expect(readings).toEqual([...readings].sort((a, b) => a - b));
      }
    });
  });

  test('every raw skill value is from 0 to 100', () => {
    checkEndedStates(state => {
      const evidence = measureEvidence(state);
      expect(
        evidence.filter(({ rawValue }) => rawValue >= 0 && rawValue <= 100),
      ).toEqual(evidence);
    });
  });

  test('every record is unchanged by serialisation and validation', () => {
    checkEndedStates(state => {
      const records = [
        [sessionHeaderSchema, omit(state.session, ['sections'])],
        [v.array(responseSchema), state.responses],
        [reportSchema, buildReport(state)],
        [historyEntrySchema, buildHistoryEntry(state)],
      ];
      for (const [schema, record] of records) {
        expect(v.parse(schema, JSON.parse(JSON.stringify(record)))).toEqual(
          record,
        );
      }
    });
  });

  test('moving reading time never changes the sum of the targets', () => {
    checkTransitions(sessionArbitrary, (before, after) => {
      expect(sumTargets(after)).toBe(sumTargets(before));
    });
  });

  test('the remaining time of a section never rises', () => {
    checkStateSequences(sessionArbitrary, states => {
      states[0].session.sections.forEach((section, sectionIndex) => {
        const readings = [
          section.durationSeconds * 1000,
          ...states
            .filter(
              ({ session }) =>
                isSectionOpen(session) &&
                session.currentSectionIndex === sectionIndex,
            )
            .map(getRemainingMs),
        ];
        expect(readings).toEqual([...readings].sort((a, b) => b - a));
      });
    });
  });

  test('the remaining time of a mock is never negative', () => {
    checkTransitions(mockArbitrary, (_, after) => {
      expect(getRemainingMs(after)).toBeGreaterThanOrEqual(0);
    });
  });

  test('the time spent on a question never falls', () => {
    checkTransitions(sessionArbitrary, (before, after) => {
      const increases = after.responses.map(
        (response, index) =>
          response.secondsSpent - before.responses[index].secondsSpent,
      );
      expect(Math.min(...increases)).toBeGreaterThanOrEqual(0);
    });
  });

  test('a session never ends before it started', () => {
    checkEndedStates(({ session: { startedAt, endedAt } }) => {
      expect(Date.parse(endedAt)).toBeGreaterThanOrEqual(Date.parse(startedAt));
    });
  });

  test('the questions of a mock section never take more than its time limit', () => {
    checkTransitions(mockArbitrary, (_, after) => {
      const { sections, currentSectionIndex } = after.session;
      const spentMs = sumBy(getSectionResponses(after), response =>
        Math.round(response.secondsSpent * 1000),
      );
      expect(spentMs).toBeLessThanOrEqual(
        sections[currentSectionIndex].durationSeconds * 1000,
      );
    });
  });

  test('the responses of a closed section never change', () => {
    checkTransitions(mockArbitrary, (before, after) => {
      const { session } = before;
      const closedCount = getSectionRange(
        session,
        session.sectionEndings.length,
      ).start;
      const changed = after.responses
        .slice(0, closedCount)
        .filter((response, index) => response !== before.responses[index]);
      expect(changed).toEqual([]);
    });
  });

  test('the current question belongs to the current section', () => {
    checkTransitions(mockArbitrary, (_, after) => {
      const { sections, currentSectionIndex } = after.session;
      expect(getCurrentQuestion(after).sectionId).toBe(
        sections[currentSectionIndex].sectionId,
      );
    });
  });
});
