import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { useLauncher } from '../../../context/LauncherContext';
import { useStores } from '../../../context/StoresContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import { createDailyDrillRequest } from '../../../modules/planning/dailyDrill';
import { createDrillRequest } from '../../../modules/planning/requests';
import type { NextAction } from '../../../modules/reports/nextAction';
import { describeNextAction } from '../helpers';

export function NextActionCard({
  nextAction: target,
}: {
  nextAction: NextAction | null;
}) {
  const { openRequest } = useLauncher();
  const context = usePracticeContext();
  const dailyDrill = useStore(useStores().dailyDrill);
  const request = target
    ? createDrillRequest(target, context)
    : createDailyDrillRequest(dailyDrill, context);
  const drillName = target
    ? `${target.sectionId} ${request.mode === 'pack' ? 'accuracy' : request.mode}`
    : 'today’s';
  return (
    <Card testID="next-action" title="Your next action" isHero>
      <Text variant="passage" color="onHero">
        {describeNextAction(target)}
      </Text>
      <Button
        label={`Start ${drillName} drill`}
        tone="accent"
        onPress={() => openRequest(request)}
      />
    </Card>
  );
}
