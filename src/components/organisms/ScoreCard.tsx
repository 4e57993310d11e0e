import { compact } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { EXTRA_TIME_NAMES, getSessionTitle } from '../../config/labels';
import { useLayout } from '../../hooks/useLayout';
import type { SessionOutcome } from '../../modules/history/sessionOutcome';
import {
  getHeadlineScore,
  getHeadlineSections,
} from '../../modules/reports/score';
import { formatCount, formatDateTime } from '../../utils/format';
import { Card } from '../atoms/Card';
import { Chip } from '../atoms/Chip';
import { Column, Row } from '../atoms/Flex';
import { Text } from '../atoms/Text';
import { ScoreRing } from '../molecules/ScoreRing';

/** Lists what a reader must know before trusting the score. */
function listQualifiers({ session, report }: SessionOutcome): string[] {
  return compact([
    session.status === 'abandoned' && 'Not finished',
    session.wasEndedEarly && 'Ended early',
    report.repeatCount > 0 && formatCount(report.repeatCount, 'repeat'),
    session.timeMultiplier > 1 &&
      `${EXTRA_TIME_NAMES[session.timeMultiplier]} time`,
  ]);
}

/** A session's name and headline score. `children` go below them. */
export function ScoreCard({
  outcome,
  children,
}: PropsWithChildren<{ outcome: SessionOutcome }>) {
  const { entry } = outcome;
  const { isTextLarge } = useLayout();
  const Layout = isTextLarge ? Column : Row;
  const qualifiers = listQualifiers(outcome);
  const totalledIds = getHeadlineSections(entry).map(score => score.sectionId);
  return (
    <Card testID="score">
      <Layout gap="compact">
        <ScoreRing score={getHeadlineScore(entry)} />
        <Column gap="xs" fill={!isTextLarge}>
          <Text
            role="heading"
            variant={isTextLarge ? 'label' : 'cardTitle'}
            color="heading"
          >
            {getSessionTitle(entry)}
          </Text>
          <Column gap="none">
            <Text variant="caption" color="textBody">
              {totalledIds.length < entry.sectionScores.length
                ? `Marks in ${totalledIds.join(' + ')}`
                : `Marks from ${formatCount(entry.questionCount, 'question')}`}
            </Text>
            <Text variant="caption">{formatDateTime(entry.endedAt)}</Text>
          </Column>
          {qualifiers.length > 0 && (
            <Row gap="xs" wrap>
              {qualifiers.map(label => (
                <Chip key={label} label={label} />
              ))}
            </Row>
          )}
        </Column>
      </Layout>
      {children}
    </Card>
  );
}
