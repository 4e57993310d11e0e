import { StyleSheet } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Column, Row } from '../../../components/atoms/Flex';
import { Spinner } from '../../../components/atoms/Spinner';
import { Text } from '../../../components/atoms/Text';
import { ActivePacerCard } from '../../../components/organisms/pacer/ActivePacerCard';
import { describePlanDate, getPaperName } from '../../../config/planPhrases';
import { useLayout } from '../../../hooks/useLayout';
import { usePacer, useToday } from '../../../hooks/useStoreState';
import {
  usePlannedPapers,
  usePracticeLog,
  useTodayPlan,
} from '../../../hooks/useStudyPlan';
import { getItemId } from '../../../modules/studyPlan/planItems';
import { listOpenTasks } from '../../../modules/studyPlan/tasks';
import { spacing } from '../../../theme';
import { useOpenTask } from '../hooks/useOpenTask';
import { getActionLabel } from '../wording/tasks';
import {
  describeEmptyState,
  getHeadline,
  hasPractised,
} from '../wording/today';
import { ResumeCard } from './ResumeCard';
import { TaskRow } from './TaskRow';
import { TestDateChip } from './TestDateChip';

/** About the height of a headline, three tasks and the button, so that the cards below hardly move. */
const PLACEHOLDER_HEIGHT = 270;

function NextPaperText() {
  const paper = usePlannedPapers().at(0);
  const today = useToday();
  return (
    paper && (
      <Text color="onHeroMuted">{`Next paper: ${getPaperName(paper.request)}, ${describePlanDate(paper.date, today)}.`}</Text>
    )
  );
}

export function TodayCard() {
  const { isTextLarge } = useLayout();
  const tasks = useTodayPlan(plan => plan.tasks);
  const context = useTodayPlan(plan => plan.inputs.context);
  const isDayDone = useTodayPlan(plan => plan.doneDate !== null);
  const openTask = useOpenTask();
  const hasPacerRun = usePacer(({ run }) => run !== null);
  const isPlanned = tasks.length > 0;
  const practiceLog = usePracticeLog();
  const isNewcomer = !hasPacerRun && !hasPractised(context, practiceLog);
  // Whatever is in progress has the main button.
  const nextTask =
    !context.activeSession && !hasPacerRun && listOpenTasks(tasks).at(0);
  return (
    <Card testID="today" isHero style={styles.card}>
      <Column gap="none">
        <Row gap="none" wrap style={styles.header}>
          <Text role="heading" variant="cardTitle" color="onHeroAccent">
            Today
          </Text>
          <TestDateChip />
        </Row>
        {isPlanned && !context.activeSession && (
          <Text variant={isTextLarge ? 'header' : 'hero'} color="onHero">
            {getHeadline(tasks, context, isNewcomer)}
          </Text>
        )}
        {isNewcomer && (
          <Text color="onHero">{describeEmptyState(context)}</Text>
        )}
        {isDayDone && <NextPaperText />}
      </Column>
      <ResumeCard />
      <ActivePacerCard />
      {!isPlanned && (
        <Spinner
          label="Planning today"
          color="onHero"
          style={styles.placeholder}
        />
      )}
      {tasks.map(task => (
        <TaskRow
          key={getItemId(task.item)}
          task={task}
          onPress={() => openTask(task)}
        />
      ))}
      {nextTask && (
        <Button
          label={getActionLabel(nextTask)}
          tone="accent"
          onPress={() => openTask(nextTask)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  header: { justifyContent: 'space-between' },
  placeholder: { height: PLACEHOLDER_HEIGHT },
});
