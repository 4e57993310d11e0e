import { createQuestions } from '../../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  endSection,
  goToNext,
  goToPrevious,
  goToQuestion,
  selectOption,
  sendEvent,
  sendTriage,
  setVisibility,
  startDrill,
  startMock,
  toggleFlag,
  waitSeconds,
} from '../../../test/support/sessionFixtures';

const SECTION_EVENTS = [
  { type: 'select', slot: 0, value: 1 },
  { type: 'toggleFlag' },
  { type: 'next' },
  { type: 'previous' },
  { type: 'goTo', index: 2 },
  { type: 'endSection', sectionIndex: 0 },
];

/** VR holds the indexes 0 to 2, DM 3 to 5 and QR 6 to 8. */
function playMock(steps) {
  const sections = ['VR', 'DM', 'QR'].map(sectionId => ({
    questions: createQuestions(sectionId.toLowerCase(), 3, { sectionId }),
    durationSeconds: 120,
  }));
  return applySteps(startMock(sections), steps);
}

describe('navigation', () => {
  test.each([
    ['next moves forward', [goToNext()], 1],
    [
      'two next events in the same millisecond both count',
      [goToNext(), goToNext()],
      2,
    ],
    ['previous moves back', [goToQuestion(2), goToPrevious()], 1],
    ['goTo jumps within the section', [goToQuestion(2)], 2],
    [
      'next stops at the last question of the section',
      [goToQuestion(2), goToNext()],
      2,
    ],
    ['previous stops at the first question', [goToPrevious()], 0],
    ['goTo cannot enter a later section', [goToQuestion(3)], 0],
    [
      'previous cannot enter a closed section',
      [endSection(0), goToPrevious()],
      3,
    ],
    ['goTo cannot enter a closed section', [endSection(0), goToQuestion(1)], 3],
    [
      'a triage event cannot leave the section of a mock',
      [goToQuestion(2), sendTriage('skip')],
      2,
    ],
  ])('%s', (_, steps, expectedIndex) => {
    expect(playMock(steps).session.currentIndex).toBe(expectedIndex);
  });
});

describe('ending a section', () => {
  test('opens the next section on its first question', () => {
    expect(playMock([endSection(0)]).session).toMatchObject({
      currentSectionIndex: 1,
      phase: 'questions',
      currentIndex: 3,
    });
  });

  test('a repeated event closes only one section', () => {
    expect(playMock([endSection(0), endSection(0)]).session).toMatchObject({
      currentSectionIndex: 1,
      phase: 'questions',
    });
  });

  test('the last section completes the session', () => {
    const { session } = playMock([
      endSection(0),
      endSection(1),
      waitSeconds(45),
      endSection(2),
    ]);
    expect(session).toMatchObject({
      status: 'completed',
      endedAt: '2027-03-01T09:00:45.000Z',
    });
  });
});

test.each([
  ['a selection', selectOption(0, 1)],
  ['a flag', toggleFlag()],
])('%s is ignored while the navigator covers the question', (_, step) => {
  const covered = playMock([setVisibility('overview')]);
  expect(applySteps(covered, [step])).toEqual(covered);
});

test.each(SECTION_EVENTS.slice(1))('a drill ignores $type', event => {
  const drill = startDrill('pack', createQuestions('dm', 3));
  expect(applySteps(drill, [sendEvent(event)])).toEqual(drill);
});

test('abandoning ends the session at that moment', () => {
  expect(playMock([waitSeconds(30), abandonSession()]).session).toMatchObject({
    status: 'abandoned',
    endedAt: '2027-03-01T09:00:30.000Z',
  });
});

test.each(SECTION_EVENTS)('an expired section ignores $type', event => {
  const expired = playMock([goToNext(), waitSeconds(120)]);
  expect(applySteps(expired, [sendEvent(event)])).toEqual(expired);
});

test.each([
  ['completed', [endSection(0), endSection(1), endSection(2)]],
  ['abandoned', [abandonSession()]],
])('a session that is %s ignores every event', (_, steps) => {
  const ended = playMock(steps);
  const events = [
    ...SECTION_EVENTS,
    { type: 'tick' },
    { type: 'endInstructions' },
    { type: 'endClosingReview' },
    { type: 'endNow' },
    { type: 'abandon' },
  ];
  expect(
    applySteps(
      ended,
      events.map(event => sendEvent(event, 10)),
    ),
  ).toBe(ended);
});
