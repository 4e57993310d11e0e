import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { IconTile, SectionTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import { CheckIcon, RotateCcwIcon } from '../../../config/icons';
import { describeQuestionCounts } from '../../../config/labels';
import { describeNextDue } from '../../../config/mistakePhrases';
import { useDailyDrill } from '../../../hooks/useDailyDrill';
import { useMistakes } from '../../../hooks/useMistakes';
import { usePracticeContext } from '../../../hooks/usePractice';
import { countDrillQuestions } from '../../../modules/planning/drillPlan';
import { describeDailyDrill } from '../helpers';

function DailyDrillContent() {
  const { dailyDrill, request, isDone, actionLabel, openDailyDrill } =
    useDailyDrill();
  const context = usePracticeContext();
  const mistakeList = useMistakes();
  const counts = request && countDrillQuestions(request, context);
  const { title, reason } = describeDailyDrill(dailyDrill, request);

  if (isDone) {
    return (
      <ListRow
        leading={<IconTile icon={CheckIcon} tone="good" />}
        title="Done for today"
        subtitle="A new drill will be picked tomorrow."
      />
    );
  }
  return (
    <>
      <ListRow
        leading={
          dailyDrill.pick === null ? (
            <IconTile icon={RotateCcwIcon} />
          ) : (
            <SectionTile sectionId={dailyDrill.pick.target.sectionId} />
          )
        }
        title={title}
        subtitle={
          counts
            ? describeQuestionCounts(counts.questionCount, counts.unseenCount)
            : describeNextDue(mistakeList)
        }
      />
      <Text>{reason}</Text>
      <Button label={actionLabel} tone="accent" onPress={openDailyDrill} />
    </>
  );
}

export function DailyDrillCard() {
  return (
    <Card testID="daily-drill" title="Today’s drill">
      <DailyDrillContent />
    </Card>
  );
}
