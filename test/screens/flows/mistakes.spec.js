import { getButton, getRadio, tapButton } from '../../journeys/support/app';
import { findQuestion, getChoiceNames } from '../../journeys/support/bank';
import {
  backgroundApp,
  DAY_SECONDS,
  skipSeconds,
} from '../../journeys/support/clock';
import { answerRedo } from '../../journeys/support/mistakes';
import {
  finishMock,
  goToQuestion,
  playQuestions,
  skipToSection,
  startMock,
} from '../../journeys/support/mock';
import { defineFlow } from '../defineFlow';

defineFlow('mistakes', 'premium', async (page, inspectState) => {
  const statements = findQuestion(
    'sprint-1-dm',
    ({ kind }) => kind === 'yesno',
  );
  await startMock(page, 'sprint');
  await playQuestions(page, 'sprint-1-vr', [
    {},
    { result: 'wrong', seconds: 1, isFlagged: true },
    {},
  ]);
  await skipToSection(page, 'DM');
  await goToQuestion(page, statements.number);
  await skipSeconds(page, statements.targetSeconds);
  for (const name of getChoiceNames(statements).slice(2)) {
    await getRadio(page, name).click();
  }
  await finishMock(page);

  await tapButton(page, 'Review questions');
  await inspectState('review', 'Planned guess', 2);
  await tapButton(page, /^Map/);
  await inspectState('map', 'Question map');
  await tapButton(page, `DM question ${statements.number}, Incomplete`);
  await inspectState('statements', 'You left the first and second blank');
  await tapButton(page, 'Back');
  await tapButton(page, 'Home');

  await backgroundApp(page, DAY_SECONDS);
  await tapButton(page, /^Mistakes/);
  await getButton(page, /, \d questions?$/)
    .first()
    .click();
  await inspectState('list', /^Due today/);
  await tapButton(page, /^Redo \d/);
  await inspectState('redo', 'Redo 1 of');
  await answerRedo(page, 'wrong');
  await inspectState('redo-result', 'Explanation');
  while (await getButton(page, 'Finish').isHidden()) {
    await tapButton(page, 'Next question');
    await answerRedo(page, 'correct');
    await page.getByTestId('explanation').waitFor();
  }
  await tapButton(page, 'Finish');
  await inspectState('redo-summary', 'right this time');
});
