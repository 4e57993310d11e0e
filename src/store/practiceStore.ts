import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Catalogue } from '../content/types';
import type { SessionState } from '../modules/exam/records';
import {
  buildPracticeContext,
  type PracticeInputs,
} from '../modules/planning/practiceContext';
import type { EntitlementStore } from './entitlementStore';
import type { ProgressStore } from './progressStore';
import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';
import type { TodayStore } from './todayStore';

interface PracticeSources {
  today: TodayStore;
  settings: SettingsStore;
  entitlement: EntitlementStore;
  progress: ProgressStore;
  session: SessionStore;
}

export type PracticeStore = ReturnType<typeof createPracticeStore>;

/** Taps and ticks in the player are ignored, because no other screen is visible until it is left. */
function isRelevantChange(
  current: SessionState | null,
  previous: SessionState | null,
): boolean {
  if (!current || current.session.id !== previous?.session.id) {
    return true;
  }
  return (
    current.session.status !== previous.session.status ||
    (current.visibility === 'hidden' &&
      (previous.visibility !== 'hidden' ||
        current.session.phase !== previous.session.phase))
  );
}

/** Assembles the practice context once, for the launcher and every screen. */
export function createPracticeStore(
  catalogue: Catalogue,
  { today, settings, entitlement, progress, session }: PracticeSources,
) {
  let activeRecord: SessionState | null = null;

  function collectInputs(): PracticeInputs {
    const { summary, seenLog } = progress.getState();
    return {
      catalogue,
      today: today.getState(),
      settings: settings.getState(),
      isPremium: entitlement.getState().isPremium,
      summary,
      seenLog,
      activeRecord,
    };
  }

  let inputs = collectInputs();
  const store = createStore(() => buildPracticeContext(inputs));

  function refreshContext(): void {
    const nextInputs = collectInputs();
    if (!shallow(inputs, nextInputs)) {
      inputs = nextInputs;
      store.setState(buildPracticeContext(inputs));
    }
  }

  for (const source of [today, settings, entitlement, progress]) {
    source.subscribe(refreshContext);
  }
  session.subscribe(({ current }, previous) => {
    if (isRelevantChange(current, previous.current)) {
      activeRecord = current?.session.status === 'inProgress' ? current : null;
      refreshContext();
    }
  });
  return store;
}
