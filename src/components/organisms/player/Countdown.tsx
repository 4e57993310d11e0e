import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSessionState } from '../../../hooks/useStoreState';
import type { SessionState } from '../../../modules/exam/records';
import { getCurrentSection } from '../../../modules/exam/selectors';
import {
  getFinalWindowSeconds,
  getRemainingSeconds,
} from '../../../modules/exam/timing';
import { formatClock, formatCount } from '../../../utils/format';
import { Text } from '../../atoms/Text';
import { TimeBar } from '../../atoms/TimeBar';

function isInFinalWindow(state: SessionState): boolean {
  return (
    getRemainingSeconds(state) <=
    getFinalWindowSeconds(getCurrentSection(state.session))
  );
}

/** Changes once a minute, so that a screen reader does not speak every second. */
function describeRemainingTime(seconds: number): string {
  return seconds === 0
    ? 'No time left'
    : `Up to ${formatCount(Math.ceil(seconds / 60), 'minute')} left`;
}

/** A clock tick renders this label and nothing around it. */
export function Countdown() {
  const seconds = useSessionState(getRemainingSeconds);
  const isUrgent = useSessionState(isInFinalWindow);
  useAnnouncement(isUrgent && seconds > 0 ? 'Time is nearly up' : null);
  return (
    <Text
      role="timer"
      aria-label={describeRemainingTime(seconds)}
      variant="digits"
      color={isUrgent ? 'danger' : 'heading'}
    >
      {formatClock(seconds)}
    </Text>
  );
}

/** Moves in whole percentage points, so that it is not animating for the length of a section. */
export function CountdownBar() {
  const percent = useSessionState(state =>
    Math.ceil(
      (100 * getRemainingSeconds(state)) /
        getCurrentSection(state.session).durationSeconds,
    ),
  );
  const isUrgent = useSessionState(isInFinalWindow);
  return (
    <TimeBar
      fraction={percent / 100}
      color={isUrgent ? 'danger' : 'timer'}
      height={3}
      transitionMs={300}
    />
  );
}
