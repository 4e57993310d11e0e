import type { ComponentProps } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Footer } from '../../../components/molecules/Footer';
import { FlagIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useSessionState } from '../../../hooks/useStoreState';
import {
  isDrillActionAllowed,
  isStimulusHidden,
} from '../../../modules/exam/drillFlow';
import type { TriageAction } from '../../../modules/exam/records';
import { getRules } from '../../../modules/exam/sessionKinds';
import { getDrillPrompt } from '../helpers';
import { useStyles } from '../styles';

export function TriageButton({
  action,
  ...props
}: { action: TriageAction } & ComponentProps<typeof Button>) {
  const { dispatchEvent } = useStores().session;
  const isAllowed = useSessionState(state =>
    isDrillActionAllowed(state, action),
  );
  return (
    <Button
      {...props}
      shape="footer"
      disabled={!isAllowed}
      onPress={() => dispatchEvent({ type: 'triage', action })}
    />
  );
}

function GuessAndFlagButton() {
  const styles = useStyles();
  // A question returns only once, so in the second pass there is nothing left to flag it for.
  const isSecondPass = useSessionState(state => state.session.isSecondPass);
  const isSuggested = useSessionState(
    state => getDrillPrompt(state) !== null || isStimulusHidden(state),
  );
  return (
    <TriageButton
      action="flag"
      label={isSecondPass ? 'Guess' : 'Guess and flag'}
      tone={isSuggested ? 'warning' : 'quiet'}
      style={styles.wideButton}
    />
  );
}

export function TriageFooter() {
  const isFlagAGuess = useSessionState(
    state => getRules(state.session).isFlagAGuess,
  );
  return (
    <Footer>
      <TriageButton action="skip" label="Skip" tone="quiet" />
      {isFlagAGuess ? (
        <GuessAndFlagButton />
      ) : (
        <TriageButton action="flag" label="Flag" tone="quiet" icon={FlagIcon} />
      )}
      <TriageButton action="answer" label="Answer" />
    </Footer>
  );
}
