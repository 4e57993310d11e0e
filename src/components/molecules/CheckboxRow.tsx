import { SquareCheckIcon, SquareIcon } from '../../config/icons';
import { useTheme } from '../../theme';
import { Row } from '../atoms/Flex';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface Props {
  title: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxRow({ title, isChecked, onChange }: Props) {
  const { colors } = useTheme();
  const BoxIcon = isChecked ? SquareCheckIcon : SquareIcon;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <Row gap="compact">
        <BoxIcon
          size={24}
          color={isChecked ? colors.selected : colors.outline}
        />
        <Text variant="label" fill>
          {title}
        </Text>
      </Row>
    </Touchable>
  );
}
