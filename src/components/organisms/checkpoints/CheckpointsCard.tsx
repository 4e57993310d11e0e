import {
  CATCH_UP_ADVICE,
  CHECKPOINT_RULE,
} from '../../../config/checkpointPhrases';
import { getSection } from '../../../content/sections';
import {
  listCheckpoints,
  type SectionSize,
} from '../../../modules/checkpoints/checkpoints';
import { Card } from '../../atoms/Card';
import { Column } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { CheckpointStrip } from './CheckpointStrip';

/** The checkpoints of one section or of a whole paper, and how to use them. */
export function CheckpointsCard({ sizes }: { sizes: readonly SectionSize[] }) {
  return (
    <Card title="Your checkpoints">
      {sizes.map((size, index) => (
        <Column key={index} gap="xs">
          {sizes.length > 1 && (
            <Text variant="label">{getSection(size.sectionId!).name}</Text>
          )}
          <CheckpointStrip checkpoints={listCheckpoints(size)} />
        </Column>
      ))}
      <Text>{CHECKPOINT_RULE}</Text>
      <Text>{CATCH_UP_ADVICE}</Text>
    </Card>
  );
}
