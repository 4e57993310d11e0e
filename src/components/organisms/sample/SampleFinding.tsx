import { SAMPLE_FINDING } from '../../../config/sampleReport';
import { Column } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';

export function SampleFinding() {
  return (
    <Column gap="xs">
      <Text variant="cardTitle" color="heading">
        {SAMPLE_FINDING.lead}
      </Text>
      <Text>{SAMPLE_FINDING.detail}</Text>
    </Column>
  );
}
