import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { Countdown } from '../../../components/organisms/player/Countdown';
import { PlayIcon, TimerIcon } from '../../../config/icons';
import { getSessionTitle } from '../../../config/labels';
import { getSection } from '../../../content/sections';
import { useLauncher } from '../../../context/LauncherContext';
import { useStores } from '../../../context/StoresContext';
import { useSessionState } from '../../../hooks/useStoreState';
import {
  getCurrentQuestion,
  isSectionOpen,
} from '../../../modules/exam/selectors';
import { hasTimeLimit } from '../../../modules/exam/timing';
import { getActiveSession } from '../../../store/sessionStore';

function ActiveSessionCard() {
  const { openPlayer } = useLauncher();
  const isFocused = useIsFocused();
  const title = useSessionState(state => getSessionTitle(state.session));
  const sectionName = useSessionState(
    state => getSection(getCurrentQuestion(state).sectionId).name,
  );
  const isTimed = useSessionState(state => hasTimeLimit(state.session));
  const isOpen = useSessionState(state => isSectionOpen(state.session));
  const timedSubtitle = isOpen
    ? `${sectionName}: the clock is running`
    : `${sectionName} has closed. The next section starts when you resume.`;
  return (
    <Card testID="resume">
      <ListRow
        leading={<IconTile icon={TimerIcon} tone="warning" />}
        title={title}
        subtitle={isTimed ? timedSubtitle : 'Paused'}
      >
        {isTimed && isOpen && isFocused && <Countdown />}
      </ListRow>
      <Button
        label="Resume"
        icon={PlayIcon}
        tone="accent"
        onPress={openPlayer}
      />
    </Card>
  );
}

export function ResumeCard() {
  const hasActiveSession = useStore(
    useStores().session,
    state => getActiveSession(state) !== null,
  );
  return hasActiveSession && <ActiveSessionCard />;
}
