import { CalculatorIcon } from '../../../config/icons';
import { IconButton } from '../../atoms/IconButton';

interface Props {
  isOpen: boolean;
  onToggle(): void;
}

export function CalculatorButton({ isOpen, onToggle }: Props) {
  return (
    <IconButton
      icon={CalculatorIcon}
      label="Calculator"
      isExpanded={isOpen}
      onPress={onToggle}
    />
  );
}
