import { useNavigation } from '@react-navigation/native';
import { MilestoneIcon, SlidersHorizontalIcon } from '../../config/icons';
import { describePlanSettings } from '../../config/planPhrases';
import { useSettings } from '../../hooks/useStoreState';
import { IconTile } from '../atoms/IconTile';
import { ListRow } from '../molecules/ListRow';

export function PlanSettingsLink() {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={SlidersHorizontalIcon} />}
      title="Study plan"
      subtitle={useSettings(describePlanSettings)}
      onPress={() => navigation.navigate('PlanSettings')}
    />
  );
}

export function TestDayPlanLink() {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={MilestoneIcon} tone="selected" />}
      title="My test-day plan"
      subtitle="Your checkpoints and order of attack"
      onPress={() => navigation.navigate('TestDayPlan')}
    />
  );
}
