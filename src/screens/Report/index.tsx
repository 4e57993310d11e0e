import { Banner } from '../../components/molecules/Banner';
import { LabelledMeter } from '../../components/molecules/LabelledMeter';
import { FatigueCard } from '../../components/organisms/FatigueCard';
import { RepeatNotice } from '../../components/organisms/RepeatNotice';
import { ScoreCard } from '../../components/organisms/ScoreCard';
import { ResultScreen } from '../../components/templates/ResultScreen';
import { useAccess } from '../../hooks/useAccess';
import type { ScreenProps } from '../../navigation/types';
import { sectionRoles } from '../../theme';
import { formatScore } from '../../utils/format';
import { GuessCard } from './components/GuessCard';
import { LockedCoaching } from './components/LockedCoaching';
import { LostMarksCard } from './components/LostMarksCard';
import { NextActionCard } from './components/NextActionCard';
import { PacingCard } from './components/PacingCard';
import { TimeOverrunsCard } from './components/TimeOverrunsCard';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { sessionId, hasExpiredWhileAway } = route.params;
  const { hasFullReport } = useAccess();
  return (
    <ResultScreen title="Report" sessionId={sessionId}>
      {report => (
        <>
          {hasExpiredWhileAway && (
            <Banner
              tone="warning"
              message="The last section ran out of time while you were away."
            />
          )}
          <ScoreCard report={report}>
            {report.sectionScores.map(score => (
              <LabelledMeter
                key={score.sectionId}
                label={score.sectionId}
                valueText={formatScore(score)}
                fraction={score.marks / score.marksAvailable}
                color={sectionRoles[score.sectionId].mark}
              />
            ))}
          </ScoreCard>
          {!report.isCounted && (
            <Banner message="This sprint was abandoned and then resumed, so it does not count towards your skills or readiness." />
          )}
          <RepeatNotice
            repeatCount={report.repeatCount}
            questionCount={report.questionCount}
          />
          {hasFullReport && <LostMarksCard report={report} />}
          <PacingCard report={report} />
          {hasFullReport ? (
            <>
              <TimeOverrunsCard report={report} />
              <FatigueCard title="Fatigue" report={report} />
              <GuessCard report={report} />
              <NextActionCard nextAction={report.nextAction} />
            </>
          ) : (
            <LockedCoaching />
          )}
        </>
      )}
    </ResultScreen>
  );
}
