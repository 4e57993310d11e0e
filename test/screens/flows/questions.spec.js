import { tapButton } from '../../journeys/support/app';
import { findQuestion, hasBlock } from '../../journeys/support/bank';
import {
  goToQuestion,
  skipToSection,
  startMock,
} from '../../journeys/support/mock';
import { defineFlow } from '../defineFlow';

// A full paper holds every form of question.
defineFlow('questions', 'premium', async (page, inspectState) => {
  async function inspectQuestion(stateName, sectionId, predicate) {
    const { number } = findQuestion(
      `full-1-${sectionId.toLowerCase()}`,
      predicate,
    );
    await skipToSection(page, sectionId);
    await goToQuestion(page, number);
    await inspectState(stateName, `${sectionId} · ${number} of`);
  }

  await startMock(page, 'full');
  await inspectQuestion(
    'true-false',
    'VR',
    ({ type }) => type === 'true-false',
  );
  await inspectQuestion('statements', 'DM', ({ type }) => type === 'syllogism');
  await inspectQuestion('chart', 'QR', question =>
    hasBlock(question, 'bar', 'line', 'pie'),
  );
  await inspectQuestion('table', 'QR', question => hasBlock(question, 'table'));
  await tapButton(page, 'Calculator');
  await inspectState('calculator', 'MRC');
  await inspectQuestion('rating', 'SJ', ({ kind }) => kind === 'rating');
  await inspectQuestion('most-least', 'SJ', ({ kind }) => kind === 'multi');
});
