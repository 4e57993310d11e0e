import { Text } from '../../components/atoms/Text';
import { Screen } from '../../components/templates/Screen';
import { TRAINER_IDS } from '../../modules/trainers/trainers';
import { TrainerCard } from './components/TrainerCard';

export function TrainersScreen() {
  return (
    <Screen title="Speed trainers">
      <Text>
        Get faster at the small steps inside a question. Trainers use up no new
        questions, and don’t change your skills or readiness.
      </Text>
      {TRAINER_IDS.map(trainerId => (
        <TrainerCard key={trainerId} trainerId={trainerId} />
      ))}
    </Screen>
  );
}
