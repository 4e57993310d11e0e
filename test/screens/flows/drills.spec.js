import { tapButton } from '../../journeys/support/app';
import { skipSeconds } from '../../journeys/support/clock';
import {
  openPractice,
  startBehaviourDrill,
} from '../../journeys/support/drill';
import { defineFlow } from '../defineFlow';

defineFlow('drills', 'premium', async (page, inspect) => {
  await openPractice(page, 'QR');
  await tapButton(page, /^Pace drill/);
  await inspect('intro', 'How it works', 2);
  await tapButton(page, 'Start');
  await tapButton(page, 'Calculator');
  await skipSeconds(page, 140);
  await inspect('pace', 'behind');
  for (let skipCount = 0; skipCount < 20; skipCount++) {
    await tapButton(page, 'Skip');
  }
  await inspect('summary', 'Skill changes', 3);
  await tapButton(page, 'Home');
  await startBehaviourDrill(page, 'Guess drill', 'VR');
  await skipSeconds(page, 90);
  await inspect('guess', 'Time to commit');
});
