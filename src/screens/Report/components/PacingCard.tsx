import { memo, useState } from 'react';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { PillGroup } from '../../../components/molecules/PillGroup';
import { createSectionOption } from '../../../components/molecules/SectionPills';
import { CheckpointResults } from '../../../components/organisms/checkpoints/CheckpointResults';
import { PaceChart } from '../../../components/organisms/paceChart/PaceChart';
import type { SectionId } from '../../../content/types';
import { useLayout } from '../../../hooks/useLayout';
import { getPaceVerdict } from '../../../modules/findings/paceVerdict';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import { toChartSection } from '../chartSections';
import { describePaperPace, describeSectionPace } from '../wording/pacing';

const PAPER_OPTION = {
  value: 'paper',
  label: 'All',
  spokenLabel: 'All, the whole paper',
} as const;

interface Props {
  outcome: SessionOutcome;
  initialSectionId: SectionId;
}

export const PacingCard = memo(function PacingCardView({
  outcome: { session, report, results },
  initialSectionId,
}: Props) {
  const { cardContentWidth } = useLayout();
  const [scope, setScope] = useState<SectionId | 'paper'>(initialSectionId);
  const sections = report.pacing.filter(
    ({ sectionId }) => scope === 'paper' || scope === sectionId,
  );
  const chartSections = sections.map(pacing => toChartSection(session, pacing));
  const checkpointResults =
    scope === 'paper' ? [] : chartSections[0].checkpointResults;
  const verdicts = sections.map(getPaceVerdict);
  const hasFullMarks = results.every(
    result => result.sectionId !== scope || result.outcome === 'right',
  );
  const sentence =
    scope === 'paper'
      ? describePaperPace(verdicts)
      : describeSectionPace(verdicts[0], hasFullMarks);
  // Only version 1 stored an answer without its first visit.
  const isSummed = results.some(
    ({ response }) => response.answer !== null && response.firstVisit === null,
  );
  return (
    <Card testID="pacing" title="Pacing curve">
      {report.pacing.length > 1 && (
        <PillGroup
          label="Part of the paper"
          options={[
            ...report.pacing.map(({ sectionId }) =>
              createSectionOption(sectionId),
            ),
            PAPER_OPTION,
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
      <Text>{sentence}</Text>
      <PaceChart
        width={cardContentWidth}
        description={`Pacing curve: time used against questions reached, with the ideal line. ${sentence}`}
        sections={chartSections}
      />
      <Text variant="caption">
        The ideal line keeps the last tenth of each section for flagged
        questions.
      </Text>
      {isSummed && (
        <Text variant="caption">
          This paper is from an earlier version of Pacemark, so its curve adds
          up your time on each question.
        </Text>
      )}
      {checkpointResults.length > 0 && (
        <>
          <Text role="heading" variant="cardTitle" color="heading">
            Checkpoints
          </Text>
          <CheckpointResults results={checkpointResults} />
        </>
      )}
    </Card>
  );
});
