import { partition } from 'es-toolkit';
import type { Catalogue } from '../../content/types';
import { addDays } from '../../utils/time';
import { getAccess, listUnlockedSets } from '../access/access';
import type { Session } from '../exam/records';
import { getQuestionIds } from '../exam/selectors';
import type { QuestionLog, SectionLog } from '../history/questionLog';
import { findMistake, type Mistake, SECOND_INTERVAL_DAYS } from './mistake';
import { getNote, type QuestionNotes } from './notes';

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
function getOpenQuestionIds(
  catalogue: Catalogue,
  isPremium: boolean,
): Set<string> {
  const sets = listUnlockedSets(getAccess(catalogue, isPremium, false));
  return new Set(sets.flatMap(set => set.questionIds));
}

function listAllMistakes({
  questionLog,
  notes,
  today,
}: MistakeInputs): Mistake[] {
  const loggedQuestions: SectionLog = Object.assign(
    {},
    ...Object.values(questionLog),
  );
  // Only a wrong device clock gives a later date. The extra day allows for a change of time zone.
  const latestDueDate = addDays(today, SECOND_INTERVAL_DAYS + 1);
  return Object.entries({ ...loggedQuestions, ...notes })
    .flatMap(
      ([questionId, { questionType }]) =>
        findMistake(
          questionId,
          loggedQuestions[questionId]?.attempts ?? [],
          getNote(notes, { questionId, questionType }),
        ) ?? [],
    )
    .map(mistake =>
      mistake.dueDate > latestDueDate
        ? { ...mistake, dueDate: today }
        : mistake,
    );
}

/** Leaves out retired questions. */
export function buildMistakeList(inputs: MistakeInputs): MistakeList {
  const { catalogue, today, isPremium, notes, activeSections } = inputs;
  const servedIds = getOpenQuestionIds(catalogue, true);
  const openIds = isPremium ? servedIds : getOpenQuestionIds(catalogue, false);
  const activeIds = new Set(getQuestionIds({ sections: activeSections ?? [] }));
  const servedMistakes = listAllMistakes(inputs).filter(({ questionId }) =>
    servedIds.has(questionId),
  );
  const [withheldMistakes, otherMistakes] = partition(
    servedMistakes,
    ({ questionId }) => activeIds.has(questionId),
  );
  const [mistakes, lockedMistakes] = partition(
    otherMistakes,
    ({ questionId }) => openIds.has(questionId),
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
