import {
  getButton,
  getHeading,
  getText,
  openApp,
  restartApp,
  tapButton,
  tapModalButton,
} from './support/app';
import { getQuestions } from './support/bank';
import {
  advanceTimers,
  backgroundApp,
  pauseTimers,
  skipSeconds,
} from './support/clock';
import { expect, test } from './support/fixtures';
import {
  endSection,
  enterSection,
  playQuestions,
  skipToSection,
  startMock,
} from './support/mock';
import {
  answerQuestion,
  getPosition,
  leavePlayer,
  readClockSeconds,
} from './support/player';
import { getSkillBar, openSession } from './support/progress';
import {
  openPacerSetup,
  openSectionPapers,
  openTestDayPlan,
  readCheckpoints,
} from './support/rehearsal';
import { seedScriptedSessions } from './support/seedHistory';

const VR_CHECKPOINTS = [
  'Finish question 12 with 16:00 left',
  'Finish question 24 with 11:00 left',
  'Finish question 36 with 6:00 left',
  'Sweep for blanks with 2:00 left',
];

const getCue = page => page.getByTestId('checkpoint-cue');
const getCueSwitch = page =>
  page.getByRole('switch', { name: 'Checkpoint cues' });
const createPaperRequest = sectionId => ({
  type: 'mock',
  kind: 'section',
  sectionId,
});

async function skipToSecondsLeft(page, seconds) {
  await skipSeconds(page, (await readClockSeconds(page)) - seconds);
  await expect.poll(() => readClockSeconds(page)).toBe(seconds);
}

/** Starts from Home, and ends on the instructions. */
async function startVerbalPaper(page) {
  await openSectionPapers(page);
  await tapButton(page, /^Verbal Reasoning/);
  await tapButton(page, 'Start');
  await getButton(page, 'Start section').waitFor();
}

test.describe('a full mock', () => {
  test.beforeEach(({ page }) => openApp(page, 'premium'));

  test('holds its instructions while away, then opens the section with its full time', async ({
    page,
  }) => {
    await tapButton(page, 'Start full mock');
    await tapButton(page, 'Start');
    await expect(getText(page, 'Section 1 of 4')).toBeVisible();

    await backgroundApp(page, 600);
    await skipSeconds(page, 30);
    await expect(page.getByRole('timer')).toHaveText('1:00 until it starts');
    await expect(page.getByRole('radio')).toHaveCount(0);
    await skipSeconds(page, 60);

    await expect(page.getByRole('timer')).toHaveText('22:00');
  });

  test('moves from a timeout to the review, then to DM, and counts 3 unseen questions under time', async ({
    page,
  }) => {
    const questions = getQuestions('full-1-vr').slice(0, -3);
    await startMock(page, 'full');
    await playQuestions(
      page,
      'full-1-vr',
      Array(questions.length - 1).fill({ seconds: 25 }),
    );
    await answerQuestion(page, questions.at(-1), { seconds: 25 });
    await skipToSecondsLeft(page, 5);

    await pauseTimers(page);
    await advanceTimers(page, 5);
    await expect(getHeading(page, 'Section review')).toBeVisible();
    await advanceTimers(page, 5);
    await page.clock.resume();
    await expect(getHeading(page, 'Decision Making')).toBeVisible();

    // Ending the mock here marks VR alone.
    await leavePlayer(page);
    await tapButton(page, 'Start sprint mock');
    await tapButton(page, 'Start');
    await tapModalButton(page, 'End it now');
    await leavePlayer(page);
    await tapButton(page, /^Full mock 1/);
    await expect(getButton(page, /^Time: 3 marks/)).toBeVisible();
  });

  test('closes QR and begins SJ after 90 s in the background with 60 s left', async ({
    page,
  }) => {
    await startMock(page, 'full');
    await skipToSection(page, 'QR');
    await skipToSecondsLeft(page, 60);

    await backgroundApp(page, 90);

    await expect(page.getByRole('alert')).toContainText(
      'Quantitative Reasoning ran out of time while you were away',
    );
    await enterSection(page, 'SJ');
    await expect(page.getByRole('timer')).toHaveText('26:00');
  });

  test('has no cues by default', async ({ page }) => {
    await startMock(page, 'full');

    await expect(getCue(page)).toBeHidden();
  });

  test('keeps chosen cues through a restart', async ({ page }) => {
    await tapButton(page, 'Start full mock');
    await getCueSwitch(page).click();
    await tapButton(page, 'Start');
    await enterSection(page, 'VR');

    await restartApp(page, 400);
    await tapButton(page, 'Resume');

    await expect(getCue(page)).toHaveText(
      'Question 12 was due with 16:00 left',
    );
  });
});

