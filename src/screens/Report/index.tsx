import { Banner } from '../../components/molecules/Banner';
import { LabelledMeter } from '../../components/molecules/LabelledMeter';
import { FatigueCard } from '../../components/organisms/FatigueCard';
import { RepeatNotice } from '../../components/organisms/RepeatNotice';
import { ScoreCard } from '../../components/organisms/ScoreCard';
import { ResultScreen } from '../../components/templates/ResultScreen';
import type { ScreenProps } from '../../config/routes';
import { useAccess } from '../../hooks/usePractice';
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
  const { isPremium } = useAccess();
  return (
    <ResultScreen title="Report" sessionId={sessionId}>
      {({ report, entry, results }) => (
        <>
          {hasExpiredWhileAway && (
            <Banner
              tone="warning"
              message="The last section ran out of time while you were away."
            />
          )}
          <ScoreCard entry={entry}>
            {entry.sectionScores.map(score => (
              <LabelledMeter
                key={score.sectionId}
                label={score.sectionId}
                valueText={formatScore(score)}
                fraction={score.marks / score.marksAvailable}
                color={sectionRoles[score.sectionId].mark}
              />
            ))}
          </ScoreCard>
          {!entry.isCounted && (
            <Banner message="This sprint was abandoned and then resumed, so it does not count towards your skills or readiness." />
          )}
          <RepeatNotice
            repeatCount={report.repeatCount}
            questionCount={entry.questionCount}
          />
          {isPremium && <LostMarksCard report={report} />}
          <PacingCard report={report} />
          {isPremium ? (
            <>
              <TimeOverrunsCard results={results} />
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
