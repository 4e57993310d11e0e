import { range } from 'es-toolkit';
import { listSessionDates } from '../../src/modules/history/practiceDays';
import { summariseLastWeek } from '../../src/modules/studyPlan/practiceLog';
import { getCalendarPage } from '../../src/screens/Plan/calendar';
import { describeLastWeek } from '../../src/screens/Plan/wording';
import { createQuestions } from '../support/questionFixtures';
import {
  abandonSession,
  applySteps,
  completeDrill,
  completeMock,
  repeatAttempt,
  selectAnswer,
  setVisibility,
  startDrill,
  summariseSessions,
  waitSeconds,
} from '../support/sessionFixtures';

const TODAY = '2027-03-15';

const onMarchDay = day => ({ startMs: new Date(2027, 2, day, 12).getTime() });
const playDrill = (day, questionCount, attempt) =>
  completeDrill('pack', repeatAttempt(questionCount, attempt), onMarchDay(day));

function describeWeek(records, log) {
  const { practiceDays } = summariseSessions(records);
  return describeLastWeek(
    summariseLastWeek(
      { practiceDays, redoDays: [], trainerDays: [], pacerPapers: [], ...log },
      TODAY,
    ),
  );
}

test('the week is the seven days before today', () => {
  const sentences = describeWeek(range(1, 16).map(day => playDrill(day, 2)));
  expect(sentences.slice(0, 2)).toEqual([
    'You practised on all 7 days.',
    'You answered 14 questions in 7 drills.',
  ]);
});

test('blanks are not counted as answers', () => {
  const mock = completeMock({ VR: [{}, { outcome: 'blank' }] }, onMarchDay(10));
  expect(describeWeek([mock])[1]).toBe('You answered 1 question in 1 paper.');
});

test('redos, trainers and the pacer count as practice', () => {
  const log = {
    redoDays: [{ date: '2027-03-09', count: 4 }],
    trainerDays: [{ date: '2027-03-10' }],
    pacerPapers: [{ startedAt: new Date(2027, 2, 11, 12).toISOString() }],
  };
  expect(describeWeek([], log)).toEqual([
    'You practised on 3 of the 7 days.',
    'You redid 4 mistakes, played speed trainers on 1 day and sat 1 paper with the pacer.',
    'No skill had enough answers to be rated yet.',
  ]);
});

test('a fall is measured from the start of the week to its end, without today', () => {
  const records = [
    playDrill(7, 30),
    ...range(8, 14).map(day => playDrill(day, 1, { isRepeat: true })),
    playDrill(14, 30, { outcome: 'wrong' }),
    playDrill(15, 30),
  ];
  expect(describeWeek(records)[2]).toBe(
    'Pace rose most, from 65 to 75, and Decision Making fell most, from 65 to 45.',
  );
});

test('a first rating is not called a rise', () => {
  expect(describeWeek([playDrill(10, 30)])[2]).toBe(
    'You earned a first rating in 3 skills.',
  );
});

test('a week without practice asks for no catching up', () => {
  expect(describeWeek([playDrill(1, 2)])).toContain(
    'There is nothing to catch up.',
  );
});

test('an abandoned drill marks the day on which it was started', () => {
  const record = applySteps(
    startDrill('pack', createQuestions('dm', 10), onMarchDay(3)),
    [
      selectAnswer('correct'),
      setVisibility('hidden'),
      waitSeconds(3 * 24 * 3600),
      abandonSession(),
    ],
  );
  expect(listSessionDates(summariseSessions([record]).practiceDays)).toEqual([
    '2027-03-03',
  ]);
});

test('two years of practice keep twelve months and nine days', () => {
  const { months, recentDays } = summariseSessions(
    range(1, 730, 10).map(day => playDrill(day, 1)),
  ).practiceDays;
  expect([months.length, recentDays.length]).toEqual([12, 9]);
});

describe('the calendar', () => {
  test.each(['2027-03-01', '2027-03-07'])(
    'on %s, shows two past weeks and three to come',
    today => {
      expect(getCalendarPage(0, ['2027-02-15'], today)).toMatchObject({
        firstDate: '2027-02-15',
        lastDate: '2027-03-28',
        hasPrevious: false,
        hasNext: false,
      });
    },
  );

  test('shows a newcomer this week, and a test five weeks away', () => {
    expect(getCalendarPage(0, ['2027-04-06'], '2027-03-02')).toMatchObject({
      firstDate: '2027-03-01',
      hasNext: false,
    });
  });

  test('pages to a marked date on either side', () => {
    expect(
      getCalendarPage(0, ['2027-02-14', '2027-03-29'], '2027-03-01'),
    ).toMatchObject({ hasPrevious: true, hasNext: true });
  });
});
