import type { ComponentProps } from 'react';
import type { Icon } from '../../config/icons';
import { useTheme, type ColorRole } from '../../theme';
import { Row } from '../atoms/Flex';
import { Text } from '../atoms/Text';

interface Props extends ComponentProps<typeof Text> {
  icon: Icon;
  iconSize: number;
  color: ColorRole;
  iconColor?: ColorRole;
}

/** An icon, and a text that takes the rest of the row. */
export function IconLabel({
  icon: LabelIcon,
  iconSize,
  color,
  iconColor = color,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Row>
      <LabelIcon size={iconSize} color={colors[iconColor]} />
      <Text variant="label" color={color} fill {...textProps} />
    </Row>
  );
}
