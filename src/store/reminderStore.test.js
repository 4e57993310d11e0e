import {
  completeDay,
  completeTask,
  getTasks,
} from '../../test/support/planActions';
import {
  flushPromises,
  installFakeTimers,
  launchApp,
  restartApp,
  suspendApp,
} from '../../test/support/testApp';
import { failCall } from '../../test/support/testStorage';

const DAY_SECONDS = 24 * 3600;

let app;
let reminders;

const getStatus = () => app.reminder.getState().status;
const getSchedule = () => reminders.store.getState().scheduledTimesMs;
const getRequestCount = () => reminders.store.getState().permissionRequestCount;
const getMarchTimeMs = (day, hour) => new Date(2027, 2, day, hour).getTime();

function setReminderOn(isOn) {
  app.reminder.setReminderOn(isOn);
  return flushPromises();
}

function updateSettings(changes) {
  app.settings.updateSettings(changes);
  return flushPromises();
}

function setSystemPermission(isAllowed) {
  reminders.store.setState({ isAllowed });
  return suspendApp(app);
}

// Each test starts at 09:00 on 1 March, with the default reminder time of 18:00.
beforeEach(async () => {
  installFakeTimers();
  app = await launchApp();
  reminders = app.services.reminders;
});

test('permission is requested by the toggle, and never at launch', async () => {
  expect(getRequestCount()).toBe(0);
  await setReminderOn(true);
  await restartApp(app);
  expect(getRequestCount()).toBe(1);
});

describe('with permission', () => {
  beforeEach(() => setReminderOn(true));

  test('a reminder is scheduled for each day', () => {
    expect(getStatus()).toBe('scheduled');
    expect(getSchedule().slice(0, 2)).toEqual([
      getMarchTimeMs(1, 18),
      getMarchTimeMs(2, 18),
    ]);
  });

  test('a time that has passed today starts tomorrow', async () => {
    await updateSettings({ reminderTime: '08:00' });
    expect(getSchedule()[0]).toBe(getMarchTimeMs(2, 8));
  });

  test('turning it off cancels the schedule', async () => {
    await setReminderOn(false);
    expect([getStatus(), getSchedule()]).toEqual(['off', []]);
  });

  test('quick toggles end in the last state', async () => {
    await Promise.all([false, true, false].map(setReminderOn));
    expect([getStatus(), getSchedule()]).toEqual(['off', []]);
  });

  test('the last reminder is on the day before the test', async () => {
    await updateSettings({ testDate: '2027-03-03' });
    expect(getSchedule().at(-1)).toBe(getMarchTimeMs(2, 18));
  });

  test('a rest day has no reminder', async () => {
    await updateSettings({ restWeekdays: [2] });
    expect(getSchedule().slice(0, 2)).toEqual([
      getMarchTimeMs(1, 18),
      getMarchTimeMs(3, 18),
    ]);
  });

  test('today keeps its reminder while a task is open', async () => {
    await completeTask(app, getTasks(app)[0]);
    await flushPromises();
    expect(getSchedule()[0]).toBe(getMarchTimeMs(1, 18));
  });

  test('finishing the day cancels its reminder', async () => {
    await completeDay(app);
    await flushPromises();
    expect(getSchedule()[0]).toBe(getMarchTimeMs(2, 18));
  });

  test('a restart does not bring back the reminder of a finished day', async () => {
    await completeDay(app);
    await restartApp(app);
    expect(getSchedule()[0]).toBe(getMarchTimeMs(2, 18));
  });

  test('the reminder is finished after the test date', async () => {
    await updateSettings({ testDate: '2027-03-03' });
    await suspendApp(app, 3 * DAY_SECONDS);
    expect([getStatus(), getSchedule()]).toEqual(['finished', []]);
  });

  test('clearing a past test date restarts the schedule', async () => {
    await updateSettings({ testDate: '2027-02-01' });
    await updateSettings({ testDate: null });
    expect(getSchedule()[0]).toBe(getMarchTimeMs(1, 18));
  });

  test('a return to the foreground extends the schedule', async () => {
    const lastTimeMs = getSchedule().at(-1);
    await suspendApp(app, 2 * DAY_SECONDS);
    expect(getSchedule().filter(timeMs => timeMs > lastTimeMs)).toHaveLength(2);
  });

  test('an unchanged schedule is not replaced', async () => {
    jest.spyOn(reminders, 'replaceSchedule');
    await updateSettings({ region: 'ANZ' });
    await suspendApp(app, 60);
    expect(reminders.replaceSchedule).not.toHaveBeenCalled();
  });

  test('revoking permission blocks the reminder on return', async () => {
    await setSystemPermission(false);
    expect(getStatus()).toBe('blocked');
  });
});

describe('with permission denied', () => {
  beforeEach(async () => {
    await setSystemPermission(false);
    await setReminderOn(true);
  });

  test('the reminder is blocked', () => {
    expect([getStatus(), getSchedule()]).toEqual(['blocked', []]);
  });

  test('the system settings can be opened', async () => {
    await app.reminder.openSystemSettings();
    expect(reminders.store.getState().settingsOpenCount).toBe(1);
  });

  test('granting permission schedules the reminder on return', async () => {
    await setSystemPermission(true);
    expect(getStatus()).toBe('scheduled');
    expect(getSchedule()[0]).toBe(getMarchTimeMs(1, 18));
  });
});

test('a scheduling failure is reported, and retried on return to the foreground', async () => {
  jest.spyOn(reminders, 'replaceSchedule').mockImplementationOnce(failCall);
  await setReminderOn(true);
  expect(getStatus()).toBe('failed');
  await suspendApp(app);
  expect(getSchedule()[0]).toBe(getMarchTimeMs(1, 18));
});
