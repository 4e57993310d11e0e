import {
  getButton,
  getModal,
  getRadio,
  getText,
  openApp,
  tapButton,
  tapModalButton,
} from './support/app';
import { countPaperMarks, findQuestion, getQuestions } from './support/bank';
import { expect, test } from './support/fixtures';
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
import { getChoice, getPosition } from './support/player';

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
  const sjMarks = countPaperMarks('full-1', ['SJ']);
  await expect(getText(page, `${sjMarks} of ${sjMarks}`).first()).toBeVisible();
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

test('the navigator opens with the current cell in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startMock(page, 'full');
  await goToQuestion(page, getQuestions('full-1-vr').length);

  await tapButton(page, 'Navigator');

  await expect(getButton(page, /, Current$/)).toBeInViewport({ ratio: 1 });
});
