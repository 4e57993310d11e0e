import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { Banner } from '../../../components/molecules/Banner';
import { Footer } from '../../../components/molecules/Footer';
import { PlayerHeader } from '../../../components/organisms/player/PlayerHeader';
import { getSection } from '../../../content/sections';
import { useStores } from '../../../context/StoresContext';
import { useSessionVisibility } from '../../../hooks/useSessionVisibility';
import { useSessionState } from '../../../hooks/useStoreState';
import { SectionReview } from './SectionReview';

const REVIEW_SECONDS = 5;

/** The read-only review after time runs out. It continues by itself, but only in the foreground. */
export function ExpiredSection({ onContinue }: { onContinue(): void }) {
  const isForeground = useStore(
    useStores().status,
    status => status.isForeground,
  );
  const nextSection = useSessionState(({ session }) =>
    session.sections.at(session.currentSectionIndex + 1),
  );
  useSessionVisibility('overview');

  useEffect(() => {
    const timer = isForeground
      ? setTimeout(onContinue, REVIEW_SECONDS * 1000)
      : undefined;
    return () => clearTimeout(timer);
  }, [isForeground, onContinue]);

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
        <Button label="Continue" shape="footer" onPress={onContinue} />
      </Footer>
    </>
  );
}
