import type { PropsWithChildren } from 'react';
import { getSessionTitle } from '../../config/labels';
import { useLayout } from '../../hooks/useLayout';
import type { Report } from '../../modules/coaching/report';
import { formatDateTime } from '../../utils/format';
import { Card } from '../atoms/Card';
import { Column, Row } from '../atoms/Flex';
import { Text } from '../atoms/Text';
import { ScoreRing } from '../molecules/ScoreRing';

/** `children` sit beside the ring, or below it when the text is large. */
export function ScoreCard({
  report,
  children,
}: PropsWithChildren<{ report: Report }>) {
  const { isTextLarge } = useLayout();
  const Layout = isTextLarge ? Column : Row;
  return (
    <Card testID="score">
      <Column gap="none">
        <Text role="heading" variant="title" color="heading">
          {getSessionTitle(report)}
        </Text>
        <Text variant="caption">{formatDateTime(report.endedAt)}</Text>
      </Column>
      <Layout gap="md">
        <ScoreRing score={report} />
        <Column fill={!isTextLarge}>{children}</Column>
      </Layout>
    </Card>
  );
}
