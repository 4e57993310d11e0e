import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { FileTextIcon, LaptopIcon, MilestoneIcon } from '../../../config/icons';
import type { SectionId } from '../../../content/types';

export function RehearsalCard({ sectionId }: { sectionId: SectionId }) {
  const navigation = useNavigation();
  return (
    <Card title="Rehearsal">
      <ListRow
        leading={<IconTile icon={FileTextIcon} tone="selected" />}
        title="Section papers"
        subtitle="One section, at full length and time"
        onPress={() => navigation.navigate('SectionPapers')}
      />
      <ListRow
        leading={<IconTile icon={MilestoneIcon} tone="selected" />}
        title="My test-day plan"
        subtitle="Your checkpoints and order of attack"
        onPress={() => navigation.navigate('TestDayPlan')}
      />
      <ListRow
        leading={<IconTile icon={LaptopIcon} tone="selected" />}
        title="Pacer"
        subtitle="Keeps time for a paper that you sit elsewhere"
        onPress={() => navigation.navigate('PacerSetup', { sectionId })}
      />
    </Card>
  );
}
