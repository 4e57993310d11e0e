import { minBy } from 'es-toolkit';
import {
  getButton,
  getHeading,
  getImage,
  getRadio,
  getText,
  openApp,
  reinstallApp,
  skipOnboarding,
  tapButton,
} from './support/app';
import { getQuestions } from './support/bank';
import {
  advanceTimers,
  backgroundApp,
  pauseTimers,
  skipSeconds,
} from './support/clock';
import { startTaster, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import {
  completeSection,
  createCorrectSteps,
  enterSection,
  finishMock,
  getHeadlineScore,
  getQuestionButtons,
  goToQuestion,
  playQuestions,
  skipToSection,
  startMock,
} from './support/mock';
import { answerQuestion, getPosition, getStem } from './support/player';
import { deleteSession, getHistoryRows, getSkillBar } from './support/progress';
import { setBillingOutcome } from './support/services';

test.use({ reducedMotion: 'no-preference' });

test.describe('acceptance', { tag: '@acceptance' }, () => {
  test('onboarding leads to an empty Home with no readiness band', async ({
    page,
  }) => {
    await openApp(page, 'new');

    await tapButton(page, 'Next');
    await tapButton(page, 'Next');
    await tapButton(page, 'Next');
    await tapButton(page, 'Start practising');

    await expect(
      getText(page, 'No practice yet. Try a taster or your free sprint.'),
    ).toBeVisible();
    await expect(getText(page, 'Not enough data')).toBeVisible();
  });

  test('a second sprint opens the Paywall for a free user', async ({
    page,
  }) => {
    await openApp(page, 'free');
    await startMock(page, 'sprint');
    await finishMock(page);
    await tapButton(page, 'Home');

    await tapButton(page, 'Start sprint mock, locked');

    await expect(getHeading(page, 'Premium')).toBeVisible();
  });

  test('a section timeout opens the review, then DM, and 3 unseen questions count under time', async ({
    page,
  }) => {
    await openApp(page, 'premium');
    await startMock(page, 'sprint');
    await playQuestions(page, 'sprint-1-vr', Array(8).fill({ seconds: 30 }));
    await answerQuestion(page, getQuestions('sprint-1-vr')[8], { seconds: 30 });
    await skipSeconds(page, 85);
    await expect(page.getByRole('timer')).toHaveText('0:05');

    await pauseTimers(page);
    await advanceTimers(page, 5);
    await expect(getHeading(page, 'Section review')).toBeVisible();
    await advanceTimers(page, 5);
    await page.clock.resume();
    await expect(getPosition(page)).toHaveText('DM · 1 of 9');

    await completeSection(page, 'sprint-1-dm');
    await completeSection(page, 'sprint-1-qr');
    await completeSection(page, 'sprint-1-sj');
    await expect(getButton(page, /^Time: 3 marks/)).toBeVisible();
  });

  test('90 s in the background with 60 s left closes QR and begins SJ', async ({
    page,
  }) => {
    await openApp(page, 'free');
    await startMock(page, 'sprint');
    await skipToSection(page, 'QR');
    await skipSeconds(page, 6 * 60);
    await expect(page.getByRole('timer')).toHaveText('1:00');

    await backgroundApp(page, 90);

    await expect(getPosition(page)).toHaveText('SJ · 1 of 17');
    await expect(page.getByRole('timer')).toHaveText('7:00');
    await expect(page.getByRole('alert')).toContainText(
      'Quantitative Reasoning ran out of time while you were away',
    );
  });

  test('the calculator is absent in VR and present in DM', async ({ page }) => {
    await openApp(page, 'free');
    await startMock(page, 'sprint');
    await expect(getButton(page, 'Calculator')).toBeHidden();

    await skipToSection(page, 'DM');
    await tapButton(page, 'Calculator');

    await expect(getButton(page, 'Square root')).toBeVisible();
  });

  test('the Flagged filter lists exactly the 2 flagged questions, and opens them', async ({
    page,
  }) => {
    await openApp(page, 'free');
    await startMock(page, 'sprint');
    await skipToSection(page, 'DM');
    for (const number of [2, 5]) {
      await goToQuestion(page, number);
      await tapButton(page, 'Flag');
    }

    for (const number of [2, 5]) {
      await tapButton(page, 'End section');
      await getRadio(page, 'Flagged').click();
      await expect(getQuestionButtons(page)).toHaveText([
        /^Question 2/,
        /^Question 5/,
      ]);
      await tapButton(page, new RegExp(`^Question ${number} `));
      await expect(
        getStem(page, getQuestions('sprint-1-dm')[number - 1]),
      ).toBeVisible();
    }
  });

  test('a wrong answer after 20 s of a target of about 60 s counts under rushing', async ({
    page,
  }) => {
    const question = minBy(
      getQuestions('sprint-1-dm').filter(({ kind }) => kind === 'single'),
      ({ targetSeconds }) => Math.abs(targetSeconds - 60),
    );
    await openApp(page, 'premium');
    await startMock(page, 'sprint');
    await skipToSection(page, 'DM');
    await goToQuestion(page, question.number);

    await answerQuestion(page, question, {
      result: 'wrong',
      seconds: 20,
    });
    await finishMock(page);

    await expect(getButton(page, /^Rushing: 1 mark/)).toBeVisible();
    await expect(getText(page, 'Accuracy: 0 marks')).toBeVisible();
  });

  test('neither the report nor Home shows a predicted score', async ({
    page,
  }) => {
    // Scaled scores are 300 to 900 for a section, four digits in total, and bands 1 to 4 in SJ.
    const scaledScorePattern =
      /\b([3-9]\d\d|\d,?\d{3}|band [1-4])\b|predict|scaled|percentile/i;
    await openApp(page, 'veteran');
    await startMock(page, 'sprint');
    await finishMock(page);
    expect(await page.getByRole('main').ariaSnapshot()).not.toMatch(
      scaledScorePattern,
    );

    await tapButton(page, 'Home');

    await expect(getHeading(page, 'Latest report')).toBeVisible();
    expect(await page.getByRole('main').ariaSnapshot()).not.toMatch(
      scaledScorePattern,
    );
  });

  test('a free report shows the score and pacing curve, and locks the rest', async ({
    page,
  }) => {
    await openApp(page, 'free');
    await startMock(page, 'sprint');
    await playQuestions(page, 'sprint-1-vr', createCorrectSteps(2));

    await finishMock(page);

    await expect(getHeadlineScore(page, 'sprint-1', 2)).toBeVisible();
    await expect(getImage(page, /^Pacing curve/)).toBeVisible();
    for (const title of [
      'Stamina: your fatigue line',
      'Guess discipline',
      'Your next action',
    ]) {
      // The lines of a locked panel are its title, its description and its badge.
      await expect(page.getByRole('main')).toContainText(
        new RegExp(`${title}\n.+\nLocked`),
        { useInnerText: true },
      );
    }
    await expect(getButton(page, 'Unlock the full report')).toBeVisible();
  });

  test('tapping Monthly offline shows the offline banner and unlocks nothing', async ({
    page,
  }) => {
    await openApp(page, 'free');
    await tapButton(page, 'Start full mock, locked');
    await expect(getRadio(page, /^Monthly/)).toContainText('£9.99');
    await setBillingOutcome(page, 'offline');

    await getRadio(page, /^Monthly/).click();

    await expect(page.getByRole('alert')).toContainText('offline');
    await tapButton(page, 'Back');
    await expect(getButton(page, 'Start full mock, locked')).toBeVisible();
  });

  test('restoring lifetime after a reinstall unlocks full mocks', async ({
    page,
  }) => {
    await openApp(page, 'premium');
    // Otherwise the entitlement check at launch would restore the purchase first.
    await setBillingOutcome(page, 'offline', ['getEntitlement']);
    await reinstallApp(page);
    await skipOnboarding(page);
    await tapButton(page, 'Start full mock, locked');

    await tapButton(page, 'Restore purchases');

    await tapButton(page, 'Continue');
    await tapButton(page, 'Start');
    await enterSection(page, 'VR');
    await expect(getPosition(page)).toHaveText('VR · 1 of 44');
  });

  test('deleting a session removes it from the history and recomputes the skills', async ({
    page,
  }) => {
    await openApp(page, 'free');
    await startMock(page, 'sprint');
    await finishMock(page);
    await tapButton(page, 'Home');
    await startTaster(page, 'VR');
    await submitAnswers(page, 12);
    await tapButton(page, 'Home');
    await tapButton(page, 'Progress');
    await expect(getHistoryRows(page)).toHaveCount(2);
    // The blank sprint gives 0.7 × 50 = 35, then the taster 0.7 × 35 + 0.3 × (0.4 × 100 + 0.6 × 35) = 42.8.
    await expect(getSkillBar(page, 'Pace')).toContainText('Skill 42');

    await deleteSession(page, 'Verbal Reasoning taster');

    await expect(getHistoryRows(page)).toHaveText([/^Sprint mock 1/]);
    await expect(getSkillBar(page, 'Pace')).toContainText('Skill 35');
    await expect(getSkillBar(page, 'Verbal Reasoning')).toContainText(
      'Unrated · 12 of 20',
    );
  });
});
