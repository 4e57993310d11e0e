import {
  restartApp,
  tapButton,
  tapModalButton,
} from '../../journeys/support/app';
import { getQuestions } from '../../journeys/support/bank';
import { backgroundApp, DAY_SECONDS } from '../../journeys/support/clock';
import { startTaster, submitAnswers } from '../../journeys/support/drill';
import { startMock } from '../../journeys/support/mock';
import { leavePlayer } from '../../journeys/support/player';
import { setAccountPlan } from '../../journeys/support/services';
import { withdrawQuestion } from '../../journeys/support/storage';
import { defineFlow } from '../defineFlow';

defineFlow('notices', 'free', async (page, inspectState) => {
  async function inspectCard(testId, expectedText) {
    await page.getByTestId(testId).evaluate(card => card.scrollIntoView());
    await inspectState(testId, expectedText);
  }

  await startMock(page, 'sprint');
  await backgroundApp(page, DAY_SECONDS + 1);
  await inspectCard('end-notice', 'after 24 hours');
  await setAccountPlan(page, 'lifetime');
  await backgroundApp(page, 1);
  await inspectCard('set-aside-sprint', 'free sprint is unfinished');

  await startTaster(page, 'VR');
  await leavePlayer(page);
  await withdrawQuestion(page, getQuestions('vr-taster')[1].id);
  await restartApp(page);
  await inspectCard('resume', 'Paused');
  await tapButton(page, 'Continue free sprint');
  await inspectState('conflict', 'in progress');
  await tapModalButton(page, 'Resume it');
  await submitAnswers(page, 1);
  await inspectState('withdrawn', 'has been withdrawn');

  await restartApp(page);
  await page.evaluate(() =>
    window.pacemarkDev.appStorage.setItem('seenQuestions', '{'),
  );
  await restartApp(page);
  await inspectState('damaged', 'was damaged');
});
