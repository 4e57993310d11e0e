import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { LockedPanel } from '../../../components/molecules/LockedPanel';

export function LockedCoaching() {
  const navigation = useNavigation();
  return (
    <>
      <Card title="The rest of this report" isHero>
        <Text color="onHero">
          Premium shows why you lost each mark and what to practise next, for
          this mock and every later one.
        </Text>
        <Button
          label="Unlock the full report"
          tone="accent"
          onPress={() => navigation.navigate('Paywall', {})}
        />
      </Card>
      <LockedPanel
        title="Where your marks went"
        description="Time, rushing or accuracy"
      />
      <LockedPanel
        title="Biggest time sinks"
        description="The questions to have parked"
      />
      <LockedPanel title="Fatigue" description="Accuracy in each quarter" />
      <LockedPanel
        title="Guess discipline"
        description="How many were planned"
      />
      <LockedPanel
        title="Your next action"
        description="The one drill to do now"
      />
    </>
  );
}
