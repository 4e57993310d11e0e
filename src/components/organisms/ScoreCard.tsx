import type { PropsWithChildren } from 'react';
import { getSessionTitle } from '../../config/labels';
import { useLayout } from '../../hooks/useLayout';
import type { HistoryEntry } from '../../modules/history/historyEntry';
import { getHeadlineScore } from '../../modules/reports/score';
import { formatDateTime } from '../../utils/format';
import { Card } from '../atoms/Card';
import { Column, Row } from '../atoms/Flex';
import { Text } from '../atoms/Text';
import { ScoreRing } from '../molecules/ScoreRing';

/** `children` sit beside the ring, or below it when the text is large. */
export function ScoreCard({
  entry,
  children,
}: PropsWithChildren<{ entry: HistoryEntry }>) {
  const { isTextLarge } = useLayout();
  const Layout = isTextLarge ? Column : Row;
  return (
    <Card testID="score">
      <Column gap="none">
        <Text role="heading" variant="title" color="heading">
          {getSessionTitle(entry)}
        </Text>
        <Text variant="caption">{formatDateTime(entry.endedAt)}</Text>
      </Column>
      <Layout gap="md">
        <ScoreRing score={getHeadlineScore(entry)} />
        <Column fill={!isTextLarge}>{children}</Column>
      </Layout>
    </Card>
  );
}
