import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { IconTile, SectionTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import { CheckIcon, RotateCcwIcon } from '../../../config/icons';
import { describeQuestionCounts } from '../../../config/labels';
import { useStores } from '../../../context/StoresContext';
import { usePracticeContext } from '../../../hooks/useAccess';
import { createDailyDrillRequest } from '../../../modules/coaching/dailyDrill';
import { countDrillQuestions } from '../../../modules/coaching/drillPlan';
import { useLauncher } from '../../../navigation/LauncherProvider';
import { describeDailyDrill } from '../helpers';

function DailyDrillContent() {
  const { openRequest } = useLauncher();
  const dailyDrill = useStore(useStores().dailyDrill);
  const context = usePracticeContext();
  const request = createDailyDrillRequest(dailyDrill, context);
  const { questionCount, unseenCount } = countDrillQuestions(request, context);
  const { title, reason } = describeDailyDrill(dailyDrill, request);

  if (dailyDrill.isDone) {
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
          request.mode === 'review' ? (
            <IconTile icon={RotateCcwIcon} />
          ) : (
            <SectionTile sectionId={dailyDrill.target.sectionId} />
          )
        }
        title={title}
        subtitle={describeQuestionCounts(questionCount, unseenCount)}
      />
      <Text>{reason}</Text>
      <Button
        label="Start today’s drill"
        tone="accent"
        onPress={() => openRequest(request)}
      />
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
