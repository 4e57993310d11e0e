import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { PaywallButton } from '../../../components/organisms/purchases/PaywallButton';
import { describeQuestionCounts } from '../../../config/labels';
import { getPaperName } from '../../../config/planPhrases';
import { useLayout } from '../../../hooks/useLayout';
import { usePracticeContext } from '../../../hooks/usePractice';
import {
  filterByKind,
  isUnseen,
  listPapers,
  type Paper,
  type ScheduledPaper,
} from '../../../modules/studyPlan/papers';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { explainUnplannedPapers } from '../wording';
import { DatedRow } from './DatedRow';

const COLLAPSED_COUNT = 4;
const KINDS = [
  { kind: 'full', name: 'full mocks' },
  { kind: 'sprint', name: 'sprints' },
  { kind: 'section', name: 'section papers' },
] as const;

function UnseenCounts({ papers }: { papers: readonly Paper[] }) {
  const styles = useStyles();
  const { isTextLarge } = useLayout();
  const Group = isTextLarge ? Column : Row;
  return (
    <Group style={styles.counts}>
      {KINDS.map(({ kind, name }) => {
        const kindPapers = filterByKind(papers, kind);
        return (
          <Column
            key={kind}
            accessible
            gap="none"
            fill={!isTextLarge}
            style={styles.count}
          >
            <Text variant="cardTitle" color="heading">
              {`${kindPapers.filter(isUnseen).length} of ${kindPapers.length}`}
            </Text>
            <Text variant="caption" color="textBody">{`${name} unseen`}</Text>
          </Column>
        );
      })}
    </Group>
  );
}

export function PapersCard({ papers }: { papers: readonly ScheduledPaper[] }) {
  const context = usePracticeContext();
  const [isExpanded, setIsExpanded] = useState(false);
  const allPapers = listPapers(context.catalogue.mocks, context);
  const shownPapers = isExpanded ? papers : papers.slice(0, COLLAPSED_COUNT);
  const note = explainUnplannedPapers(allPapers, papers, context);
  return (
    <Card testID="papers" title="Papers ahead" gap="sm">
      <UnseenCounts papers={allPapers} />
      {shownPapers.map(paper => (
        <DatedRow
          key={paper.id}
          testID="planned-paper"
          date={paper.date}
          minutes={paper.minutes}
        >
          <Text variant={paper.request.kind === 'full' ? 'label' : 'body'}>
            {getPaperName(paper.request)}
          </Text>
          {!isUnseen(paper) && (
            <Text variant="caption">
              {describeQuestionCounts(paper.questionCount, paper.unseenCount)}
            </Text>
          )}
        </DatedRow>
      ))}
      {shownPapers.length < papers.length && (
        <Button
          label={`Show all ${papers.length} papers`}
          tone="quiet"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {note && <Text variant="caption">{note}</Text>}
      {!context.access.isPremium && (
        <PaywallButton label="See Premium" tone="quiet" />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  counts: { alignItems: 'stretch' },
  count: {
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.quietFill,
  },
}));
