import { useEffect } from 'react';
import { Column } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { LeaveGuard } from '../../components/organisms/player/LeaveGuard';
import { LiveQuestion } from '../../components/organisms/player/LiveQuestion';
import { PlayerHeader } from '../../components/organisms/player/PlayerHeader';
import { CalculatorIcon } from '../../config/icons';
import type { ScreenProps } from '../../config/routes';
import { useCalculatorToggle } from '../../hooks/useCalculatorToggle';
import { useSessionVisibility } from '../../hooks/useSessionVisibility';
import { useSessionState } from '../../hooks/useStoreState';
import { TargetTimeStrip } from './components/TargetTimeStrip';
import { TriageFooter } from './components/TriageFooter';

export function DrillScreen({ navigation }: ScreenProps<'Drill'>) {
  const sessionId = useSessionState(state => state.session.id);
  const status = useSessionState(state => state.session.status);
  const calculator = useCalculatorToggle();
  useSessionVisibility('question');

  useEffect(() => {
    if (status === 'completed') {
      navigation.replace('DrillSummary', { sessionId });
    } else if (status === 'abandoned') {
      navigation.popToTop();
    }
  }, [navigation, sessionId, status]);

  return (
    <Column gap="none" fill>
      <PlayerHeader>
        {calculator.isAvailable && (
          <IconButton
            icon={CalculatorIcon}
            label="Calculator"
            isExpanded={calculator.isOpen}
            onPress={calculator.toggleOpen}
          />
        )}
      </PlayerHeader>
      <TargetTimeStrip />
      <LiveQuestion isCalculatorOpen={calculator.isOpen} />
      <TriageFooter />
      {status === 'inProgress' && <LeaveGuard />}
    </Column>
  );
}
