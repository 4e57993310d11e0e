import { Button } from '../atoms/Button';

interface Props {
  disabled: boolean;
  onPress(): void;
}

/** A footer's step back through a sequence. Every tap of a quick series counts. */
export function PreviousButton(props: Props) {
  return (
    <Button
      label="Previous"
      tone="quiet"
      shape="footer"
      isRepeatable
      {...props}
    />
  );
}
