import { Button } from '../../../components/atoms/Button';
import { Banner } from '../../../components/molecules/Banner';
import { Footer } from '../../../components/molecules/Footer';
import { PlayerHeader } from '../../../components/organisms/player/PlayerHeader';
import { useStores } from '../../../context/StoresContext';
import { useBackInterceptor } from '../../../hooks/useBackInterceptor';
import { useSessionVisibility } from '../../../hooks/useSessionVisibility';
import { useSessionState } from '../../../hooks/useStoreState';
import { isLastSection } from '../../../modules/exam/selectors';
import { describeNextStep } from '../helpers';
import { SectionReview } from './SectionReview';

/** The read-only review after time runs out. */
export function ClosingReview() {
  const { dispatchEvent } = useStores().session;
  const isLast = useSessionState(state => isLastSection(state.session));
  const nextStep = useSessionState(state => describeNextStep(state.session));
  useSessionVisibility('overview');

  const endReview = () => dispatchEvent({ type: 'endClosingReview' });
  // After the last section there is nothing to resume, so leaving goes on to the report.
  useBackInterceptor(endReview, isLast);

  return (
    <>
      <PlayerHeader />
      <Banner
        isFixed
        tone="warning"
        message={`Time’s up. ${nextStep} in a few seconds.`}
      />
      <SectionReview />
      <Footer>
        <Button label="Continue" shape="footer" onPress={endReview} />
      </Footer>
    </>
  );
}
