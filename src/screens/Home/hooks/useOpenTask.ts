import { useNavigation } from '@react-navigation/native';
import { useLauncher } from '../../../context/LauncherContext';
import type { Task } from '../../../modules/studyPlan/tasks';

export function useOpenTask(): (task: Task) => void {
  const navigation = useNavigation();
  const { openRequest } = useLauncher();
  return ({ item, request, doneCount }) => {
    if (request && 'questionType' in request) {
      // As in the report, the type's method comes before its drill.
      navigation.navigate('QuestionType', {
        questionType: request.questionType,
      });
    } else if (request) {
      openRequest(request);
    } else if (item.kind === 'trainer') {
      navigation.navigate('TrainerIntro', { trainerId: item.trainerId });
    } else if (item.kind === 'redo') {
      navigation.navigate('Redo', { limit: item.questionCount - doneCount });
    } else {
      navigation.navigate(
        item.kind === 'testDayPlan' ? 'TestDayPlan' : 'Mistakes',
      );
    }
  };
}
