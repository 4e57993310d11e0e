import { useMemo } from 'react';
import { DeferredContent } from '../../components/atoms/DeferredContent';
import { Banner } from '../../components/molecules/Banner';
import { ScoreCard } from '../../components/organisms/ScoreCard';
import { SessionNotices } from '../../components/organisms/SessionNotices';
import { ResultScreen } from '../../components/templates/ResultScreen';
import type { ScreenProps } from '../../config/routes';
import { useAccess } from '../../hooks/usePractice';
import { getRules } from '../../modules/exam/sessionKinds';
import { buildCoaching } from '../../modules/findings/coaching';
import type { SessionOutcome } from '../../modules/history/sessionOutcome';
import { FindingCard } from './components/FindingCard';
import { GuessCard } from './components/GuessCard';
import { LockedCoaching } from './components/LockedCoaching';
import { LostMarksCard } from './components/LostMarksCard';
import { NextActionCard } from './components/NextActionCard';
import { OrderAdherenceCard } from './components/OrderAdherenceCard';
import { PacingCard } from './components/PacingCard';
import { PaperFatigueCard } from './components/PaperFatigueCard';
import { QuestionTimesCard } from './components/QuestionTimesCard';
import { SectionScores } from './components/SectionScores';
import { TimeSinksCard } from './components/TimeSinksCard';

function MockReport({ outcome }: { outcome: SessionOutcome }) {
  const { session, results } = outcome;
  const hasFatigue = getRules(session).measures === 'allSkills';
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
            <TimeSinksCard results={results} finding={coaching.finding} />
            <OrderAdherenceCard outcome={outcome} />
            <GuessCard outcome={outcome} />
            {hasFatigue && <PaperFatigueCard outcome={outcome} />}
            <NextActionCard outcome={outcome} finding={coaching.finding} />
          </>
        ) : (
          <LockedCoaching hasFatigue={hasFatigue} />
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
              message={`${outcome.session.sections.length > 1 ? 'The last section' : 'This paper'} ran out of time while you were away.`}
            />
          )}
          <MockReport outcome={outcome} />
        </>
      )}
    </ResultScreen>
  );
}
