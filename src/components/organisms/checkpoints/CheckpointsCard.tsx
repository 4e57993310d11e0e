import { getSection } from '../../../content/sections';
import {
  listCheckpoints,
  type SectionSize,
} from '../../../modules/checkpoints/checkpoints';
import { Card } from '../../atoms/Card';
import { Column } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { BulletList } from '../../molecules/BulletList';
import { CheckpointStrip } from './CheckpointStrip';

const ADVICE = [
  'Behind? Guess and flag the next long question or set. Don’t hurry the rest.',
  'At the sweep, put an answer on every blank, then go back to your flags.',
];

/** The checkpoints of one section or of a whole paper, and how to use them. */
export function CheckpointsCard({ sizes }: { sizes: readonly SectionSize[] }) {
  return (
    <Card title="Your checkpoints">
      <Text>Finish each question shown with that much time left.</Text>
      {sizes.map((size, index) => (
        <Column key={index} gap="xs">
          {sizes.length > 1 && (
            <Text variant="label">{getSection(size.sectionId!).name}</Text>
          )}
          <CheckpointStrip checkpoints={listCheckpoints(size)} />
        </Column>
      ))}
      <BulletList items={ADVICE} />
    </Card>
  );
}
