import type { ComponentProps } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Footer } from '../../../components/molecules/Footer';
import { FlagIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useSessionState } from '../../../hooks/useStoreState';
import { isDrillActionAllowed } from '../../../modules/exam/drillFlow';
import type { TriageAction } from '../../../modules/exam/records';

function TriageButton({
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

export function TriageFooter() {
  return (
    <Footer>
      <TriageButton action="skip" label="Skip" tone="quiet" />
      <TriageButton action="flag" label="Flag" tone="quiet" icon={FlagIcon} />
      <TriageButton action="answer" label="Answer" />
    </Footer>
  );
}
