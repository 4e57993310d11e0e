import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import {
  CircleCheckIcon,
  CircleDashedIcon,
  CircleIcon,
} from '../../../config/icons';
import { useLayout } from '../../../hooks/useLayout';
import { useTodayPlan } from '../../../hooks/useStudyPlan';
import { isRequired } from '../../../modules/studyPlan/planItems';
import type { Task } from '../../../modules/studyPlan/tasks';
import { useTheme } from '../../../theme';
import { describeStatus, explainTask, getTaskTitle } from '../wording/tasks';

interface Props {
  task: Task;
  onPress(): void;
}

/** It reads the mistakes, which load after the first render, so it subscribes apart from the row. */
function TaskExplanation({ task }: Pick<Props, 'task'>) {
  const inputs = useTodayPlan(plan => plan.inputs);
  return (
    <Text variant="caption" color="onHeroMuted">
      {explainTask(task, inputs)}
    </Text>
  );
}

/** Large text takes the whole row, so the icon is left out. The text says all that it shows. */
export function TaskRow({ task, onPress }: Props) {
  const { colors } = useTheme();
  const { isTextLarge } = useLayout();
  const dailyDrill = useTodayPlan(plan => plan.inputs.dailyDrill);
  const { item, isDone, isActive } = task;
  const isOpen = !isDone && !isActive;
  const openIcon = isRequired(item) ? CircleIcon : CircleDashedIcon;
  const StatusIcon = isDone ? CircleCheckIcon : openIcon;
  const content = (
    <Row gap="compact" style={styles.row}>
      {!isTextLarge && (
        <StatusIcon
          size={20}
          color={isDone ? colors.accent : colors.onHeroMuted}
        />
      )}
      <Column gap="none" fill>
        <Row wrap={isTextLarge} style={styles.heading}>
          <Text
            variant="label"
            color={isDone ? 'onHeroMuted' : 'onHero'}
            style={styles.text}
          >
            {getTaskTitle(task, dailyDrill)}
          </Text>
          <Text
            variant="captionBold"
            color="onHeroAccent"
            style={styles.status}
          >
            {describeStatus(task)}
          </Text>
        </Row>
        {isOpen && <TaskExplanation task={task} />}
      </Column>
    </Row>
  );
  return isOpen ? (
    <Touchable testID="task" onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View testID="task" accessible>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  heading: {
    alignItems: 'baseline',
    justifyContent: 'space-between',
    rowGap: 0,
  },
  text: { flexShrink: 1 },
  status: { flexShrink: 0 },
});
