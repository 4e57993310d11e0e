import { getRadio, restartApp, tapButton } from '../../journeys/support/app';
import { DAY_SECONDS, skipSeconds } from '../../journeys/support/clock';
import {
  getField,
  openPacerSetup,
  startPacer,
} from '../../journeys/support/rehearsal';
import { defineFlow } from '../defineFlow';

defineFlow('pacer', 'premium', async (page, inspectState) => {
  const fillField = (name, text) => getField(page, name).first().fill(text);

  await openPacerSetup(page);
  await inspectState('setup', 'What are you sitting?', 2);
  await getRadio(page, 'Your own').click();
  await tapButton(page, 'Start pacer');
  await inspectState('custom', 'Enter the minutes');
  await getRadio(page, 'Section').click();
  await tapButton(page, 'Start pacer');
  await inspectState('lead-in', 'Get ready');
  await skipSeconds(page, 475);
  await fillField('Your question', '9');
  await tapButton(page, 'Save');
  await inspectState('running', 'questions behind', 2);
  await skipSeconds(page, 760);
  await inspectState('sweep', 'Sweep now');
  await tapButton(page, 'Back');
  await inspectState('leave', 'Leave the pacer?');
  await restartApp(page, DAY_SECONDS);
  await tapButton(page, 'Add your marks');
  await fillField('Raw marks', '680');
  await tapButton(page, 'Save');
  await inspectState('marks', 'scaled score');
  await fillField('Raw marks', '26');
  await tapButton(page, 'Save');

  await restartApp(page);
  await startPacer(page, 'Whole test');
  await skipSeconds(page, DAY_SECONDS);
  await fillField('Raw marks', '30');
  await fillField('left blank', '2');
  await fillField('with 16:00 left', '14');
  await fillField('with 11:00 left', '22');
  await fillField('with 6:00 left', '35');
  await tapButton(page, 'Save');
  await inspectState('result', 'From paper to paper', 3);
});
