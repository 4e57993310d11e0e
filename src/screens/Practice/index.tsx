import { Card } from '../../components/atoms/Card';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { ListRow } from '../../components/molecules/ListRow';
import { SectionPills } from '../../components/molecules/SectionPills';
import { MethodCardListLink } from '../../components/organisms/MethodCardLink';
import { TrainerListLink } from '../../components/organisms/trainers/TrainerLink';
import { Screen } from '../../components/templates/Screen';
import { BEHAVIOUR_DRILLS } from '../../config/behaviourDrills';
import type { ScreenProps } from '../../config/routes';
import { CATALOGUE } from '../../content';
import { getSection } from '../../content/sections';
import { useLauncher } from '../../context/LauncherContext';
import { usePracticeContext } from '../../hooks/usePractice';
import { countUnseen } from '../../modules/history/seenLog';
import { canStart } from '../../modules/planning/launch';
import { getSectionPacks } from '../../modules/planning/practiceContext';
import { BEHAVIOUR_MODES } from '../../modules/planning/requests';
import { PackCard } from './components/PackCard';
import { RehearsalCard } from './components/RehearsalCard';

export function PracticeScreen({ navigation, route }: ScreenProps<'Practice'>) {
  const { sectionId } = route.params;
  const { openRequest } = useLauncher();
  const context = usePracticeContext();
  return (
    <Screen title="Practice">
      <SectionPills
        value={sectionId}
        onChange={value => navigation.setParams({ sectionId: value })}
      />
      <Text role="heading" variant="title" color="heading">
        {getSection(sectionId).name}
      </Text>
      <Card>
        <MethodCardListLink sectionId={sectionId} />
        <TrainerListLink />
      </Card>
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
            unseenCount={countUnseen([pack], context.seenIds)}
            isLocked={!canStart(request, context)}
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
      <RehearsalCard sectionId={sectionId} />
    </Screen>
  );
}
