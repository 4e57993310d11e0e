import { Card } from '../../components/atoms/Card';
import { DeferredContent } from '../../components/atoms/DeferredContent';
import { Column } from '../../components/atoms/Flex';
import { Text } from '../../components/atoms/Text';
import { AdviceCard } from '../../components/molecules/AdviceCard';
import { FatigueCard } from '../../components/organisms/FatigueCard';
import { MethodCardLink } from '../../components/organisms/MethodCardLink';
import { ScoreCard } from '../../components/organisms/ScoreCard';
import { SessionNotices } from '../../components/organisms/SessionNotices';
import { SessionTimeBars } from '../../components/organisms/timeBars/SessionTimeBars';
import { ResultScreen } from '../../components/templates/ResultScreen';
import type { ScreenProps } from '../../config/routes';
import { useLayout } from '../../hooks/useLayout';
import { hasFatigueChart } from '../../modules/findings/measurability';
import type { SessionOutcome } from '../../modules/history/sessionOutcome';
import { SkillChangesCard } from './components/SkillChangesCard';
import { TypeChangeCard } from './components/TypeChangeCard';
import { describeDrill } from './wording/finding';
import { describeDrillTime } from './wording/timing';

function DrillSummary({ outcome }: { outcome: SessionOutcome }) {
  const { session, report, results } = outcome;
  const { isTextLarge } = useLayout();
  const { lead, detail, advice, questionType } = describeDrill(outcome);
  return (
    <>
      <ScoreCard outcome={outcome}>
        <Column testID="finding" gap="xs">
          <Text variant={isTextLarge ? 'label' : 'cardTitle'}>{lead}</Text>
          {detail && <Text>{detail}</Text>}
        </Column>
        <Column testID="time-bars" gap="sm">
          <Text role="heading" variant="label" color="heading">
            Time on each question
          </Text>
          <SessionTimeBars format={session} results={results} />
          <Text>{describeDrillTime(outcome)}</Text>
        </Column>
      </ScoreCard>
      <DeferredContent>
        {questionType && (
          <Card>
            <MethodCardLink cardId={questionType} />
          </Card>
        )}
        <TypeChangeCard outcome={outcome} />
        {hasFatigueChart(outcome) && (
          <FatigueCard title="Accuracy by quarter" report={report} />
        )}
        <SessionNotices outcome={outcome} />
        <SkillChangesCard outcome={outcome} />
        <AdviceCard testID="advice" title="For next time" text={advice} />
      </DeferredContent>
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
