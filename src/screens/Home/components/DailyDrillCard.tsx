import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { IconTile, SectionTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import { CheckIcon, RotateCcwIcon } from '../../../config/icons';
import { describeQuestionCounts } from '../../../config/labels';
import { useLauncher } from '../../../context/LauncherContext';
import { useStores } from '../../../context/StoresContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import {
  createDailyDrillRequest,
  isDailyDrillDone,
} from '../../../modules/planning/dailyDrill';
import { countDrillQuestions } from '../../../modules/planning/drillPlan';
import { describeDailyDrill } from '../helpers';

function DailyDrillContent() {
  const { openRequest } = useLauncher();
  const dailyDrill = useStore(useStores().dailyDrill);
  const context = usePracticeContext();
  const request = createDailyDrillRequest(dailyDrill, context);
  const { questionCount, unseenCount } = countDrillQuestions(request, context);
  const { title, reason } = describeDailyDrill(dailyDrill, request);

  if (isDailyDrillDone(context)) {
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
