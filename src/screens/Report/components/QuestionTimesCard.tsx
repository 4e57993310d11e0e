import { memo, useState } from 'react';
import { Card } from '../../../components/atoms/Card';
import { SectionPills } from '../../../components/molecules/SectionPills';
import { SessionTimeBars } from '../../../components/organisms/timeBars/SessionTimeBars';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';

/** Opens on the section that the finding and the next action are about. */
export const QuestionTimesCard = memo(function QuestionTimesCardView({
  outcome: { session, report, results },
}: {
  outcome: SessionOutcome;
}) {
  const [sectionId, setSectionId] = useState(
    (report.nextAction ?? report.pacing[0]).sectionId,
  );
  return (
    <Card testID="time-bars" title="Time on each question">
      {report.pacing.length > 1 && (
        <SectionPills
          sectionIds={report.pacing.map(pacing => pacing.sectionId)}
          value={sectionId}
          onChange={setSectionId}
        />
      )}
      <SessionTimeBars
        key={sectionId}
        format={session}
        results={results.filter(result => result.sectionId === sectionId)}
      />
    </Card>
  );
});
