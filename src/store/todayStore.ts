import dayjs from 'dayjs';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../services/types';
import { toLocalDate } from '../utils/time';

/** Bounds how long a change of the clock or the time zone goes unnoticed. */
const MAX_REFRESH_DELAY_MS = 60_000;

export type TodayStore = ReturnType<typeof createTodayStore>;

/** The one source of the local date. It turns over at midnight. */
export function createTodayStore(clock: Clock) {
  const store = createStore(() => toLocalDate(clock.getEpochMs()));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshToday(): void {
    store.setState(toLocalDate(clock.getEpochMs()));
  }

  function stopRefreshing(): void {
    clearTimeout(timer);
  }

  function startRefreshing(): void {
    stopRefreshing();
    refreshToday();
    const now = dayjs(clock.getEpochMs());
    const untilMidnightMs = now.endOf('day').diff(now) + 1;
    timer = setTimeout(
      startRefreshing,
      Math.min(untilMidnightMs, MAX_REFRESH_DELAY_MS),
    );
  }

  return { ...store, refreshToday, startRefreshing, stopRefreshing };
}
