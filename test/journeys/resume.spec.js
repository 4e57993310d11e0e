import {
  getButton,
  getText,
  openApp,
  restartApp,
  tapButton,
  tapModalButton,
} from './support/app';
import { getQuestions } from './support/bank';
import { HOUR_SECONDS, skipSeconds } from './support/clock';
import { openPractice, startTaster, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import { goToQuestion, skipToSection, startMock } from './support/mock';
import {
  answerQuestion,
  getChoice,
  getPosition,
  leavePlayer,
} from './support/player';
import { getHistoryRows, getSkillBar } from './support/progress';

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
    await expect(getText(page, /^9 s of \d+ s target$/)).toBeVisible();
  });
});

test.describe('starting a drill while a mock is in progress', () => {
  test.beforeEach(async ({ page }) => {
    await startMock(page, 'sprint');
    await tapButton(page, 'Next');
    await leavePlayer(page);
    await openPractice(page, 'QR');
    await tapButton(page, /^Quantitative Reasoning taster/);
  });

  test('"Resume it" returns to the mock', async ({ page }) => {
    await tapModalButton(page, 'Resume it');

    await expect(getPosition(page)).toHaveText('VR · 2 of 12');
  });

  test('"Abandon it" starts the drill, and the mock counts for no skill', async ({
    page,
  }) => {
    await tapModalButton(page, 'Abandon it');

    await expect(getPosition(page)).toHaveText('QR · 1 of 12');
    await leavePlayer(page);
    await tapButton(page, 'Progress');
    await expect(getHistoryRows(page)).toHaveText([
      /^Sprint mock 1.*Abandoned/,
    ]);
    await expect(getSkillBar(page, 'Verbal Reasoning')).toContainText(
      'Unrated · 0 of 20',
    );
  });
});

test('Home says that a session was abandoned after 24 hours', async ({
  page,
}) => {
  await startMock(page, 'sprint');
  await leavePlayer(page);

  await skipSeconds(page, 25 * HOUR_SECONDS);

  await expect(getText(page, 'was unfinished after 24 hours')).toBeVisible();
});

test('Home says that the last section ran out of time', async ({ page }) => {
  await startMock(page, 'sprint');
  await skipToSection(page, 'SJ');
  await leavePlayer(page);

  await skipSeconds(page, HOUR_SECONDS);

  await expect(getText(page, '“Sprint mock 1” ran out of time')).toBeVisible();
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
