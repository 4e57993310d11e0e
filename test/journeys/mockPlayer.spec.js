import { maxBy } from 'es-toolkit';
import {
  getModal,
  getRadio,
  getText,
  openApp,
  tapButton,
  tapModalButton,
} from './support/app';
import { countPaperMarks, findQuestion, getQuestions } from './support/bank';
import { expect, test } from './support/fixtures';
import { getScrollOffset, scrollDown } from './support/gestures';
import {
  completeSection,
  createCorrectSteps,
  enterSection,
  getHeadlineScore,
  getQuestionButtons,
  getSectionReview,
  goToQuestion,
  playQuestions,
  skipToSection,
  startMock,
} from './support/mock';
import { getChoice, getPosition, getStem } from './support/player';

const VR_QUESTIONS = getQuestions('sprint-1-vr');

test.beforeEach(({ page }) => openApp(page, 'premium'));

test('the intro lists the sections in order, with their counts and minutes', async ({
  page,
}) => {
  await tapButton(page, 'Start sprint mock');

  await expect(page.getByRole('main')).toContainText(
    `47 questions · 30 min
     Verbal Reasoning 12 questions 6 min
     Decision Making 9 questions · calculator 10 min
     Quantitative Reasoning 9 questions · calculator 7 min
     Situational Judgement 17 questions 7 min`,
    { useInnerText: true },
  );
});

test('the keyed answers to all 184 questions of a full mock earn full marks', async ({
  page,
}) => {
  test.slow();
  const sections = [
    { id: 'VR', questionCount: 44, time: '22:00' },
    { id: 'DM', questionCount: 35, time: '37:00' },
    { id: 'QR', questionCount: 36, time: '26:00' },
    { id: 'SJ', questionCount: 69, time: '26:00' },
  ];
  await startMock(page, 'full');

  for (const { id, questionCount, time } of sections) {
    await enterSection(page, id);
    await expect(getPosition(page)).toHaveText(`${id} · 1 of ${questionCount}`);
    await expect(page.getByRole('timer')).toHaveText(time);
    await completeSection(page, `full-1-${id.toLowerCase()}`);
  }

  await expect(
    getHeadlineScore(page, 'full-1', countPaperMarks('full-1')),
  ).toBeVisible();
  await expect(getText(page, '69 of 69').first()).toBeVisible();
});

test('the navigator marks answered, flagged, incomplete and unseen questions', async ({
  page,
}) => {
  await startMock(page, 'sprint');
  await playQuestions(page, 'sprint-1-vr', [
    { result: 'correct' },
    { result: 'blank', isFlagged: true },
  ]);

  await tapButton(page, 'Navigator');

  await expect(page.getByRole('dialog', { name: 'Navigator' }))
    .toMatchAriaSnapshot(`
    - button "Question 1, Answered"
    - button "Question 2, Incomplete, Flagged"
    - button "Question 3, Incomplete, Current"
    - button "Question 4, Unseen"
  `);
});

test('Previous returns to a question with its answer selected', async ({
  page,
}) => {
  await startMock(page, 'sprint');
  await playQuestions(page, 'sprint-1-vr', createCorrectSteps(1));

  await tapButton(page, 'Previous');

  await expect(getChoice(page, VR_QUESTIONS[0], 'correct')).toBeChecked();
});

test('the Incomplete filter lists a partly answered question', async ({
  page,
}) => {
  const question = findQuestion('sprint-1-dm', ({ kind }) => kind === 'yesno');
  await startMock(page, 'sprint');
  await skipToSection(page, 'DM');
  await playQuestions(
    page,
    'sprint-1-dm',
    createCorrectSteps(question.number - 1),
  );
  await getChoice(page, question, 'correct').click();

  await tapButton(page, 'End section');
  await getRadio(page, 'Incomplete').click();

  await expect(getQuestionButtons(page)).toHaveText([
    new RegExp(`^Question ${question.number}`),
  ]);
});

test('the Unseen filter lists the questions not yet displayed', async ({
  page,
}) => {
  await startMock(page, 'sprint');
  await playQuestions(page, 'sprint-1-vr', Array(9).fill({ result: 'blank' }));

  await tapButton(page, 'End section');
  await getRadio(page, 'Unseen').click();

  await expect(getQuestionButtons(page)).toHaveText([
    /^Question 11/,
    /^Question 12/,
  ]);
});

test('ending a section asks first, with the blank and flagged counts', async ({
  page,
}) => {
  await startMock(page, 'sprint');
  await playQuestions(page, 'sprint-1-vr', [
    { result: 'correct' },
    { result: 'wrong', isFlagged: true },
  ]);

  await tapButton(page, 'End section');
  await tapButton(getSectionReview(page), 'End section');

  await expect(getModal(page)).toContainText(
    'You have 10 blank questions and 1 flagged.',
  );
  await tapModalButton(page, 'Keep working');
  await expect(getPosition(page)).toHaveText('VR · 3 of 12');
});

test('a shared passage keeps its scroll offset on the next question', async ({
  page,
}) => {
  await startMock(page, 'sprint');
  const passage = page.getByTestId('stimulus-pane');
  await scrollDown(passage, 150);

  await tapButton(page, 'Next');

  await expect(getStem(page, VR_QUESTIONS[1])).toBeInViewport();
  expect(await getScrollOffset(passage)).toBe(150);
});

test('a new passage opens at its top', async ({ page }) => {
  await startMock(page, 'sprint');
  // A passage has four questions.
  await goToQuestion(page, 4);
  const passage = page.getByTestId('stimulus-pane');
  expect(await scrollDown(passage, 150)).toBe(150);

  await tapButton(page, 'Next');

  await expect.poll(() => getScrollOffset(passage)).toBe(0);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('Next brings the new stem into view after a long question was scrolled', async ({
    page,
  }) => {
    const question = maxBy(
      VR_QUESTIONS.slice(0, -1),
      ({ options }) => options.join('').length,
    );
    const pane = page.getByTestId('question-pane');
    await startMock(page, 'sprint');
    await goToQuestion(page, question.number);
    expect(await scrollDown(pane, 500)).toBeGreaterThan(0);

    await tapButton(page, 'Next');

    await expect(getStem(page, VR_QUESTIONS[question.number])).toBeInViewport();
    await expect.poll(() => getScrollOffset(pane)).toBe(0);
  });
});
