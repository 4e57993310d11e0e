import { tapButton } from './app';
import { openPractice } from './drill';

/** Starts on Home. */
export async function openMethodCard(page, sectionId, title) {
  await openPractice(page, sectionId);
  await tapButton(page, /^Method cards/);
  await tapButton(page, new RegExp(`^${title}`));
}

export async function revealSteps(page, stepCount) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    await tapButton(page, /^(First|Next) step$/);
  }
}
