import { tapButton } from '../../journeys/support/app';
import { backgroundApp, DAY_SECONDS } from '../../journeys/support/clock';
import { toggleWeekday } from '../../journeys/support/plan';
import { defineFlow } from '../defineFlow';

// The veteran's test is 24 days after the first Monday.
defineFlow('plan', 'veteran', async (page, inspectState) => {
  await tapButton(page, 'Practice');
  await inspectState('practice', 'Behaviour drills', 3);
  await tapButton(page, 'Back');
  await tapButton(page, 'Plan');
  await inspectState('week', 'Last week', 8);
  await tapButton(page, 'Adjust plan');
  await toggleWeekday(page, 'Rest days', 'Monday');
  await inspectState('settings', 'Minutes a day', 3);
  await tapButton(page, 'Done');
  await tapButton(page, 'Back');
  await page.getByTestId('today').evaluate(card => card.scrollIntoView());
  await inspectState('rest-day', 'Rest day');
  await backgroundApp(page, 20 * DAY_SECONDS);
  await inspectState('mock-day', 'Last measured', 2);
  await backgroundApp(page, 3 * DAY_SECONDS);
  await inspectState('last-day', 'A light last day');
});
