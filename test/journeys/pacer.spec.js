import {
  getButton,
  getHeading,
  getRadio,
  getText,
  openApp,
  restartApp,
  tapButton,
  tapModalButton,
} from './support/app';
import { HOUR_SECONDS, skipSeconds } from './support/clock';
import { expect, test } from './support/fixtures';
import { startMock } from './support/mock';
import { leavePlayer } from './support/player';
import { deleteSession, getHistoryRows, getSkillBar } from './support/progress';
import { getField, openPacerSetup, startPacer } from './support/rehearsal';
import { getHapticCounts } from './support/services';

const getFinding = page => page.getByTestId('pacer-finding');

/** Starts from Home, and ends on the result. */
async function completePaper(page, marks, questionNumber) {
  await startPacer(page);
  await skipSeconds(page, HOUR_SECONDS);
  await getField(page, 'Raw marks').fill(marks);
  await getField(page, 'with 11:00 left').fill(questionNumber);
  await tapButton(page, 'Save');
  await getFinding(page).waitFor();
}

test('paces a whole test with no taps', async ({ page }) => {
  await openApp(page, 'free');
  await startPacer(page, 'Whole test');

  await skipSeconds(page, 470);
  await expect(page.getByRole('timer')).toHaveText('14:10');
  await expect(page.getByTestId('expected-question')).toHaveText('17');
  await skipSeconds(page, 730);
  await expect(getText(page, 'Sweep now')).toBeVisible();
  expect(await getHapticCounts(page)).toMatchObject({ warningCount: 2 });
  await skipSeconds(page, 130);

  await expect(getHeading(page, 'Decision Making')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('1:20');
});

test('keeps wall time and its entry through a restart', async ({ page }) => {
  await openApp(page, 'free');
  await startPacer(page);
  await skipSeconds(page, 360);
  await getField(page, 'with 16:00 left').fill('10');
  await tapButton(page, 'Save');

  await restartApp(page, 120);
  await tapButton(page, 'Back to the pacer');

  await expect(page.getByRole('timer')).toHaveText('14:00');
  await expect(getText(page, '3 questions behind')).toBeVisible();
});

test('keeps a typed question when the next checkpoint replaces its field', async ({
  page,
}) => {
  await openApp(page, 'free');
  await startPacer(page);
  await skipSeconds(page, 360);
  await getField(page, 'with 16:00 left').fill('12');
  await skipSeconds(page, 300);
  await getField(page, 'with 11:00 left').waitFor();

  await restartApp(page, HOUR_SECONDS);
  await tapButton(page, 'Add your marks');

  await expect(getField(page, 'with 16:00 left')).toHaveValue('12');
});

test('refuses an impossible entry beside its field, and keeps the others', async ({
  page,
}) => {
  await openApp(page, 'free');
  await startPacer(page);
  await skipSeconds(page, HOUR_SECONDS);
  await getField(page, 'Raw marks').fill(' 40 / 44');
  await getField(page, 'left blank').fill('9');

  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(
    'With 40 marks, at most 4 questions can be blank.',
  );
  await expect(getField(page, 'left blank')).toBeFocused();
  await getField(page, 'left blank').fill('2');
  await tapButton(page, 'Save');

  await expect(getFinding(page)).toContainText('40 of 44 marks');
});

test('keeps the focused field in view when the keyboard takes half of the screen', async ({
  page,
}) => {
  await openApp(page, 'free');
  await startPacer(page);
  await skipSeconds(page, HOUR_SECONDS);
  const field = getField(page, 'with 6:00 left');
  await field.fill('99');

  await page.setViewportSize({ width: 320, height: 300 });
  await expect(field).toBeInViewport({ ratio: 1 });
  await tapButton(page, 'Save');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('asks before typed marks are lost', async ({ page }) => {
  await openApp(page, 'free');
  await completePaper(page, '30', '22');
  await tapButton(page, 'Edit entries');
  await getField(page, 'Raw marks').fill('31');

  await tapButton(page, 'Back');
  await tapModalButton(page, 'Stay');
  await tapButton(page, 'Save');

  await expect(getFinding(page)).toContainText('31 of 44 marks');
});

test('runs a paper of the user’s own length, with extra time', async ({
  page,
}) => {
  await openApp(page, 'free');
  await openPacerSetup(page);
  await getRadio(page, 'Your own').click();
  await getRadio(page, '+25%').click();
  await getField(page, 'Questions').fill('20');

  await tapButton(page, 'Start pacer');
  await expect(page.getByRole('alert')).toContainText('Enter the minutes');
  await getField(page, 'Minutes').fill('10');
  await tapButton(page, 'Start pacer');
  await skipSeconds(page, 5);

  await expect(page.getByRole('timer')).toHaveText('12:30');
});

test('can be stopped and discarded', async ({ page }) => {
  await openApp(page, 'free');
  await startPacer(page);

  await tapButton(page, 'Back');
  await tapModalButton(page, 'Stop it');
  await tapButton(page, 'Discard');
  await tapModalButton(page, 'Discard it');
  await restartApp(page);
  await openPacerSetup(page);

  await expect(getButton(page, 'Start pacer')).toBeVisible();
});

test('warns that a mock’s clock keeps running', async ({ page }) => {
  await openApp(page, 'free');
  await startMock(page, 'sprint');
  await leavePlayer(page);

  await openPacerSetup(page);

  await expect(page.getByRole('alert')).toContainText(
    'its clock keeps running',
  );
});

test('shows a free user no curve and no trend', async ({ page }) => {
  await openApp(page, 'free');

  await completePaper(page, '30', '21');

  await expect(getButton(page, 'Unlock with Premium')).toBeVisible();
  await expect(page.getByTestId(/^pacer-(curve|trend)$/)).toHaveCount(0);
});

test('gives Premium a curve and a trend', async ({ page }) => {
  await openApp(page, 'premium');
  await completePaper(page, '28', '19');
  await restartApp(page);

  await completePaper(page, '31', '21');

  await expect(page.getByTestId('pacer-curve')).toContainText(
    '1 min 40 s behind',
  );
  await expect(page.getByTestId('pacer-trend')).toContainText(
    'At worst you were 4 questions behind, against 6 before.',
  );
});

test('lists a paper as self-reported, outside the skills, until it is deleted', async ({
  page,
}) => {
  await openApp(page, 'free');
  await completePaper(page, '30', '21');
  await restartApp(page);
  await tapButton(page, 'Progress');
  await expect(getSkillBar(page, 'Verbal Reasoning')).toContainText('0 of 20');
  await expect(getHistoryRows(page)).toContainText([
    /Pacer: VR\s*Self-reported.*30 of 44/,
  ]);

  await deleteSession(page, 'Pacer: VR');

  await expect(getHistoryRows(page)).toHaveCount(0);
});
