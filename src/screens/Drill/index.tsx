import { Column } from '../../components/atoms/Flex';
import { Footer } from '../../components/molecules/Footer';
import { CalculatorButton } from '../../components/organisms/player/CalculatorButton';
import { LeaveGuard } from '../../components/organisms/player/LeaveGuard';
import { LiveQuestion } from '../../components/organisms/player/LiveQuestion';
import { PlayerHeader } from '../../components/organisms/player/PlayerHeader';
import { useCalculatorToggle } from '../../hooks/useCalculatorToggle';
import { usePlayerLifecycle } from '../../hooks/usePlayerLifecycle';
import { useSessionVisibility } from '../../hooks/useSessionVisibility';
import { useSessionState } from '../../hooks/useStoreState';
import { isQuestionMissing } from '../../modules/exam/selectors';
import { ParkedLabel } from './components/ParkedLabel';
import { ParkSetButton } from './components/ParkSetButton';
import { TargetTimeStrip } from './components/TargetTimeStrip';
import { TriageButton, TriageFooter } from './components/TriageFooter';

export function DrillScreen() {
  const isMissing = useSessionState(isQuestionMissing);
  const calculator = useCalculatorToggle();
  usePlayerLifecycle();
  useSessionVisibility('question');

  return (
    <Column gap="none" fill>
      <PlayerHeader areNoticesHidden={calculator.isOpen}>
        {!isMissing && <ParkSetButton />}
        {calculator.isAvailable && (
          <CalculatorButton
            isOpen={calculator.isOpen}
            onToggle={calculator.toggleOpen}
          />
        )}
      </PlayerHeader>
      {!isMissing && <TargetTimeStrip />}
      <LiveQuestion isCalculatorOpen={calculator.isOpen}>
        <ParkedLabel />
      </LiveQuestion>
      {isMissing ? (
        <Footer>
          <TriageButton action="answer" label="Continue" />
        </Footer>
      ) : (
        <TriageFooter />
      )}
      <LeaveGuard />
    </Column>
  );
}
