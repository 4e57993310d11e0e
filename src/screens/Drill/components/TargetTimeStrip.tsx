import { View } from 'react-native';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { TimeBar } from '../../../components/atoms/TimeBar';
import { MaxFontScaleContext } from '../../../context/MaxFontScaleContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSessionState } from '../../../hooks/useStoreState';
import { getCurrentResponse } from '../../../modules/exam/selectors';
import { getRules } from '../../../modules/exam/sessionKinds';
import { isOverTarget } from '../../../modules/exam/timing';
import { MAX_FIXED_FONT_SCALE } from '../../../theme';
import { formatSeconds } from '../../../utils/format';
import { getDrillHint, getDrillPrompt } from '../helpers';
import { useStyles } from '../styles';

export function TargetTimeStrip() {
  const styles = useStyles();
  const secondsSpent = useSessionState(state =>
    Math.floor(getCurrentResponse(state).secondsSpent),
  );
  const targetSeconds = useSessionState(
    state => getCurrentResponse(state).targetSeconds,
  );
  const isPaceDrill = useSessionState(
    state => getRules(state.session).targetCue === 'paceWindow',
  );
  const isOver = useSessionState(isOverTarget);
  const hint = useSessionState(getDrillHint);
  const prompt = useSessionState(getDrillPrompt);
  const barColor = isOver ? 'warning' : 'timer';
  useAnnouncement(prompt);
  useAnnouncement(isOver ? 'Target time reached' : null);
  return (
    <Column
      testID="target-time"
      gap="xs"
      style={[
        styles.strip,
        isOver && styles.overTargetStrip,
        prompt !== null && styles.promptStrip,
      ]}
    >
      <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
        {prompt ? (
          <Text
            role="alert"
            variant="cardTitle"
            color="warningFill"
            isCentred
            style={styles.line}
          >
            {prompt}
          </Text>
        ) : (
          <Row accessible gap="xs">
            <Text
              variant="captionBold"
              color={isOver ? 'warning' : 'textBody'}
              numberOfLines={1}
              fill
              style={styles.line}
            >
              {`${formatSeconds(secondsSpent)} of ${formatSeconds(targetSeconds)} target`}
            </Text>
            <Text
              variant={isPaceDrill ? 'label' : 'captionBold'}
              color={isOver ? 'warning' : 'heading'}
            >
              {hint}
            </Text>
          </Row>
        )}
      </MaxFontScaleContext>
      <View style={styles.bar}>
        <TimeBar
          fraction={Math.min(1, secondsSpent / targetSeconds)}
          color={prompt ? 'heading' : barColor}
          height={isPaceDrill ? 12 : 6}
          transitionMs={secondsSpent === 0 ? 0 : 1000}
        />
        {isPaceDrill && <View testID="pace-window" style={styles.paceWindow} />}
      </View>
    </Column>
  );
}
