import {
  type PropsWithChildren,
  type ReactNode,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { Question } from '../../../content/types';
import { useLayout } from '../../../hooks/useLayout';
import { createThemedStyles, sizes } from '../../../theme';
import { FADE_HEIGHT, PaneDivider, type PaneName } from './PaneDivider';
import { createPaneOverflow, isOverflowing } from './paneOverflow';
import { ScrollPane } from './ScrollPane';

/** What a pane keeps while the other is expanded: about three lines. */
const COLLAPSED_HEIGHT = 84;
const COMPACT_COLLAPSED_HEIGHT = 40;

interface Props extends PropsWithChildren {
  question: Pick<Question, 'id' | 'stimulus'>;
  stimulus: ReactNode;
  /** Returns the stimulus pane to its top and holds it there, for a message that covers it. */
  isStimulusLocked?: boolean;
  /** Set while the panes share the screen with a keypad. */
  isCompact?: boolean;
}

/**
 * The stimulus and the question scroll separately, so the stem stays in view beside a long passage.
 * When they are stacked, either can be expanded if it does not fit.
 */
export function QuestionPanes({
  question,
  stimulus,
  isStimulusLocked = false,
  isCompact = false,
  children,
}: Props) {
  const styles = useStyles();
  const { isTwoColumn } = useLayout();
  const [overflows] = useState(() => ({
    stimulus: createPaneOverflow(),
    question: createPaneOverflow(),
  }));
  // The fitted pane takes its content's height, up to its share, and the other takes what is left.
  const [fittedPane, setFittedPane] = useState<PaneName>('question');
  const [expandedPane, setExpandedPane] = useState<PaneName | null>(null);
  // Each question opens with both panes. An unconditional reset would commit every question twice.
  useLayoutEffect(() => {
    if (expandedPane) {
      return () => setExpandedPane(null);
    }
  }, [expandedPane, question.id, isStimulusLocked]);
  useLayoutEffect(measurePanes);

  /** Swaps the panes' roles if the fitted one is cut off while the other has height to spare. */
  function measurePanes(): void {
    overflows.stimulus.measurePane();
    overflows.question.measurePane();
    const otherPane = fittedPane === 'question' ? 'stimulus' : 'question';
    if (
      isOverflowing(overflows[fittedPane].getState()) &&
      !isOverflowing(overflows[otherPane].getState())
    ) {
      setFittedPane(otherPane);
    }
  }

  function getPaneStyle(pane: PaneName) {
    if (isTwoColumn) {
      return styles.column;
    }
    if (expandedPane && pane !== expandedPane) {
      return isCompact ? styles.compactCollapsed : styles.collapsed;
    }
    if (expandedPane || pane !== fittedPane) {
      return styles.flexible;
    }
    return (isCompact ? compactFittedStyles : fittedStyles)[pane];
  }

  return (
    <View
      testID="question-panes"
      onLayout={measurePanes}
      style={[styles.panes, isTwoColumn && styles.twoColumns]}
    >
      <ScrollPane
        testID="stimulus-pane"
        contentId={isStimulusLocked ? 'locked' : question.stimulus.id}
        scrollEnabled={!isStimulusLocked}
        style={getPaneStyle('stimulus')}
        contentContainerStyle={styles.stimulusContent}
        {...overflows.stimulus.paneProps}
      >
        {stimulus}
      </ScrollPane>
      {isTwoColumn ? (
        <View style={styles.columnDivider} />
      ) : (
        <PaneDivider
          stimulusOverflow={isStimulusLocked ? null : overflows.stimulus}
          questionOverflow={overflows.question}
          expandedPane={expandedPane}
          onExpand={setExpandedPane}
        />
      )}
      <ScrollPane
        testID="question-pane"
        contentId={question.id}
        style={getPaneStyle('question')}
        {...overflows.question.paneProps}
      >
        {children}
      </ScrollPane>
    </View>
  );
}

// The maximum heights must sum to 100%, or `measurePanes` could swap the roles back and forth.
const fittedStyles = StyleSheet.create({
  stimulus: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  question: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
});
const compactFittedStyles = StyleSheet.create({
  stimulus: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  question: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
});

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, backgroundColor: colors.page },
  twoColumns: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxTwoColumnWidth,
  },
  // The padding keeps the divider's fade and buttons off the last line.
  stimulusContent: {
    flexGrow: 1,
    paddingBottom: FADE_HEIGHT,
    backgroundColor: colors.surface,
  },
  column: { flexGrow: 1, flexBasis: 0 },
  columnDivider: { width: 1, backgroundColor: colors.border },
  flexible: { flexGrow: 0, flexShrink: 1 },
  collapsed: { flexGrow: 1, flexShrink: 0, height: COLLAPSED_HEIGHT },
  compactCollapsed: {
    flexGrow: 1,
    flexShrink: 0,
    height: COMPACT_COLLAPSED_HEIGHT,
  },
}));
