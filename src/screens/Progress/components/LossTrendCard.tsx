import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { LockedPanel } from '../../../components/molecules/LockedPanel';
import { LinePlot } from '../../../components/organisms/figures/LinePlot';
import { PaywallButton } from '../../../components/organisms/purchases/PaywallButton';
import { useLayout } from '../../../hooks/useLayout';
import { useAccess } from '../../../hooks/usePractice';
import { useProgress } from '../../../hooks/useStoreState';
import {
  getLossPercentages,
  getRecentMocks,
} from '../../../modules/history/lossTrend';

const TITLE = 'Marks lost to time and rushing';

export function LossTrendCard() {
  const { cardContentWidth } = useLayout();
  const { isPremium } = useAccess();
  const mocks = getRecentMocks(useProgress(progress => progress.entries));
  if (!isPremium) {
    return (
      <LockedPanel
        title={TITLE}
        description="How they change from mock to mock"
      >
        <PaywallButton label="Unlock with Premium" tone="quiet" />
      </LockedPanel>
    );
  }
  if (mocks.length === 0) {
    return (
      <Card title={TITLE}>
        <Text>Finish a mock to start this chart.</Text>
      </Card>
    );
  }
  const time = getLossPercentages(mocks, 'time');
  const rushing = getLossPercentages(mocks, 'rushing');
  return (
    <Card title={TITLE}>
      <Text>
        {`In your latest mock you lost ${time.at(-1)}% of the marks to time and ${rushing.at(-1)}% to rushing`}
        {mocks.length > 1
          ? `, against ${time[0]}% and ${rushing[0]}% in the first one shown.`
          : '.'}
      </Text>
      <LinePlot
        width={cardContentWidth}
        description={`Percentage of marks lost in each recent mock, oldest first. Time: ${time.join(', ')}. Rushing: ${rushing.join(', ')}.`}
        xLabel="Recent mocks, oldest first"
        yLabel="Marks lost (%)"
        xTicks={mocks.map((_, index) => ({ index, label: String(index + 1) }))}
        series={[
          { name: 'Time', values: time },
          { name: 'Rushing', values: rushing },
        ]}
        minAxisMax={20}
        points="marked"
      />
      <Text variant="caption">
        Planned losses, on questions that you parked, are left out.
      </Text>
    </Card>
  );
}
