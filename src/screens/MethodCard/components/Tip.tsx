import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { IconLabel } from '../../../components/molecules/IconLabel';
import type { Icon } from '../../../config/icons';
import type { ColorRole } from '../../../theme';

interface Props {
  icon: Icon;
  color?: ColorRole;
  title: string;
  text: string;
}

export function Tip({ icon, color = 'heading', title, text }: Props) {
  return (
    <Column gap="xs">
      <IconLabel role="heading" icon={icon} iconSize={18} color={color}>
        {title}
      </IconLabel>
      <Text color="text">{text}</Text>
    </Column>
  );
}
