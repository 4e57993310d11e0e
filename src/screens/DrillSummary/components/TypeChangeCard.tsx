import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { TypeChange } from '../../../components/organisms/questionTypes/TypeChange';
import { TypeStats } from '../../../components/organisms/questionTypes/TypeStats';
import { getTypePlural } from '../../../config/questionTypePhrases';
import { useAccess } from '../../../hooks/usePractice';
import {
  getTypeDrillChange,
  type SessionOutcome,
} from '../../../modules/history/sessionOutcome';
import { formatCount } from '../../../utils/format';

/** Renders nothing unless `outcome` is a type drill that moved its type's figures. */
export function TypeChangeCard({ outcome }: { outcome: SessionOutcome }) {
  const navigation = useNavigation();
  const { isPremium } = useAccess();
  const change = getTypeDrillChange(outcome);
  if (!change || !isPremium) {
    return null;
  }
  const { questionType, sectionId, before, after, addedCount } = change;
  const answers = formatCount(addedCount, 'answer');
  return (
    <Card
      testID="type-change"
      title={`Your figures for ${getTypePlural(questionType)}`}
    >
      {before ? (
        <>
          <Text>{`This drill added ${answers} to your earlier ${before.answerCount}. Recent ones count for more.`}</Text>
          <TypeChange before={before} after={after} />
        </>
      ) : (
        <>
          <Text>{`These are your first, from ${answers}.`}</Text>
          <TypeStats figures={after} valueVariant="title" />
        </>
      )}
      <Button
        label={`See all ${sectionId} types`}
        tone="quiet"
        onPress={() => navigation.navigate('SectionDetail', { sectionId })}
      />
    </Card>
  );
}
