import { Button } from '../../components/atoms/Button';
import { AdviceCard } from '../../components/molecules/AdviceCard';
import { PlannedRounds } from '../../components/organisms/trainers/PlannedRounds';
import { StartRoundButton } from '../../components/organisms/trainers/StartRoundButton';
import { Screen } from '../../components/templates/Screen';
import type { ScreenProps } from '../../config/routes';
import { useRoundResult } from '../../hooks/useTrainers';
import { TRAINERS } from '../../modules/trainers/trainers';
import { MissesCard } from './components/MissesCard';
import { ScoreHero } from './components/ScoreHero';
import { ShortcutsCard } from './components/ShortcutsCard';
import { TrendCard } from './components/TrendCard';
import { getAdvice } from './wording';

export function TrainerResultScreen({
  navigation,
}: ScreenProps<'TrainerResult'>) {
  const result = useRoundResult();
  const { trainerId, level, nextLevel, misses, shortcuts } = result;
  const footer = (
    <>
      <Button
        label="Done"
        tone="quiet"
        shape="footer"
        onPress={navigation.goBack}
      />
      <StartRoundButton
        trainerId={trainerId}
        label={nextLevel === level ? 'Play again' : `Play level ${nextLevel}`}
      />
    </>
  );
  return (
    <Screen title={TRAINERS[trainerId].name} footer={footer}>
      <ScoreHero result={result} />
      <PlannedRounds trainerId={trainerId} />
      <AdviceCard testID="round-advice" {...getAdvice(result)} />
      {misses.length > 0 && <MissesCard misses={misses} />}
      {shortcuts.length > 0 && <ShortcutsCard shortcuts={shortcuts} />}
      <TrendCard result={result} />
    </Screen>
  );
}
