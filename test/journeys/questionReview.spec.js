import {
  getButton,
  getRadio,
  getText,
  openApp,
  tapButton,
} from './support/app';
import { getChoiceNames, getQuestions } from './support/bank';
import { skipSeconds } from './support/clock';
import { expect, test } from './support/fixtures';
import {
  finishMock,
  goToQuestion,
  playQuestions,
  skipToSection,
  startMock,
} from './support/mock';
import { getStem } from './support/player';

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
      /^40 s against a target of .+ Your first move was to flag it\.$/,
    ),
  ).toBeVisible();
});

test('Question review highlights the deciding words of each VR question', async ({
  page,
}) => {
  const getHighlights = async () =>
    new Set(await page.getByTestId('highlight').allTextContents());
  expect(await getHighlights()).toEqual(new Set());
  await finishMock(page);

  await tapButton(page, 'Review questions');

  await expect.poll(getHighlights).toEqual(new Set(VR_QUESTIONS[0].quotes));
  await tapButton(page, 'Next');
  await expect.poll(getHighlights).toEqual(new Set(VR_QUESTIONS[1].quotes));
});
