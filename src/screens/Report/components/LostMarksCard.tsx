import { useNavigation } from '@react-navigation/native';
import { compact, difference } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { IconTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import { Banner } from '../../../components/molecules/Banner';
import { ListRow } from '../../../components/molecules/ListRow';
import {
  ClockIcon,
  FlagIcon,
  type Icon,
  TargetIcon,
  ZapIcon,
} from '../../../config/icons';
import { LOSS_CAUSE_NAMES } from '../../../config/labels';
import { LOSS_CAUSES, type LossCause } from '../../../modules/exam/grading';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import type { Report } from '../../../modules/reports/report';
import {
  getHeadlineSections,
  getMarksLost,
  type SectionScore,
  sumScores,
} from '../../../modules/reports/score';
import { type ColorRole, radii, type Tone, useTheme } from '../../../theme';
import { formatMarkCount } from '../../../utils/format';
import {
  describeMarkSum,
  describeParking,
  describePlannedLoss,
} from '../wording/losses';

const CAUSE_DETAILS: Record<
  LossCause,
  { icon: Icon; tone: Tone; color: ColorRole; definition: string }
> = {
  time: {
    icon: ClockIcon,
    tone: 'danger',
    color: 'wrong',
    definition: 'Blank, or answered in a section’s last tenth',
  },
  rushing: {
    icon: ZapIcon,
    tone: 'warning',
    color: 'half',
    definition: 'Missed in under half the target time',
  },
  accuracy: {
    icon: TargetIcon,
    tone: 'selected',
    color: 'selected',
    definition: 'Missed, although you worked it through',
  },
};

/** Shows how the marks of `scores` add up, as a divided bar and as a sum. */
function MarkSum({ scores }: { scores: SectionScore[] }) {
  const { colors } = useTheme();
  const score = sumScores(scores);
  const parts = [
    { color: 'accent' as const, marks: score.marks },
    ...LOSS_CAUSES.map(cause => ({
      color: CAUSE_DETAILS[cause].color,
      marks: getMarksLost(score, cause),
    })),
  ].filter(part => part.marks > 0);
  return (
    <Column accessible gap="xs">
      <Text variant="label">
        {scores.map(({ sectionId }) => sectionId).join(' + ')}
      </Text>
      <View style={styles.bar}>
        {parts.map(({ color, marks }) => (
          <View
            key={color}
            style={{ flexGrow: marks, backgroundColor: colors[color] }}
          />
        ))}
      </View>
      <Text>{describeMarkSum(score)}</Text>
    </Column>
  );
}

function CauseRow({ report, cause }: { report: Report; cause: LossCause }) {
  const navigation = useNavigation();
  const { icon, tone, definition } = CAUSE_DETAILS[cause];
  const marksLost = getMarksLost(report, cause);
  const openQuestions = () =>
    navigation.navigate('QuestionReview', {
      sessionId: report.sessionId,
      lossCause: cause,
    });
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={compact([
        `${LOSS_CAUSE_NAMES[cause]}: ${formatMarkCount(marksLost)}`,
        describePlannedLoss(report, cause),
      ]).join(', ')}
      subtitle={definition}
      onPress={marksLost > 0 ? openQuestions : undefined}
    />
  );
}

export function LostMarksCard({ outcome }: { outcome: SessionOutcome }) {
  const { entry, report } = outcome;
  const headlineScores = getHeadlineSections(entry);
  const otherScores = difference(entry.sectionScores, headlineScores);
  const parking = describeParking(outcome);
  return (
    <Card testID="lost-marks" title="Where your marks went">
      <MarkSum scores={headlineScores} />
      {otherScores.length > 0 && <MarkSum scores={otherScores} />}
      {LOSS_CAUSES.map(cause => (
        <CauseRow key={cause} report={report} cause={cause} />
      ))}
      {parking && <Banner icon={FlagIcon} message={parking} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 12,
    borderRadius: radii.chip,
    overflow: 'hidden',
  },
});
