import {
  getButton,
  getImage,
  getRadio,
  getText,
  openApp,
  tapButton,
} from './support/app';
import { getQuestions } from './support/bank';
import { enterDrill, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import {
  finishMock,
  getHeadlineScore,
  playQuestions,
  startMock,
} from './support/mock';
import { getStem } from './support/player';
import { openSession } from './support/progress';
import { seedScriptedSessions } from './support/seedHistory';

const SPRINT = { type: 'mock', kind: 'sprint' };
const FULL_MOCK = { type: 'mock', kind: 'full' };

// In one worker, each history is generated once.
test.describe.configure({ mode: 'default' });

async function openReport(page, scenario, request, candidateName) {
  await openApp(page, scenario);
  await seedScriptedSessions(page, [[request, candidateName]]);
  await tapButton(page, 'Progress');
  await openSession(page, '(Sprint|Full) mock');
}

test('the report of a played sprint gives each answer its cause', async ({
  page,
}) => {
  const questions = getQuestions('sprint-1-vr');
  await openApp(page, 'premium');
  await startMock(page, 'sprint');
  await playQuestions(page, 'sprint-1-vr', [
    { result: 'correct' },
    { result: 'wrong', seconds: questions[1].targetSeconds + 60 },
    { result: 'wrong', seconds: 1 },
    { result: 'wrong', seconds: 1, isFlagged: true },
  ]);

  await finishMock(page);

  await expect(getHeadlineScore(page, 'sprint-1', 1)).toBeVisible();
  await expect(page.getByTestId('lost-marks').getByRole('button')).toHaveText([
    /^Time: \d+ marks, none planned/,
    /^Rushing: 2 marks, 1 planned/,
    /^Accuracy: 1 mark/,
  ]);
  await expect(page.getByTestId('guesses')).toContainText(
    'You planned 1 of the 2 guesses that you made.',
  );
  await tapButton(
    page.getByTestId('time-sinks'),
    /^VR question 2 .* earned nothing/,
  );
  await expect(getStem(page, questions[1])).toBeVisible();
});

test.describe('on a screen 320 points wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the first screenful holds the score and the finding', async ({
    page,
  }) => {
    await openReport(page, 'premium', SPRINT, 'slow');

    await expect(getImage(page, /^\S+ of \d+ marks$/)).toBeInViewport({
      ratio: 1,
    });
    await expect(
      getText(page, /^The clock ran out with|given as the clock ran down/),
    ).toBeInViewport({
      ratio: 1,
    });
  });

  test('a drill summary’s first screenful holds its first bars', async ({
    page,
  }) => {
    await openApp(page, 'premium');
    await seedScriptedSessions(page, [
      [{ type: 'drill', mode: 'type', questionType: 'puzzle' }, 'mixed'],
    ]);
    await tapButton(page, 'Progress');

    await openSession(page, '.*Logic puzzles');

    await expect(getButton(page, /^Question 2\./)).toBeInViewport({ ratio: 1 });
  });

  test('the last of SJ’s bars opens its question in three taps', async ({
    page,
  }) => {
    const { number } = getQuestions('full-1-sj').at(-1);
    await openReport(page, 'premium', FULL_MOCK, 'triaging');
    const card = page.getByTestId('time-bars');

    await getRadio(card, /^SJ/).click();
    await getRadio(card, new RegExp(` to ${number}$`)).click();
    await tapButton(
      card,
      new RegExp(`^Question ${number}\\. .* against a target`),
    );

    await expect(getText(page, `SJ question ${number}`)).toBeVisible();
  });
});

test('the pacing curve labels the gap, for one section or the whole paper', async ({
  page,
}) => {
  await openReport(page, 'free', SPRINT, 'slow');
  const curve = getImage(page, /^Pacing curve/);
  await expect(curve).toHaveAccessibleName(
    /ran out of time with .* not reached/,
  );
  await expect(curve).toContainText(/\d\s(min|s) behind/);

  await getRadio(page, /^All/).click();

  await expect(curve).toHaveAccessibleName(
    /You ran out of time in every section/,
  );
});

test('the locked panels say what they would tell, and hold no figure', async ({
  page,
}) => {
  await openReport(page, 'free', SPRINT, 'slow');

  const panels = page.getByTestId('locked-coaching');

  await expect(panels).toContainText('How many marks you lost to the clock');
  expect(await panels.ariaSnapshot()).not.toMatch(/(?<!level=)\d/);
  await expect(
    page.getByTestId(
      /^(lost-marks|time-bars|time-sinks|guesses|fatigue|next-action)$/,
    ),
  ).toHaveCount(0);
});

test('an abandoned mock opens with its marks, and says that it does not count', async ({
  page,
}) => {
  await openReport(page, 'premium', SPRINT, 'stopping');

  await expect(getImage(page, '5 of 6 marks')).toBeVisible();
  await expect(
    getText(page, 'so it does not count towards your skills'),
  ).toBeVisible();
});

test('the next action opens a drill that raises its skill', async ({
  page,
}) => {
  await openReport(page, 'premium', SPRINT, 'slow');

  await tapButton(page.getByTestId('next-action'), /^Start \w+ triage drill$/);
  await enterDrill(page);
  await submitAnswers(page, 10);

  await expect(
    getText(page, 'You made a good call on 10 of 10 questions.'),
  ).toBeVisible();
  await expect(page.getByTestId('skill-changes')).toContainText(
    /TriageSkill \d+ \(up \d+\)/,
  );
});
