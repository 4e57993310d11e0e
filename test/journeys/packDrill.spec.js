import { getHeading, getText, openApp, tapButton } from './support/app';
import { getQuestions, getThemedPacks, sumTargetSeconds } from './support/bank';
import { backgroundApp, HOUR_SECONDS, skipSeconds } from './support/clock';
import {
  enterDrill,
  openTaster,
  readBudgetSeconds,
  startPack,
  startTaster,
  submitAnswers,
} from './support/drill';
import { expect, test } from './support/fixtures';
import {
  getChoice,
  getStem,
  leavePlayer,
  readClockSeconds,
} from './support/player';
import { getHapticCounts } from './support/services';

const TASTER_QUESTIONS = getQuestions('vr-taster');
const BUDGET_SECONDS = sumTargetSeconds(TASTER_QUESTIONS);

test.beforeEach(({ page }) => openApp(page, 'premium'));

test.describe('a taster’s budget', () => {
  test('is stated first, with what happens to late answers', async ({
    page,
  }) => {
    await openTaster(page, 'VR');

    expect(await readBudgetSeconds(page)).toBe(BUDGET_SECONDS);
    await expect(
      getText(page, 'count as blank for your skills'),
    ).toBeInViewport({ ratio: 1 });
  });

  test('counts down beside each question’s target time', async ({ page }) => {
    await startTaster(page, 'VR');

    await skipSeconds(page, 7);

    await expect(page.getByTestId('target-time')).toHaveText(
      `7 s of ${TASTER_QUESTIONS[0].targetSeconds} s target`,
    );
    expect(await readClockSeconds(page)).toBe(BUDGET_SECONDS - 7);
  });

  test('says that answers are late once it has run out', async ({ page }) => {
    await startTaster(page, 'VR');

    await skipSeconds(page, BUDGET_SECONDS + 12);

    await expect(page.getByRole('timer')).toHaveText('0:12 over budget');
    await expect(getText(page, 'Late: blank for skills')).toBeVisible();
  });

  test('is charged for time away, up to the question’s target', async ({
    page,
  }) => {
    await startTaster(page, 'VR');

    await backgroundApp(page, HOUR_SECONDS);

    await expect
      .poll(() => readClockSeconds(page))
      .toBe(BUDGET_SECONDS - TASTER_QUESTIONS[0].targetSeconds);
  });
});

test.describe('a pack drill', () => {
  test('serves 10 questions, unseen first', async ({ page }) => {
    const [pack] = getThemedPacks('VR');
    await startPack(page, pack);
    const seenQuestions = await submitAnswers(page, 10);
    await tapButton(page, 'Home');

    await startPack(page, pack);
    const nextQuestions = await submitAnswers(page, 10);

    expect(new Set([...seenQuestions, ...nextQuestions]).size).toBe(20);
  });

  test('brings flagged and skipped questions back once, with any guess kept', async ({
    page,
  }) => {
    const guess = getChoice(page, TASTER_QUESTIONS[0], 'wrong');
    await startTaster(page, 'VR');
    await guess.click();
    await tapButton(page, 'Flag');
    await tapButton(page, 'Skip');
    await submitAnswers(page, TASTER_QUESTIONS.length - 2);

    await expect(getText(page, 'Parked: 2 left')).toBeVisible();
    await expect(guess).toBeChecked();
    await tapButton(page, 'Answer');
    await expect(getStem(page, TASTER_QUESTIONS[1])).toBeVisible();
    await tapButton(page, 'Skip');

    await expect(getHeading(page, 'Drill summary')).toBeVisible();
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

  test('has an intro that counts the questions seen in a paused drill', async ({
    page,
  }) => {
    const { length } = TASTER_QUESTIONS;
    await startTaster(page, 'VR');
    await submitAnswers(page, 2);
    await leavePlayer(page);

    await openTaster(page, 'VR');

    await expect(page.getByTestId('budget')).toContainText(
      `${length} questions · ${length - 3} new`,
    );
  });

  test('labels repeats as not counted, before and during the drill', async ({
    page,
  }) => {
    await startTaster(page, 'VR');
    await submitAnswers(page, TASTER_QUESTIONS.length);
    await tapButton(page, 'Home');

    await openTaster(page, 'VR');
    await expect(
      getText(page, 'do not count towards your skills'),
    ).toBeVisible();
    await enterDrill(page);

    await expect(getText(page, 'Repeat: not counted')).toBeVisible();
  });
});
