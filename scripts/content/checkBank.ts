// Usage: npm run content:check [-- <setId>...]
// With set ids, it reads only those sets and skips the whole-bank checks. It prints their summaries
// and answer patterns, and lists what depends on a solver as pending, without failing on it.
import { readFileSync } from 'node:fs';
import { uniq } from 'es-toolkit';
import type { QuestionSet } from '../../src/content/types';
import {
  EXPRESSION_DIRECTORY,
  listSetIds,
  readJsonFile,
  readQuestionRecords,
  readRetiredSet,
  readSet,
  RELEASED_IDS_PATH,
  RETIRED_DIRECTORY,
} from './bank';
import {
  checkAnswerPatterns,
  formatStatistic,
  measureAnswerPatterns,
} from './checks/answerPatterns';
import { checkBlindSolves } from './checks/blindSolves';
import { checkCounts } from './checks/counts';
import { checkPassageSpread, checkTypeCoverage } from './checks/coverage';
import { checkForms } from './checks/forms';
import { checkHiddenCoverage, checkHiddenScores } from './checks/hiddenSolves';
import { checkKeys } from './checks/keys';
import { checkNearDuplicates } from './checks/nearDuplicates';
import {
  checkLockCoverage,
  checkReleasedIds,
  type ReleasedIds,
} from './checks/releasedIds';
import {
  checkReferences,
  checkSchema,
  checkStructure,
} from './checks/structure';
import {
  checkPackDifficulty,
  checkPaperTotals,
  checkTargets,
} from './checks/timing';
import { printGrouped, reportErrors, runCommand } from './commandLine';
import { formatSource, getGeneratedFiles } from './generatedFiles';
import { getSetId } from './sets';
import { formatSetSummary } from './setSummary';
import { readBlindSolveLog, readHiddenSolveLog } from './solving/methods';

interface Bank {
  sets: QuestionSet[];
  retiredSets: QuestionSet[];
  lock: ReleasedIds;
}

function checkSets({ sets, retiredSets, lock }: Bank): string[] {
  return [
    ...checkStructure(sets),
    ...retiredSets.flatMap(checkReferences).map(error => `retired/${error}`),
    ...checkReleasedIds(lock, sets, retiredSets),
    ...sets.flatMap(checkCounts),
    ...sets.flatMap(checkForms),
    ...checkKeys(sets, readQuestionRecords(EXPRESSION_DIRECTORY, sets)),
    ...checkNearDuplicates(sets),
  ];
}

function checkSolves(sets: QuestionSet[]): string[] {
  const log = readBlindSolveLog(sets);
  return [
    ...checkBlindSolves(sets, log),
    ...sets.flatMap(set => checkTargets(set, log)),
    ...sets.flatMap(set => checkPaperTotals(set, log)),
    ...checkHiddenCoverage(sets, readHiddenSolveLog(sets)),
  ];
}

async function checkGeneratedFiles({
  sets,
  retiredSets,
}: Bank): Promise<string[]> {
  const errors: string[] = [];
  for (const { filePath, source } of getGeneratedFiles(sets, retiredSets)) {
    if (
      readFileSync(filePath, 'utf8') !== (await formatSource(filePath, source))
    ) {
      errors.push(`${filePath}: out of date; run "npm run content:catalogue"`);
    }
  }
  return errors;
}

async function checkWholeBank(bank: Bank): Promise<string[]> {
  const { sets, lock } = bank;
  return [
    ...checkSets(bank),
    ...checkSolves(sets),
    ...checkLockCoverage(lock, sets),
    ...checkAnswerPatterns(sets),
    ...checkTypeCoverage(sets),
    ...checkPassageSpread(sets),
    ...checkPackDifficulty(sets, readBlindSolveLog(sets)),
    ...checkHiddenScores(sets, readHiddenSolveLog(sets)),
    ...(await checkGeneratedFiles(bank)),
  ];
}

function printProgress(sets: QuestionSet[]): void {
  const log = readBlindSolveLog(sets);
  sets.forEach(set => console.log(formatSetSummary(set, log)));
  console.log(measureAnswerPatterns(sets).map(formatStatistic).join('\n'));
  printGrouped('PENDING', checkSolves(sets));
}

async function checkBank(requestedSetIds: string[]): Promise<string[]> {
  const isWholeBank = requestedSetIds.length === 0;
  const isRequested = (setId: string) =>
    isWholeBank || requestedSetIds.includes(setId);
  const setIds = isWholeBank ? listSetIds() : uniq(requestedSetIds);
  const retiredSetIds = listSetIds(RETIRED_DIRECTORY).filter(isRequested);
  const sets = setIds.map(readSet);
  const retiredSets = retiredSetIds.map(readRetiredSet);
  const schemaErrors = [
    ...sets.flatMap((set, index) => checkSchema(setIds[index], set)),
    ...retiredSets
      .flatMap((set, index) => checkSchema(retiredSetIds[index], set))
      .map(error => `retired/${error}`),
  ];
  if (schemaErrors.length > 0) {
    return schemaErrors;
  }
  console.log(
    `Checking ${sets.flatMap(set => set.questions).length} questions in ${sets.length} sets`,
  );
  const lockEntries = Object.entries(
    readJsonFile<ReleasedIds>(RELEASED_IDS_PATH),
  ).filter(([id]) => isRequested(getSetId(id)));
  const bank = { sets, retiredSets, lock: Object.fromEntries(lockEntries) };
  if (isWholeBank) {
    return checkWholeBank(bank);
  }
  printProgress(sets);
  return checkSets(bank);
}

runCommand(async setIds => {
  const errors = await checkBank(setIds);
  reportErrors(errors);
  console.log(`${errors.length} content errors`);
});
