import { tapButton, tapModalButton } from '../../journeys/support/app';
import { getQuestions } from '../../journeys/support/bank';
import { HOUR_SECONDS, skipSeconds } from '../../journeys/support/clock';
import {
  enterDrill,
  openBehaviourDrill,
  openTaster,
  readTargetSeconds,
  submitAnswers,
} from '../../journeys/support/drill';
import { readClockSeconds } from '../../journeys/support/player';
import { defineFlow } from '../defineFlow';

defineFlow('drills', 'premium', async (page, inspectState) => {
  async function inspectIntro(stateName) {
    await inspectState(stateName, /^\d+\smin/, 2);
    await enterDrill(page);
  }

  async function expireDrill() {
    await skipSeconds(page, HOUR_SECONDS);
    await tapButton(page, 'Home');
  }

  await openTaster(page, 'VR');
  await inspectIntro('taster-intro');
  await page.getByRole('radio').first().click();
  await tapButton(page, 'Flag');
  await tapButton(page, 'Leave');
  await inspectState('leave', 'comes out of its budget');
  await tapModalButton(page, 'Stay');
  await submitAnswers(page, getQuestions('vr-taster').length - 1, {
    seconds: 40,
  });
  await inspectState('late', 'over budget');
  await tapButton(page, 'Answer');
  await tapButton(page, 'Home');

  await openBehaviourDrill(page, 'Triage drill', 'QR');
  await inspectIntro('triage-intro');
  await skipSeconds(page, 0.75 * (await readTargetSeconds(page)));
  await inspectState('triage', 'Solve, or guess and flag?');
  await expireDrill();

  await openBehaviourDrill(page, 'Guess drill', 'VR');
  await inspectIntro('guess-intro');
  await skipSeconds(page, await readTargetSeconds(page));
  await inspectState('guess', 'Time to commit');
  await skipSeconds(page, (await readClockSeconds(page)) - 15);
  await tapButton(page, 'Guess and flag');
  await inspectState('guess-now', 'still blank');
  await expireDrill();

  await openBehaviourDrill(page, 'Pace drill', 'QR');
  await inspectIntro('pace-intro');
  await submitAnswers(page, 1);
  await tapButton(page, 'Calculator');
  await inspectState('pace', / ahead$/);
});
