import { Card } from '../../components/atoms/Card';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { ListRow } from '../../components/molecules/ListRow';
import { SectionPills } from '../../components/molecules/SectionPills';
import { Screen } from '../../components/templates/Screen';
import { BEHAVIOUR_DRILLS } from '../../config/behaviourDrills';
import { CATALOGUE } from '../../content';
import { getSection } from '../../content/sections';
import { useAccess } from '../../hooks/useAccess';
import { useProgress } from '../../hooks/useStoreState';
import { canStart } from '../../modules/access/access';
import { countUnseen } from '../../modules/coaching/questionLog';
import {
  BEHAVIOUR_MODES,
  getSectionPacks,
} from '../../modules/coaching/requests';
import { useLauncher } from '../../navigation/LauncherProvider';
import type { ScreenProps } from '../../navigation/types';
import { PackCard } from './components/PackCard';

export function PracticeScreen({ navigation, route }: ScreenProps<'Practice'>) {
  const { sectionId } = route.params;
  const { openRequest } = useLauncher();
  const access = useAccess();
  const questionLog = useProgress(progress => progress.questionLog);
  return (
    <Screen title="Practice">
      <SectionPills
        value={sectionId}
        onChange={value => navigation.setParams({ sectionId: value })}
      />
      <Text role="heading" variant="title" color="heading">
        {getSection(sectionId).name}
      </Text>
      {getSectionPacks(CATALOGUE.packs, sectionId).map(pack => {
        const request = {
          type: 'drill',
          mode: 'pack',
          packId: pack.id,
        } as const;
        return (
          <PackCard
            key={pack.id}
            pack={pack}
            unseenCount={countUnseen([pack], questionLog)}
            isLocked={!canStart(request, access)}
            onPress={() => openRequest(request)}
          />
        );
      })}
      <Card title="Behaviour drills">
        {Object.values(BEHAVIOUR_MODES).map(mode => {
          const { title, summary, icon } = BEHAVIOUR_DRILLS[mode];
          return (
            <ListRow
              key={mode}
              leading={<IconTile icon={icon} tone="brand" />}
              title={title}
              subtitle={summary}
              onPress={() => openRequest({ type: 'drill', mode, sectionId })}
            />
          );
        })}
      </Card>
    </Screen>
  );
}
