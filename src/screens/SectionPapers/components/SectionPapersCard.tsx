import { TouchableCard } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { Column, Row } from '../../../components/atoms/Flex';
import { SectionTile } from '../../../components/atoms/IconTile';
import { LockedChip } from '../../../components/atoms/LockedChip';
import { RowChevron } from '../../../components/atoms/RowChevron';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import { describePlanSize } from '../../../config/labels';
import { getSection } from '../../../content/sections';
import type { MockTemplate, SectionId } from '../../../content/types';
import { useLauncher } from '../../../context/LauncherContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import { getQuestionIds } from '../../../modules/exam/selectors';
import { countUnseen } from '../../../modules/history/seenLog';
import { canStart } from '../../../modules/planning/launch';
import {
  filterPapers,
  measurePlan,
  planMock,
} from '../../../modules/planning/mockPlan';

function describeUnseen(paper: MockTemplate, seenIds: ReadonlySet<string>) {
  const unseenCount = countUnseen(paper.sections, seenIds);
  const questionCount = getQuestionIds(paper).length;
  return unseenCount === 0
    ? `all ${questionCount} seen`
    : `${unseenCount} of ${questionCount} new`;
}

/** Lists a section's papers, and opens the one that is next. */
export function SectionPapersCard({ sectionId }: { sectionId: SectionId }) {
  const { openRequest } = useLauncher();
  const context = usePracticeContext();
  const request = { type: 'mock', kind: 'section', sectionId } as const;
  const papers = filterPapers(context.catalogue.mocks, request);
  const plan = planMock(request, context);
  const isUnlocked = canStart(request, context);
  return (
    <TouchableCard onPress={() => openRequest(request)}>
      <ListRow
        leading={<SectionTile sectionId={sectionId} />}
        title={getSection(sectionId).name}
        subtitle={describePlanSize(measurePlan(plan, context))}
      >
        {!isUnlocked && <LockedChip />}
      </ListRow>
      <Row>
        <Column gap="xs" fill>
          {papers.map((paper, index) => (
            <Row key={paper.id} wrap>
              <Text>
                {`Paper ${index + 1}: ${describeUnseen(paper, context.seenIds)}`}
              </Text>
              {isUnlocked && paper.id === plan.templateOrPackId && (
                <Chip label="Next" tone="selected" />
              )}
            </Row>
          ))}
        </Column>
        {isUnlocked && <RowChevron />}
      </Row>
    </TouchableCard>
  );
}
