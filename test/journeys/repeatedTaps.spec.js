import {
  getButton,
  getHeading,
  getModal,
  getText,
  openApp,
  tapButton,
  tapModalButton,
} from './support/app';
import { skipSeconds } from './support/clock';
import {
  openPractice,
  openTaster,
  startBehaviourDrill,
  startTaster,
} from './support/drill';
import { expect, test } from './support/fixtures';
import {
  getQuestionButtons,
  getSectionReview,
  goToQuestion,
  startMock,
} from './support/mock';
import { getPosition, leavePlayer } from './support/player';
import {
  doubleTap,
  doubleTapPoint,
  findSharedPoint,
  getBoxes,
  getCentre,
  tapQuickly,
} from './support/taps';

const getPositionAt = (page, text) =>
  getPosition(page).filter({ hasText: text });

/** Taps a button `count` times, 150 ms apart. */
async function tapInSeries(page, name, count) {
  await tapButton(page, name);
  await tapQuickly(page, () =>
    getButton(page, name).click({ clickCount: count - 1 }),
  );
}

test.use({
  reducedMotion: 'no-preference',
  viewport: { width: 320, height: 568 },
});

test.describe('in a mock', () => {
  test.beforeEach(({ page }) => openApp(page, 'premium'));

  for (const [description, panelButtonName] of Object.entries({
    'a navigator cell': 'Navigator',
    'a section review row': 'End section',
  })) {
    test(`a double tap on ${description} picks no option`, async ({ page }) => {
      await startMock(page, 'full');
      await tapButton(page, panelButtonName);
      // The lowest one in view covers the options of the question that it opens.
      const footerBox = await page.getByTestId('footer').last().boundingBox();
      const buttonBoxes = (await getBoxes(getQuestionButtons(page))).filter(
        ({ y, height }) => y + height < footerBox.y,
      );
      await getQuestionButtons(page)
        .nth(buttonBoxes.length - 1)
        .click();
      const point = findSharedPoint(
        buttonBoxes.slice(-1),
        await getBoxes(page.getByRole('radio')),
      );
      await goToQuestion(page, 1);
      await tapButton(page, panelButtonName);
      await getQuestionButtons(page)
        .nth(buttonBoxes.length - 1)
        .click({ trial: true });

      await doubleTapPoint(
        point,
        getPositionAt(page, `· ${buttonBoxes.length} of`),
      );

      await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
    });
  }

  test('two taps on Start before the mock opens start one mock', async ({
    page,
  }) => {
    await tapButton(page, 'Start sprint mock');

    await getButton(page, 'Start').evaluate(button => {
      button.click();
      button.click();
    });

    await leavePlayer(page);
    await expect(page.getByTestId('resume')).toContainText('Sprint mock 1');
  });

  test('a double tap on Start does not flag the first question', async ({
    page,
  }) => {
    await tapButton(page, 'Start sprint mock');

    await doubleTap(getButton(page, 'Start'), getPosition(page));

    await expect(getButton(page, 'Flag')).toBeVisible();
  });

  test('a double tap on "End section" leaves its dialog open', async ({
    page,
  }) => {
    await startMock(page, 'sprint');
    await tapButton(page, 'End section');

    await doubleTap(
      getButton(getSectionReview(page), 'End section'),
      getModal(page),
    );

    await tapModalButton(page, 'End now');
    await expect(getPosition(page)).toHaveText('DM · 1 of 9');
  });

  test('a double tap on "End now" closes one section', async ({ page }) => {
    await startMock(page, 'sprint');
    await tapButton(page, 'End section');
    await tapButton(getSectionReview(page), 'End section');
    const { x, y } = await getCentre(getButton(page, 'End now'));

    await page.touchscreen.tap(x, y);
    await tapQuickly(page, () => page.touchscreen.tap(x, y));

    await expect(getModal(page)).toBeHidden();
    await expect(getPosition(page)).toHaveText('DM · 1 of 9');
  });

  test('a double tap on Continue does not flag the next section’s first question', async ({
    page,
  }) => {
    await startMock(page, 'sprint');
    await skipSeconds(page, 6 * 60);

    await doubleTap(
      getButton(page, 'Continue'),
      getPositionAt(page, 'DM · 1 of'),
    );

    await expect(getButton(page, 'Flag')).toBeVisible();
  });

  test('every quick tap on Next counts', async ({ page }) => {
    await startMock(page, 'sprint');

    await tapInSeries(page, 'Next', 5);

    await expect(getPosition(page)).toHaveText('VR · 6 of 12');
  });
});

test.describe('in a drill', () => {
  test.beforeEach(({ page }) => openApp(page, 'premium'));

  test('a double tap on a pack stops at its intro', async ({ page }) => {
    const packButtons = getButton(page, /questions · \d+ new/);
    await openTaster(page, 'VR');
    const startBoxes = await getBoxes(getButton(page, 'Start'));
    await tapButton(page, 'Back');

    await doubleTapPoint(
      findSharedPoint(await getBoxes(packButtons), startBoxes),
      getButton(page, 'Start'),
    );

    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
    await expect(getButton(page, 'Resume')).toBeHidden();
  });

  test('a double tap on Start does not park the first question', async ({
    page,
  }) => {
    await openTaster(page, 'VR');

    await doubleTap(getButton(page, 'Start'), getPosition(page));

    await expect(getPosition(page)).toContainText('VR · 1 of');
  });

  for (const [name, drillTitle] of [
    ['Flag', 'Stamina drill'],
    ['Skip', 'Stamina drill'],
    ['Guess and flag', 'Triage drill'],
  ]) {
    test(`a double tap on "${name}" parks one question`, async ({ page }) => {
      await startBehaviourDrill(page, drillTitle, 'VR');

      await doubleTap(getButton(page, name), getPositionAt(page, '· 2 of'));

      await expect(getText(page, '1 parked')).toBeVisible();
    });
  }

  test('every quick tap on a calculator key counts', async ({ page }) => {
    await startTaster(page, 'QR');
    await tapButton(page, 'Calculator');

    await tapInSeries(page, '7', 3);

    await expect(page.getByTestId('calculator-display')).toHaveText('777');
  });
});

test('a double tap on Next on onboarding’s third card stops at the region step', async ({
  page,
}) => {
  await openApp(page, 'new');
  await tapButton(page, 'Next');
  await tapButton(page, 'Next');

  await doubleTap(getButton(page, 'Next'), getButton(page, 'Start practising'));

  await expect(getHeading(page, 'About your test')).toBeVisible();
});

test('a double tap on a locked pack starts no purchase', async ({ page }) => {
  const lockedPacks = getButton(page, /Locked$/);
  const buyButtons = getButton(page, /£|free trial/);
  await openApp(page, 'free');
  await openPractice(page, 'VR');
  await lockedPacks.first().evaluate(pack => pack.scrollIntoView());
  const packBoxes = await getBoxes(lockedPacks);
  await lockedPacks.first().click();
  const point = findSharedPoint(packBoxes, await getBoxes(buyButtons));
  await tapButton(page, 'Back');

  await doubleTapPoint(point, buyButtons.first());

  await tapButton(page, 'Back');
  await expect(lockedPacks).toHaveCount(packBoxes.length);
});
