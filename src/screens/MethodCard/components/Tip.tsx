import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import type { Icon } from '../../../config/icons';
import { type ColorRole, useTheme } from '../../../theme';

interface Props {
  icon: Icon;
  color?: ColorRole;
  title: string;
  text: string;
}

export function Tip({ icon: TipIcon, color = 'heading', title, text }: Props) {
  const { colors } = useTheme();
  return (
    <Column gap="xs">
      <Row>
        <TipIcon size={18} color={colors[color]} />
        <Text role="heading" variant="label" color={color} fill>
          {title}
        </Text>
      </Row>
      <Text color="text">{text}</Text>
    </Column>
  );
}
