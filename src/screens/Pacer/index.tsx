import { useEffect } from 'react';
import type { ScreenProps } from '../../config/routes';
import { useStores } from '../../context/StoresContext';
import { usePacer } from '../../hooks/useStoreState';
import { RunningPacer } from './components/RunningPacer';

export function PacerScreen({ navigation }: ScreenProps<'Pacer'>) {
  const { setScreenOpen } = useStores().pacer;
  const run = usePacer(pacer => pacer.run);
  const paperId = run?.paper.id;
  const isFinished = run?.phase === 'finished';

  useEffect(() => {
    setScreenOpen(true);
    return () => setScreenOpen(false);
  }, [setScreenOpen]);

  useEffect(() => {
    if (!paperId) {
      navigation.pop();
    } else if (isFinished) {
      navigation.replace('PacerMarks', { paperId });
    }
  }, [isFinished, navigation, paperId]);

  return run && <RunningPacer run={run} />;
}
