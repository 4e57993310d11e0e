import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Text } from '../../../components/atoms/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';
import { useSessionState, useSettings } from '../../../hooks/useStoreState';
import { getCheckpointCue } from '../../../modules/checkpoints/cues';
import type { SessionState } from '../../../modules/exam/records';
import { MAX_FIXED_FONT_SCALE, spacing, tones, useTheme } from '../../../theme';
import { describeCue } from '../cueDisplay';

/** Below this height the bar is thinner, and the open calculator hides it. */
const COMPACT_SCREEN_HEIGHT = 700;

function getCueDisplay(state: SessionState) {
  const cue = getCheckpointCue(state);
  return cue && describeCue(cue);
}

/** Always one line, so that no cue moves the question. It renders only when its text changes. */
function CueLine({ isCompact }: { isCompact: boolean }) {
  const { colors } = useTheme();
  const display = useSessionState(useShallow(getCueDisplay));
  useAnnouncement(display?.text ?? null);
  if (!display) {
    return null;
  }
  const { foreground, background } = tones[display.tone];
  return (
    <Text
      testID="checkpoint-cue"
      variant="captionBold"
      color={foreground}
      isCentred
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      style={[
        styles.bar,
        isCompact && styles.compactBar,
        { backgroundColor: colors[background] },
      ]}
    >
      {display.text}
    </Text>
  );
}

export function CheckpointCueBar({
  isCalculatorVisible,
}: {
  isCalculatorVisible: boolean;
}) {
  const isCompact = useLayout().screenHeight < COMPACT_SCREEN_HEIGHT;
  const type = useSessionState(state => state.session.type);
  const isOn = useSettings(
    ({ checkpointCues }) => type !== 'drill' && checkpointCues[type],
  );
  const hasRoom = !isCompact || !isCalculatorVisible;
  return isOn && hasRoom && <CueLine isCompact={isCompact} />;
}

const styles = StyleSheet.create({
  bar: { flexShrink: 0, padding: spacing.xs },
  compactBar: { paddingVertical: 1 },
});
