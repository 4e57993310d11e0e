import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { LinePlot } from '../../../components/organisms/figures/LinePlot';
import { useLayout } from '../../../hooks/useLayout';
import type { RoundResult } from '../../../modules/trainers/result';
import { describeTrend } from '../wording';

export function TrendCard({
  result: { trend, level, bestScore },
}: {
  result: RoundResult;
}) {
  const { cardContentWidth } = useLayout();
  return (
    trend && (
      <Card testID="round-trend" title={`Trend at level ${level}`}>
        <Text>{describeTrend(trend, bestScore)}</Text>
        {trend.direction && (
          <LinePlot
            width={cardContentWidth}
            description={`Right answers a minute in each recent round, oldest first: ${trend.scores.join(', ')}.`}
            xLabel="Recent rounds, oldest first"
            yLabel="Right answers a minute"
            xTicks={[]}
            series={[{ name: 'Score', values: trend.scores }]}
            points="labelled"
          />
        )}
      </Card>
    )
  );
}
