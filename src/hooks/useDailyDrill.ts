import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useLauncher } from '../context/LauncherContext';
import { useStores } from '../context/StoresContext';
import { getDailyTask } from '../modules/planning/dailyDrill';
import { useMistakes } from './useMistakes';
import { usePracticeContext } from './usePractice';

/** Today's drill. `request` is null if it is the review of wrong answers, which opens Mistakes. */
export function useDailyDrill() {
  const navigation = useNavigation();
  const { openRequest } = useLauncher();
  const dailyDrill = useStore(useStores().dailyDrill);
  const { request, isDone } = getDailyTask(
    dailyDrill,
    usePracticeContext(),
    useMistakes(),
  );
  return {
    dailyDrill,
    request,
    isDone,
    actionLabel: request ? 'Start today’s drill' : 'Open Mistakes',
    openDailyDrill: () =>
      request ? openRequest(request) : navigation.navigate('Mistakes'),
  };
}
