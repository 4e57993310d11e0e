import { keyBy, sortBy } from 'es-toolkit';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Content } from '../content';
import type { Question } from '../content/types';
import { markAnswer } from '../modules/exam/marking';
import type { Answer } from '../modules/exam/records';
import { listDueMistakes } from '../modules/mistakes/dueMistakes';
import {
  applyRedo,
  type Mistake,
  type RedoOutcome,
} from '../modules/mistakes/mistake';
import {
  buildMistakeList,
  type MistakeInputs,
  type MistakeList,
} from '../modules/mistakes/mistakeList';
import {
  type EventTime,
  type MistakeReason,
  type QuestionNote,
  type QuestionNotes,
  type QuestionReference,
  updateNote,
} from '../modules/mistakes/notes';
import type { Database } from '../services/storage/database';
import type { Clock } from '../services/types';
import { isHistoryBehind } from './dailyDrillStore';
import type { PracticeStore } from './practiceStore';
import type { ProgressStore } from './progressStore';
import { createRecordStore } from './recordStore';
import type { TodayStore } from './todayStore';

interface MistakesDependencies {
  database: Database;
  content: Content;
  clock: Clock;
  today: TodayStore;
  practice: PracticeStore;
  progress: ProgressStore;
}

export interface MistakesState extends MistakeList {
  notes: QuestionNotes;
  /** The list is empty until it is loaded, which launch does not wait for. */
  isLoaded: boolean;
}

export interface LoadedMistake {
  mistake: Mistake;
  question: Question;
}

export type MistakesStore = ReturnType<typeof createMistakesStore>;

/** Holds the Mistakes list, which it derives from the question log and the user's notes. */
export function createMistakesStore({
  database,
  content,
  clock,
  today,
  practice,
  progress,
}: MistakesDependencies) {
  const savedNotes = createRecordStore(database, 'questionNotes', {});
  const store = createStore<MistakesState>(() => ({
    today: today.getState(),
    mistakes: [],
    lockedCount: 0,
    withheldCount: 0,
    savedIds: new Set(),
    redoneTodayCount: 0,
    notes: {},
    isLoaded: false,
  }));
  const runInOrder = pLimit(1);
  let inputs: MistakeInputs | null = null;

  function refreshList(): void {
    const context = practice.getState();
    const nextInputs = {
      catalogue: context.catalogue,
      today: context.today,
      isPremium: context.access.isPremium,
      questionLog: progress.getState().questionLog,
      notes: savedNotes.getState(),
      activeSections: context.activeSession?.sections ?? null,
    };
    if (!shallow(inputs, nextInputs)) {
      inputs = nextInputs;
      store.setState({
        ...buildMistakeList(inputs),
        notes: inputs.notes,
        isLoaded: true,
      });
    }
  }

  async function readMistakes(): Promise<void> {
    await Promise.all([progress.loadQuestionLog(), savedNotes.loadRecord()]);
    refreshList();
  }

  function loadMistakes(): Promise<MistakesState> {
    return runInOrder(async () => {
      if (!store.getState().isLoaded) {
        await readMistakes();
      }
      return store.getState();
    });
  }

  function getEventTime(): EventTime {
    today.refreshToday();
    return { epochMs: clock.getEpochMs(), date: today.getState() };
  }

  function saveNote(
    question: QuestionReference,
    changes: Partial<QuestionNote>,
  ): void {
    if (!store.getState().isLoaded) {
      throw new Error(
        `The note of "${question.questionId}" was changed before loadMistakes resolved`,
      );
    }
    savedNotes.saveRecord(updateNote(savedNotes.getState(), question, changes));
  }

  function setReason(
    question: QuestionReference,
    reason: MistakeReason | null,
  ): void {
    saveNote(question, { reason });
  }

  function setSaved(question: QuestionReference, isSaved: boolean): void {
    saveNote(question, { savedAt: isSaved ? getEventTime() : null });
  }

  async function loadQuestions(
    mistakes: readonly Mistake[],
  ): Promise<LoadedMistake[]> {
    const mistakesById = keyBy(mistakes, mistake => mistake.questionId);
    const questions = await content.loadQuestions(Object.keys(mistakesById));
    return questions.map(question => ({
      question,
      mistake: mistakesById[question.id],
    }));
  }

  /** Resolves to the mistake `questionId`, or else to today's, with the questions of each stimulus together. */
  async function loadRedoQueue(questionId?: string): Promise<LoadedMistake[]> {
    const list = await loadMistakes();
    return loadQuestions(
      questionId
        ? list.mistakes.filter(mistake => mistake.questionId === questionId)
        : sortBy(listDueMistakes(list), ['questionId']),
    );
  }

  /** Only full marks are right. */
  function recordRedo(
    { mistake, question }: LoadedMistake,
    answer: Answer,
  ): RedoOutcome {
    const { outcome, changes } = applyRedo(
      mistake,
      markAnswer(question, answer).credit === 1,
      getEventTime(),
    );
    saveNote(mistake, changes);
    return outcome;
  }

  const refreshIfLoaded = () => store.getState().isLoaded && refreshList();
  savedNotes.subscribe(refreshIfLoaded);
  for (const source of [practice, progress]) {
    // A session that has ended changes the list again once it is recorded.
    source.subscribe(
      () => !isHistoryBehind(practice, progress) && refreshIfLoaded(),
    );
  }
  return {
    ...store,
    loadQuestions,
    loadRedoQueue,
    loadMistakes,
    reloadMistakes: () => runInOrder(readMistakes),
    setReason,
    setSaved,
    recordRedo,
  };
}
