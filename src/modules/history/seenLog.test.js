import {
  createPack,
  createQuestions,
} from '../../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  completeMock,
  selectAnswer,
  startMock,
} from '../../../test/support/sessionFixtures';
import { EMPTY_QUESTION_LOG, logSessionQuestions } from './questionLog';
import { countUnseen } from './seenLog';

/** Returns the log after `states`, with arrays in place of sets so that order is compared. */
function logSessions(states) {
  const { seenIds, missedIds } = states.reduce(
    logSessionQuestions,
    EMPTY_QUESTION_LOG,
  );
  return { seenIds: [...seenIds], missedIds: [...missedIds] };
}

const abandonedMock = applySteps(
  startMock([
    { questions: createQuestions('dm', 2), durationSeconds: 120 },
    {
      questions: createQuestions('qr', 2, { sectionId: 'QR' }),
      durationSeconds: 120,
    },
  ]),
  [selectAnswer('wrong'), abandonSession()],
);

describe('seenIds', () => {
  test('an abandoned mock adds only the sections that opened', () => {
    expect(logSessions([abandonedMock]).seenIds).toEqual(['dm-1', 'dm-2']);
  });

  test('a repeat becomes the most recently seen', () => {
    const { seenIds } = logSessions([
      completeMock({ DM: [{}, {}, {}] }),
      completeMock({ DM: [{}] }),
    ]);
    expect(seenIds).toEqual(['dm-2', 'dm-3', 'dm-1']);
  });
});

describe('missedIds', () => {
  test('holds every question that lost marks', () => {
    const attempts = ['correct', 'half', 'wrong', 'blank'].map(outcome => ({
      kind: 'rating',
      outcome,
    }));
    expect(logSessions([completeMock({ SJ: attempts })]).missedIds).toEqual([
      'sj-2',
      'sj-3',
      'sj-4',
    ]);
  });

  test('drops a question that is later answered correctly', () => {
    const { missedIds } = logSessions([
      completeMock({ DM: [{ outcome: 'wrong' }, { outcome: 'wrong' }] }),
      completeMock({ DM: [{ outcome: 'correct' }] }),
    ]);
    expect(missedIds).toEqual(['dm-2']);
  });

  test('is unchanged by an abandoned session', () => {
    expect(logSessions([abandonedMock]).missedIds).toEqual([]);
  });
});

test('logging a session twice equals logging it once', () => {
  const state = completeMock({ DM: [{}, { outcome: 'wrong' }] });
  expect(logSessions([state, state])).toEqual(logSessions([state]));
});

test('logging does not mutate the previous log', () => {
  const log = { seenIds: new Set(), missedIds: new Set() };
  logSessionQuestions(log, completeMock({ DM: [{ outcome: 'wrong' }] }));
  expect(log).toEqual({ seenIds: new Set(), missedIds: new Set() });
});

test('countUnseen counts across packs and ignores other questions', () => {
  const log = {
    ...EMPTY_QUESTION_LOG,
    seenIds: new Set(['vr-taster-1', 'vr-themed-5', 'sj-taster-1']),
  };
  expect(
    countUnseen([createPack('vr-taster'), createPack('vr-themed')], log),
  ).toBe(11 + 19);
});
