import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getSection } from '../../../src/content/sections';
import { TRAINERS } from '../../../src/modules/trainers/trainers';
import {
  expectClock,
  getSecondsLeft,
  getSession,
  startMock,
  startPacer,
  startRound,
} from '../support/actions';
import { setAppState, suspendApp } from '../support/deviceEvents';
import { device } from '../support/nativeModules';
import { openScreen, resumeSession } from '../support/navigation';
import {
  advanceSeconds,
  expectText,
  getStores,
  killAndRelaunch,
  renderHome,
} from '../support/renderApp';

const VERBAL = getSection('VR');

beforeEach(() => renderHome('lifetime'));

async function killAndResume(seconds) {
  await killAndRelaunch(seconds);
  await resumeSession();
}

describe.each([
  ['a suspension', suspendApp],
  ['a kill', killAndResume],
])('after %s, a mock', (_, interruptApp) => {
  test('has its answer, and has lost the time away', async () => {
    await startMock();
    const sectionSeconds = getSecondsLeft();
    fireEvent.press(screen.getAllByRole('radio')[1]);
    await advanceSeconds(2);

    await interruptApp(60);

    expect(screen.getAllByRole('radio')[1]).toBeChecked();
    expectClock(sectionSeconds - 62);
  });

  test('does not count the time away against the question', async () => {
    await startMock();
    await advanceSeconds(5);

    await interruptApp(60);

    const [response] = getStores().session.getState().current.responses;
    expect(response.secondsSpent).toBe(5);
  });

  test('says that a section expired meanwhile, without a haptic', async () => {
    await startMock();

    await interruptApp(getSecondsLeft() + 30);

    expectText(/Verbal Reasoning ran out of time while you were away/);
    expect(device.haptics).toEqual([]);
  });

  test('has waited on its timed instructions', async () => {
    await startMock({ kind: 'full' });
    await advanceSeconds(5);

    await interruptApp(30);

    expect(getSession().phase).toBe('instructions');
    expectClock(VERBAL.instructionSeconds - 5);
  });
});

test.each([
  ['a suspension', suspendApp],
  ['a kill', killAndRelaunch],
])('the pacer keeps wall time through %s', async (_, interruptApp) => {
  await startPacer();

  await interruptApp(90);
  await openScreen('Pacer');
  await advanceSeconds(2);

  expectClock(60 * VERBAL.minutes - 92);
});

test('a suspension pauses a trainer’s round', async () => {
  await startRound('mentalMaths');

  await suspendApp(60);
  await advanceSeconds(5);

  expectText('Paused');
  expectClock(TRAINERS.mentalMaths.roundSeconds);
});

if (Platform.OS === 'ios') {
  describe('while the app is inactive', () => {
    beforeEach(async () => {
      await startMock();
      await suspendApp(getSecondsLeft() - 5);
      await setAppState('inactive');
    });

    test('the countdown runs', async () => {
      await advanceSeconds(3);

      expectClock(2);
    });

    test('an expiry shows the section review', async () => {
      await advanceSeconds(6);
      await setAppState('active');

      expectText(/Time’s up/);
    });
  });
}
