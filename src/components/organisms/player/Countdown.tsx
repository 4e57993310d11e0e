import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSessionState } from '../../../hooks/useStoreState';
import { hasTimeLimit } from '../../../modules/exam/timing';
import { typography } from '../../../theme';
import { Text } from '../../atoms/Text';
import { TimeBar } from '../../atoms/TimeBar';
import { Timer } from '../../atoms/Timer';
import {
  describeClock,
  getClockPercent,
  getClockSeconds,
  isClockUrgent,
} from './clockDisplay';

/** A clock tick renders this label and nothing around it. */
export function Countdown() {
  const isUrgent = useSessionState(isClockUrgent);
  const { digits, caption, spokenLabel, announcement } = describeClock({
    seconds: useSessionState(getClockSeconds),
    phase: useSessionState(({ session }) => session.phase),
    isBudget: useSessionState(({ session }) => !hasTimeLimit(session)),
    isUrgent,
  });
  useAnnouncement(announcement);
  return (
    <Timer spokenLabel={spokenLabel}>
      <Text variant="digits" color={isUrgent ? 'danger' : 'heading'}>
        {digits}
        {caption && (
          <Text
            variant="captionBold"
            color={isUrgent ? 'danger' : 'textMuted'}
            style={styles.caption}
          >{` ${caption}`}</Text>
        )}
      </Text>
    </Timer>
  );
}

export function CountdownBar() {
  const percent = useSessionState(getClockPercent);
  const isUrgent = useSessionState(isClockUrgent);
  return (
    <TimeBar
      fraction={percent / 100}
      color={isUrgent ? 'danger' : 'timer'}
      height={3}
      transitionMs={300}
    />
  );
}

// On a phone, a nested text's smaller line height would apply to the whole line.
const styles = StyleSheet.create({
  caption: { lineHeight: typography.digits.lineHeight },
});
