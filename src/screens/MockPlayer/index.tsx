import { useCallback, useEffect } from 'react';
import { Column } from '../../components/atoms/Flex';
import { useStores } from '../../context/StoresContext';
import { useSessionState } from '../../hooks/useStoreState';
import type { ScreenProps } from '../../navigation/types';
import { ExpiredSection } from './components/ExpiredSection';
import { OpenSection } from './components/OpenSection';

export function MockPlayerScreen({ navigation }: ScreenProps<'MockPlayer'>) {
  const { dispatchEvent } = useStores().session;
  const sessionId = useSessionState(state => state.session.id);
  const status = useSessionState(state => state.session.status);
  const sectionStatus = useSessionState(state => state.session.sectionStatus);
  const sectionIndex = useSessionState(
    state => state.session.currentSectionIndex,
  );
  const hasExpiredWhileAway = sectionStatus === 'expiredWhileAway';

  const continueMock = useCallback(() => {
    if (status === 'inProgress') {
      dispatchEvent({ type: 'openNextSection' });
    } else if (status === 'completed') {
      navigation.replace('Report', { sessionId, hasExpiredWhileAway });
    } else {
      navigation.popToTop();
    }
  }, [dispatchEvent, hasExpiredWhileAway, navigation, sessionId, status]);

  // A last section that expired on screen still gets its read-only review.
  const shouldExit =
    status === 'abandoned' ||
    (status === 'completed' && sectionStatus !== 'expired');
  useEffect(() => {
    if (shouldExit) {
      continueMock();
    }
  }, [shouldExit, continueMock]);

  return (
    <Column gap="none" fill>
      {sectionStatus === 'expired' || hasExpiredWhileAway ? (
        <ExpiredSection onContinue={continueMock} />
      ) : (
        <OpenSection key={sectionIndex} sectionIndex={sectionIndex} />
      )}
    </Column>
  );
}
