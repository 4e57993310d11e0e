import { Column } from '../../components/atoms/Flex';
import { usePlayerLifecycle } from '../../hooks/usePlayerLifecycle';
import { useSessionState } from '../../hooks/useStoreState';
import { ClosingReview } from './components/ClosingReview';
import { Instructions } from './components/Instructions';
import { OpenSection } from './components/OpenSection';

export function MockPlayerScreen() {
  const phase = useSessionState(state => state.session.phase);
  const sectionIndex = useSessionState(
    state => state.session.currentSectionIndex,
  );
  usePlayerLifecycle();

  return (
    <Column gap="none" fill>
      {phase === 'instructions' && <Instructions />}
      {phase === 'closingReview' && <ClosingReview />}
      {(phase === 'questions' || phase === 'closed') && (
        <OpenSection key={sectionIndex} sectionIndex={sectionIndex} />
      )}
    </Column>
  );
}
