import { tapButton } from '../../journeys/support/app';
import { enterDrill, submitAnswers } from '../../journeys/support/drill';
import { getSkillBar } from '../../journeys/support/progress';
import { defineFlow } from '../defineFlow';

defineFlow('types', 'weak-type', async (page, inspectState) => {
  await tapButton(page, 'Progress');
  await getSkillBar(page, 'Decision Making').click();
  await inspectState('section', 'Skill trend', 4);
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapButton(page, 'Start sprint mock');
  await inspectState('sprint-intro', 'Your order of attack in DM', 2);
  await tapButton(page, 'Back');
  await tapButton(page, /^Full mock 3/);
  await page.getByTestId('order-adherence').scrollIntoViewIfNeeded();
  await inspectState('report', 'Your order of attack');
  await tapButton(page, 'Work on logic puzzles');
  await inspectState('type', 'Your figures', 2);
  await tapButton(page, 'Drill this type');
  await enterDrill(page);
  await submitAnswers(page, 10);
  await inspectState('summary', 'Your figures for logic puzzles');
  await tapButton(page, 'See all DM types');
  await inspectState('changed', 'After your last drill');
});

defineFlow('types-empty', 'premium', async (page, inspectState) => {
  await tapButton(page, 'Progress');
  await getSkillBar(page, 'Situational Judgement').click();
  await inspectState('section', 'Skill trend', 2);
  await tapButton(page, /^Appropriateness/);
  await inspectState('type', 'have counted yet');
});

defineFlow('types-locked', 'free', async (page, inspectState) => {
  await tapButton(page, 'Progress');
  await getSkillBar(page, 'Quantitative Reasoning').click();
  await inspectState('section', 'Find what to fix');
});
