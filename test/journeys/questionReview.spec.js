import {
  getButton,
  getRadio,
  getText,
  openApp,
  restartApp,
  tapButton,
} from './support/app';
import { getChoiceNames, getQuestions } from './support/bank';
import { skipSeconds } from './support/clock';
import { expect, test } from './support/fixtures';
import {
  createCorrectSteps,
  finishMock,
  goToQuestion,
  playQuestions,
  skipToSection,
  startMock,
} from './support/mock';
import { getStem } from './support/player';
import { withdrawQuestion } from './support/storage';

const VR_QUESTIONS = getQuestions('sprint-1-vr');

test.beforeEach(async ({ page }) => {
  await openApp(page, 'premium');
  await startMock(page, 'sprint');
});

test('a cause of lost marks opens only the questions behind it', async ({
  page,
}) => {
  await playQuestions(page, 'sprint-1-vr', [
    { result: 'wrong' },
    { result: 'wrong', seconds: 4 },
    { result: 'correct', seconds: 4 },
    { result: 'wrong', seconds: 4 },
  ]);
  await finishMock(page);

  await tapButton(page, /^Rushing: 2 marks/);

  await expect(getStem(page, VR_QUESTIONS[1])).toBeVisible();
  await tapButton(page, 'Next');
  await expect(getStem(page, VR_QUESTIONS[3])).toBeVisible();
  await expect(getButton(page, 'Next')).toBeDisabled();
});

test('a time sink opens its question', async ({ page }) => {
  await skipToSection(page, 'QR');
  await goToQuestion(page, 3);
  await skipSeconds(page, 200);
  await finishMock(page);

  await tapButton(page, /^QR question 3 /);

  await expect(getStem(page, getQuestions('sprint-1-qr')[2])).toBeVisible();
});

test('Question review shows both answers, the explanation, the time and the triage action', async ({
  page,
}) => {
  const [question] = VR_QUESTIONS;
  const [wrongName] = getChoiceNames(question, 'wrong');
  const [correctName] = getChoiceNames(question, 'correct');
  await playQuestions(page, 'sprint-1-vr', [
    { result: 'wrong', seconds: 40, isFlagged: true },
  ]);
  await finishMock(page);

  await tapButton(page, 'Review questions');

  await expect(getRadio(page, `${wrongName}. Your answer`)).toBeChecked();
  await expect(getRadio(page, `${correctName}. Correct answer`)).toBeVisible();
  await expect(getText(page, question.explanation)).toBeVisible();
  await expect(
    getText(
      page,
      /^40\ss against a target of .+ Your first move was to flag it\.$/,
    ),
  ).toBeVisible();
});

test('the deciding words of each VR question stand beside its explanation', async ({
  page,
}) => {
  await expect(page.getByTestId('highlight')).toHaveCount(0);
  await finishMock(page);

  await tapButton(page, 'Review questions');

  for (const { quotes } of VR_QUESTIONS.slice(0, 2)) {
    await expect(
      page
        .getByTestId('explanation')
        .getByTestId('highlight')
        .filter({ hasText: quotes[0] }),
    ).toBeVisible();
    await tapButton(page, 'Next');
  }
});

test('the review opens on the first lost mark, and its map reaches the last question in two taps', async ({
  page,
}) => {
  const lastQuestion = getQuestions('sprint-1-sj').at(-1);
  await playQuestions(page, 'sprint-1-vr', createCorrectSteps(2));
  await finishMock(page);

  await tapButton(page, 'Review questions');
  await expect(getStem(page, VR_QUESTIONS[2])).toBeVisible();
  await tapButton(page, /^Map/);
  await tapButton(page, `SJ question ${lastQuestion.number}, Blank`);

  await expect(getStem(page, lastQuestion)).toBeVisible();
});

test('a filter of the map also applies to Next', async ({ page }) => {
  await playQuestions(page, 'sprint-1-vr', [
    { isFlagged: true },
    { result: 'wrong' },
    { result: 'wrong', isFlagged: true },
  ]);
  await finishMock(page);
  await tapButton(page, 'Review questions');
  await tapButton(page, /^Map/);

  await getRadio(page, 'Flagged (2)').click();
  await expect(page.getByTestId('map-summary')).toHaveText(
    'You lost 1 mark on 1 of these 2 questions.',
  );
  await tapButton(page, 'Review 2 questions');
  await tapButton(page, 'Next');

  await expect(getStem(page, VR_QUESTIONS[2])).toBeVisible();
});

test('Back closes the map, and keeps the question', async ({ page }) => {
  await finishMock(page);
  await tapButton(page, 'Review questions');
  await tapButton(page, 'Next');
  await tapButton(page, /^Map/);

  await tapButton(page, 'Back');

  await expect(getStem(page, VR_QUESTIONS[1])).toBeVisible();
});

test('a question that an update removed opens with the marks that it had', async ({
  page,
}) => {
  await playQuestions(page, 'sprint-1-vr', createCorrectSteps(1));
  await finishMock(page);
  await withdrawQuestion(page, VR_QUESTIONS[0].id);
  await restartApp(page);
  await tapButton(page, /^Sprint mock 1/);
  await tapButton(page, 'Review questions');

  await tapButton(page, 'Previous');

  await expect(page.getByTestId('question-result')).toContainText(
    /Right · 1 of 1 mark.*An update removed this question/,
  );
});
