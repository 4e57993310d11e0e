import type { Content } from '../content';
import { createDatabase } from '../services/storage/database';
import { migrateDatabase } from '../services/storage/migrations';
import type { KeyValueStorage } from '../services/storage/writeQueue';
import type { Services } from '../services/types';
import { createDailyDrillStore } from './dailyDrillStore';
import { createEntitlementPoller } from './entitlementPoller';
import { createEntitlementStore } from './entitlementStore';
import { createLauncher } from './launcher';
import { createMistakesStore } from './mistakesStore';
import { createPacerStore } from './pacerStore';
import { createPracticeStore } from './practiceStore';
import { createProgressStore } from './progressStore';
import { createPurchaseStore } from './purchaseStore';
import { createReminderStore } from './reminderStore';
import { createRoundStore } from './roundStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createStatusStore } from './statusStore';
import { createStudyPlanStore } from './studyPlanStore';
import { createTodayStore } from './todayStore';
import { createTrainerStore } from './trainerStore';

/** The migration's share of the upgrade's progress bar. The replay that follows it takes the rest. */
const MIGRATION_SHARE = 0.7;

export type Stores = ReturnType<typeof createStores>;

/** Creates the stores and connects them to each other. */
export function createStores(
  services: Services,
  storage: KeyValueStorage,
  content: Content,
) {
  const { clock, logger } = services;
  const status = createStatusStore();
  const database = createDatabase(storage, services, {
    onWriteFailingChange: isWriteFailing => status.setState({ isWriteFailing }),
    onDamagedOriginal: () => status.setState({ hasDamagedRecord: true }),
  });
  const today = createTodayStore(clock);
  const settings = createSettingsStore(database);
  const entitlement = createEntitlementStore(database, services);
  const purchase = createPurchaseStore(database, entitlement, services);
  const poller = createEntitlementPoller(entitlement, purchase, clock);
  const progress = createProgressStore(database, content, logger);
  const session = createSessionStore(database, status, services, state =>
    progress
      .recordEndedSession(state)
      .catch(error => logger.logError('Recording a session failed', error)),
  );
  const practice = createPracticeStore(content.catalogue, {
    today,
    settings,
    entitlement,
    progress,
    session,
  });
  const dailyDrill = createDailyDrillStore(database, practice, progress);
  const mistakes = createMistakesStore({
    database,
    content,
    clock,
    today,
    practice,
    progress,
  });
  const trainers = createTrainerStore(database, clock);
  const round = createRoundStore(services, {
    content,
    status,
    entitlement,
    practice,
    trainers,
  });
  const studyPlan = createStudyPlanStore(database, {
    practice,
    progress,
    dailyDrill,
    mistakes,
    trainers,
  });
  const reminder = createReminderStore(settings, studyPlan, services);
  const pacer = createPacerStore(database, status, services);
  const launcher = createLauncher({
    content,
    clock,
    settings,
    entitlement,
    practice,
    progress,
    session,
  });

  const showUpgradeProgress = (upgradeFraction: number) =>
    status.setState({ upgradeFraction });

  /** Loads the stores whose records a reset removes, other than the progress store. */
  async function loadResettableStores(): Promise<void> {
    await Promise.all([
      dailyDrill.loadDailyDrill(),
      trainers.loadTrainers(),
      pacer.loadPacer(),
      studyPlan.loadStudyPlan(),
    ]);
  }

  /** Reads what the first screen needs. Rejects if storage cannot be read, or holds a newer format. */
  async function loadStores(): Promise<void> {
    status.setState({ upgradeFraction: null });
    today.refreshToday();
    await migrateDatabase({
      database,
      nowMs: clock.getEpochMs(),
      onProgress: fraction => showUpgradeProgress(MIGRATION_SHARE * fraction),
    });
    const replayStart = status.getState().upgradeFraction ?? 0;
    const [activeState] = await Promise.all([
      progress.loadProgress(fraction =>
        showUpgradeProgress(replayStart + (1 - replayStart) * fraction),
      ),
      settings.loadSettings(),
      entitlement.loadEntitlement(),
      purchase.loadPendingPurchase(),
    ]);
    if (activeState) {
      // The session may end at once, and then counts towards the choice of the daily drill.
      session.runSession(activeState);
      await progress.waitForActions();
    }
    launcher.syncFreeSprintUsed();
    await loadResettableStores();
    if (!dailyDrill.getState().pick) {
      // The first screen offers the review of wrong answers.
      await mistakes.loadMistakes();
    }
    studyPlan.startPlanning();
  }

  function refreshStores(): void {
    today.startRefreshing();
    poller.startPolling();
    reminder.syncReminders();
  }

  function handleForegroundChange(isForeground: boolean): void {
    status.setState({ isForeground });
    session.syncVisibility();
    pacer.syncClock();
    if (isForeground) {
      refreshStores();
    } else {
      round.pauseRound();
      today.stopRefreshing();
      poller.stopPolling();
    }
  }

  /** Call after `loadStores`. Nothing waits for the store or the notification service. Returns the stop function. */
  function startSync(): () => void {
    const unsubscribeFromForeground = clock.subscribeToForeground(
      handleForegroundChange,
    );
    const unsubscribeFromSettings = settings.subscribe(reminder.syncReminders);
    const unsubscribeFromPlan = studyPlan.subscribe((state, previous) => {
      if (state.doneDate !== previous.doneDate) {
        reminder.syncReminders();
      }
    });
    refreshStores();
    mistakes.loadMistakes().catch(error => {
      logger.logError('Reading the mistakes failed', error);
      studyPlan.planWithoutMistakes();
    });
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromSettings();
      unsubscribeFromPlan();
      today.stopRefreshing();
      poller.stopPolling();
      session.stopTicking();
      round.pauseRound();
      pacer.stopTicking();
    };
  }

  /** Keeps the settings, the entitlement, the use of the free sprint and, for the same user, the seen questions. */
  async function resetAllProgress(isForNewUser: boolean): Promise<void> {
    studyPlan.stopPlanning();
    session.discardSession();
    pacer.discardRun();
    try {
      await progress.resetProgress(isForNewUser);
    } finally {
      await Promise.all([
        loadResettableStores(),
        mistakes.reloadMistakes(),
      ]).finally(studyPlan.startPlanning);
    }
  }

  /** Resolves once the writes of every action called so far have completed. */
  async function waitForWrites(): Promise<void> {
    await progress.waitForActions();
    await database.waitForWrites();
  }

  return {
    logger,
    status,
    today,
    settings,
    entitlement,
    purchase,
    reminder,
    progress,
    session,
    practice,
    dailyDrill,
    mistakes,
    trainers,
    round,
    pacer,
    studyPlan,
    launcher,
    loadStores,
    startSync,
    resetAllProgress: ({ isForNewUser = false } = {}) =>
      launcher.runBetweenLaunches(() => resetAllProgress(isForNewUser)),
    waitForWrites,
  };
}
