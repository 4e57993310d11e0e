// Usage: npm run content:retire -- <questionId or setId>...
// Moves released questions to src/content/retired, and deletes their expressions and solves.
// A set id stands for all of its released questions.
import type { QuestionSet } from '../../src/content/types';
import {
  BANK_DIRECTORY,
  BLIND_SOLVE_DIRECTORY,
  EXPRESSION_DIRECTORY,
  HIDDEN_SOLVE_DIRECTORY,
  readJsonFile,
  readSetFile,
  RELEASED_IDS_PATH,
  RETIRED_DIRECTORY,
  type Selection,
  selectQuestions,
} from './bank';
import type { ReleasedIds } from './checks/releasedIds';
import { runCommand } from './commandLine';
import { writeSetFile } from './generatedFiles';
import { hashOptionsAndKey } from './hashes';
import { moveToRetired } from './retirement';

async function deleteQuestionRecords(
  setId: string,
  questionIds: string[],
): Promise<void> {
  for (const directory of [
    EXPRESSION_DIRECTORY,
    BLIND_SOLVE_DIRECTORY,
    HIDDEN_SOLVE_DIRECTORY,
  ]) {
    const records = readSetFile<Record<string, unknown>>(directory, setId);
    if (records) {
      questionIds.forEach(id => delete records[id]);
      await writeSetFile(directory, setId, records);
    }
  }
}

async function retireSelection({ set, questions }: Selection): Promise<void> {
  const questionIds = questions.map(question => question.id);
  if (questionIds.length > 0) {
    const { served, retired } = moveToRetired(
      questionIds,
      set,
      readSetFile<QuestionSet>(RETIRED_DIRECTORY, set.id),
    );
    await writeSetFile(RETIRED_DIRECTORY, set.id, retired);
    await writeSetFile(BANK_DIRECTORY, set.id, served);
    await deleteQuestionRecords(set.id, questionIds);
  }
  console.log(
    `${set.id}: retired ${questionIds.length}, still serves ${set.questions.length - questionIds.length}`,
  );
}

runCommand(async ids => {
  if (ids.length === 0) {
    throw new Error('Expected at least one question id or set id');
  }
  const lock = readJsonFile<ReleasedIds>(RELEASED_IDS_PATH);
  const selections = selectQuestions(ids).map(({ set, questions }) => ({
    set,
    questions: questions.filter(({ id }) => lock[id] || ids.includes(id)),
  }));
  for (const question of selections.flatMap(({ questions }) => questions)) {
    if (!lock[question.id]) {
      throw new Error(
        `${question.id}: never released, so edit or delete it in place`,
      );
    }
    if (lock[question.id] !== hashOptionsAndKey(question)) {
      throw new Error(
        `${question.id}: options or key changed after release; restore them first`,
      );
    }
  }
  for (const selection of selections) {
    await retireSelection(selection);
  }
});
