import { getButton, restartApp, tapButton } from '../../journeys/support/app';
import { backgroundApp, skipSeconds } from '../../journeys/support/clock';
import { enterSection } from '../../journeys/support/mock';
import { openSession } from '../../journeys/support/progress';
import { openTestDayPlan } from '../../journeys/support/rehearsal';
import { seedScriptedSessions } from '../../journeys/support/seedHistory';
import { defineFlow } from '../defineFlow';

defineFlow('rehearsal', 'premium', async (page, inspectState) => {
  await getButton(page, 'Progress').waitFor();
  await seedScriptedSessions(page, [
    [{ type: 'mock', kind: 'section', sectionId: 'VR' }, 'slow'],
    [{ type: 'mock', kind: 'section', sectionId: 'DM' }, 'mixed'],
  ]);
  await tapButton(page, 'Progress');
  await openSession(page, 'DM section paper');
  await inspectState('report', 'Your next action', 2);
  await restartApp(page);
  await openTestDayPlan(page);
  await inspectState('plan', 'Your order of attack', 2);
  await tapButton(page, 'Rehearse a section');
  await inspectState('papers', 'Paper 1');
  await tapButton(page, /^Quantitative Reasoning/);
  await inspectState('intro', 'Checkpoint cues', 2);
  await restartApp(page);
  await tapButton(page, 'Start full mock');
  await page.getByRole('switch').click();
  await tapButton(page, 'Start');
  await inspectState('instructions', 'How this section works', 2);
  await enterSection(page, 'VR');
  await skipSeconds(page, 400);
  await inspectState('cue', 'was due');
  await backgroundApp(page, 1000);
  await inspectState('next-instructions', 'while you were away');
});
