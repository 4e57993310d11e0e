import { tapButton } from '../../journeys/support/app';
import {
  finishMock,
  goToQuestion,
  skipToSection,
  startMock,
} from '../../journeys/support/mock';
import { defineFlow } from '../defineFlow';

defineFlow('questions', 'free', async (page, inspect) => {
  await startMock(page, 'sprint');
  await goToQuestion(page, 5);
  await inspect('true-false', 'VR · 5 of');
  await skipToSection(page, 'DM');
  await inspect('statements', 'DM · 1 of');
  await skipToSection(page, 'QR');
  await inspect('table', 'QR · 1 of');
  await tapButton(page, 'Calculator');
  await inspect('calculator', 'MRC');
  await goToQuestion(page, 5);
  await inspect('chart', 'QR · 5 of');
  await skipToSection(page, 'SJ');
  await inspect('rating', 'SJ · 1 of');
  await goToQuestion(page, 17);
  await inspect('most-least', 'SJ · 17 of');
  await finishMock(page);
  await inspect('locked-report', 'Unlock the full report', 4);
});
