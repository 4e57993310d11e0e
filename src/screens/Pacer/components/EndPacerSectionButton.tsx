import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Dialog } from '../../../components/molecules/Dialog';
import { ClipboardListIcon } from '../../../config/icons';
import { getPacerSectionName } from '../../../config/pacerLabels';
import { useStores } from '../../../context/StoresContext';
import type { PacerRun } from '../../../modules/pacer/records';

export function EndPacerSectionButton({
  run: { paper, sectionIndex },
}: {
  run: PacerRun;
}) {
  const { dispatchEvent } = useStores().pacer;
  const [confirmingIndex, setConfirmingIndex] = useState<number | null>(null);
  const nextSection = paper.sections.at(sectionIndex + 1);
  return (
    <>
      <Button
        label="End section"
        tone="quiet"
        shape="footer"
        onPress={() => setConfirmingIndex(sectionIndex)}
      />
      {confirmingIndex === sectionIndex && (
        <Dialog
          icon={ClipboardListIcon}
          title="End this section?"
          message={
            nextSection
              ? `The pacer moves on to the ${getPacerSectionName(nextSection)} instructions.`
              : 'The clock stops, and you can add your marks.'
          }
          secondaryLabel="Keep going"
          confirmLabel="End now"
          onConfirm={() => dispatchEvent({ type: 'endSection', sectionIndex })}
          onClose={() => setConfirmingIndex(null)}
        />
      )}
    </>
  );
}
