import {
  getButton,
  getHeading,
  getModal,
  getText,
  openApp,
  restartApp,
  tapButton,
  tapModalButton,
} from './support/app';
import { getQuestions } from './support/bank';
import { backgroundApp, DAY_SECONDS } from './support/clock';
import { openTaster, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import {
  finishMock,
  getHeadlineScore,
  playQuestions,
  skipToSection,
  startMock,
} from './support/mock';
import { getPosition, leavePlayer } from './support/player';
import {
  deleteSession,
  getHistoryRows,
  getSkillBar,
  resetProgress,
} from './support/progress';
import { setAccountPlan } from './support/services';

async function setSprintAside(page) {
  await leavePlayer(page);
  await openTaster(page, 'QR');
  await tapButton(page, 'Start');
  await expect(getModal(page)).toContainText(
    'you can still finish it for its report, but it will not count towards your skills or readiness',
  );
  await tapModalButton(page, 'Set it aside');
  await submitAnswers(page, getQuestions('qr-taster').length, { seconds: 5 });
  await tapButton(page, 'Home');
}

test.beforeEach(async ({ page }) => {
  await openApp(page, 'free');
  await startMock(page, 'sprint');
  await playQuestions(page, 'sprint-1-vr', [{ seconds: 30 }, { seconds: 30 }]);
});

test('the sprint button resumes a free sprint in progress', async ({
  page,
}) => {
  await leavePlayer(page);

  await tapButton(page, 'Continue free sprint');

  await expect(getPosition(page)).toHaveText('VR · 3 of 12');
  await expect(page.getByRole('timer')).toHaveText('5:00');
});

test('a set-aside free sprint resumes in its first unclosed section', async ({
  page,
}) => {
  await skipToSection(page, 'DM');
  await tapButton(page, 'Next');
  await setSprintAside(page);

  await tapButton(page, 'Continue free sprint');

  await expect(getPosition(page)).toHaveText('DM · 2 of 9');
});

test('a set-aside free sprint can be finished after buying Premium', async ({
  page,
}) => {
  await setSprintAside(page);
  await setAccountPlan(page, 'lifetime');
  await backgroundApp(page, 1);
  await expect(getButton(page, 'Start sprint mock')).toBeVisible();

  await tapButton(page, 'Continue free sprint');
  await expect(getPosition(page)).toHaveText('VR · 3 of 12');
  await finishMock(page);

  await expect(getHeadlineScore(page, 'sprint-1', 2)).toBeVisible();
  await tapButton(page, 'Home');
  await expect(getButton(page, 'Continue free sprint')).toBeHidden();
});

test('the notice of a set-aside free sprint continues it', async ({ page }) => {
  await backgroundApp(page, DAY_SECONDS);

  await tapButton(page.getByTestId('end-notice'), 'Finish it');

  await expect(getPosition(page)).toHaveText('DM · 1 of 9');
});

test.describe('after 24 hours', () => {
  test.beforeEach(async ({ page }) => {
    await backgroundApp(page, DAY_SECONDS);
    await expect(getHeading(page, 'Readiness')).toBeVisible();
    await restartApp(page);
  });

  test('the free sprint resumes after its expired section, with its answers', async ({
    page,
  }) => {
    await expect(getButton(page, 'Resume')).toBeHidden();

    await tapButton(page, 'Continue free sprint');

    await expect(getPosition(page)).toHaveText('DM · 1 of 9');
    await expect(page.getByRole('timer')).toHaveText('10:00');
    await finishMock(page);
    await expect(getHeadlineScore(page, 'sprint-1', 2)).toBeVisible();
  });

  test('the resumed free sprint counts for no skill', async ({ page }) => {
    await tapButton(page, 'Continue free sprint');
    await finishMock(page);

    await tapButton(page, 'Home');
    await tapButton(page, 'Progress');
    await expect(getHistoryRows(page)).toHaveText([/^Sprint mock 1/]);
    await expect(getSkillBar(page, 'Pace')).toContainText('Unrated · 0 of 20');
  });
});

test('deleting the free sprint does not give it back', async ({ page }) => {
  await finishMock(page);
  await tapButton(page, 'Home');
  await tapButton(page, 'Progress');

  await deleteSession(page, 'Sprint mock 1');
  await expect(getText(page, 'No sessions yet.')).toBeVisible();
  await restartApp(page);

  await expect(getButton(page, 'Start sprint mock, locked')).toBeVisible();
});

test('resetting all progress does not give the free sprint back', async ({
  page,
}) => {
  await leavePlayer(page);

  await resetProgress(page);

  await expect(getButton(page, 'Start sprint mock, locked')).toBeVisible();
  await expect(getButton(page, 'Resume')).toBeHidden();
});
