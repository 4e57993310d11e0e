import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Footer } from '../../../components/molecules/Footer';
import { Message } from '../../../components/molecules/Message';
import { MissFeedback } from '../../../components/organisms/trainers/MissFeedback';
import { PauseIcon, TimerIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useRound, useRoundResult } from '../../../hooks/useTrainers';
import { CentredPane } from './CentredPane';

/** Taps that were aimed at the last item land on `EndedView`, and not on the result's buttons. */
const RESULT_DELAY_MS = 1000;

export function FeedbackView() {
  const { dismissFeedback } = useStores().round;
  const trainerId = useRound(round => round.trainerId);
  const attempt = useRound(({ attempts }) => attempts[attempts.length - 1]);
  return (
    <>
      <MissFeedback trainerId={trainerId} attempt={attempt} />
      <Footer>
        <Button label="Continue" shape="footer" onPress={dismissFeedback} />
      </Footer>
    </>
  );
}

export function PausedView() {
  const { resumeRound } = useStores().round;
  return (
    <>
      <CentredPane contentId="paused">
        <Message
          icon={PauseIcon}
          title="Paused"
          text="The clock waits until you are ready."
        />
      </CentredPane>
      <Footer>
        <Button label="Resume" shape="footer" onPress={resumeRound} />
      </Footer>
    </>
  );
}

export function EndedView() {
  const navigation = useNavigation();
  const { rightCount, missCount } = useRoundResult();
  useAnnouncement('Round over');
  useEffect(() => {
    const timer = setTimeout(
      () => navigation.dispatch(StackActions.replace('TrainerResult')),
      RESULT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation]);
  return (
    <CentredPane contentId="ended">
      <Message
        icon={TimerIcon}
        title="Round over"
        text={`${rightCount} right, ${missCount} missed`}
      />
    </CentredPane>
  );
}
