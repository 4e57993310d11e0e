import { getSection } from '../../../content/sections';
import type { Session, SessionState } from '../../../modules/exam/records';
import { getCurrentSection } from '../../../modules/exam/selectors';
import {
  getFinalWindowSeconds,
  getRemainingSeconds,
} from '../../../modules/exam/timing';
import { describeMinutesLeft, formatClock } from '../../../utils/format';

interface ClockState {
  seconds: number;
  phase: Session['phase'];
  isBudget: boolean;
  isUrgent: boolean;
}

interface ClockDescription {
  digits: string;
  caption: string | null;
  /** Changes once a minute, so that a screen reader does not speak every second. */
  spokenLabel: string;
  announcement: string | null;
}

/** A closed section keeps the time at which it closed. A spent budget is negative. */
export function getClockSeconds(state: SessionState): number {
  const { session } = state;
  const ending = session.sectionEndings[session.currentSectionIndex];
  return ending
    ? Math.ceil(
        getCurrentSection(session).durationSeconds - ending.elapsedSeconds,
      )
    : getRemainingSeconds(state);
}

export function isClockUrgent(state: SessionState): boolean {
  return (
    state.session.phase !== 'instructions' &&
    getClockSeconds(state) <=
      getFinalWindowSeconds(getCurrentSection(state.session))
  );
}

/** A whole number, so that the bar is not animating for the length of a section. */
export function getClockPercent(state: SessionState): number {
  const { sectionId, durationSeconds } = getCurrentSection(state.session);
  const totalSeconds =
    state.session.phase === 'instructions'
      ? getSection(sectionId).instructionSeconds
      : durationSeconds;
  return Math.max(0, Math.ceil((100 * getClockSeconds(state)) / totalSeconds));
}

function describeBudget(seconds: number): ClockDescription {
  return seconds > 0
    ? {
        digits: formatClock(seconds),
        caption: 'budget left',
        spokenLabel: `${describeMinutesLeft(seconds)} in the budget`,
        announcement: null,
      }
    : {
        digits: formatClock(Math.abs(seconds)),
        caption: 'over budget',
        spokenLabel: 'Over budget',
        announcement: 'The budget has run out',
      };
}

export function describeClock({
  seconds,
  phase,
  isBudget,
  isUrgent,
}: ClockState): ClockDescription {
  if (isBudget) {
    return describeBudget(seconds);
  }
  return {
    digits: formatClock(seconds),
    caption: phase === 'instructions' ? 'until it starts' : null,
    spokenLabel: seconds === 0 ? 'No time left' : describeMinutesLeft(seconds),
    announcement:
      phase === 'questions' && isUrgent ? 'Time is nearly up' : null,
  };
}
