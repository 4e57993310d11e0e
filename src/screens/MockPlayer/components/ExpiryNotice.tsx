import { useStore } from 'zustand';
import { Banner } from '../../../components/molecules/Banner';
import { getSection } from '../../../content/sections';
import { useStores } from '../../../context/StoresContext';
import { useSessionState } from '../../../hooks/useStoreState';
import { isSectionOpen } from '../../../modules/exam/selectors';

export function ExpiryNotice() {
  const sectionIndex = useSessionState(
    state => state.session.currentSectionIndex,
  );
  const { session } = useStores();
  const isVisible = useStore(session, state => state.hasExpiryNotice);
  const sections = useSessionState(state => state.session.sections);
  const isOpen = useSessionState(state => isSectionOpen(state.session));
  const getName = (index: number) => getSection(sections[index].sectionId).name;
  return (
    isVisible && (
      <Banner
        isFixed
        tone="warning"
        message={`${getName(sectionIndex - 1)} ran out of time while you were away. ${getName(sectionIndex)} ${isOpen ? 'has just begun' : 'is next'}.`}
        onDismiss={session.dismissNotices}
      />
    )
  );
}
