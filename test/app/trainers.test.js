import { act, screen, within } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { generateRecords } from '../../dev/scenarios/generateRecords';
import {
  createCandidateControls,
  playSession,
} from '../../dev/scenarios/playSession';
import { TRAINERS } from '../../src/modules/trainers/trainers';
import { DAY_MS } from '../../src/utils/time';
import { createServices } from '../support/testApp';
import { touchControl } from '../support/touches';
import { createRound, playOutcomes } from '../trainers/support/rounds';
import {
  advanceSeconds,
  getAppStorage,
  mockHardwareBack,
  pressButton,
  pressDialogButton,
  renderAppWithServices,
  renderHomeWithServices,
} from './renderApp';

let services;

/** Resolves to a copy of the round on screen, which the app seeds with its clock. */
async function renderRound(trainerId) {
  services = await createServices('lifetime');
  await renderHomeWithServices(services);
  await pressButton(/^Practice/);
  await pressButton(/^Speed trainers/);
  await pressButton(new RegExp(`^${TRAINERS[trainerId].name}`));
  await advanceSeconds(1);
  await pressButton('Start');
  return createRound({ trainerId, seed: services.clock.getEpochMs() });
}

const isWakeLockHeld = () => services.wakeLock.store.getState().isHeld;
const touchButton = name => touchControl(screen.getByRole('button', { name }));

describe('leaving', () => {
  test('Android Back asks, and the clock waits for the reply', async () => {
    const pressBack = mockHardwareBack();
    await renderRound('mentalMaths');
    await pressBack();
    await advanceSeconds(10);

    expect(screen.getByText('Leave this round?')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  test('"Keep playing" returns to the same item', async () => {
    const { item } = await renderRound('mentalMaths');
    await pressButton('Leave');
    await pressDialogButton('Keep playing');

    expect(screen.getByText(item.stem)).toBeVisible();
  });

  test('the wake lock is held until the round is left', async () => {
    await renderRound('mentalMaths');
    expect(isWakeLockHeld()).toBe(true);
    await pressButton('Leave');
    await pressDialogButton('Leave round');

    expect(isWakeLockHeld()).toBe(false);
  });

  test('the iOS back swipe is off', async () => {
    await renderRound('mentalMaths');

    expect(
      screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled,
    ).toBe(false);
  });
});

describe('a pause', () => {
  test('hides the item', async () => {
    const { item } = await renderRound('mentalMaths');
    act(() => services.clock.setForeground(false));

    expect(screen.queryByText(item.stem)).toBeNull();
  });

  test('keeps the typed keys', async () => {
    await renderRound('calculator');
    await pressButton('7');
    act(() => services.clock.setForeground(false));
    act(() => services.clock.setForeground(true));
    await pressButton('Resume');

    expect(screen.getByTestId('calculator-display')).toHaveTextContent('7');
  });
});

describe('touches at one point', () => {
  test('all answer if they are 300 ms apart', async () => {
    const { attempts } = playOutcomes(
      await renderRound('syllogisms'),
      'R'.repeat(12),
    );
    await advanceSeconds(1);
    for (const { item, answer } of attempts) {
      await advanceSeconds(0.3);
      touchButton(item.options[answer].text);
    }

    expect(screen.getByLabelText('12 right, 0 missed')).toBeOnTheScreen();
  });

  test('answer once if they are a double tap', async () => {
    const { item } = await renderRound('syllogisms');
    for (const seconds of [1, 0.15]) {
      await advanceSeconds(seconds);
      touchButton(item.options[item.correctIndex].text);
    }

    expect(screen.getByLabelText('1 right, 0 missed')).toBeOnTheScreen();
  });

  test('do not dismiss the feedback that the first one opened', async () => {
    const { item } = await renderRound('syllogisms');
    await advanceSeconds(1);
    touchButton(item.options[1 - item.correctIndex].text);
    await advanceSeconds(0.15);
    touchButton('Continue');

    expect(screen.getByTestId('miss-feedback')).toBeOnTheScreen();
  });
});

test('a screen reader can press the sentence with the phrase', async () => {
  await renderRound('scanning');
  const phrase = screen.getByTestId('highlight').props.children;
  await advanceSeconds(1);
  const sentence = within(screen.getByTestId('scanning-passage')).getByText(
    phrase,
    { exact: false },
  ).props.children;
  await pressButton(sentence);

  expect(screen.getByLabelText('1 right, 0 missed')).toBeOnTheScreen();
});

describe('a slow question type', () => {
  async function playSlowSyllogisms({ stores, time }) {
    for (let count = 0; count < 2; count++) {
      await stores.launcher.launchSession({ type: 'mock', kind: 'full' });
      playSession(stores, {
        ...createCandidateControls(1, time),
        accuracy: 0.9,
        rushRate: 0,
        deferRate: 0,
        timeFactor: 0.6,
        typeOverrides: { syllogism: { timeFactor: 1.8 } },
      });
      await stores.waitForWrites();
    }
  }

  beforeEach(async () => {
    services = await createServices('lifetime');
    await getAppStorage().setMany(
      await generateRecords(services, Date.now() - DAY_MS, playSlowSyllogisms),
    );
    await renderAppWithServices(services);
    await pressButton(/^Progress/);
    await pressButton(/^Decision Making/);
  });

  test.each([
    ['row', []],
    ['screen', [/^Syllogisms/]],
  ])('opens its trainer from its %s', async (_, buttonNames) => {
    for (const name of [...buttonNames, /^Speed trainer: Syllogisms/]) {
      await pressButton(name);
    }

    expect(screen.getByText(/^Tap Yes or No/)).toBeOnTheScreen();
  });
});
