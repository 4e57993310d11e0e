// Usage: npm run content:check [-- <setId>...]
// With set ids, it checks only those sets, and prints their answer patterns without enforcing the bounds.
import { readFileSync } from 'node:fs';
import type { QuestionSet } from '../../src/content/types';
import {
  BLIND_SOLVE_DIRECTORY,
  EXPRESSION_DIRECTORY,
  listSetIds,
  readQuestionRecords,
  readSet,
} from './bank';
import {
  checkAnswerPatterns,
  formatStatistic,
  measureAnswerPatterns,
} from './checks/answerPatterns';
import { checkBlindSolves } from './checks/blindSolves';
import { checkCounts } from './checks/counts';
import { checkKeys } from './checks/keys';
import { checkNearDuplicates } from './checks/nearDuplicates';
import { checkSchema, checkStructure } from './checks/structure';
import { formatSource, getGeneratedFiles } from './generatedFiles';

async function checkGeneratedFiles(sets: QuestionSet[]): Promise<string[]> {
  const errors: string[] = [];
  for (const { filePath, source } of getGeneratedFiles(sets)) {
    if (
      readFileSync(filePath, 'utf8') !== (await formatSource(filePath, source))
    ) {
      errors.push(`${filePath}: out of date; run "npm run content:catalogue"`);
    }
  }
  return errors;
}

async function checkSets(
  setIds: string[],
  isWholeBank: boolean,
): Promise<string[]> {
  const sets = setIds.map(readSet);
  const schemaErrors = sets.flatMap((set, index) =>
    checkSchema(setIds[index], set),
  );
  if (schemaErrors.length > 0) {
    return schemaErrors;
  }
  console.log(
    `Checking ${sets.flatMap(set => set.questions).length} questions in ${sets.length} sets`,
  );
  const errors = [
    ...checkStructure(sets),
    ...sets.flatMap(checkCounts),
    ...checkKeys(sets, readQuestionRecords(EXPRESSION_DIRECTORY, setIds)),
    ...checkNearDuplicates(sets),
  ];
  if (!isWholeBank) {
    console.log(measureAnswerPatterns(sets).map(formatStatistic).join('\n'));
    return errors;
  }
  return [
    ...errors,
    ...checkAnswerPatterns(sets),
    ...checkBlindSolves(
      sets,
      readQuestionRecords(BLIND_SOLVE_DIRECTORY, setIds),
    ),
    ...(await checkGeneratedFiles(sets)),
  ];
}

const requestedSetIds = process.argv.slice(2);
const isWholeBankRequested = requestedSetIds.length === 0;
checkSets(
  isWholeBankRequested ? listSetIds() : requestedSetIds,
  isWholeBankRequested,
).then(errors => {
  errors.forEach(error => console.error(`ERROR ${error}`));
  console.log(`${errors.length} content errors`);
  process.exitCode = errors.length > 0 ? 1 : 0;
});
