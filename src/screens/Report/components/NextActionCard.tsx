import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { useStores } from '../../../context/StoresContext';
import { usePracticeContext } from '../../../hooks/useAccess';
import { createDailyDrillRequest } from '../../../modules/coaching/dailyDrill';
import type { NextAction } from '../../../modules/coaching/nextAction';
import { createDrillRequest } from '../../../modules/coaching/requests';
import { useLauncher } from '../../../navigation/LauncherProvider';
import { useStore } from 'zustand';

export function NextActionCard({
  nextAction: { target, text },
}: {
  nextAction: NextAction;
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
        {text}
      </Text>
      <Button
        label={`Start ${drillName} drill`}
        tone="accent"
        onPress={() => openRequest(request)}
      />
    </Card>
  );
}
