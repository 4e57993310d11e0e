import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useStore } from 'zustand';
import { ChevronDownIcon, ChevronUpIcon } from '../../../config/icons';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../../theme';
import { Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import { hasMoreBelow, isOverflowing, type PaneOverflow } from './paneOverflow';

export type PaneName = 'stimulus' | 'question';

export const FADE_HEIGHT = 24;
/** How far the buttons' touch area reaches into the question pane. */
const QUESTION_OVERLAP = spacing.md;
const LINE_WIDTH = 1;

const EXPAND_LABELS: Record<PaneName, string> = {
  stimulus: 'Show more',
  question: 'Expand question',
};

interface Props {
  /** Null if the stimulus cannot be expanded. */
  stimulusOverflow: PaneOverflow | null;
  questionOverflow: PaneOverflow;
  expandedPane: PaneName | null;
  onExpand(pane: PaneName | null): void;
}

interface PaneButtonProps extends Pick<Props, 'onExpand'> {
  pane: PaneName;
  isExpanded: boolean;
  overflow: PaneOverflow;
}

function PaneButton({ pane, isExpanded, overflow, onExpand }: PaneButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isVisible = useStore(overflow, isOverflowing) || isExpanded;
  // The chevron points the way that the divider will move.
  const ChevronIcon =
    isExpanded === (pane === 'stimulus') ? ChevronUpIcon : ChevronDownIcon;
  return (
    isVisible && (
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onExpand(isExpanded ? null : pane)}
        style={pane === 'question' && styles.trailing}
      >
        <Row gap="xs" style={styles.pill}>
          <Text
            variant="captionBold"
            color="action"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {isExpanded ? 'Show both' : EXPAND_LABELS[pane]}
          </Text>
          <ChevronIcon size={14} color={colors.action} />
        </Row>
      </Touchable>
    )
  );
}

/** An expanded passage that is cut at the end of a paragraph would otherwise look complete. */
function ScrollHint({ overflow }: { overflow: PaneOverflow }) {
  const styles = useStyles();
  return (
    useStore(overflow, hasMoreBelow) && (
      <View aria-hidden style={[styles.trailing, styles.hint]}>
        <Text
          variant="captionBold"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          Scroll for more
        </Text>
      </View>
    )
  );
}

function Fade() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg width="100%" height={FADE_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.surface} stopOpacity={0} />
          <Stop offset="1" stopColor={colors.surface} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={FADE_HEIGHT} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** The line between stacked panes. Its fade and buttons float over them, so showing one moves nothing. */
export const PaneDivider = memo(function PaneDividerView({
  stimulusOverflow,
  questionOverflow,
  expandedPane,
  onExpand,
}: Props) {
  const styles = useStyles();
  const renderButton = (pane: PaneName, overflow: PaneOverflow) =>
    (expandedPane ?? pane) === pane && (
      <PaneButton
        pane={pane}
        isExpanded={expandedPane === pane}
        overflow={overflow}
        onExpand={onExpand}
      />
    );
  return (
    <View style={styles.divider}>
      <View aria-hidden style={styles.line}>
        <Fade />
      </View>
      {stimulusOverflow && renderButton('stimulus', stimulusOverflow)}
      {renderButton('question', questionOverflow)}
      {stimulusOverflow && expandedPane === 'stimulus' && (
        <ScrollHint overflow={stimulusOverflow} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  divider: {
    zIndex: 1,
    flexDirection: 'row',
    height: sizes.touchTarget,
    marginTop: QUESTION_OVERLAP + LINE_WIDTH - sizes.touchTarget,
    marginBottom: -QUESTION_OVERLAP,
    paddingHorizontal: spacing.compact,
    pointerEvents: 'box-none',
  },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: QUESTION_OVERLAP,
    borderBottomWidth: LINE_WIDTH,
    borderBottomColor: colors.outline,
    pointerEvents: 'none',
  },
  trailing: { marginLeft: 'auto' },
  hint: {
    alignSelf: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.quietFill,
    pointerEvents: 'none',
  },
  pill: {
    paddingVertical: 3,
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.quietFill,
  },
}));
