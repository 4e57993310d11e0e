// Usage: npm run content:draw -- <draft.json>...
// Draws the keys and passage lengths that a VR draft lacks, writes them into it, and prints them.
import { randomInt } from 'node:crypto';
import type { QuestionSet } from '../../src/content/types';
import {
  BANK_DIRECTORY,
  readJsonFile,
  readSetFile,
  RETIRED_DIRECTORY,
} from './bank';
import { runCommand } from './commandLine';
import { type Draft, getDraftOptions, parseDraft } from './drafts/draft';
import { completeDraft } from './drafts/draw';
import { writeFormattedFile } from './generatedFiles';
import { OPTION_LETTERS } from './solving/notation';

function listUsedIds(setId: string): string[] {
  return [BANK_DIRECTORY, RETIRED_DIRECTORY]
    .flatMap(directory => readSetFile<QuestionSet>(directory, setId) ?? [])
    .flatMap(set => [...set.stimuli, ...set.questions].map(item => item.id));
}

function printKeys({ setId, passages }: Draft): void {
  for (const passage of passages) {
    console.log(
      `${setId} s${passage.number}, ${passage.wordCount} words. ${passage.topic ?? ''}`,
    );
    for (const question of passage.questions) {
      const key = question.key as number;
      console.log(
        `  ${question.number} ${question.stem} → ${OPTION_LETTERS[key]}. ${getDraftOptions(question)[key]}`,
      );
    }
  }
}

runCommand(async draftPaths => {
  if (draftPaths.length === 0) {
    throw new Error('Expected at least one draft file');
  }
  for (const draftPath of draftPaths) {
    const draft = parseDraft(readJsonFile(draftPath));
    completeDraft(draft, listUsedIds(draft.setId), randomInt);
    await writeFormattedFile(draftPath, JSON.stringify(draft));
    printKeys(draft);
  }
});
