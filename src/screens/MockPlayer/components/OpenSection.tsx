import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Column } from '../../../components/atoms/Flex';
import { IconButton } from '../../../components/atoms/IconButton';
import { Footer } from '../../../components/molecules/Footer';
import { CalculatorButton } from '../../../components/organisms/player/CalculatorButton';
import { LeaveGuard } from '../../../components/organisms/player/LeaveGuard';
import { LiveQuestion } from '../../../components/organisms/player/LiveQuestion';
import {
  HeaderTextButton,
  PlayerHeader,
} from '../../../components/organisms/player/PlayerHeader';
import { LayoutGridIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCalculatorToggle } from '../../../hooks/useCalculatorToggle';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useSessionVisibility } from '../../../hooks/useSessionVisibility';
import { useStyles } from '../styles';
import { CheckpointCueBar } from './CheckpointCueBar';
import { EndSectionButton } from './EndSectionButton';
import { ExpiryNotice } from './ExpiryNotice';
import { NavigatorGrid } from './NavigatorGrid';
import { QuestionFooter } from './QuestionFooter';
import { SectionReview } from './SectionReview';

interface Props {
  sectionIndex: number;
}

export function OpenSection({ sectionIndex }: Props) {
  const styles = useStyles();
  const { dispatchEvent } = useStores().session;
  const [panel, setPanel] = useState<'Navigator' | 'Section review' | null>(
    null,
  );
  const calculator = useCalculatorToggle();
  const isCalculatorVisible = calculator.isOpen && !panel;
  useSessionVisibility(panel ? 'overview' : 'question');
  useAnnouncement(panel);
  useHardwareBack(() => setPanel(null), panel !== null);

  const openReview = () => setPanel('Section review');
  const openQuestion = useCallback(
    (index: number) => {
      dispatchEvent({ type: 'goTo', index });
      setPanel(null);
    },
    [dispatchEvent],
  );

  return (
    <>
      <PlayerHeader areNoticesHidden={isCalculatorVisible}>
        {calculator.isAvailable && !panel && (
          <CalculatorButton
            isOpen={calculator.isOpen}
            onToggle={calculator.toggleOpen}
          />
        )}
        {panel !== 'Section review' && (
          <>
            <IconButton
              icon={LayoutGridIcon}
              label="Navigator"
              isExpanded={panel === 'Navigator'}
              onPress={() => setPanel(panel ? null : 'Navigator')}
            />
            <HeaderTextButton label="End section" onPress={openReview} />
          </>
        )}
      </PlayerHeader>
      <CheckpointCueBar isCalculatorVisible={isCalculatorVisible} />
      {!isCalculatorVisible && <ExpiryNotice />}
      <Column fill>
        {/* The question stays mounted under a panel, so that a passage keeps its scroll offset. */}
        <Column aria-hidden={panel !== null} gap="none" fill>
          <LiveQuestion isCalculatorOpen={calculator.isOpen} />
          <QuestionFooter onOpenReview={openReview} />
        </Column>
        {panel && (
          <View role="dialog" aria-label={panel} style={styles.panel}>
            {panel === 'Navigator' ? (
              <NavigatorGrid onOpenQuestion={openQuestion} />
            ) : (
              <SectionReview onOpenQuestion={openQuestion} />
            )}
            <Footer>
              <Button
                label="Back to question"
                tone="quiet"
                shape="footer"
                onPress={() => setPanel(null)}
              />
              {panel === 'Section review' && (
                <EndSectionButton sectionIndex={sectionIndex} />
              )}
            </Footer>
          </View>
        )}
      </Column>
      <LeaveGuard />
    </>
  );
}
