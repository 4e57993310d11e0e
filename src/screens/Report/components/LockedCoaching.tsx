import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/atoms/Button';
import { Column } from '../../../components/atoms/Flex';
import { AdviceCard } from '../../../components/molecules/AdviceCard';
import { LockedPanel } from '../../../components/molecules/LockedPanel';

/** What each panel of the full report would tell, by its title. */
const PANEL_DESCRIPTIONS = {
  'Where your marks went':
    'How many marks you lost to the clock, to rushing and to method.',
  'Time on each question':
    'Which questions drained your time, and whether they earned it back.',
  'Guess discipline':
    'Whether you guessed by choice, or because the clock forced you to.',
  Fatigue: 'Whether your accuracy held from the first quarter to the last.',
  'Your next action':
    'The habit that cost you most in this paper, and the drill that trains it.',
};

/** `hasFatigue` is false for a one-section paper, whose full report has no such panel. */
export function LockedCoaching({ hasFatigue }: { hasFatigue: boolean }) {
  const navigation = useNavigation();
  const panels = Object.entries(PANEL_DESCRIPTIONS).filter(
    ([title]) => hasFatigue || title !== 'Fatigue',
  );
  return (
    <Column testID="locked-coaching" gap="md">
      <AdviceCard
        title="The rest of this report"
        text="Premium shows where your time and marks went, and what to practise next, for this paper and every later one."
      >
        <Button
          label="Unlock the full report"
          onPress={() => navigation.navigate('Paywall', {})}
        />
      </AdviceCard>
      {panels.map(([title, description]) => (
        <LockedPanel key={title} title={title} description={description} />
      ))}
    </Column>
  );
}
