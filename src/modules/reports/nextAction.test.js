import { chooseNextAction } from './nextAction';

const MARKS_AVAILABLE = { VR: 44, DM: 47, QR: 36, SJ: 69 };

/** Builds a full paper's section scores from the marks lost by cause and section. */
function createScores({ time = {}, rushing = {}, accuracy = {} }) {
  return Object.entries(MARKS_AVAILABLE).map(([sectionId, marksAvailable]) => {
    const marksLostTime = time[sectionId] ?? 0;
    const marksLostRushing = rushing[sectionId] ?? 0;
    const marksLostAccuracy = accuracy[sectionId] ?? 0;
    return {
      sectionId,
      marks:
        marksAvailable - marksLostTime - marksLostRushing - marksLostAccuracy,
      marksAvailable,
      marksLostTime,
      marksLostRushing,
      marksLostAccuracy,
    };
  });
}

test.each([
  [
    'time opens triage in the section that lost most to time',
    { time: { VR: 2, QR: 5 }, rushing: { VR: 6 } },
    'triage',
    'QR',
  ],
  [
    'rushing opens pace in the section that lost most to rushing',
    { time: { VR: 6 }, rushing: { VR: 2, DM: 5 } },
    'pace',
    'DM',
  ],
  [
    'time is summed over sections, and accuracy is not',
    { time: { VR: 3, DM: 4 }, accuracy: { VR: 6, DM: 6, SJ: 6 } },
    'triage',
    'DM',
  ],
  [
    'accuracy opens the section that lost the largest share',
    { accuracy: { QR: 12, SJ: 20 } },
    'QR.accuracy',
    'QR',
  ],
  [
    'accuracy wins by half a mark',
    { time: { VR: 4 }, rushing: { VR: 4 }, accuracy: { SJ: 4.5 } },
    'SJ.accuracy',
    'SJ',
  ],
  [
    'time wins a tie with rushing',
    { time: { SJ: 4 }, rushing: { VR: 4 } },
    'triage',
    'SJ',
  ],
  [
    'time wins a tie with accuracy',
    { time: { SJ: 4 }, accuracy: { VR: 4 } },
    'triage',
    'SJ',
  ],
  [
    'rushing wins a tie with accuracy',
    { rushing: { SJ: 4 }, accuracy: { VR: 4 } },
    'pace',
    'SJ',
  ],
  [
    'the earlier section wins a tie between sections',
    { time: { DM: 3, QR: 3 } },
    'triage',
    'DM',
  ],
])('%s', (_, losses, skillKey, sectionId) => {
  expect(chooseNextAction(createScores(losses)).target).toEqual({
    skillKey,
    sectionId,
  });
});

test('with no marks lost, the action is the daily drill', () => {
  expect(chooseNextAction(createScores({}))).toEqual({
    target: null,
    text: expect.stringContaining('today’s drill'),
  });
});

test.each([
  [{ time: { VR: 2, QR: 5 } }, /7 marks.* 5 in Quantitative Reasoning/],
  [{ rushing: { VR: 1, SJ: 2.5 } }, /3½ marks.* 2½ in Situational Judgement/],
  [{ accuracy: { DM: 9 } }, /Decision Making.* 9 of 47 marks/],
])('the text for %j gives the marks and the section', (losses, expected) => {
  expect(chooseNextAction(createScores(losses)).text).toMatch(expected);
});
