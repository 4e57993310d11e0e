import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Dialog } from '../../../components/molecules/Dialog';
import { ClipboardListIcon } from '../../../config/icons';
import { getSection } from '../../../content/sections';
import { useStores } from '../../../context/StoresContext';
import { useSessionState } from '../../../hooks/useStoreState';
import { getSectionResponses } from '../../../modules/exam/selectors';
import { describeOutstandingQuestions } from '../helpers';

export function EndSectionButton({ sectionIndex }: { sectionIndex: number }) {
  const { dispatchEvent } = useStores().session;
  const [isConfirming, setIsConfirming] = useState(false);
  const sections = useSessionState(state => state.session.sections);
  const outstandingText = useSessionState(state =>
    describeOutstandingQuestions(getSectionResponses(state)),
  );
  const [sectionName, nextSectionName] = sections
    .slice(sectionIndex)
    .map(section => getSection(section.sectionId).name);
  const consequence = nextSectionName
    ? `${nextSectionName} starts straight away`
    : 'This finishes the mock';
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
          message={`${outstandingText} ${consequence}, and you cannot come back.`}
          secondaryLabel="Keep working"
          confirmLabel="End now"
          onConfirm={() => dispatchEvent({ type: 'endSection', sectionIndex })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
