import {
  getButton,
  getImage,
  getRadio,
  getText,
  openApp,
  tapButton,
} from './support/app';
import { skipSeconds } from './support/clock';
import { submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import {
  createCorrectSteps,
  endSection,
  finishMock,
  playQuestions,
  skipToSection,
  startMock,
} from './support/mock';
import { getSkillBar } from './support/progress';

/** Each comment gives the question's target time (T) where it matters, and the expected outcome. */
const SPRINT_SCRIPT = {
  'sprint-1-vr': [
    { result: 'correct' },
    { result: 'wrong', seconds: 78 }, // T 18: accuracy 1, 60 s over
    { result: 'wrong', seconds: 10 }, // T 37: rushing 1
    { result: 'wrong', seconds: 2 }, // T 25: rushing 1, guess
    ...createCorrectSteps(6), // then 2 unseen: time 2
  ],
  'sprint-1-dm': [
    { result: 'half', seconds: 20 }, // T 65, two marks: rushing 1
    { result: 'correct' },
    { result: 'correct', seconds: 130 }, // T 40: 90 s over
    { result: 'wrong', seconds: 3, isFlagged: true }, // T 75: rushing 1, planned guess
    { result: 'correct' },
    { result: 'wrong', seconds: 60 }, // T 85, two marks: accuracy 2
    { result: 'correct' },
    { result: 'blank' }, // two marks: time 2
    { result: 'correct' },
  ],
  // The final 10% of this 420 s section starts at 378 s, during question 5.
  'sprint-1-qr': [
    { result: 'correct', seconds: 30 },
    { result: 'wrong', seconds: 225 }, // T 25: accuracy 1, 200 s over
    { result: 'correct', seconds: 40 },
    { result: 'correct', seconds: 70 }, // T 40: 30 s over, the fourth largest
    { result: 'wrong', seconds: 25 }, // time 1, guess
    { result: 'correct', seconds: 10 }, // guess
    { result: 'wrong', seconds: 2 }, // time 1, guess; then 2 blank: time 2
  ],
  'sprint-1-sj': [
    { result: 'half', seconds: 20 }, // T 35: accuracy ½
    { result: 'half', seconds: 6 }, // T 27: rushing ½
    { result: 'wrong', seconds: 10 }, // T 12: accuracy 1
    ...createCorrectSteps(13),
    { result: 'half', seconds: 30 }, // T 37: accuracy ½
  ],
};

test.beforeEach(async ({ page }) => {
  await openApp(page, 'premium');
  await startMock(page, 'sprint');
});

test('the report of a scripted sprint matches the scoring rules', async ({
  page,
}) => {
  for (const [setId, steps] of Object.entries(SPRINT_SCRIPT)) {
    await playQuestions(page, setId, steps);
    await endSection(page);
  }

  await test.step('scores', async () => {
    await expect(getImage(page, '31½ of 50 marks')).toBeVisible();
    await expect(page.getByTestId('score')).toContainText(
      'VR 7 of 12 DM 6 of 12 QR 4 of 9 SJ 14½ of 17',
      { useInnerText: true },
    );
  });
  await test.step('lost marks', async () => {
    await expect(page.getByTestId('lost-marks').getByRole('button')).toHaveText(
      [/^Time: 8 marks/, /^Rushing: 4½ marks/, /^Accuracy: 6 marks/],
    );
  });
  await test.step('time sinks', async () => {
    await expect(
      page.getByTestId('time-overruns').getByRole('button'),
    ).toHaveText(
      [
        'QR question 2 3 min 45 s against a target of 25 s, for no marks',
        'DM question 3 2 min 10 s against a target of 40 s, for full marks',
        'VR question 2 1 min 18 s against a target of 18 s, for no marks',
      ],
      { useInnerText: true },
    );
  });
  await test.step('fatigue', async () => {
    // The first 12 questions earn a credit of 7, and the last 12 a credit of 11½.
    await expect(
      getText(page, '58% in the first quarter and 96% in the last'),
    ).toBeVisible();
  });
  await test.step('guesses', async () => {
    await expect(page.getByTestId('guesses')).toContainText(
      'Planned guesses 20% 1 of 5 guesses planned, and 5 questions left blank.',
      { useInnerText: true },
    );
  });
  await test.step('next action', async () => {
    await expect(
      getText(
        page,
        'Blanks and last-minute answers cost you 8 marks, including 4 in Quantitative Reasoning.',
      ),
    ).toBeVisible();
    await expect(getButton(page, 'Start QR triage drill')).toBeVisible();
  });
});

test('a report with no guesses says so, and counts the blanks', async ({
  page,
}) => {
  await playQuestions(page, 'sprint-1-vr', createCorrectSteps(1));

  await finishMock(page);

  await expect(
    getText(page, 'No guesses, and 46 questions left blank.'),
  ).toBeVisible();
});

test('the pacing curve narrows to one section', async ({ page }) => {
  await skipSeconds(page, 100);
  await skipToSection(page, 'DM');
  await skipSeconds(page, 20);
  await finishMock(page);
  await expect(getImage(page, /You spent 2 min of 30 min/)).toBeVisible();

  await getRadio(page, 'DM').click();

  await expect(getImage(page, /You spent 20 s of 10 min/)).toBeVisible();
});

test('the next action opens a drill that moves its skill bar', async ({
  page,
}) => {
  await finishMock(page);
  await tapButton(page, 'Home');
  await tapButton(page, 'Progress');
  // A blank sprint has no good calls: 0.7 × 50 + 0.3 × 0 = 35.
  await expect(getSkillBar(page, 'Triage')).toContainText('Skill 35');
  await tapButton(page, /^Sprint mock 1/);

  await tapButton(page, 'Start SJ triage drill');
  await tapButton(page, 'Start');
  await submitAnswers(page, 10);

  // Ten good calls: 0.7 × 35 + 0.3 × (0.5 × 100 + 0.5 × 35) = 44.75.
  await expect(page.getByTestId('skill-changes')).toContainText(
    'Triage Skill 44 (up 9)',
    { useInnerText: true },
  );
  await tapButton(page, 'Home');
  await tapButton(page, 'Progress');
  await expect(getSkillBar(page, 'Triage')).toContainText('Skill 44');
});
