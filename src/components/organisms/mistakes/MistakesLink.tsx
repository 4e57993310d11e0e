import { useNavigation } from '@react-navigation/native';
import { RotateCcwIcon } from '../../../config/icons';
import { describeNextDue } from '../../../config/mistakePhrases';
import { useMistakes } from '../../../hooks/useMistakes';
import { IconTile } from '../../atoms/IconTile';
import { ListRow } from '../../molecules/ListRow';

/** A row that opens the Mistakes list, and says what is due. */
export function MistakesLink() {
  const navigation = useNavigation();
  const list = useMistakes();
  return (
    <ListRow
      leading={<IconTile icon={RotateCcwIcon} />}
      title="Mistakes"
      subtitle={list.isLoaded ? describeNextDue(list) : undefined}
      onPress={() => navigation.navigate('Mistakes')}
    />
  );
}
