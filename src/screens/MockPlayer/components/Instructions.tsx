import { Button } from '../../../components/atoms/Button';
import { Footer } from '../../../components/molecules/Footer';
import { Message } from '../../../components/molecules/Message';
import { LeaveGuard } from '../../../components/organisms/player/LeaveGuard';
import { PlayerHeader } from '../../../components/organisms/player/PlayerHeader';
import { ScrollingContent } from '../../../components/templates/Screen';
import { describePlanSize, SECTION_ICONS } from '../../../config/labels';
import { getSection } from '../../../content/sections';
import { useStores } from '../../../context/StoresContext';
import { useSessionVisibility } from '../../../hooks/useSessionVisibility';
import { useSessionState } from '../../../hooks/useStoreState';
import { getCurrentSection } from '../../../modules/exam/selectors';
import { ExpiryNotice } from './ExpiryNotice';

export function Instructions() {
  const { dispatchEvent } = useStores().session;
  const { sectionId, questionIds, durationSeconds } = useSessionState(state =>
    getCurrentSection(state.session),
  );
  useSessionVisibility('overview');
  return (
    <>
      <PlayerHeader />
      <ExpiryNotice />
      <ScrollingContent>
        <Message
          icon={SECTION_ICONS[sectionId]}
          title={getSection(sectionId).name}
          text={describePlanSize({
            questionCount: questionIds.length,
            durationSeconds,
          })}
        />
      </ScrollingContent>
      <Footer>
        <Button
          label="Start section"
          shape="footer"
          onPress={() => dispatchEvent({ type: 'endInstructions' })}
        />
      </Footer>
      <LeaveGuard />
    </>
  );
}
