import { Card } from '../../components/atoms/Card';
import { Text } from '../../components/atoms/Text';
import { Banner } from '../../components/molecules/Banner';
import { FatigueCard } from '../../components/organisms/FatigueCard';
import { RepeatNotice } from '../../components/organisms/RepeatNotice';
import { ScoreCard } from '../../components/organisms/ScoreCard';
import { SkillMeter } from '../../components/organisms/SkillMeter';
import { ResultScreen } from '../../components/templates/ResultScreen';
import type { ScreenProps } from '../../config/routes';
import { getRules } from '../../modules/exam/sessionKinds';
import {
  listSkillChanges,
  type SessionOutcome,
} from '../../modules/history/sessionOutcome';
import { formatCount } from '../../utils/format';
import { describeDrillOutcome, describeSkillChange } from './helpers';

function DrillSummary({ outcome }: { outcome: SessionOutcome }) {
  const { report, entry } = outcome;
  const skillChanges = listSkillChanges(outcome);
  const unreachedCount = entry.questionCount - report.seenCount;
  return (
    <>
      <ScoreCard entry={entry}>
        <Text color="text">{describeDrillOutcome(outcome)}</Text>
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
        questionCount={entry.questionCount}
      />
      {skillChanges.length > 0 && (
        <Card testID="skill-changes" title="Skill changes">
          {skillChanges.map(change => (
            <SkillMeter
              key={change.after.skillKey}
              skill={change.after}
              note={describeSkillChange(change)}
            />
          ))}
        </Card>
      )}
      {getRules(entry).measures === 'allSkills' && (
        <FatigueCard title="Accuracy by quarter" report={report} />
      )}
    </>
  );
}

export function DrillSummaryScreen({ route }: ScreenProps<'DrillSummary'>) {
  return (
    <ResultScreen title="Drill summary" sessionId={route.params.sessionId}>
      {outcome => <DrillSummary outcome={outcome} />}
    </ResultScreen>
  );
}
