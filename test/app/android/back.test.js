import { fireEvent, screen } from '@testing-library/react-native';
import {
  finishMock,
  finishPacer,
  getSecondsLeft,
  getSession,
  leaveSession,
  setReminderOn,
  startDrill,
  startMock,
  startPacer,
} from '../support/actions';
import { pressHardwareBack, suspendApp } from '../support/deviceEvents';
import { createHistory } from '../support/histories';
import { device } from '../support/nativeModules';
import { getRouteName, openScreen } from '../support/navigation';
import { PLAYERS } from '../support/players';
import {
  advanceSeconds,
  expectText,
  pressButton,
  pressDialogButton,
  readRecords,
  renderHome,
  renderReleaseApp,
} from '../support/renderApp';

const queryDialog = () => screen.queryByTestId('dialog');

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

test('in onboarding, Back returns to the previous step', async () => {
  await renderReleaseApp();
  await pressButton('Next');

  await pressHardwareBack();

  expectText('Solve, flag or skip');
});

test('on Home, Back exits the app', async () => {
  await renderHome();

  await pressHardwareBack();

  expect(device.hasExited).toBe(true);
});

test('on a new report, Back goes to Home', async () => {
  await renderHome();
  await startMock();
  await finishMock();

  await pressHardwareBack();

  expect(getRouteName()).toBe('Home');
});

test('after the last section expires, Back goes on to the report', async () => {
  await renderHome('lifetime');
  await startMock({ kind: 'section', sectionId: 'QR' });
  await pressButton('Start section');
  await suspendApp(getSecondsLeft() - 1);
  await advanceSeconds(1);

  await pressHardwareBack();

  expect(getRouteName()).toBe('Report');
});

describe.each(PLAYERS)('in $name', ({ startPlayer, leaveLabel }) => {
  let playerRouteName;

  beforeEach(async () => {
    await renderHome('lifetime');
    await startPlayer();
    playerRouteName = getRouteName();
    await pressHardwareBack();
  });

  test('Back leaves only once it is confirmed', async () => {
    expect(getRouteName()).toBe(playerRouteName);

    await pressDialogButton(leaveLabel);

    expect(getRouteName()).not.toBe(playerRouteName);
  });

  test('a second Back closes the dialog, and stays', async () => {
    await pressHardwareBack();

    expect(queryDialog()).not.toBeOnTheScreen();
    expect(getRouteName()).toBe(playerRouteName);
  });
});

describe('Back closes only', () => {
  const QUANTITATIVE_DRILL = { type: 'drill', mode: 'pace', sectionId: 'QR' };
  const queryCalculator = () => screen.queryByTestId('calculator');
  const queryPanel = () => screen.queryByText('Back to question');

  test.each([
    ['a mock’s navigator', startMock, 'Navigator', queryPanel],
    ['a mock’s section review', startMock, 'End section', queryPanel],
    ['a drill’s calculator', startDrill, 'Calculator', queryCalculator],
    [
      'a redo’s calculator',
      () => openScreen('Redo'),
      'Calculator',
      queryCalculator,
    ],
  ])('%s', async (_, openPlayer, buttonName, queryOverlay) => {
    await renderHome('lifetime', createHistory([QUANTITATIVE_DRILL]));
    await openPlayer();
    const routeName = getRouteName();
    await pressButton(buttonName);
    expect(queryOverlay()).toBeOnTheScreen();

    await pressHardwareBack();

    expect(queryOverlay() ?? queryDialog()).not.toBeOnTheScreen();
    expect(getRouteName()).toBe(routeName);
  });

  test('a review’s map', async () => {
    await renderHome();
    await startMock();
    await finishMock();
    await openScreen('QuestionReview', { sessionId: getSession().id });
    await pressButton(/^Map/);

    await pressHardwareBack();

    expect(screen.getByTestId('review-position')).toBeOnTheScreen();
  });
});

describe('Back dismisses, and stores nothing, in the dialog', () => {
  const DIALOG_OPENERS = {
    async 'to end a section'() {
      await startMock();
      await pressButtons('End section', 'End section');
    },
    async 'about a session in progress'() {
      await startMock();
      await leaveSession();
      await startDrill();
    },
    async 'to delete a session'() {
      await startMock();
      await finishMock();
      await openScreen('Progress');
      await pressButtons('Edit', /^Delete /);
    },
    async 'to reset'() {
      await openScreen('Settings');
      await pressButton('Reset all progress');
    },
    async 'for the test date'() {
      await openScreen('Settings');
      await pressButton(/^Test date/);
    },
    async 'for the reminder time'() {
      await openScreen('Settings');
      await setReminderOn(true);
      await pressButton(/^Reminder time/);
    },
    async 'to stop waiting for a purchase'(billing) {
      billing.setOutcome('pending');
      await openScreen('Paywall', {});
      await pressButtons('Start 7-day free trial', 'My request was declined');
    },
    async 'to end the pacer’s section'() {
      await startPacer();
      await pressButton('End section');
    },
    async 'to discard a pacer paper'() {
      await finishPacer();
      await pressButton('Discard');
    },
    async 'about unsaved marks'() {
      await finishPacer();
      fireEvent.changeText(screen.getByLabelText('Questions left blank'), '3');
      await pressHardwareBack();
    },
  };

  test.each(Object.entries(DIALOG_OPENERS))('%s', async (_, openDialog) => {
    await openDialog(await renderHome());
    expect(queryDialog()).toBeOnTheScreen();
    const routeName = getRouteName();
    const records = await readRecords();

    await pressHardwareBack();

    expect(queryDialog()).not.toBeOnTheScreen();
    expect(getRouteName()).toBe(routeName);
    expect(await readRecords()).toEqual(records);
  });
});
