import {
  getButton,
  getText,
  openApp,
  restartApp,
  tapButton,
} from './support/app';
import { getQuestions } from './support/bank';
import { HOUR_SECONDS, skipSeconds } from './support/clock';
import { startTaster, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import { goToQuestion, skipToSection, startMock } from './support/mock';
import {
  answerQuestion,
  getChoice,
  getPosition,
  leavePlayer,
} from './support/player';
import { withdrawQuestion } from './support/storage';

test.beforeEach(({ page }) => openApp(page, 'premium'));

test.describe('after a restart', () => {
  test('a mock resumes on the same question, with its answer, flag and deadline', async ({
    page,
  }) => {
    const question = getQuestions('sprint-1-dm')[2];
    await startMock(page, 'sprint');
    await skipToSection(page, 'DM');
    await goToQuestion(page, 3);
    await answerQuestion(page, question, { seconds: 40 });
    await tapButton(page, 'Flag');

    await restartApp(page);
    await skipSeconds(page, 60);
    await tapButton(page, 'Resume');

    await expect(getPosition(page)).toHaveText('DM · 3 of 9');
    await expect(getChoice(page, question, 'correct')).toBeChecked();
    await expect(getButton(page, 'Unflag')).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText('8:20');
  });

  test('a mock whose section expired resumes in the next one, with its full time', async ({
    page,
  }) => {
    await startMock(page, 'sprint');

    await restartApp(page);
    await skipSeconds(page, HOUR_SECONDS);
    await tapButton(page, 'Resume');

    await expect(getPosition(page)).toHaveText('DM · 1 of 9');
    await expect(page.getByRole('timer')).toHaveText('10:00');
    await expect(page.getByRole('alert')).toContainText(
      'Verbal Reasoning ran out of time while you were away',
    );
  });

  test('a drill resumes on the same question, with its answer and time', async ({
    page,
  }) => {
    const question = getQuestions('vr-taster')[2];
    await startTaster(page, 'VR');
    await submitAnswers(page, 2);
    await answerQuestion(page, question, { seconds: 9 });

    await restartApp(page);
    await skipSeconds(page, HOUR_SECONDS);
    await tapButton(page, 'Resume');

    await expect(getPosition(page)).toHaveText('VR · 3 of 12');
    await expect(getChoice(page, question, 'correct')).toBeChecked();
    await expect(getText(page, /^9\ss of \d+\ss target$/)).toBeVisible();
  });
});

test.describe('after an update removes a question', () => {
  async function resumeWithout(page, question) {
    await leavePlayer(page);
    await withdrawQuestion(page, question.id);
    await restartApp(page);
    await tapButton(page, 'Resume');
  }

  test('a mock shows a placeholder, which is not outstanding', async ({
    page,
  }) => {
    await startMock(page, 'sprint');
    await resumeWithout(page, getQuestions('sprint-1-vr')[1]);

    await tapButton(page, 'Next');

    await expect(getText(page, 'It costs you no marks')).toBeVisible();
    await tapButton(page, 'Navigator');
    await expect(
      getButton(page, 'Question 2, Withdrawn, Current'),
    ).toBeVisible();
  });

  test('a drill continues past the placeholder', async ({ page }) => {
    await startTaster(page, 'VR');
    await resumeWithout(page, getQuestions('vr-taster')[1]);
    await submitAnswers(page, 1);
    await expect(
      getText(page, 'This question has been withdrawn'),
    ).toBeVisible();

    await tapButton(page, 'Continue');

    await expect(getPosition(page)).toContainText('VR · 3 of');
  });
});

test('with a mock in progress, the intro names the paper that would start', async ({
  page,
}) => {
  await startMock(page, 'full');
  await leavePlayer(page);

  await tapButton(page, 'Start full mock');

  await expect(
    page.getByRole('heading', { name: 'Full mock 2' }),
  ).toBeVisible();
});
