import { StackActions, useNavigation } from '@react-navigation/native';
import { LockIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useIsTrainerLocked } from '../../../hooks/useTrainers';
import type { TrainerId } from '../../../modules/trainers/trainers';
import { Button } from '../../atoms/Button';

interface Props {
  trainerId: TrainerId;
  label: string;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** Replaces the screen with a new round. For a locked trainer, it opens the Paywall. */
export function StartRoundButton({
  trainerId,
  label,
  isLoading,
  isDisabled,
}: Props) {
  const navigation = useNavigation();
  const { launchRound } = useStores().round;
  const isLocked = useIsTrainerLocked(trainerId);
  const openPaywall = () => navigation.navigate('Paywall', {});

  function openRound(): void {
    if (launchRound(trainerId)) {
      navigation.dispatch(StackActions.replace('TrainerRound'));
    } else {
      openPaywall();
    }
  }

  return isLocked ? (
    <Button
      label="See Premium"
      icon={LockIcon}
      shape="footer"
      onPress={openPaywall}
    />
  ) : (
    <Button
      label={label}
      shape="footer"
      isLoading={isLoading}
      disabled={isLoading || isDisabled}
      onPress={openRound}
    />
  );
}
