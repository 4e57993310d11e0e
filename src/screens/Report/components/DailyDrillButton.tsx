import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { useLauncher } from '../../../context/LauncherContext';
import { useStores } from '../../../context/StoresContext';
import { useMistakes } from '../../../hooks/useMistakes';
import { usePracticeContext } from '../../../hooks/usePractice';
import { getDailyTask } from '../../../modules/planning/dailyDrill';

/** Opens today's drill, or Mistakes if the redos take its place. */
export function DailyDrillButton() {
  const navigation = useNavigation();
  const { openRequest } = useLauncher();
  const dailyDrill = useStore(useStores().dailyDrill);
  const { request } = getDailyTask(
    dailyDrill,
    usePracticeContext(),
    useMistakes(),
  );
  return request ? (
    <Button label="Start today’s drill" onPress={() => openRequest(request)} />
  ) : (
    <Button
      label="Open Mistakes"
      onPress={() => navigation.navigate('Mistakes')}
    />
  );
}
