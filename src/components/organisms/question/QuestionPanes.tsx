import { sumBy } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Question, Stimulus } from '../../../content/types';
import { useLayout } from '../../../hooks/useLayout';
import { createThemedStyles, sizes } from '../../../theme';
import { ScrollPane } from './ScrollPane';

const MAX_SHORT_STIMULUS_LENGTH = 420;

interface Props extends PropsWithChildren {
  question: Question;
  stimulus: ReactNode;
  /** Gives the stimulus most of the height, for example while the calculator is open. */
  isCompact?: boolean;
}

function isShort({ blocks }: Stimulus): boolean {
  return (
    sumBy(blocks, block =>
      block.type === 'paragraph' ? block.text.length : Infinity,
    ) <= MAX_SHORT_STIMULUS_LENGTH
  );
}

/** When stacked, the question sits at the bottom, near the thumb, and grows up to this limit. */
function getMaxQuestionHeight(stimulus: Stimulus, isCompact = false) {
  if (isCompact) {
    return '42%';
  }
  return isShort(stimulus) ? '64%' : '56%';
}

/** The stimulus and the question scroll separately, so the stem stays in view beside a long passage. */
export function QuestionPanes({
  question,
  stimulus,
  isCompact,
  children,
}: Props) {
  const styles = useStyles();
  const { isTwoColumn } = useLayout();

  return (
    <View
      testID="question-panes"
      style={[styles.panes, isTwoColumn && styles.twoColumns]}
    >
      <ScrollPane
        testID="stimulus-pane"
        contentId={question.stimulusId}
        style={styles.stimulus}
      >
        {stimulus}
      </ScrollPane>
      <ScrollPane
        testID="question-pane"
        contentId={question.id}
        style={[
          styles.question,
          isTwoColumn
            ? styles.column
            : { maxHeight: getMaxQuestionHeight(question.stimulus, isCompact) },
        ]}
      >
        {children}
      </ScrollPane>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The background shows through the gap as the divider.
  panes: { flex: 1, gap: 1, backgroundColor: colors.outline },
  twoColumns: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxTwoColumnWidth,
    backgroundColor: colors.border,
  },
  stimulus: { flex: 1, minHeight: 130, backgroundColor: colors.surface },
  question: { flexGrow: 0, backgroundColor: colors.page },
  column: { flexGrow: 1, flexBasis: 0 },
}));
