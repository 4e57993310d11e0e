import { upperFirst } from 'es-toolkit';
import type { SyllogismItem } from '../../../modules/trainers/items';
import { Column } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { BulletList } from '../../molecules/BulletList';

export function Premises({ item }: { item: SyllogismItem }) {
  const { setting, premiseTexts } = item.scenario;
  return (
    <Column gap="xs">
      <Text>{setting.intro}</Text>
      <BulletList
        items={premiseTexts.map(text => `${upperFirst(text)}.`)}
        variant="passage"
      />
    </Column>
  );
}
