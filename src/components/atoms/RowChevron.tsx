import { ChevronRightIcon } from '../../config/icons';
import { useTheme } from '../../theme';

/** Trails a row that opens another screen. */
export function RowChevron() {
  return <ChevronRightIcon size={18} color={useTheme().colors.outline} />;
}
