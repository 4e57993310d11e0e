import { Chip } from '../../../components/atoms/Chip';
import { Row } from '../../../components/atoms/Flex';

/** Says whether the stimulus is that of the previous item, which saves reading it again. */
export function StimulusBadge({
  noun,
  isShared,
}: {
  noun: string;
  isShared: boolean;
}) {
  return (
    <Row>
      <Chip
        label={`${isShared ? 'Same' : 'New'} ${noun}`}
        tone={isShared ? 'neutral' : 'primary'}
      />
    </Row>
  );
}
