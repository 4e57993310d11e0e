import type { PropsWithChildren } from 'react';
import { CheckIcon, XIcon } from '../../../config/icons';
import { TRAINER_COPY } from '../../../config/trainers';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';
import { getFeedback } from '../../../modules/trainers/marking';
import type { Attempt } from '../../../modules/trainers/round';
import type { TrainerId } from '../../../modules/trainers/trainers';
import {
  createThemedStyles,
  radii,
  spacing,
  tones,
  useTheme,
} from '../../../theme';
import { Column } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { IconLabel } from '../../molecules/IconLabel';
import { contentStyles } from '../../templates/Screen';
import { VennDiagram } from '../figures/VennDiagram';
import { Paragraph } from '../question/Paragraph';
import { ScrollPane } from '../question/ScrollPane';
import { StimulusView } from '../question/StimulusView';
import { KeySequence } from './KeySequence';
import { Premises } from './Premises';

interface AnswerPanelProps extends PropsWithChildren {
  isRight: boolean;
  label: string;
  answer?: string;
  /** Set if `answer` is a sentence. It then goes below the label, with these words highlighted. */
  quotes?: readonly string[];
}

function AnswerPanel({
  isRight,
  label,
  answer,
  quotes,
  children,
}: AnswerPanelProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = tones[isRight ? 'good' : 'danger'];
  return (
    <Column
      accessible
      gap="xs"
      style={[styles.panel, { backgroundColor: colors[background] }]}
    >
      <IconLabel
        icon={isRight ? CheckIcon : XIcon}
        iconSize={20}
        variant="cardTitle"
        color={foreground}
      >
        {answer && !quotes ? `${label}: ${answer}` : label}
      </IconLabel>
      {answer && quotes && (
        <Paragraph variant="body" text={answer} quotes={quotes} />
      )}
      {children}
    </Column>
  );
}

interface Props {
  trainerId: TrainerId;
  attempt: Attempt;
}

/** A missed item, with both answers and the way to the right one. */
export function MissFeedback({ trainerId, attempt: { item, answer } }: Props) {
  const styles = useStyles();
  const { screenContentWidth } = useLayout();
  const { givenAnswer, rightAnswer, mistake, explanation, keys, diagram } =
    getFeedback(item, answer);
  const quotes = item.kind === 'sentence' ? item.quotes : undefined;
  useAnnouncement(`Missed. Right answer: ${rightAnswer}`);
  return (
    <ScrollPane
      testID="miss-feedback"
      contentId={item.id}
      style={styles.page}
      contentContainerStyle={contentStyles.column}
    >
      {item.kind === 'syllogism' && <Premises item={item} />}
      <Text role="heading" variant="stem" color="heading">
        {item.stem}
      </Text>
      <AnswerPanel
        isRight={false}
        label={givenAnswer ? 'Your answer' : 'You passed'}
        answer={givenAnswer}
        quotes={quotes}
      >
        {mistake && <Text color="text">{mistake}</Text>}
      </AnswerPanel>
      <AnswerPanel
        isRight
        label="Right answer"
        answer={rightAnswer}
        quotes={quotes}
      />
      <Column gap="xs" style={[styles.panel, styles.explanation]}>
        <Text role="heading" variant="label" color="heading">
          {TRAINER_COPY[trainerId].explanationTitle}
        </Text>
        {keys && <KeySequence keys={keys} />}
        <Text variant="passage">{explanation}</Text>
      </Column>
      {diagram && <VennDiagram block={diagram} />}
      {item.kind === 'choice' && (
        <StimulusView stimulus={item} width={screenContentWidth} />
      )}
    </ScrollPane>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.surface },
  panel: { padding: spacing.compact, borderRadius: radii.lg },
  explanation: { backgroundColor: colors.quietFill },
}));
