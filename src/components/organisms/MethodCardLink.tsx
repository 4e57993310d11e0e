import { useNavigation } from '@react-navigation/native';
import { LightbulbIcon } from '../../config/icons';
import { METHOD_CARD_TITLES } from '../../config/methodCards';
import type { MethodCardId } from '../../content/methods/cardIds';
import type { SectionId } from '../../content/types';
import { IconTile } from '../atoms/IconTile';
import { ListRow } from '../molecules/ListRow';

/** A row that opens one method card. */
export function MethodCardLink({ cardId }: { cardId: MethodCardId }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={LightbulbIcon} tone="selected" />}
      title={`Method: ${METHOD_CARD_TITLES[cardId]}`}
      subtitle="A one-minute read, with an example"
      onPress={() => navigation.navigate('MethodCard', { cardId })}
    />
  );
}

/** A row that opens the list of a section's method cards. */
export function MethodCardListLink({ sectionId }: { sectionId: SectionId }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={LightbulbIcon} tone="selected" />}
      title="Method cards"
      subtitle={`The fast route for each ${sectionId} question type`}
      onPress={() => navigation.navigate('MethodCards', { sectionId })}
    />
  );
}
