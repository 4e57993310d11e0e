import { tapButton } from '../../journeys/support/app';
import { startDailyDrill, submitAnswers } from '../../journeys/support/drill';
import { finishMock, startMock } from '../../journeys/support/mock';
import { leavePlayer } from '../../journeys/support/player';
import { defineFlow } from '../defineFlow';

defineFlow('today', 'free', async (page, inspectState) => {
  async function inspectCard(stateName, expectedText, maxPageCount) {
    await page.getByTestId('today').evaluate(card => card.scrollIntoView());
    await inspectState(stateName, expectedText, maxPageCount);
  }

  await startDailyDrill(page);
  await submitAnswers(page, 10);
  await tapButton(page, 'Home');
  await inspectState('reminder-offer', 'A reminder at', 2);
  await startMock(page, 'sprint');
  await leavePlayer(page);
  await inspectCard('resume', 'In progress');
  await tapButton(page, 'Resume');
  await finishMock(page);
  await tapButton(page, 'Home');
  await inspectCard('done', 'Done for today');
  await tapButton(page, 'Plan');
  await inspectState('free-plan', 'This week', 3);
});
