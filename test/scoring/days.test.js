// What the app offers next, after sessions that were finished, ended, paused or left.
import { range } from 'es-toolkit';
import { gradeSession } from '../../src/modules/exam/grading';
import {
  chooseDailyDrill,
  createDailyDrillRequest,
  isDailyDrillDone,
} from '../../src/modules/planning/dailyDrill';
import {
  countDrillQuestions,
  listCandidateIds,
  planDrill,
} from '../../src/modules/planning/drillPlan';
import {
  canReachBand,
  getStaleMeasurement,
} from '../../src/modules/planning/readinessOutlook';
import { buildReport } from '../../src/modules/reports/report';
import { measureEvidence } from '../../src/modules/skills/evidence';
import { getReadiness } from '../../src/modules/skills/readiness';
import { DAY_MS, toLocalDate } from '../../src/utils/time';
import {
  createPack,
  createPackQuestions,
  createQuestions,
  FIXTURE_CATALOGUE,
  getIds,
} from '../support/questionFixtures';
import {
  applySteps,
  combineSteps,
  completeMock,
  createPracticeContext,
  createSkills,
  endSessionNow,
  leaveForSeconds,
  repeatAttempt,
  selectAnswer,
  sendTriage,
  setVisibility,
  START_MS,
  startDrill,
  waitSeconds,
} from '../support/sessionFixtures';

const HOUR_SECONDS = 3600;
const BANK = FIXTURE_CATALOGUE.packs.flatMap(createPackQuestions);

const answerQuestions = count =>
  combineSteps(
    ...Array(count).fill(
      combineSteps(
        waitSeconds(40),
        selectAnswer('correct'),
        sendTriage('answer'),
      ),
    ),
  );
const playTaster = (packId, steps) =>
  applySteps(
    startDrill('pack', createPackQuestions(createPack(packId))),
    steps,
  );
const getDailyRequest = context =>
  createDailyDrillRequest(chooseDailyDrill(context), context);

test('a daily drill done perfectly can move a skill every day, until no question is unseen', () => {
  // QR stays the lowest skill, and its packs are all seen. The other packs hold 96 questions.
  const skills = createSkills(
    { 'QR.accuracy': { value: 30 } },
    { value: 60, evidenceCount: 20 },
  );
  const seenIds = getIds(BANK.filter(question => question.sectionId === 'QR'));
  const records = [];
  for (const day of range(12)) {
    const startMs = START_MS + day * DAY_MS;
    const context = createPracticeContext({
      skills,
      seenIds,
      records,
      today: toLocalDate(startMs),
    });
    const request = getDailyRequest(context);
    const candidateIds = listCandidateIds(request, context);
    const { questions } = planDrill(
      request,
      context,
      BANK.filter(({ id }) => candidateIds.includes(id)),
    );
    records.push(
      applySteps(
        startDrill(request.mode, questions, {
          startMs,
          seenIds: context.seenIds,
        }),
        [answerQuestions(10)],
      ),
    );
  }
  expect(
    records.filter(record => measureEvidence(record).length === 0),
  ).toEqual([]);
  expect(createPracticeContext({ seenIds, records }).seenIds.size).toBe(
    BANK.length,
  );
});

test('after the VR taster, a free user’s daily drill is another taster', () => {
  const records = [playTaster('vr-taster', [answerQuestions(12)])];
  expect(
    getDailyRequest(createPracticeContext({ isPremium: false, records })),
  ).toMatchObject({ packId: 'dm-taster' });
});

describe('a free user who answers one DM taster question and then ends it', () => {
  const attempts = repeatAttempt(9);
  const context = createPracticeContext({
    isPremium: false,
    settings: { freeSprintUsed: true },
    records: [
      completeMock(
        { VR: attempts, DM: attempts, QR: attempts, SJ: attempts },
        { isFreeSprint: true },
      ),
      playTaster('dm-taster', [answerQuestions(1), endSessionNow()]),
    ],
  });

  test('has the two displayed questions counted, beside the sprint’s nine', () => {
    expect(context.summary.skills['DM.accuracy'].evidenceCount).toBe(11);
  });

  test('can still earn a first band', () => {
    expect(canReachBand(getReadiness(context.summary), context)).toBe(true);
  });
});

describe('nine taster answers', () => {
  const returnAfter = seconds =>
    playTaster('dm-taster', [
      answerQuestions(9),
      leaveForSeconds(seconds),
      answerQuestions(3),
    ]);
  const abandoned = returnAfter(25 * HOUR_SECONDS);

  test('keep their marks and their review after 25 hours away', () => {
    expect(buildReport(abandoned)).toMatchObject({
      marks: 9,
      marksAvailable: 10,
    });
    expect(
      gradeSession(abandoned).filter(result => result.isSeen),
    ).toHaveLength(10);
  });

  test('move no skill after 25 hours away', () => {
    expect(measureEvidence(abandoned)).toEqual([]);
  });

  test('can be followed by the rest when the user is playing at the 24th hour', () => {
    expect(
      buildReport(returnAfter(24 * HOUR_SECONDS - 9 * 40 - 10)).marks,
    ).toBe(12);
  });
});

describe('a timed VR daily drill that runs out while the app is away', () => {
  const playAndLeave = (answerCount, awaySeconds) =>
    applySteps(
      startDrill(
        'triage',
        createQuestions('vr-themed', 10, { sectionId: 'VR' }),
        { isDailyDrill: true },
      ),
      [answerQuestions(answerCount), leaveForSeconds(awaySeconds)],
    );

  test.each([
    [0, false],
    [5, true],
  ])('with %d answers, isDailyDrillDone is %s', (answerCount, expected) => {
    const records = [playAndLeave(answerCount, HOUR_SECONDS)];
    expect(isDailyDrillDone(createPracticeContext({ records }))).toBe(expected);
  });

  describe('when the app is opened the next day', () => {
    const context = createPracticeContext({
      records: [playAndLeave(5, 25 * HOUR_SECONDS)],
      today: toLocalDate(START_MS + DAY_MS),
    });

    test('counts before the new day’s drill is picked', () => {
      expect(chooseDailyDrill(context).pick.target.skillKey).toBe(
        'DM.accuracy',
      );
    });

    test('is not the new day’s drill', () => {
      expect(isDailyDrillDone(context)).toBe(false);
    });
  });
});

test('after three idle weeks, readiness says when it was last measured', () => {
  const record = playTaster('vr-taster', [answerQuestions(12)]);
  const context = createPracticeContext({
    records: [record],
    today: toLocalDate(START_MS + 21 * DAY_MS),
  });
  expect(getStaleMeasurement(context)).toEqual({
    measuredAt: '2027-03-01T09:08:00.000Z',
    reason: 'idle',
  });
});

test('the counts of a pack allow for its paused drill', () => {
  const activeRecord = playTaster('dm-taster', [
    answerQuestions(3),
    setVisibility('hidden'),
  ]);
  const request = { type: 'drill', mode: 'pack', packId: 'dm-taster' };
  expect(
    countDrillQuestions(request, createPracticeContext({ activeRecord })),
  ).toMatchObject({ questionCount: 12, unseenCount: 8 });
});
