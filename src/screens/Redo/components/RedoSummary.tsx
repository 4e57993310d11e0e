import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import { Message } from '../../../components/molecules/Message';
import { Screen } from '../../../components/templates/Screen';
import { RotateCcwIcon } from '../../../config/icons';
import type { RedoOutcome } from '../../../modules/mistakes/mistake';
import { formatCount } from '../../../utils/format';
import { summariseOutcomes } from '../helpers';

export function RedoSummary({
  outcomes,
}: {
  outcomes: readonly RedoOutcome[];
}) {
  const navigation = useNavigation();
  const rightCount = outcomes.filter(outcome => outcome !== 'restarted').length;
  return (
    <Screen
      title="Redo"
      footer={
        <Button label="Done" shape="footer" onPress={navigation.goBack} />
      }
    >
      <Message
        icon={RotateCcwIcon}
        title={
          outcomes.length > 0
            ? `${rightCount} of ${outcomes.length} right this time`
            : undefined
        }
        text="That is enough redoing for today."
      />
      {outcomes.length > 0 && (
        <Card gap="none">
          {summariseOutcomes(outcomes).map(({ label, questionCount }) => (
            <ListRow key={label} title={label}>
              <Text>{formatCount(questionCount, 'question')}</Text>
            </ListRow>
          ))}
        </Card>
      )}
    </Screen>
  );
}
