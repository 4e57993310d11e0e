import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/atoms/Chip';
import { Column, Row } from '../../../components/atoms/Flex';
import { IconButton } from '../../../components/atoms/IconButton';
import { Text } from '../../../components/atoms/Text';
import { TimeBar } from '../../../components/atoms/TimeBar';
import { Timer } from '../../../components/atoms/Timer';
import { HeaderBar } from '../../../components/molecules/Header';
import { HeaderTextButton } from '../../../components/organisms/player/PlayerHeader';
import { CheckIcon, XIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useRound } from '../../../hooks/useTrainers';
import {
  countRightAnswers,
  getRemainingMs,
  type Round,
} from '../../../modules/trainers/round';
import { TRAINERS } from '../../../modules/trainers/trainers';
import { formatClock } from '../../../utils/format';

/** The spoken time changes this often, so that a screen reader does not speak every second. */
const SPOKEN_STEP_SECONDS = 10;

function getRemainingSeconds(round: Round): number {
  return Math.ceil(getRemainingMs(round) / 1000);
}

function RoundClock() {
  const seconds = useRound(getRemainingSeconds);
  const spokenSeconds =
    Math.ceil(seconds / SPOKEN_STEP_SECONDS) * SPOKEN_STEP_SECONDS;
  return (
    <Timer spokenLabel={`Up to ${spokenSeconds} seconds left`}>
      <Text variant="digits" color="heading">
        {formatClock(seconds)}
      </Text>
    </Timer>
  );
}

function RoundClockBar() {
  const fraction = useRound(
    round =>
      getRemainingSeconds(round) / TRAINERS[round.trainerId].roundSeconds,
  );
  return (
    <TimeBar fraction={fraction} color="timer" height={3} transitionMs={300} />
  );
}

function Tally() {
  const rightCount = useRound(countRightAnswers);
  const missCount = useRound(round => round.attempts.length) - rightCount;
  return (
    <Row
      accessible
      role="img"
      aria-label={`${rightCount} right, ${missCount} missed`}
      gap="xs"
    >
      <Chip
        icon={CheckIcon}
        label={`${rightCount}`}
        tone={rightCount > 0 ? 'good' : 'neutral'}
      />
      <Chip
        icon={XIcon}
        label={`${missCount}`}
        tone={missCount > 0 ? 'danger' : 'neutral'}
      />
    </Row>
  );
}

/** Pass is here, away from the answers, because it costs as much as a miss. */
export function RoundHeader({ isClockRunning }: { isClockRunning: boolean }) {
  const navigation = useNavigation();
  const { submitAnswer } = useStores().round;
  const level = useRound(round => round.startLevel);
  return (
    <>
      <HeaderBar>
        <IconButton icon={XIcon} label="Leave" onPress={navigation.goBack} />
        <Column gap="none" fill>
          <RoundClock />
          <Text role="heading" variant="captionBold">
            {isClockRunning ? `Level ${level}` : 'Stopped'}
          </Text>
        </Column>
        <Tally />
        <View style={!isClockRunning && styles.disabled}>
          <HeaderTextButton
            label="Pass"
            disabled={!isClockRunning}
            onPress={() => submitAnswer(null)}
          />
        </View>
      </HeaderBar>
      <RoundClockBar />
    </>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
