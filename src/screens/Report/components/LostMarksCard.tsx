import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { IconTile } from '../../../components/atoms/IconTile';
import { Meter } from '../../../components/atoms/Meter';
import { ListRow } from '../../../components/molecules/ListRow';
import {
  ClockIcon,
  type Icon,
  TargetIcon,
  ZapIcon,
} from '../../../config/icons';
import { LOSS_CAUSE_NAMES } from '../../../config/labels';
import { LOSS_CAUSES, type LossCause } from '../../../modules/exam/grading';
import type { Report } from '../../../modules/reports/report';
import { getMarksLost } from '../../../modules/reports/score';
import { type Tone, tones } from '../../../theme';
import { formatMarkCount } from '../../../utils/format';

const CAUSE_DETAILS: Record<
  LossCause,
  { icon: Icon; tone: Tone; definition: string }
> = {
  time: {
    icon: ClockIcon,
    tone: 'danger',
    definition: 'Blank, or answered in a section’s last 10%',
  },
  rushing: {
    icon: ZapIcon,
    tone: 'warning',
    definition: 'Wrong in under half the target time',
  },
  accuracy: {
    icon: TargetIcon,
    tone: 'quiet',
    definition: 'Wrong, although you gave it enough time',
  },
};

export function LostMarksCard({ report }: { report: Report }) {
  const navigation = useNavigation();
  const totalLost = report.marksAvailable - report.marks;
  return (
    <Card testID="lost-marks" title="Where your marks went">
      {LOSS_CAUSES.map(lossCause => {
        const { icon, tone, definition } = CAUSE_DETAILS[lossCause];
        const marksLost = getMarksLost(report, lossCause);
        const openQuestions = () =>
          navigation.navigate('QuestionReview', {
            sessionId: report.sessionId,
            lossCause,
          });
        return (
          <Column key={lossCause} gap="xs">
            <ListRow
              leading={<IconTile icon={icon} tone={tone} />}
              title={`${LOSS_CAUSE_NAMES[lossCause]}: ${formatMarkCount(marksLost)}`}
              subtitle={definition}
              onPress={marksLost > 0 ? openQuestions : undefined}
            />
            <Meter
              fraction={totalLost > 0 ? marksLost / totalLost : 0}
              color={tones[tone].foreground}
            />
          </Column>
        );
      })}
    </Card>
  );
}
