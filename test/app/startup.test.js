import { screen } from '@testing-library/react-native';
import * as screenModule from '../../src/components/templates/Screen';
import { FORMAT_VERSION } from '../../src/services/storage/formatVersion';
import version1Records from '../fixtures/recordsVersion1.json';
import { delayCall } from '../support/testStorage';
import { resetProgress, startMock } from './support/actions';
import { device } from './support/nativeModules';
import { getRouteName, openScreen, resumeSession } from './support/navigation';
import {
  advanceSeconds,
  getAppStorage,
  pressButton,
  renderHome,
  renderReleaseApp,
  takeLogEntries,
} from './support/renderApp';

const FAILURE = new Error('Simulated failure');

let storage;

beforeEach(() => {
  jest.setSystemTime(Date.parse('2027-03-01T10:02:00Z'));
  storage = getAppStorage();
});

describe('an upgrade from version 1', () => {
  beforeEach(() => storage.setMany(version1Records));

  describe('that is slow', () => {
    beforeEach(async () => {
      const { setMany } = storage;
      storage.setMany = values => delayCall(1000)().then(() => setMany(values));
      await renderReleaseApp();
    });

    test('replaces the splash with its progress after half a second', async () => {
      await advanceSeconds(0.4);
      expect(device.isSplashVisible).toBe(true);

      await advanceSeconds(0.1);

      expect(device.isSplashVisible).toBe(false);
      expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
        now: 0,
      });
    });

    test('ends on Home, with the mock to resume', async () => {
      await advanceSeconds(20);

      await resumeSession();
      expect(getRouteName()).toBe('MockPlayer');
    });
  });

  test('on a full device asks for space, and continues once there is some', async () => {
    const writeSpy = jest.spyOn(storage, 'setMany').mockRejectedValue(FAILURE);
    await renderReleaseApp();
    expect(screen.getByRole('alert')).toHaveTextContent(/Free some space/);

    takeLogEntries();
    writeSpy.mockRestore();
    await advanceSeconds(2);

    expect(getRouteName()).toBe('Home');
  });
});

test('data from a newer release asks for an update, and is left unchanged', async () => {
  const version = FORMAT_VERSION + 1;
  const records = {
    formatVersion: JSON.stringify({ version, data: version }),
    settings: JSON.stringify({
      version,
      data: 'A shape that is not known yet',
    }),
  };
  await storage.setMany(records);

  await renderReleaseApp();
  await advanceSeconds(60);

  expect(takeLogEntries()).toHaveLength(1);
  expect(screen.getByText('Update Pacemark to carry on')).toBeOnTheScreen();
  expect(await storage.getMany(await storage.getAllKeys())).toEqual(records);
});

describe('a launch that cannot read a session', () => {
  let readSpy;

  beforeEach(async () => {
    await storage.setMany(version1Records);
    const { getMany } = storage;
    readSpy = jest
      .spyOn(storage, 'getMany')
      .mockImplementation(keys =>
        keys[0].startsWith('session:')
          ? Promise.reject(FAILURE)
          : getMany(keys),
      );
    await renderReleaseApp();
  });

  afterEach(() => {
    takeLogEntries();
  });

  test('hides the splash and says so', () => {
    expect(device.isSplashVisible).toBe(false);
    expect(
      screen.getByText('Your progress couldn’t be read'),
    ).toBeOnTheScreen();
  });

  test('logs the cause', () => {
    expect(takeLogEntries()).toContainEqual([
      'Loading the stores failed',
      FAILURE,
    ]);
  });

  test('can be tried again', async () => {
    readSpy.mockRestore();

    await pressButton('Try again');

    await resumeSession();
    expect(getRouteName()).toBe('MockPlayer');
  });

  test('reaches Home through a reset', async () => {
    await resetProgress();

    expect(getRouteName()).toBe('Home');
  });
});

describe('a crash of every screen', () => {
  let renderSpy;

  async function crashScreens() {
    renderSpy = jest.spyOn(screenModule, 'Screen').mockImplementation(() => {
      throw FAILURE;
    });
    await openScreen('Settings');
  }

  afterEach(() => {
    renderSpy.mockRestore();
    takeLogEntries();
  });

  test('is logged with its cause', async () => {
    await renderHome();
    await crashScreens();

    expect(takeLogEntries()).toContainEqual(['A screen crashed', FAILURE]);
  });

  test('offers a reset once Home has crashed too', async () => {
    await renderHome();
    await crashScreens();
    expect(screen.queryByText('Reset all progress')).not.toBeOnTheScreen();

    await pressButton('Back to Home');
    renderSpy.mockRestore();
    await resetProgress();

    expect(getRouteName()).toBe('Home');
  });

  test('does not call the answers safe while writes are failing', async () => {
    await renderHome();
    jest.spyOn(storage, 'setMany').mockRejectedValue(FAILURE);
    await startMock();
    await crashScreens();

    expect(screen.getByText(/answers are not stored yet/)).toBeOnTheScreen();
  });
});
