import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../context/StoresContext';
import { useRound } from '../../hooks/useTrainers';
import { CurrentItem } from './components/CurrentItem';
import { LeaveRoundGuard } from './components/LeaveRoundGuard';
import { RightFlash } from './components/RightFlash';
import { RoundHeader } from './components/RoundHeader';
import { EndedView, FeedbackView, PausedView } from './components/StoppedViews';

export function TrainerRoundScreen() {
  const { closeRound } = useStores().round;
  useEffect(() => closeRound, [closeRound]);
  const view = useRound(({ phase, isPaused }) =>
    isPaused && phase !== 'ended' ? 'paused' : phase,
  );
  return (
    <View style={styles.fill}>
      <RoundHeader isClockRunning={view === 'item'} />
      {/* Hidden, not unmounted: a pause keeps the typed keys, and the next item reuses the views. */}
      <View
        testID="trainer-item"
        style={view === 'item' ? styles.fill : styles.hidden}
      >
        <CurrentItem />
        <RightFlash />
      </View>
      {view === 'feedback' && <FeedbackView />}
      {view === 'paused' && <PausedView />}
      {view === 'ended' ? <EndedView /> : <LeaveRoundGuard />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
