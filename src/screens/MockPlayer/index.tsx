import { useEffect } from 'react';
import { Column } from '../../components/atoms/Flex';
import type { ScreenProps } from '../../config/routes';
import { useSessionState } from '../../hooks/useStoreState';
import { ClosingReview } from './components/ClosingReview';
import { Instructions } from './components/Instructions';
import { OpenSection } from './components/OpenSection';

export function MockPlayerScreen({ navigation }: ScreenProps<'MockPlayer'>) {
  const sessionId = useSessionState(state => state.session.id);
  const status = useSessionState(state => state.session.status);
  const phase = useSessionState(state => state.session.phase);
  const sectionIndex = useSessionState(
    state => state.session.currentSectionIndex,
  );
  const endingReason = useSessionState(
    state => state.session.sectionEndings[sectionIndex]?.reason,
  );

  useEffect(() => {
    if (status === 'completed') {
      navigation.replace('Report', {
        sessionId,
        hasExpiredWhileAway: endingReason === 'expiredWhileAway',
      });
    } else if (status === 'abandoned') {
      navigation.popToTop();
    }
  }, [endingReason, navigation, sessionId, status]);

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
