import { useNavigation } from '@react-navigation/native';
import { formatRoundLength, TRAINER_COPY } from '../../../config/trainers';
import { type TrainerId, TRAINERS } from '../../../modules/trainers/trainers';
import { IconTile } from '../../atoms/IconTile';
import { ListRow } from '../../molecules/ListRow';

/** A row that opens one trainer. */
export function TrainerLink({ trainerId }: { trainerId: TrainerId }) {
  const navigation = useNavigation();
  const { name, roundSeconds } = TRAINERS[trainerId];
  const { icon, summary } = TRAINER_COPY[trainerId];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone="brand" />}
      title={`Speed trainer: ${name}`}
      subtitle={`${formatRoundLength(roundSeconds)} · ${summary}`}
      onPress={() => navigation.navigate('TrainerIntro', { trainerId })}
    />
  );
}
