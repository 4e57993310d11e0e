import { HISTORY_PAGE_SIZE } from '../../src/modules/history/historyPages';
import {
  completeSession,
  createTasterRequest,
  fillHistory,
  loadHistoryIds,
  loadOutcomes,
  openSession,
  QR_TASTER,
  selectOption,
  SPRINT,
  VR_TASTER,
} from './appActions';
import { killApp, launchPremiumApp } from './testApp';

/** Stores two history pages with two drills, a drill ended early and a sprint, and a second sprint in progress. */
export async function playTwoPageHistory() {
  const app = await launchPremiumApp();
  await completeSession(app, VR_TASTER, { accuracy: 0 });
  const fillerIds = await fillHistory(
    app,
    HISTORY_PAGE_SIZE - 1,
    createTasterRequest('DM'),
  );
  for (const sessionId of fillerIds) {
    await app.progress.deleteSession(sessionId);
  }
  await completeSession(app, VR_TASTER, { accuracy: 1 });
  await openSession(app, QR_TASTER);
  await completeSession(app, SPRINT);
  const activeId = await openSession(app, SPRINT);
  selectOption(app, 2);
  const historyIds = await loadHistoryIds(app);
  await app.waitForWrites();
  // This launch stores LAUNCH_MS as the last clock reading, so later launches change no record.
  const records = killApp(await launchPremiumApp({ records: killApp(app) }));
  return { records, historyIds, activeId };
}

export async function openEverySession(app) {
  await loadOutcomes(app);
  await app.waitForWrites();
  return app;
}
