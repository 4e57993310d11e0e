import { Card } from '../../components/atoms/Card';
import { Banner } from '../../components/molecules/Banner';
import { LabelledMeter } from '../../components/molecules/LabelledMeter';
import { StandaloneScreen } from '../../components/templates/StandaloneScreen';
import { RefreshCwIcon } from '../../config/icons';
import { useStatus } from '../../hooks/useStoreState';

const TITLE = 'Updating your history';

export function UpgradeScreen() {
  const fraction = useStatus(status => status.upgradeFraction ?? 0);
  const isWriteFailing = useStatus(status => status.isWriteFailing);
  const percentage = Math.round(100 * fraction);
  return (
    <StandaloneScreen
      icon={RefreshCwIcon}
      title={TITLE}
      text="Your sessions are being brought up to date. Nothing is lost if you close the app."
    >
      <Card
        accessible
        role="progressbar"
        aria-label={TITLE}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
      >
        <LabelledMeter
          label={isWriteFailing ? 'Waiting for space' : 'Working'}
          valueText={`${percentage}%`}
          fraction={fraction}
        />
      </Card>
      {isWriteFailing && (
        <Banner
          tone="danger"
          message="Your phone may be full. Free some space, and this carries on by itself."
        />
      )}
    </StandaloneScreen>
  );
}
