import { StackActions, useNavigation } from '@react-navigation/native';
import { LockIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useIsTrainerLocked } from '../../../hooks/useTrainers';
import type { TrainerId } from '../../../modules/trainers/trainers';
import { Button } from '../../atoms/Button';
import { PaywallButton } from '../purchases/PaywallButton';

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

  function openRound(): void {
    if (launchRound(trainerId)) {
      navigation.dispatch(StackActions.replace('TrainerRound'));
    } else {
      navigation.navigate('Paywall', {});
    }
  }

  return isLocked ? (
    <PaywallButton label="See Premium" icon={LockIcon} shape="footer" />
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
