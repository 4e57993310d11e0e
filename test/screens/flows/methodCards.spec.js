import { getRadio, tapButton } from '../../journeys/support/app';
import {
  openMethodCard,
  revealSteps,
} from '../../journeys/support/methodCards';
import { defineFlow } from '../defineFlow';

defineFlow('methods', 'free', async (page, inspectState) => {
  await openMethodCard(page, 'VR', 'Inference');
  await inspectState('card', 'The fast route', 2);
  await tapButton(page, 'Worked example');
  await revealSteps(page, 2);
  await inspectState('example', 'Step 2 of');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await getRadio(page, 'General').click();
  await inspectState('list', 'Exam technique');
  await tapButton(page, /^The calculator/);
  await tapButton(page, 'Worked example');
  await revealSteps(page, 4);
  await inspectState('keystrokes', 'Step 4 of');
});
