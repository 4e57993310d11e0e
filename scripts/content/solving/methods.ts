import {
  QUESTION_TYPES_BY_SECTION,
  type QuestionType,
} from '../../../src/content/questionTypes';
import type { QuestionSet, SectionId } from '../../../src/content/types';
import {
  BLIND_SOLVE_DIRECTORY,
  HIDDEN_SOLVE_DIRECTORY,
  readQuestionRecords,
} from '../bank';
import {
  type BlindSolve,
  type BlindSolveLog,
  findAssessment,
} from '../checks/blindSolves';
import {
  findHiddenSolve,
  HIDDEN_SECTION_IDS,
  type HiddenSolve,
  type HiddenSolveLog,
} from '../checks/hiddenSolves';
import { hashStemAndOptions, hashWording } from '../hashes';
import { isFirstOnStimulus } from '../sets';
import { formatBlindExport, formatHiddenExport } from './exportText';
import { MIN_ESTIMATE_SECONDS } from './instructions';
import { formatKey, normaliseAnswer } from './notation';
import type { SolveMethod } from './solverFiles';

/** Matches an empty dispute, and the fillers that a solver may write instead. */
const NO_DISPUTE_PATTERN = /^\W*(none|ok|n\/a|no dispute)?\W*$/i;

export const readBlindSolveLog = (sets: QuestionSet[]): BlindSolveLog =>
  readQuestionRecords(BLIND_SOLVE_DIRECTORY, sets);

export const readHiddenSolveLog = (sets: QuestionSet[]): HiddenSolveLog =>
  readQuestionRecords(HIDDEN_SOLVE_DIRECTORY, sets);

function parseSeconds(text = ''): number {
  const seconds = Number(text.replace(/s$/, ''));
  if (!Number.isInteger(seconds) || seconds < MIN_ESTIMATE_SECONDS) {
    throw new Error(
      `seconds is "${text}", expected an integer of at least ${MIN_ESTIMATE_SECONDS}`,
    );
  }
  return seconds;
}

function parseType(sectionId: SectionId, text = ''): QuestionType {
  const types = QUESTION_TYPES_BY_SECTION[sectionId];
  const type = types.find(candidate => candidate === text.toLowerCase());
  if (!type) {
    throw new Error(`type is "${text}", expected one of ${types.join(', ')}`);
  }
  return type;
}

export const BLIND_METHOD: SolveMethod<BlindSolve> = {
  isApplicable: () => true,
  listUnsolved(set) {
    const log = readBlindSolveLog([set]);
    return set.questions.filter(
      question => !findAssessment(set, question, log),
    );
  },
  hashQuestion: (set, question) =>
    `${hashWording(set, question)}:${isFirstOnStimulus(set, question)}`,
  formatExport: formatBlindExport,
  parseSolve(set, question, [answerText, seconds, type, ...disputeWords]) {
    const answer = normaliseAnswer(question, answerText);
    const dispute =
      disputeWords.join(' ').replace(NO_DISPUTE_PATTERN, '') || undefined;
    return {
      hash: hashWording(set, question),
      answer,
      agreed: answer === formatKey(question) && !dispute,
      dispute,
      assessment: {
        seconds: parseSeconds(seconds),
        hasReading: isFirstOnStimulus(set, question),
        type: parseType(set.sectionId, type),
      },
    };
  },
};

export const HIDDEN_METHOD: SolveMethod<HiddenSolve> = {
  isApplicable: set => HIDDEN_SECTION_IDS.includes(set.sectionId),
  listUnsolved(set) {
    const log = readHiddenSolveLog([set]);
    return set.questions.filter(question => !findHiddenSolve(question, log));
  },
  hashQuestion: (_, question) => hashStemAndOptions(question),
  formatExport: formatHiddenExport,
  parseSolve: (_, question, [answerText]) => ({
    hash: hashStemAndOptions(question),
    answer: normaliseAnswer(question, answerText),
  }),
};
