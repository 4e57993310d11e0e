import { LockIcon } from '../../config/icons';
import { Chip } from './Chip';

export function LockedChip() {
  return <Chip label="Locked" tone="warning" icon={LockIcon} />;
}
