import {
  getButton,
  getHeading,
  getImage,
  getModal,
  getText,
  openApp,
  tapButton,
  tapModalButton,
} from './support/app';
import {
  backgroundApp,
  DAY_SECONDS,
  HOUR_SECONDS,
  START_TIME,
} from './support/clock';
import { openTaster, startTaster, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';
import { leavePlayer } from './support/player';
import { getHistoryRows } from './support/progress';
import { seedHistory, seedScriptedSessions } from './support/seedHistory';
import { readVersion1Records, replaceRecords } from './support/storage';

/** One session a day for 50 days, newest first. */
const SESSIONS = Array.from({ length: 50 }, (_, index) => {
  const startMs = Date.parse(START_TIME) - (index + 1) * DAY_SECONDS * 1000;
  const dateText = new Date(startMs).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'short',
    timeZone: 'Europe/London',
  });
  return { startMs, dateText };
});
const SWIPED_INDEX = 3;
const LONG_SWIPE_DISTANCE = 150;
const SHORT_SWIPE_DISTANCE = 40;
const CLOSED_ROW_X = 16;

function getRow(page, index) {
  return getHistoryRows(page).filter({
    hasText: new RegExp(` ${SESSIONS[index].dateText},`),
  });
}

/** The row must be mounted. Centring it mounts its neighbours. */
function scrollToRow(page, index) {
  return getRow(page, index).evaluate(row =>
    row.scrollIntoView({ block: 'center' }),
  );
}

async function expectRowClosed(page, index) {
  await expect
    .poll(() => getRow(page, index).boundingBox())
    .toMatchObject({ x: CLOSED_ROW_X });
}

test('scrolling reads older sessions, back to the first', async ({ page }) => {
  const drill = [{ type: 'drill', mode: 'pace', sectionId: 'QR' }, 'mixed'];
  const sprint = [{ type: 'mock', kind: 'sprint' }, 'mixed'];
  await openApp(page, 'premium');
  await seedScriptedSessions(page, [drill, ...Array(60).fill(sprint)]);
  await tapButton(page, 'Progress');

  await page.getByTestId('history-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(getText(page, 'Pace drill')).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 20_000 });
});

test.describe('a history of 50 sessions', () => {
  // In one worker, the history is generated once.
  test.describe.configure({ mode: 'default' });

  test.beforeEach(async ({ page }) => {
    await openApp(page, 'free');
    await seedHistory(page, SESSIONS.map(({ startMs }) => startMs).reverse());
    await tapButton(page, 'Progress');
    for (let index = 0; index <= SWIPED_INDEX; index++) {
      await scrollToRow(page, index);
    }
  });

  test('a swipe deletes only its own row of 50, and leaves no recycled row open', async ({
    page,
  }) => {
    await swipeLeft(getRow(page, SWIPED_INDEX), LONG_SWIPE_DISTANCE);
    await tapModalButton(page, 'Delete');

    await expect(getRow(page, SWIPED_INDEX)).toHaveCount(0);
    const remainingIndexes = [...SESSIONS.keys()].filter(
      index => index !== SWIPED_INDEX,
    );
    for (const index of remainingIndexes) {
      await scrollToRow(page, index);
      await expectRowClosed(page, index);
    }
  });

  test('cancelling after a swipe keeps the row, and closes it', async ({
    page,
  }) => {
    await swipeLeft(getRow(page, SWIPED_INDEX), LONG_SWIPE_DISTANCE);

    await tapModalButton(page, 'Cancel');

    await expectRowClosed(page, SWIPED_INDEX);
  });

  test('a short swipe neither deletes nor opens the session', async ({
    page,
  }) => {
    await swipeLeft(getRow(page, SWIPED_INDEX), SHORT_SWIPE_DISTANCE);

    await expectRowClosed(page, SWIPED_INDEX);
    await expect(getModal(page)).toBeHidden();
    await expect(getHeading(page, 'Progress')).toBeVisible();
  });

  test('rows have a delete button only between Edit and Done', async ({
    page,
  }) => {
    const deleteButton = getButton(getRow(page, 0), /^Delete/);
    await expect(deleteButton).toBeHidden();

    await tapButton(page, 'Edit');
    await expect(deleteButton).toBeVisible();

    await tapButton(page, 'Done');
    await expect(deleteButton).toBeHidden();
  });
});

test.describe('a taster left on its third question, with two right answers', () => {
  async function expectMarksAndReview(page, statusLabel) {
    await tapButton(page, 'Progress');
    await tapButton(
      getHistoryRows(page),
      new RegExp(`${statusLabel} .* 2 of 3$`),
    );
    await expect(getImage(page, '2 of 3 marks')).toBeVisible();
    await tapButton(page, 'Review questions');
    await expect(getText(page, 'Explanation')).toBeVisible();
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page, 'free');
    await startTaster(page, 'QR');
    await submitAnswers(page, 2);
    await leavePlayer(page);
  });

  test('opens its marks and review once it is abandoned', async ({ page }) => {
    await backgroundApp(page, 25 * HOUR_SECONDS);

    await expectMarksAndReview(page, 'Abandoned');
  });

  test('opens its marks and review once it is ended early', async ({
    page,
  }) => {
    await openTaster(page, 'VR');
    await tapButton(page, 'Start');
    await tapModalButton(page, 'End it now');
    await leavePlayer(page);

    await expectMarksAndReview(page, 'Ended early');
  });
});

test('a history that version 1 stored opens, down to a question’s review', async ({
  page,
}) => {
  await openApp(page, 'premium');
  await replaceRecords(page, readVersion1Records());
  await page.reload();

  await tapButton(page, 'Progress');
  await expect(getHistoryRows(page)).toHaveCount(2);
  await tapButton(getHistoryRows(page), /^Sprint mock 1/);
  await tapButton(page, 'Review questions');

  await expect(getText(page, 'Explanation')).toBeVisible();
});
