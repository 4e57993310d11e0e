import { Button } from '../../../components/atoms/Button';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { useStores } from '../../../context/StoresContext';

const STEP_SECONDS = 10;

export function ClockAdjuster() {
  const { dispatchEvent } = useStores().pacer;
  return (
    <Column>
      <Text variant="caption" isCentred>
        Out of step with your paper’s clock?
      </Text>
      <Row>
        {[-STEP_SECONDS, STEP_SECONDS].map(seconds => (
          <Button
            key={seconds}
            label={`${seconds < 0 ? '−' : '+'}${STEP_SECONDS} s`}
            tone="selected"
            shape="inline"
            isRepeatable
            onPress={() => dispatchEvent({ type: 'adjustClock', seconds })}
          />
        ))}
      </Row>
    </Column>
  );
}
