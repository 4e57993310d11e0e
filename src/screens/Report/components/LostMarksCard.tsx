import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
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
  getMarksLost,
  getPlannedLoss,
  getUnplannedLoss,
} from '../../../modules/reports/score';
import { type ColorRole, radii, type Tone, useTheme } from '../../../theme';
import { formatMarkCount } from '../../../utils/format';
import {
  describeMarksLost,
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

/** A cause's share of all the lost marks, with its planned part set apart. The row above it gives the values. */
function CauseBar({ report, cause }: { report: Report; cause: LossCause }) {
  const { colors } = useTheme();
  const renderPart = (marks: number, color: ColorRole) => (
    <View
      style={{
        width: `${(100 * marks) / (report.marksAvailable - report.marks)}%`,
        backgroundColor: colors[color],
      }}
    />
  );
  return (
    <View style={[styles.bar, { backgroundColor: colors.quietFill }]}>
      {renderPart(getUnplannedLoss(report, cause), CAUSE_DETAILS[cause].color)}
      {renderPart(getPlannedLoss(report, cause), 'parked')}
    </View>
  );
}

function CauseRow({ report, cause }: { report: Report; cause: LossCause }) {
  const navigation = useNavigation();
  const { icon, tone, definition } = CAUSE_DETAILS[cause];
  const marksLost = getMarksLost(report, cause);
  const isAllPlanned = marksLost > 0 && getUnplannedLoss(report, cause) === 0;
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
      subtitle={
        isAllPlanned ? 'On questions that you chose to park' : definition
      }
      onPress={marksLost > 0 ? openQuestions : undefined}
    />
  );
}

export function LostMarksCard({ outcome }: { outcome: SessionOutcome }) {
  const { report } = outcome;
  const parking = describeParking(outcome);
  return (
    <Card testID="lost-marks" title="Where your marks went">
      <Text>{describeMarksLost(outcome)}</Text>
      {report.marks < report.marksAvailable &&
        LOSS_CAUSES.map(cause => (
          <Column key={cause} gap="xs">
            <CauseRow report={report} cause={cause} />
            <CauseBar report={report} cause={cause} />
          </Column>
        ))}
      {parking && <Banner icon={FlagIcon} message={parking} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 8,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
