import { compact, partition } from 'es-toolkit';
import type { Catalogue } from '../../content/types';
import { addDays } from '../../utils/time';
import { getAccess, listUnlockedSets } from '../access/access';
import type { Session } from '../exam/records';
import { getQuestionIds } from '../exam/selectors';
import type { Attempt, QuestionLog } from '../history/questionLog';
import { findMistake, type Mistake, SECOND_INTERVAL_DAYS } from './mistake';
import {
  getNote,
  type QuestionNote,
  type QuestionNotes,
  type QuestionReference,
} from './notes';

export interface MistakeInputs {
  catalogue: Catalogue;
  /** The local date. */
  today: string;
  isPremium: boolean;
  questionLog: QuestionLog;
  notes: QuestionNotes;
  /** The sections of the session in progress. */
  activeSections: Session['sections'] | null;
}

export interface MistakeList {
  today: string;
  /** The questions that the user can redo. */
  mistakes: Mistake[];
  /** The questions that need Premium. They are never due. */
  lockedCount: number;
  /** The questions of the session in progress, whose keys a redo would reveal. */
  withheldCount: number;
  /** Includes locked and withheld questions. */
  savedIds: ReadonlySet<string>;
  redoneTodayCount: number;
}

/** Includes the free sprint after it has been used. */
function listOpenSets(catalogue: Catalogue, isPremium: boolean) {
  return listUnlockedSets(getAccess(catalogue, isPremium, false));
}

/** The latest result for each question. The bank's size bounds it. */
const cachedMistakes = new Map<
  string,
  { attempts?: Attempt[]; note?: QuestionNote; mistake: Mistake | null }
>();

/** Replays only a question whose attempts or note have changed, which few have after a session or a redo. */
function findCachedMistake(
  question: QuestionReference,
  attempts: Attempt[] | undefined,
  notes: QuestionNotes,
): Mistake | null {
  const { questionId } = question;
  const note = notes[questionId];
  const cached = cachedMistakes.get(questionId);
  if (cached && cached.attempts === attempts && cached.note === note) {
    return cached.mistake;
  }
  const mistake = findMistake(
    questionId,
    attempts ?? [],
    getNote(notes, question),
  );
  cachedMistakes.set(questionId, { attempts, note, mistake });
  return mistake;
}

/** Leaves out retired questions. */
function listServedMistakes({
  catalogue,
  questionLog,
  notes,
  today,
}: MistakeInputs): Mistake[] {
  // Only a wrong device clock gives a later date. The extra day allows for a change of time zone.
  const latestDueDate = addDays(today, SECOND_INTERVAL_DAYS + 1);
  const mistakes = listOpenSets(catalogue, true).flatMap(
    ({ sectionId, questionIds }) =>
      questionIds.map(questionId => {
        const logged = questionLog[sectionId][questionId];
        const questionType = (notes[questionId] ?? logged)?.questionType;
        return (
          questionType &&
          findCachedMistake(
            { questionId, questionType },
            logged?.attempts,
            notes,
          )
        );
      }),
  );
  return compact(mistakes).map(mistake =>
    mistake.dueDate > latestDueDate ? { ...mistake, dueDate: today } : mistake,
  );
}

export function buildMistakeList(inputs: MistakeInputs): MistakeList {
  const { catalogue, today, isPremium, notes, activeSections } = inputs;
  const freeIds = new Set(
    getQuestionIds({ sections: listOpenSets(catalogue, false) }),
  );
  const activeIds = new Set(getQuestionIds({ sections: activeSections ?? [] }));
  const servedMistakes = listServedMistakes(inputs);
  const [withheldMistakes, otherMistakes] = partition(
    servedMistakes,
    ({ questionId }) => activeIds.has(questionId),
  );
  const [mistakes, lockedMistakes] = partition(
    otherMistakes,
    ({ questionId }) => isPremium || freeIds.has(questionId),
  );
  return {
    today,
    mistakes,
    lockedCount: lockedMistakes.length,
    withheldCount: withheldMistakes.length,
    savedIds: new Set(
      servedMistakes
        .filter(mistake => mistake.isSaved)
        .map(mistake => mistake.questionId),
    ),
    redoneTodayCount: Object.values(notes).filter(
      note => note.lastRedo?.date === today,
    ).length,
  };
}
