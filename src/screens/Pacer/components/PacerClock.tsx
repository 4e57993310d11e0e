import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Timer } from '../../../components/atoms/Timer';
import { describePlanSize } from '../../../config/labels';
import { MaxFontScaleContext } from '../../../context/MaxFontScaleContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Checkpoint } from '../../../modules/checkpoints/checkpoints';
import type { PacerRun } from '../../../modules/pacer/records';
import {
  getExpectedQuestion,
  getRunSection,
  getSecondsLeft,
} from '../../../modules/pacer/run';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  spacing,
} from '../../../theme';
import { describeMinutesLeft, formatClock } from '../../../utils/format';
import { LargeDigits } from './LargeDigits';

const SWEEP_TEXT = 'Put an answer on every blank.';

interface Props {
  run: PacerRun;
  latestCheckpoint?: Checkpoint;
}

function describeAlert({ kind, questionCount }: Checkpoint): string {
  return kind === 'sweep'
    ? `Sweep now. ${SWEEP_TEXT}`
    : `Checkpoint. You should have finished question ${questionCount}.`;
}

function Notice({ title, text }: { title: string; text: string }) {
  return (
    <>
      <Text variant="readout" color="onHeroAccent" isCentred>
        {title}
      </Text>
      <Text variant="passage" color="onHero" isCentred>
        {text}
      </Text>
    </>
  );
}

function Guidance({ run, latestCheckpoint }: Props) {
  if (run.phase === 'instructions') {
    return (
      <Notice
        title={run.paper.kind === 'full' ? 'Instructions' : 'Get ready'}
        text={describePlanSize(getRunSection(run))}
      />
    );
  }
  if (latestCheckpoint?.kind === 'sweep') {
    return <Notice title="Sweep now" text={SWEEP_TEXT} />;
  }
  return (
    <>
      <Text variant="stem" color="onHero" isCentred>
        You should be on question
      </Text>
      <LargeDigits
        testID="expected-question"
        color="onHeroAccent"
        text={String(getExpectedQuestion(run))}
      />
    </>
  );
}

export function PacerClock(props: Props) {
  const styles = useStyles();
  const { run, latestCheckpoint } = props;
  const secondsLeft = getSecondsLeft(run);
  useAnnouncement(latestCheckpoint ? describeAlert(latestCheckpoint) : null);
  return (
    <Card isHero gap="sm">
      <Timer spokenLabel={describeMinutesLeft(secondsLeft)}>
        <LargeDigits color="onHero" text={formatClock(secondsLeft)} />
      </Timer>
      {/* Capped, so that it is never necessary to scroll to it. */}
      <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
        <Column accessible gap="none" style={styles.guidance}>
          <Guidance {...props} />
        </Column>
      </MaxFontScaleContext>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  guidance: {
    minHeight: 116,
    justifyContent: 'center',
    paddingTop: spacing.compact,
    borderTopWidth: 1,
    borderTopColor: colors.heroControl,
  },
}));
