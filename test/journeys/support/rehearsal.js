import { getRadio, tapButton } from './app';
import { openPractice } from './drill';

// Each function that opens or starts something begins on Home.

async function openFromPractice(page, name) {
  await openPractice(page, 'VR');
  await tapButton(page, name);
}

export const openSectionPapers = page =>
  openFromPractice(page, /^Section papers/);
export const openTestDayPlan = page =>
  openFromPractice(page, /^My test-day plan/);
export const openPacerSetup = page => openFromPractice(page, /^Pacer/);

/** Ends at the first moment of VR. `kind` is "Section" or "Whole test". */
export async function startPacer(page, kind = 'Section') {
  await openPacerSetup(page);
  await getRadio(page, kind).click();
  await tapButton(page, 'Start pacer');
  await tapButton(page, 'Start section now');
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name });
}

/** Reads the first strip of checkpoints on screen. */
export async function readCheckpoints(page) {
  const strip = page
    .getByTestId('checkpoints')
    .filter({ visible: true })
    .first();
  await strip.waitFor();
  return strip
    .getByRole('img')
    .evaluateAll(cells => cells.map(cell => cell.ariaLabel));
}
