import { windowed } from 'es-toolkit';
import fc from 'fast-check';
import { createQuestions } from '../../../test/support/questionFixtures';
import { startDrill } from '../../../test/support/sessionFixtures';
import { bundledContent, CATALOGUE } from '../../content';
import { SECTION_IDS } from '../../content/sections';
import { formatClock } from '../../utils/format';
import { CUSTOM_LIMITS } from '../pacer/setup';
import {
  getSectionSize,
  getTestSectionSize,
  listCheckpoints,
  listSessionCheckpoints,
} from './checkpoints';
import { buildIdealLine } from './idealLine';

const formatCheckpoints = size =>
  listCheckpoints(size)
    .map(
      ({ kind, questionCount, secondsLeft }) =>
        `${kind === 'sweep' ? kind : questionCount} ${formatClock(secondsLeft)}`,
    )
    .join(', ');

const PAPER_SECTIONS = CATALOGUE.mocks.flatMap(({ id, sections }) =>
  sections.map(section => ({
    ...section,
    paperId: id,
    checkpoints: listCheckpoints(
      getSectionSize({ ...section, durationSeconds: 60 * section.minutes }),
    ),
  })),
);

test.each([
  ['VR', 1, '12 16:00, 24 11:00, 36 6:00, sweep 2:00'],
  ['DM', 1, '10 27:00, 20 18:00, 30 8:00, sweep 3:00'],
  ['QR', 1, '9 20:00, 18 14:00, 27 8:00, sweep 2:00'],
  ['SJ', 1, '20 19:00, 40 13:00, 60 7:00, sweep 2:00'],
  ['VR', 1.25, '12 21:00, 24 14:00, 36 7:00, sweep 3:00'],
  ['QR', 1.5, '9 30:00, 18 21:00, 27 12:00, sweep 4:00'],
])('%s at %d times the standard time has %s', (id, multiplier, expected) => {
  expect(formatCheckpoints(getTestSectionSize(id, multiplier))).toBe(expected);
});

test.each([
  ['VR', 12, 6, '4 4:00, 8 2:30, sweep 0:30'],
  ['QR', 9, 7, '4 4:00, sweep 0:30'],
  [null, 20, 10, '8 6:30, 12 4:30, sweep 1:00'],
  [null, 5, 3, 'sweep 0:30'],
])(
  '%s with %d questions in %d minutes has %s',
  (sectionId, questionCount, minutes, expected) => {
    const size = { sectionId, questionCount, durationSeconds: 60 * minutes };
    expect(formatCheckpoints(size)).toBe(expected);
  },
);

test('every full-length checkpoint is a whole minute, with any extra time', () => {
  const checkpoints = SECTION_IDS.flatMap(id =>
    [1, 1.25, 1.5].flatMap(multiplier =>
      listCheckpoints(getTestSectionSize(id, multiplier)),
    ),
  );
  expect(checkpoints.filter(({ secondsLeft }) => secondsLeft % 60)).toEqual([]);
});

test('every paper in the bank has checkpoints', () => {
  const faults = PAPER_SECTIONS.filter(
    ({ checkpoints }) => checkpoints.length < 2,
  );
  expect(faults.map(({ paperId }) => paperId)).toEqual([]);
});

test('no checkpoint splits a passage or a data set in the bank', async () => {
  const splitStimulusIds = [];
  for (const { sectionId, questionIds, checkpoints } of PAPER_SECTIONS) {
    const questions = await bundledContent.loadQuestions(questionIds);
    for (const { questionCount } of checkpoints) {
      const { stimulusId } = questions[questionCount - 1];
      if (
        sectionId !== 'SJ' &&
        questions[questionCount]?.stimulusId === stimulusId
      ) {
        splitStimulusIds.push(stimulusId);
      }
    }
  }
  expect(splitStimulusIds).toEqual([]);
});

test('a drill as long as a sprint section has no checkpoints', () => {
  const questions = createQuestions('vr', 12, { sectionId: 'VR' });
  const { session } = startDrill('pack', questions);
  expect(listSessionCheckpoints(session, 'VR')).toEqual([]);
});

test('the ideal line of any custom paper rises at every question', () => {
  const { minQuestionCount, maxQuestionCount, minMinutes, maxMinutes } =
    CUSTOM_LIMITS;
  const sizeArbitrary = fc.record({
    sectionId: fc.constant(null),
    questionCount: fc.integer({ min: minQuestionCount, max: maxQuestionCount }),
    durationSeconds: fc.oneof(
      fc.integer({ min: 60 * minMinutes, max: 1500 }),
      fc.integer({ min: 1500, max: 90 * maxMinutes }),
    ),
  });
  fc.assert(
    fc.property(sizeArbitrary, size => {
      const line = buildIdealLine(
        Array(size.questionCount).fill(1),
        listCheckpoints(size),
        0.9 * size.durationSeconds,
      );
      return (
        line.length === size.questionCount &&
        windowed([0, ...line], 2).every(([start, end]) => end > start)
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('the ideal line shares the time between checkpoints by weight', () => {
  const checkpoint = { kind: 'question', questionCount: 2, elapsedSeconds: 40 };
  expect(buildIdealLine([3, 1, 1, 2], [checkpoint], 100)).toEqual([
    30, 40, 60, 100,
  ]);
});
