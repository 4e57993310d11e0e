// Usage: npm run content:assemble -- <draft.json> <passages.md>
// Joins a drawn VR draft with its passages and explanations, and writes them into the set's bank file.
import { readFileSync } from 'node:fs';
import type { QuestionSet } from '../../src/content/types';
import { BANK_DIRECTORY, readJsonFile, readSetFile } from './bank';
import { checkSchema, checkStructure } from './checks/structure';
import { reportErrors, runCommand } from './commandLine';
import { assemblePassages, mergePassages } from './drafts/assemble';
import { parseDraft } from './drafts/draft';
import { writeSetFile } from './generatedFiles';
import { countPassageWords } from './sets';

runCommand(async ([draftPath, textPath]) => {
  if (!textPath) {
    throw new Error('Expected a draft file and a passage file');
  }
  const draft = parseDraft(readJsonFile(draftPath));
  const passages = assemblePassages(draft, readFileSync(textPath, 'utf8'));
  const {
    title,
    stimuli = [],
    questions = [],
  } = readSetFile<QuestionSet>(BANK_DIRECTORY, draft.setId) ?? {};
  const set = mergePassages(
    {
      id: draft.setId,
      sectionId: 'VR',
      title: draft.title ?? title,
      stimuli,
      questions,
    },
    passages,
  );
  const schemaErrors = checkSchema(set.id, set);
  if (schemaErrors.length > 0) {
    throw new Error(`Nothing was written:\n${schemaErrors.join('\n')}`);
  }
  await writeSetFile(BANK_DIRECTORY, set.id, set);
  for (const { stimulus } of passages) {
    const action = stimuli.some(({ id }) => id === stimulus.id)
      ? 'replaced'
      : 'added';
    console.log(
      `${stimulus.id}: ${action}, ${countPassageWords(stimulus)} words`,
    );
  }
  reportErrors(checkStructure([set]));
});
