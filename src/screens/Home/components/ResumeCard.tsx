import { useIsFocused } from '@react-navigation/native';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import { Countdown } from '../../../components/organisms/player/Countdown';
import { PlayIcon, TimerIcon } from '../../../config/icons';
import { getSessionTitle } from '../../../config/labels';
import {
  describeResumeDeadline,
  describeResumePoint,
} from '../../../config/sessionEndings';
import { useLauncher } from '../../../context/LauncherContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import { isDeadlineRunning } from '../../../modules/exam/timing';

export function ResumeCard() {
  const { openPlayer } = useLauncher();
  const isFocused = useIsFocused();
  const { activeSession: session, today } = usePracticeContext();
  if (!session) {
    return null;
  }

  return (
    <Card testID="resume">
      <ListRow
        leading={<IconTile icon={TimerIcon} tone="warning" />}
        title={getSessionTitle(session)}
        subtitle={describeResumePoint(session)}
      >
        {isDeadlineRunning(session) && isFocused && <Countdown />}
      </ListRow>
      <Button
        label="Resume"
        icon={PlayIcon}
        tone="accent"
        onPress={openPlayer}
      />
      <Text variant="caption">{describeResumeDeadline(session, today)}</Text>
    </Card>
  );
}
