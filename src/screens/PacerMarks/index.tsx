import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Text } from '../../components/atoms/Text';
import { Banner } from '../../components/molecules/Banner';
import { Dialog } from '../../components/molecules/Dialog';
import { FormScreen } from '../../components/templates/FormScreen';
import { LogOutIcon, TrashIcon } from '../../config/icons';
import type { ScreenProps } from '../../config/routes';
import { useStores } from '../../context/StoresContext';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useTextForm } from '../../hooks/useTextForm';
import {
  formatPaperEntries,
  parsePaperEntries,
} from '../../modules/pacer/entries';
import {
  findPaperToDrop,
  MAX_PACER_PAPER_COUNT,
} from '../../modules/pacer/records';
import { formatDate } from '../../utils/format';
import { SectionFields } from './components/SectionFields';

export function PacerMarksScreen({
  navigation,
  route,
}: ScreenProps<'PacerMarks'>) {
  const { paperId } = route.params;
  const { getState, savePaper, discardRun } = useStores().pacer;
  // Read once, because saving or discarding removes the run while the screen is still closing.
  const [{ run, papers }] = useState(getState);
  const savedPaper = papers.find(({ id }) => id === paperId);
  const paper = savedPaper ?? run!.paper;
  const paperToDrop = !savedPaper && findPaperToDrop(papers);
  const form = useTextForm(formatPaperEntries(paper));
  const [dialog, setDialog] = useState<'leave' | 'discard' | null>(null);
  useBackInterceptor(() => setDialog('leave'), form.isEdited);

  function submitForm() {
    const result = parsePaperEntries(paper, form.texts);
    if (result.errors) {
      form.showErrors(result.errors);
    } else {
      savePaper(result.value);
      navigation.popTo('PacerResult', { paperId });
    }
  }

  function discardPaper() {
    discardRun();
    navigation.pop();
  }

  return (
    <FormScreen
      title="How did it go?"
      footer={
        <>
          {!savedPaper && (
            <Button
              label="Discard"
              tone="quiet"
              shape="footer"
              onPress={() => setDialog('discard')}
            />
          )}
          <Button label="Save" shape="footer" onPress={submitForm} />
        </>
      }
    >
      <Text>
        Fill in what you know, and leave the rest. You can add to it later.
      </Text>
      {paperToDrop && (
        <Banner
          tone="warning"
          message={`Your history holds ${MAX_PACER_PAPER_COUNT} pacer papers at most. Saving this one removes the oldest, from ${formatDate(paperToDrop.startedAt)}.`}
        />
      )}
      {paper.sections.map((section, index) => (
        <SectionFields
          key={index}
          section={section}
          sectionIndex={index}
          getFieldProps={form.getFieldProps}
        />
      ))}
      {dialog === 'leave' && (
        <Dialog
          icon={LogOutIcon}
          title="Leave without saving?"
          message="The paper is kept, but what you have just typed is not."
          secondaryLabel="Stay"
          confirmLabel="Leave"
          onConfirm={() => navigation.pop()}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'discard' && (
        <Dialog
          icon={TrashIcon}
          isDestructive
          title="Discard this paper?"
          message="It will not appear in your history."
          confirmLabel="Discard it"
          onConfirm={discardPaper}
          onClose={() => setDialog(null)}
        />
      )}
    </FormScreen>
  );
}
