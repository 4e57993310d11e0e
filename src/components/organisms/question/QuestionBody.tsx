import { isNil } from 'es-toolkit';
import type { QuestionForm } from '../../../content/types';
import { getKey } from '../../../modules/exam/marking';
import type { Answer } from '../../../modules/exam/records';
import { createThemedStyles, spacing } from '../../../theme';
import { Chip } from '../../atoms/Chip';
import { Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { describeOptionDiagram } from '../figures/describeFigure';
import { OptionDiagram, OptionLegend } from '../figures/VennOptions';
import { Choice, type ChoiceProps, type SelectHandler } from './Choice';
import { splitStem } from './stem';

const MAX_THIRD_WIDTH_LENGTH = 10;
const MAX_HALF_WIDTH_LENGTH = 14;

interface Props {
  question: QuestionForm;
  answer: Answer;
  /** Marks the whole answer, including its blank slots. */
  isKeyRevealed?: boolean;
  /** A worked example's progress: the slots whose key is shown, and the options that are struck out. */
  revealedSlots?: readonly number[];
  ruledOutIndexes?: readonly number[];
  /** Omit to make the answer read-only. */
  onSelect?: SelectHandler;
}

/** Short options share a row, which leaves more height for the stimulus. */
function getOptionLayout(
  options: readonly string[],
  isKeyRevealed = false,
): ChoiceProps['layout'] {
  const maxLength = Math.max(...options.map(option => option.length));
  if (maxLength > MAX_HALF_WIDTH_LENGTH) {
    return 'row';
  }
  if (options.length === 3) {
    return 'flexible';
  }
  // A verdict, such as "Correct answer", does not fit a third of the row.
  return isKeyRevealed ||
    options.length === 4 ||
    maxLength > MAX_THIRD_WIDTH_LENGTH
    ? 'half'
    : 'third';
}

/** The two choices beside a statement (yesno) or an action (multi). */
function getToggles(kind: 'yesno' | 'multi', optionIndex: number) {
  return kind === 'yesno'
    ? [
        { label: 'Yes', slot: optionIndex, value: 1 },
        { label: 'No', slot: optionIndex, value: 0 },
      ]
    : [
        { label: 'Most', slot: 0, value: optionIndex },
        { label: 'Least', slot: 1, value: optionIndex },
      ];
}

/** The stem and the answer controls. Keys are indexes, so the next question reuses the mounted views. */
export function QuestionBody({
  question,
  answer,
  isKeyRevealed,
  revealedSlots,
  ruledOutIndexes,
  onSelect,
}: Props) {
  const styles = useStyles();
  const { kind, options } = question;
  const { leadIn, prompt } = splitStem(question.stem);
  const isSlotRevealed = ({ slot }: { slot: number }) =>
    isKeyRevealed || revealedSlots?.includes(slot);

  function renderChoice(
    choice: Pick<
      ChoiceProps,
      'label' | 'spokenLabel' | 'layout' | 'slot' | 'value' | 'figure'
    >,
    index: number,
  ) {
    const isKey = isSlotRevealed(choice)
      ? getKey(question)[choice.slot] === choice.value
      : undefined;
    return (
      <Choice
        key={index}
        {...choice}
        isSelected={answer?.[choice.slot] === choice.value}
        isKey={isKey}
        isSlotBlank={
          isKeyRevealed &&
          getKey(question).length > 1 &&
          isNil(answer?.[choice.slot])
        }
        isRuledOut={ruledOutIndexes?.includes(index)}
        onSelect={onSelect}
      />
    );
  }

  function renderBlankLabel(slot: number, label: string) {
    return (
      isKeyRevealed &&
      isNil(answer?.[slot]) && <Chip label={label} tone="warning" />
    );
  }

  function renderOptions() {
    if (kind === 'single' && question.optionFigures) {
      const { sets, diagrams } = question.optionFigures;
      return (
        <>
          <OptionLegend sets={sets} />
          <Row role="radiogroup" aria-label="Answer options" wrap>
            {diagrams.map((diagram, index) =>
              renderChoice(
                {
                  label: options[index],
                  spokenLabel: `${options[index]}. ${describeOptionDiagram(sets, diagram)}`,
                  layout: 'figure',
                  slot: 0,
                  value: index,
                  figure: (
                    <OptionDiagram setCount={sets.length} diagram={diagram} />
                  ),
                },
                index,
              ),
            )}
          </Row>
        </>
      );
    }
    if (kind === 'single' || kind === 'rating') {
      const layout = getOptionLayout(options, isSlotRevealed({ slot: 0 }));
      return (
        <Row role="radiogroup" aria-label="Answer options" wrap>
          {options.map((label, index) =>
            renderChoice({ label, layout, slot: 0, value: index }, index),
          )}
        </Row>
      );
    }
    return options.map((option, optionIndex) => {
      const toggles = getToggles(kind, optionIndex);
      const isMarked = toggles.some(isSlotRevealed);
      return (
        <Row
          key={optionIndex}
          role="radiogroup"
          aria-label={option}
          wrap
          style={styles.statement}
        >
          <Text
            color="text"
            style={[styles.statementText, isMarked && styles.fullWidth]}
          >
            {option}
          </Text>
          {kind === 'yesno' && renderBlankLabel(optionIndex, 'Left blank')}
          <Row
            gap="xs"
            wrap
            style={[styles.toggles, isMarked && styles.fullWidth]}
          >
            {toggles.map((toggle, index) =>
              renderChoice(
                {
                  ...toggle,
                  spokenLabel: `${toggle.label}: ${option}`,
                  layout: isMarked ? 'half' : 'fitted',
                },
                index,
              ),
            )}
          </Row>
          {isKeyRevealed && kind === 'yesno' && question.verdicts && (
            <Text style={styles.fullWidth}>
              <Text variant="label">
                {question.correct[optionIndex] ? 'Yes. ' : 'No. '}
              </Text>
              {question.verdicts[optionIndex]}
            </Text>
          )}
        </Row>
      );
    });
  }

  return (
    <>
      <Text testID="stem" role="heading" variant="stem">
        {leadIn !== '' && <Text>{leadIn}</Text>}
        {prompt}
      </Text>
      {kind === 'multi' && renderBlankLabel(0, '“Most” left blank')}
      {kind === 'multi' && renderBlankLabel(1, '“Least” left blank')}
      {renderOptions()}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  statement: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  statementText: { flexGrow: 1, flexBasis: '50%' },
  toggles: { alignItems: 'stretch', maxWidth: '100%' },
  fullWidth: { flexBasis: '100%' },
}));
