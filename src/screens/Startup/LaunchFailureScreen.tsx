import { Button } from '../../components/atoms/Button';
import { ResetButton } from '../../components/organisms/reset/ResetButton';
import { StandaloneScreen } from '../../components/templates/StandaloneScreen';
import { CircleAlertIcon } from '../../config/icons';

export function LaunchFailureScreen({ onRetry }: { onRetry(): void }) {
  return (
    <StandaloneScreen
      icon={CircleAlertIcon}
      title="Your progress couldn’t be read"
      text="Try again, or restart your phone. If it keeps happening, a reset lets you start afresh."
    >
      <Button label="Try again" onPress={onRetry} />
      <ResetButton onReset={onRetry} />
    </StandaloneScreen>
  );
}
