import { Button } from '../../../components/atoms/Button';
import { Banner } from '../../../components/molecules/Banner';
import { Footer } from '../../../components/molecules/Footer';
import { PlayerHeader } from '../../../components/organisms/player/PlayerHeader';
import { getSection } from '../../../content/sections';
import { useStores } from '../../../context/StoresContext';
import { useSessionVisibility } from '../../../hooks/useSessionVisibility';
import { useSessionState } from '../../../hooks/useStoreState';
import { SectionReview } from './SectionReview';

/** The read-only review after time runs out. */
export function ClosingReview() {
  const { dispatchEvent } = useStores().session;
  const nextSection = useSessionState(({ session }) =>
    session.sections.at(session.currentSectionIndex + 1),
  );
  useSessionVisibility('overview');

  const nextStep = nextSection
    ? `${getSection(nextSection.sectionId).name} starts`
    : 'Your report opens';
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
        <Button
          label="Continue"
          shape="footer"
          onPress={() => dispatchEvent({ type: 'endClosingReview' })}
        />
      </Footer>
    </>
  );
}
