import { expect } from '@playwright/test';
import { getButton, getHeading, tapButton, tapModalButton } from './app';

/** `name` is the skill's label on the Progress screen, such as "Pace". */
export function getSkillBar(page, name) {
  return getButton(page, new RegExp(`^${name} (Skill|Unrated)`));
}

/** Matches the mounted rows only, because the list is virtualised. */
export function getHistoryRows(page) {
  return page.getByTestId('history-row');
}

/** Opens a result from Progress. Its row must be the first, or follow the one opened last, in order to be mounted. */
export async function openSession(page, title) {
  const row = getButton(getHistoryRows(page), new RegExp(`^${title}`));
  if ((await row.count()) === 0) {
    await getHeading(page, 'History').scrollIntoViewIfNeeded();
  }
  await row.click();
}

/** Starts and ends on Progress. `title` is the start of the row's title. */
export async function deleteSession(page, title) {
  await tapButton(page, 'Edit');
  await tapButton(page, new RegExp(`^Delete ${title}`));
  await tapModalButton(page, 'Delete');
}

/** Starts and ends on Home. */
export async function resetProgress(page, confirmationText = 'RESET') {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Reset all progress');
  await page
    .getByRole('textbox', { name: 'Type RESET to confirm' })
    .fill(confirmationText);
  await tapModalButton(page, 'Reset');
  await expect(getHeading(page, 'Readiness')).toBeVisible();
}
