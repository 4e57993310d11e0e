import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getReminderTimes } from '../modules/schedule/reminderTimes';
import type { Services } from '../services/types';
import type { SettingsStore } from './settingsStore';
import type { StudyPlanStore } from './studyPlanStore';

/** "blocked": on, but without permission. "finished": on, but no reminder is left before the test date. */
export type ReminderStatus =
  'off' | 'scheduled' | 'blocked' | 'finished' | 'failed';

export function createReminderStore(
  settings: SettingsStore,
  studyPlan: StudyPlanStore,
  { reminders, clock, logger }: Services,
) {
  const store = createStore<{ status: ReminderStatus }>(() => ({
    status: 'off',
  }));
  const runInOrder = pLimit(1);
  let scheduledTimes: number[] | null = null;

  async function updateSchedule(): Promise<ReminderStatus> {
    const { reminderOn } = settings.getState();
    const isPermitted = reminderOn && (await reminders.hasPermission());
    const times = isPermitted
      ? getReminderTimes(
          settings.getState(),
          studyPlan.getState().doneDate,
          clock.getEpochMs(),
        )
      : [];
    if (!shallow(times, scheduledTimes)) {
      scheduledTimes = null;
      await reminders.replaceSchedule(times);
      scheduledTimes = times;
    }
    if (!isPermitted) {
      return reminderOn ? 'blocked' : 'off';
    }
    return times.length > 0 ? 'scheduled' : 'finished';
  }

  function reportFailure(error: unknown): void {
    logger.logError('Scheduling reminders failed', error);
    store.setState({ status: 'failed' });
  }

  /** Makes the pending notifications match the settings, the plan, the permission and the local time zone. */
  function syncReminders(): Promise<void> {
    return runInOrder(updateSchedule).then(
      status => store.setState({ status }),
      reportFailure,
    );
  }

  function setReminderOn(reminderOn: boolean): void {
    if (reminderOn) {
      // Queued ahead of the sync that the settings change triggers.
      runInOrder(() => reminders.requestPermission()).catch(reportFailure);
    }
    settings.updateSettings({ reminderOn, hasChosenReminder: true });
  }

  return {
    ...store,
    syncReminders,
    setReminderOn,
    openSystemSettings: () =>
      reminders
        .openSystemSettings()
        .catch(error =>
          logger.logError('Opening the system settings failed', error),
        ),
  };
}
