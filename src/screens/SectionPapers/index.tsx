import { Text } from '../../components/atoms/Text';
import { Screen } from '../../components/templates/Screen';
import { SECTION_IDS } from '../../content/sections';
import { SectionPapersCard } from './components/SectionPapersCard';

export function SectionPapersScreen() {
  return (
    <Screen title="Section papers">
      <Text>
        Sit one section at full length and time, and get a full report. These
        have their own questions, so your full mocks stay unseen.
      </Text>
      {SECTION_IDS.map(sectionId => (
        <SectionPapersCard key={sectionId} sectionId={sectionId} />
      ))}
    </Screen>
  );
}
