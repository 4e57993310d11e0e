import { Text } from '../../../components/atoms/Text';
import { SampleCard } from '../../../components/organisms/sample/SampleCard';
import { SampleFinding } from '../../../components/organisms/sample/SampleFinding';
import { SampleTimeBars } from '../../../components/organisms/sample/SampleTimeBars';
import { useLayout } from '../../../hooks/useLayout';

/** On a shorter screen, the time bars would push the choice of plans out of view. */
const MIN_SCREEN_HEIGHT_FOR_BARS = 780;

export function CoachingPreview() {
  const { screenHeight } = useLayout();
  return (
    <>
      <Text role="heading" variant="title" color="heading">
        See where every mark goes
      </Text>
      <SampleCard>
        <SampleFinding />
        {screenHeight >= MIN_SCREEN_HEIGHT_FOR_BARS && (
          <SampleTimeBars firstNumber={4} lastNumber={6} />
        )}
      </SampleCard>
    </>
  );
}
