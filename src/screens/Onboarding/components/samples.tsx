import { Chip } from '../../../components/atoms/Chip';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { SampleCard } from '../../../components/organisms/sample/SampleCard';
import { SampleFinding } from '../../../components/organisms/sample/SampleFinding';
import { SampleTimeBars } from '../../../components/organisms/sample/SampleTimeBars';
import { LOSS_CAUSE_NAMES } from '../../../config/labels';
import { SAMPLE_ADVICE, SAMPLE_MARKS_LOST } from '../../../config/sampleReport';
import { LOSS_CAUSES } from '../../../modules/exam/grading';

export function TriageSample() {
  return (
    <SampleCard>
      <SampleTimeBars firstNumber={1} lastNumber={3} />
      <Text>
        Question 2 looked slow. A guess and a flag saved a minute for the rest.
      </Text>
    </SampleCard>
  );
}

export function TimingSample() {
  return (
    <SampleCard>
      <SampleTimeBars firstNumber={4} lastNumber={7} />
    </SampleCard>
  );
}

export function ReportSample() {
  return (
    <SampleCard>
      <SampleFinding />
      <Column gap="xs">
        <Text variant="label">Marks lost</Text>
        <Row gap="xs" wrap>
          {LOSS_CAUSES.map(cause => (
            <Chip
              key={cause}
              label={`${LOSS_CAUSE_NAMES[cause]}: ${SAMPLE_MARKS_LOST[cause]}`}
              tone={cause === 'time' ? 'danger' : 'neutral'}
            />
          ))}
        </Row>
      </Column>
      <Column gap="xs">
        <Text variant="label">Next action</Text>
        <Text>{SAMPLE_ADVICE}</Text>
      </Column>
    </SampleCard>
  );
}
