import { getButton, getRadio, tapButton } from '../../journeys/support/app';
import { openSession } from '../../journeys/support/progress';
import { seedScriptedSessions } from '../../journeys/support/seedHistory';
import { defineFlow } from '../defineFlow';

const SPRINT = { type: 'mock', kind: 'sprint' };

defineFlow('results', 'premium', async (page, inspectState) => {
  async function openNextSession(title) {
    await tapButton(page, 'Back');
    await openSession(page, title);
  }

  await getButton(page, 'Progress').waitFor();
  await seedScriptedSessions(page, [
    [{ type: 'drill', mode: 'pack', packId: 'vr-taster' }, 'slow'],
    [SPRINT, 'slow'],
    [{ type: 'drill', mode: 'stamina', sectionId: 'VR' }, 'slow'],
    [{ type: 'drill', mode: 'pace', sectionId: 'DM' }, 'mixed'],
    [SPRINT, 'stopping'],
    [SPRINT, 'triaging'],
    [{ type: 'mock', kind: 'full' }, 'mixed'],
  ]);
  await tapButton(page, 'Progress');
  await openSession(page, 'Full mock 1');
  await getRadio(page.getByTestId('time-bars'), /^SJ/).click();
  await getRadio(page, /^All/).click();
  await page.getByTestId('score').scrollIntoViewIfNeeded();
  await inspectState('full-mock', 'Your next action', 10);
  await openNextSession('Sprint mock 3');
  await inspectState('triaged', 'Since your paper');
  await openNextSession('Sprint mock 2');
  await inspectState('abandoned', 'Not finished');
  await openNextSession('.*[Pp]ace drill');
  await inspectState('pace', 'For next time', 2);
  await openNextSession('.*[Ss]tamina drill');
  await inspectState('stamina', 'For next time', 3);
  await openNextSession('Sprint mock 1');
  await inspectState('slow', 'Your next action', 2);
  await openNextSession('Verbal Reasoning taster');
  await inspectState('taster', 'For next time', 2);
});
