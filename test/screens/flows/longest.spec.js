import { maxBy } from 'es-toolkit';
import { tapButton } from '../../journeys/support/app';
import { getQuestions } from '../../journeys/support/bank';
import {
  goToQuestion,
  SECTION_IDS,
  skipToSection,
  startMock,
} from '../../journeys/support/mock';
import { defineFlow } from '../defineFlow';

defineFlow('longest', 'premium', async (page, inspectState) => {
  await startMock(page, 'full');
  for (const sectionId of SECTION_IDS) {
    const questions = getQuestions(`full-1-${sectionId.toLowerCase()}`);
    const longest = maxBy(
      questions,
      ({ stem, options }) => [stem, ...options].join('').length,
    );
    const number = questions.indexOf(longest) + 1;
    await skipToSection(page, sectionId);
    await goToQuestion(page, number);
    await inspectState(sectionId, `${sectionId} · ${number} of`, 2);
  }
  await tapButton(page, 'Navigator');
  await inspectState('navigator', 'Unseen');
});
