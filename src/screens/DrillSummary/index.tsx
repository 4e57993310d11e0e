import { Card } from '../../components/atoms/Card';
import { Text } from '../../components/atoms/Text';
import { Banner } from '../../components/molecules/Banner';
import { FatigueCard } from '../../components/organisms/FatigueCard';
import { RepeatNotice } from '../../components/organisms/RepeatNotice';
import { ScoreCard } from '../../components/organisms/ScoreCard';
import { SkillMeter } from '../../components/organisms/SkillMeter';
import { ResultScreen } from '../../components/templates/ResultScreen';
import type { Report } from '../../modules/coaching/report';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/format';
import { describeDrillOutcome, describeSkillChange } from './helpers';

function DrillSummary({ report }: { report: Report }) {
  const unreachedCount = report.questionCount - report.seenCount;
  return (
    <>
      <ScoreCard report={report}>
        <Text color="text">{describeDrillOutcome(report)}</Text>
      </ScoreCard>
      {unreachedCount > 0 && (
        <Banner
          message={`The clock ran out with ${formatCount(unreachedCount, 'question')} not reached. Those score nothing here, but stay unseen and do not affect your skills.`}
        />
      )}
      {report.overBudgetCount > 0 && (
        <Banner
          message={`You gave ${formatCount(report.overBudgetCount, 'answer')} after the drill’s total target time. Late answers are marked, but count as blank for your skills.`}
        />
      )}
      <RepeatNotice
        repeatCount={report.repeatCount}
        questionCount={report.questionCount}
      />
      {report.skillChanges.length > 0 && (
        <Card testID="skill-changes" title="Skill changes">
          {report.skillChanges.map(change => (
            <SkillMeter
              key={change.after.skillKey}
              skill={change.after}
              note={describeSkillChange(change)}
            />
          ))}
        </Card>
      )}
      {report.drillMode === 'stamina' && (
        <FatigueCard title="Accuracy by quarter" report={report} />
      )}
    </>
  );
}

export function DrillSummaryScreen({ route }: ScreenProps<'DrillSummary'>) {
  return (
    <ResultScreen title="Drill summary" sessionId={route.params.sessionId}>
      {report => <DrillSummary report={report} />}
    </ResultScreen>
  );
}
