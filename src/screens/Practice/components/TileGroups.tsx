import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Tile, TileGrid } from '../../../components/molecules/Tile';
import { BEHAVIOUR_DRILLS } from '../../../config/behaviourDrills';
import {
  FileTextIcon,
  LaptopIcon,
  LightbulbIcon,
  LockIcon,
  ZapIcon,
} from '../../../config/icons';
import type { SectionId } from '../../../content/types';
import { useLauncher } from '../../../context/LauncherContext';
import { useAccess } from '../../../hooks/usePractice';
import { BEHAVIOUR_MODES } from '../../../modules/planning/requests';

function TileGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column>
      <Text role="heading" variant="label" color="textMuted">
        {title}
      </Text>
      <TileGrid>{children}</TileGrid>
    </Column>
  );
}

export function BehaviourTiles({ sectionId }: { sectionId: SectionId }) {
  const { openRequest } = useLauncher();
  return (
    <TileGroup title="Behaviour drills">
      {Object.values(BEHAVIOUR_MODES).map(mode => {
        const { title, summary, icon } = BEHAVIOUR_DRILLS[mode];
        return (
          <Tile
            key={mode}
            icon={icon}
            title={title}
            subtitle={summary}
            onPress={() => openRequest({ type: 'drill', mode, sectionId })}
          />
        );
      })}
    </TileGroup>
  );
}

export function ToolTiles({ sectionId }: { sectionId: SectionId }) {
  const navigation = useNavigation();
  const { isPremium } = useAccess();
  return (
    <TileGroup title="Learn and rehearse">
      <Tile
        icon={LightbulbIcon}
        title="Method cards"
        subtitle="Each type’s fast route"
        onPress={() => navigation.navigate('MethodCards', { sectionId })}
      />
      <Tile
        icon={ZapIcon}
        title="Speed trainers"
        subtitle="Two-minute games"
        onPress={() => navigation.navigate('Trainers')}
      />
      <Tile
        icon={isPremium ? FileTextIcon : LockIcon}
        title="Section papers"
        subtitle={
          isPremium ? 'Full length and time' : 'Full length, with Premium'
        }
        onPress={() => navigation.navigate('SectionPapers')}
      />
      <Tile
        icon={LaptopIcon}
        title="Pacer"
        subtitle="For papers sat elsewhere"
        onPress={() => navigation.navigate('PacerSetup', { sectionId })}
      />
    </TileGroup>
  );
}
