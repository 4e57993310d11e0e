import { useMemo } from 'react';
import { DeferredContent } from '../../components/atoms/DeferredContent';
import { Banner } from '../../components/molecules/Banner';
import { FatigueCard } from '../../components/organisms/FatigueCard';
import { ScoreCard } from '../../components/organisms/ScoreCard';
import { SessionNotices } from '../../components/organisms/SessionNotices';
import { ResultScreen } from '../../components/templates/ResultScreen';
import type { ScreenProps } from '../../config/routes';
import { useAccess } from '../../hooks/usePractice';
import { buildCoaching } from '../../modules/findings/coaching';
import type { SessionOutcome } from '../../modules/history/sessionOutcome';
import { getFadeVerdict } from '../../modules/skills/fade';
import { FindingCard } from './components/FindingCard';
import { GuessCard } from './components/GuessCard';
import { LockedCoaching } from './components/LockedCoaching';
import { LostMarksCard } from './components/LostMarksCard';
import { NextActionCard } from './components/NextActionCard';
import { PacingCard } from './components/PacingCard';
import { QuestionTimesCard } from './components/QuestionTimesCard';
import { SectionScores } from './components/SectionScores';
import { TimeSinksCard } from './components/TimeSinksCard';
import { describeFade } from './wording/losses';

function MockReport({ outcome }: { outcome: SessionOutcome }) {
  const { report, results, summaryAfter } = outcome;
  const { isPremium } = useAccess();
  const coaching = useMemo(
    () => buildCoaching(outcome, isPremium),
    [outcome, isPremium],
  );
  return (
    <>
      <ScoreCard outcome={outcome}>
        <SectionScores outcome={outcome} />
      </ScoreCard>
      <FindingCard coaching={coaching} />
      <SessionNotices outcome={outcome} />
      <PacingCard
        outcome={outcome}
        initialSectionId={coaching.worstSectionId}
      />
      <DeferredContent>
        {isPremium ? (
          <>
            <LostMarksCard outcome={outcome} />
            <QuestionTimesCard outcome={outcome} />
            <TimeSinksCard results={results} />
            <GuessCard report={report} />
            <FatigueCard
              title="Fatigue"
              report={report}
              verdict={describeFade(getFadeVerdict(summaryAfter.fadeEvidence))}
            />
            <NextActionCard outcome={outcome} finding={coaching.finding} />
          </>
        ) : (
          <LockedCoaching />
        )}
      </DeferredContent>
    </>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { sessionId, hasExpiredWhileAway } = route.params;
  return (
    <ResultScreen title="Report" sessionId={sessionId}>
      {outcome => (
        <>
          {hasExpiredWhileAway && (
            <Banner
              tone="warning"
              message="The last section ran out of time while you were away."
            />
          )}
          <MockReport outcome={outcome} />
        </>
      )}
    </ResultScreen>
  );
}
