import { Text } from '../../../components/atoms/Text';
import { SampleCard } from '../../../components/organisms/sample/SampleCard';
import { SampleFinding } from '../../../components/organisms/sample/SampleFinding';
import { SampleTimeBars } from '../../../components/organisms/sample/SampleTimeBars';

export function CoachingPreview() {
  return (
    <>
      <Text role="heading" variant="title" color="heading">
        See where every mark goes
      </Text>
      <SampleCard>
        <SampleFinding />
        <SampleTimeBars firstNumber={4} lastNumber={6} />
      </SampleCard>
    </>
  );
}