test('a sprint’s cues never move the question, on the smallest screen at the largest text', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, 'free&largeText');
  await startMock(page, 'sprint');
  await expect(getCue(page)).toHaveText('Finish question 4 with 4:00 left');
  const panes = page.getByTestId('question-panes');
  const expectedBox = await panes.boundingBox();

  for (const text of ['was due', 'Sweep now']) {
    await skipSeconds(page, 170);
    await expect(getCue(page)).toContainText(text);
    expect(await panes.boundingBox()).toEqual(expectedBox);
  }
});

test.describe('a section paper', () => {
  test('is locked for a free user', async ({ page }) => {
    await openApp(page, 'free');
    await openSectionPapers(page);

    await tapButton(page, /^Verbal Reasoning.*Locked/);

    await expect(getHeading(page, 'Premium')).toBeVisible();
  });

  test('resumes after a restart, and counts only its displayed questions as seen', async ({
    page,
  }) => {
    await openApp(page, 'premium');
    await startVerbalPaper(page);
    await enterSection(page, 'VR');
    await tapButton(page, 'Next');

    await restartApp(page, 60);
    await tapButton(page, 'Resume');
    await expect(getPosition(page)).toHaveText('VR · 2 of 44');
    await leavePlayer(page);
    await openSectionPapers(page);

    await expect(getButton(page, /^Verbal Reasoning/)).toContainText(
      /Paper 1: 42 of 44 new\s*Paper 2: 44 of 44 new\s*Next/,
    );
  });

  test('in every section rates the skills, but gives no readiness band', async ({
    page,
  }) => {
    await openApp(page, 'premium');
    await seedScriptedSessions(
      page,
      ['VR', 'DM', 'QR', 'SJ'].map(id => [createPaperRequest(id), 'triaging']),
    );

    await expect(getText(page, 'Not enough data')).toBeVisible();
    await tapButton(page, 'Progress');
    await expect(getSkillBar(page, 'Decision Making')).toContainText('Skill');
    await openSession(page, 'SJ section paper 1');
    await expect(getText(page, 'Your next action')).toBeVisible();
  });
});

test('the plan, the pacer, the instructions, the player and the report show the same checkpoints', async ({
  page,
}) => {
  await openApp(page, 'premium');
  for (const openScreen of [openTestDayPlan, openPacerSetup]) {
    await openScreen(page);
    expect(await readCheckpoints(page)).toEqual(VR_CHECKPOINTS);
    await restartApp(page);
  }
  await startVerbalPaper(page);
  expect(await readCheckpoints(page)).toEqual(VR_CHECKPOINTS);

  await enterSection(page, 'VR');
  await expect(getCue(page)).toHaveText(VR_CHECKPOINTS[0]);
  await playQuestions(page, 'section-1-vr', Array(12).fill({ seconds: 35 }));
  await expect(getCue(page)).toContainText('1 min behind');
  await endSection(page);

  const results = page.getByTestId('checkpoint-result');
  await expect(results).toContainText(VR_CHECKPOINTS);
  await expect(results.first()).toContainText('Missed · 1 min behind');
});

test.describe('the test-day plan', () => {
  test('gives a free user the checkpoints for their extra time, and nothing personal', async ({
    page,
  }) => {
    await openApp(page, 'free');
    await tapButton(page, 'Settings');
    await page.getByRole('radio', { name: '+25%' }).click();
    await tapButton(page, 'Back');

    await openTestDayPlan(page);

    expect(await readCheckpoints(page)).toContain(
      'Finish question 24 with 14:00 left',
    );
    await expect(page.getByTestId(/^(habit|attack-orders)$/)).toHaveCount(0);
  });

  test('names the habit that cost most', async ({ page }) => {
    await openApp(page, 'premium');
    await seedScriptedSessions(page, [
      [{ type: 'mock', kind: 'full' }, 'slow'],
    ]);

    await openTestDayPlan(page);

    await expect(page.getByTestId('habit')).toContainText(
      /Slipping behind .* in 1 recent paper/,
    );
  });
});
