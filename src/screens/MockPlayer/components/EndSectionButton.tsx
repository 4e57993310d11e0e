import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Dialog } from '../../../components/molecules/Dialog';
import { ClipboardListIcon } from '../../../config/icons';
import { getSection } from '../../../content/sections';
import { useStores } from '../../../context/StoresContext';
import { useSessionState } from '../../../hooks/useStoreState';
import { getSectionResponses } from '../../../modules/exam/selectors';
import { describeNextStep, describeOutstandingQuestions } from '../helpers';

export function EndSectionButton({ sectionIndex }: { sectionIndex: number }) {
  const { dispatchEvent } = useStores().session;
  const [isConfirming, setIsConfirming] = useState(false);
  const sectionName = useSessionState(
    ({ session }) => getSection(session.sections[sectionIndex].sectionId).name,
  );
  const nextStep = useSessionState(state => describeNextStep(state.session));
  const outstandingText = useSessionState(state =>
    describeOutstandingQuestions(getSectionResponses(state)),
  );
  return (
    <>
      <Button
        label="End section"
        shape="footer"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon={ClipboardListIcon}
          title={`End ${sectionName}?`}
          message={`${outstandingText} ${nextStep} straight away, and you cannot come back.`}
          secondaryLabel="Keep working"
          confirmLabel="End now"
          onConfirm={() => dispatchEvent({ type: 'endSection', sectionIndex })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
