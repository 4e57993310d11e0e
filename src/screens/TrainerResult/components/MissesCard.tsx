import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/atoms/Card';
import { ListRow } from '../../../components/molecules/ListRow';
import { getFeedback } from '../../../modules/trainers/marking';
import type { Attempt } from '../../../modules/trainers/round';

/** Random tapping can make hundreds of misses. */
const MAX_ROW_COUNT = 5;

function describeMiss({ item, answer }: Attempt): string {
  const { givenAnswer, rightAnswer } = getFeedback(item, answer);
  if (item.kind === 'sentence') {
    return givenAnswer ? 'You tapped another sentence' : 'You passed';
  }
  return `${givenAnswer ? `Your answer: ${givenAnswer}` : 'You passed'} · Right answer: ${rightAnswer}`;
}

export function MissesCard({ misses }: { misses: readonly Attempt[] }) {
  const navigation = useNavigation();
  const openMiss = (index: number) =>
    navigation.navigate('TrainerMiss', { index });
  return (
    <Card
      testID="round-misses"
      title={misses.length === 1 ? 'Your miss' : 'Your misses'}
    >
      {misses.slice(0, MAX_ROW_COUNT).map((attempt, index) => (
        <ListRow
          key={attempt.item.id}
          title={attempt.item.stem}
          subtitle={describeMiss(attempt)}
          onPress={() => openMiss(index)}
        />
      ))}
      {misses.length > MAX_ROW_COUNT && (
        <ListRow
          title={`And ${misses.length - MAX_ROW_COUNT} more`}
          onPress={() => openMiss(MAX_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
