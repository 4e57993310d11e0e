import {
  type PropsWithChildren,
  type ReactNode,
  useLayoutEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import type { Question } from '../../../content/types';
import { useLayout } from '../../../hooks/useLayout';
import { createThemedStyles, sizes } from '../../../theme';
import { FADE_HEIGHT, PaneDivider } from './PaneDivider';
import { chooseFittedPane, type PaneName } from './paneLayout';
import { ScrollPane } from './ScrollPane';
import { usePaneOverflow } from './usePaneOverflow';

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
  const layout = useLayout();
  const stimulusOverflow = usePaneOverflow();
  const questionOverflow = usePaneOverflow();
  const [expandedPane, setExpandedPane] = useState<PaneName | null>(null);
  // Each question opens with both panes. An unconditional reset would commit every question twice.
  useLayoutEffect(() => {
    if (expandedPane) {
      return () => setExpandedPane(null);
    }
  }, [expandedPane, question.id, isStimulusLocked]);
  const fittedPane = chooseFittedPane(question.stimulus, layout, isCompact);

  function measurePanes(): void {
    stimulusOverflow.measurePane();
    questionOverflow.measurePane();
  }

  function getPaneStyle(pane: PaneName) {
    if (layout.isTwoColumn) {
      return styles.column;
    }
    if (expandedPane && pane !== expandedPane) {
      return isCompact ? styles.compactCollapsed : styles.collapsed;
    }
    if (expandedPane || pane !== fittedPane) {
      return styles.flexible;
    }
    return pane === 'question' && !isCompact
      ? styles.fittedQuestion
      : styles.fitted;
  }

  return (
    <View
      testID="question-panes"
      onLayout={measurePanes}
      style={[styles.panes, layout.isTwoColumn && styles.twoColumns]}
    >
      <ScrollPane
        testID="stimulus-pane"
        contentId={isStimulusLocked ? 'locked' : question.stimulus.id}
        scrollEnabled={!isStimulusLocked}
        style={getPaneStyle('stimulus')}
        contentContainerStyle={styles.stimulusContent}
        {...stimulusOverflow.paneProps}
      >
        {stimulus}
      </ScrollPane>
      {layout.isTwoColumn ? (
        <View style={styles.columnDivider} />
      ) : (
        <PaneDivider
          stimulusOverflow={isStimulusLocked ? null : stimulusOverflow}
          questionOverflow={questionOverflow}
          expandedPane={expandedPane}
          onExpand={setExpandedPane}
        />
      )}
      <ScrollPane
        testID="question-pane"
        contentId={question.id}
        style={getPaneStyle('question')}
        {...questionOverflow.paneProps}
      >
        {children}
      </ScrollPane>
    </View>
  );
}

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
  fitted: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  fittedQuestion: { flexGrow: 0, flexShrink: 0, maxHeight: '58%' },
  flexible: { flexGrow: 0, flexShrink: 1 },
  collapsed: { flexGrow: 1, flexShrink: 0, height: COLLAPSED_HEIGHT },
  compactCollapsed: {
    flexGrow: 1,
    flexShrink: 0,
    height: COMPACT_COLLAPSED_HEIGHT,
  },
}));
