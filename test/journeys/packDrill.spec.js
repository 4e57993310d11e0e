import { getImage, getText, openApp, tapButton } from './support/app';
import { getQuestions, getThemedPacks } from './support/bank';
import { skipSeconds } from './support/clock';
import { startPack, startTaster, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import { getStem } from './support/player';
import { getSkillBar } from './support/progress';
import { getHapticCounts } from './support/services';

const TASTER_QUESTIONS = getQuestions('vr-taster');

test.beforeEach(({ page }) => openApp(page, 'premium'));

test.describe('a pack drill', () => {
  test('shows each question’s target time, and no shared clock', async ({
    page,
  }) => {
    await startTaster(page, 'VR');

    await skipSeconds(page, 7);

    await expect(page.getByTestId('target-time')).toHaveText(
      `7 s of ${TASTER_QUESTIONS[0].targetSeconds} s target`,
    );
    await expect(page.getByRole('timer')).toBeHidden();
  });

  test('serves 10 questions, unseen first', async ({ page }) => {
    const [pack] = getThemedPacks('VR');
    await startPack(page, pack);
    const seenQuestions = await submitAnswers(page, 10);
    await tapButton(page, 'Home');

    await startPack(page, pack);
    const nextQuestions = await submitAnswers(page, 10);

    expect(new Set([...seenQuestions, ...nextQuestions]).size).toBe(20);
  });

  test('brings flagged and skipped questions back once, at the end', async ({
    page,
  }) => {
    await startTaster(page, 'VR');
    await tapButton(page, 'Flag');
    await tapButton(page, 'Skip');
    await submitAnswers(page, 10);

    await expect(getStem(page, TASTER_QUESTIONS[0])).toBeVisible();
    await expect(getText(page, 'Parked: 2 left')).toBeVisible();
    await submitAnswers(page, 1);
    await expect(getStem(page, TASTER_QUESTIONS[1])).toBeVisible();
    await tapButton(page, 'Skip');

    await expect(getImage(page, '11 of 12 marks')).toBeVisible();
  });

  test('plays a haptic for each of Answer, Flag and Skip', async ({ page }) => {
    await startTaster(page, 'VR');

    await submitAnswers(page, 1);
    await tapButton(page, 'Flag');
    await tapButton(page, 'Skip');

    expect(await getHapticCounts(page)).toEqual({
      tapCount: 3,
      warningCount: 0,
    });
  });

  test('marks repeats, but does not count them for skills', async ({
    page,
  }) => {
    await startTaster(page, 'VR');
    await submitAnswers(page, 12);
    await tapButton(page, 'Home');

    await startTaster(page, 'VR');
    await submitAnswers(page, 12);

    await expect(getImage(page, '12 of 12 marks')).toBeVisible();
    await expect(getText(page, 'Repeat questions: 12 of 12.')).toBeVisible();
    await tapButton(page, 'Home');
    await expect(getSkillBar(page, 'Verbal Reasoning')).toContainText(
      'Unrated · 12 of 20',
    );
  });
});
