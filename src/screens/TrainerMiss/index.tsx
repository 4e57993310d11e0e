import { Button } from '../../components/atoms/Button';
import { PreviousButton } from '../../components/molecules/PreviousButton';
import { MissFeedback } from '../../components/organisms/trainers/MissFeedback';
import { Screen } from '../../components/templates/Screen';
import type { ScreenProps } from '../../config/routes';
import { useRoundResult } from '../../hooks/useTrainers';

export function TrainerMissScreen({
  navigation,
  route,
}: ScreenProps<'TrainerMiss'>) {
  const { index } = route.params;
  const { trainerId, misses } = useRoundResult();
  const isLast = index === misses.length - 1;
  const footer = (
    <>
      <PreviousButton
        disabled={index === 0}
        onPress={() => navigation.setParams({ index: index - 1 })}
      />
      <Button
        label={isLast ? 'Close' : 'Next'}
        shape="footer"
        isRepeatable={!isLast}
        onPress={() =>
          isLast
            ? navigation.goBack()
            : navigation.setParams({ index: index + 1 })
        }
      />
    </>
  );
  return (
    <Screen
      title={`Miss ${index + 1} of ${misses.length}`}
      footer={footer}
      isScrollable={false}
    >
      <MissFeedback trainerId={trainerId} attempt={misses[index]} />
    </Screen>
  );
}
