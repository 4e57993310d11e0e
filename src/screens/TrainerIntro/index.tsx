import { Banner } from '../../components/molecules/Banner';
import { LockIcon } from '../../config/icons';
import type { ScreenProps } from '../../config/routes';
import { useIsTrainerLocked } from '../../hooks/useTrainers';
import { IntroLayout } from './components/IntroLayout';
import { ScanningIntro } from './components/ScanningIntro';

export function TrainerIntroScreen({ route }: ScreenProps<'TrainerIntro'>) {
  const { trainerId } = route.params;
  const isLocked = useIsTrainerLocked(trainerId);
  return trainerId === 'scanning' && !isLocked ? (
    <ScanningIntro />
  ) : (
    <IntroLayout trainerId={trainerId}>
      {isLocked && (
        <Banner icon={LockIcon} message="This trainer needs Premium." />
      )}
    </IntroLayout>
  );
}
