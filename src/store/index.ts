import type { Content } from '../content';
import { createDatabase } from '../services/storage/database';
import type { KeyValueStorage } from '../services/storage/writeQueue';
import type { Services } from '../services/types';
import { createDailyDrillStore } from './dailyDrillStore';
import { createEntitlementStore } from './entitlementStore';
import { createLauncher } from './launcher';
import { createProgressStore } from './progressStore';
import { createReminderStore } from './reminderStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createStatusStore } from './statusStore';

export type Stores = ReturnType<typeof createStores>;

/** Creates the stores and connects them to each other. */
export function createStores(
  services: Services,
  storage: KeyValueStorage,
  content: Content,
) {
  const { clock } = services;
  const status = createStatusStore();
  const database = createDatabase(storage, clock, {
    onWriteResult: isWriteFailing => status.setState({ isWriteFailing }),
    onDamagedRecord: () => status.setState({ hasDamagedRecord: true }),
  });
  const settings = createSettingsStore(database);
  const entitlement = createEntitlementStore(database, services);
  const reminder = createReminderStore(settings, services);
  const progress = createProgressStore(database, content);
  const session = createSessionStore(database, status, services, state => {
    progress.recordEndedSession(state);
    dailyDrill.recordEndedSession(state.session);
  });
  const launcher = createLauncher({
    content,
    clock,
    settings,
    entitlement,
    progress,
    session,
  });
  const dailyDrill = createDailyDrillStore(
    database,
    clock,
    launcher.getPracticeContext,
  );

  /** Reads what the first screen needs. Rejects if storage cannot be read. */
  async function loadStores(): Promise<void> {
    const [latestState] = await Promise.all([
      progress.loadProgress(),
      settings.loadSettings(),
      entitlement.loadEntitlement(),
    ]);
    // Follows `loadProgress`, which may finish an interrupted reset.
    await dailyDrill.loadDailyDrill();
    if (latestState?.session.status === 'inProgress') {
      session.runSession(latestState);
    } else if (latestState) {
      dailyDrill.recordEndedSession(latestState.session);
    }
    launcher.syncFreeSprintUsed();
  }

  function refreshStores(): void {
    entitlement.refreshEntitlement();
    reminder.syncReminders();
    dailyDrill.refreshDailyDrill();
  }

  function handleForegroundChange(isForeground: boolean): void {
    status.setState({ isForeground });
    session.syncVisibility();
    if (isForeground) {
      refreshStores();
    }
  }

  /** Call after `loadStores`. Nothing waits for the store or the notification service. Returns the stop function. */
  function startSync(): () => void {
    const unsubscribeFromForeground = clock.subscribeToForeground(
      handleForegroundChange,
    );
    const unsubscribeFromSettings = settings.subscribe(reminder.syncReminders);
    refreshStores();
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromSettings();
      session.stopTicking();
    };
  }

  /** Keeps the settings, the entitlement and the use of the free sprint. */
  async function resetAllProgress(): Promise<void> {
    session.dispatchEvent({ type: 'abandon' });
    session.dismissNotices();
    await progress.resetProgress();
    dailyDrill.resetDailyDrill();
  }

  /** Resolves once the writes of every action called so far have completed. */
  async function waitForWrites(): Promise<void> {
    await progress.waitForActions();
    await database.waitForWrites();
  }

  return {
    status,
    settings,
    entitlement,
    reminder,
    progress,
    session,
    dailyDrill,
    launcher,
    loadStores,
    startSync,
    resetAllProgress: () => launcher.runBetweenLaunches(resetAllProgress),
    waitForWrites,
  };
}
