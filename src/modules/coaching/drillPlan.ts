import type { Pack, Question } from '../../content/types';
import { sortBy, sumBy } from '../../utils/collections';
import type { SessionPlan } from '../exam/lifecycle';
import { addReadingTime } from '../exam/readingTime';
import type { TimeMultiplier } from '../exam/records';
import { getTargetSeconds } from '../exam/selectors';
import { countUnseen } from './questionLog';
import {
  type DrillRequest,
  getSectionPacks,
  type PracticeContext,
} from './requests';

export const DRILL_QUESTION_COUNT = 10;
const STAMINA_QUESTION_COUNT = 20;

/** Returns the packs that a drill draws on, each reduced to its eligible questions. */
export function getSourcePacks(
  request: DrillRequest,
  { unlockedPacks, questionLog }: PracticeContext,
): Pack[] {
  switch (request.mode) {
    case 'pack':
      return unlockedPacks.filter(pack => pack.id === request.packId);
    case 'review':
      return unlockedPacks
        .filter(pack => pack.isTaster)
        .map(pack => ({
          ...pack,
          questionIds: pack.questionIds.filter(id =>
            questionLog.missedIds.has(id),
          ),
        }));
    default:
      return getSectionPacks(unlockedPacks, request.sectionId);
  }
}

function getQuestionLimit(request: DrillRequest, packs: Pack[]): number {
  if (request.dailyDrillDate) {
    return DRILL_QUESTION_COUNT;
  }
  if (request.mode === 'pack' && packs.every(pack => pack.isTaster)) {
    return Infinity;
  }
  return request.mode === 'stamina'
    ? STAMINA_QUESTION_COUNT
    : DRILL_QUESTION_COUNT;
}

/** Counts what a drill would serve, from the catalogue alone. */
export function countDrillQuestions(
  request: DrillRequest,
  context: PracticeContext,
) {
  const packs = getSourcePacks(request, context);
  const questionCount = Math.min(
    getQuestionLimit(request, packs),
    sumBy(packs, pack => pack.questionIds.length),
  );
  return {
    questionCount,
    unseenCount: Math.min(
      questionCount,
      countUnseen(packs, context.questionLog),
    ),
  };
}

function groupByStimulus(questions: readonly Question[]): Question[][] {
  const groups = new Map<string, Question[]>();
  for (const question of questions) {
    groups.set(question.stimulusId, [
      ...(groups.get(question.stimulusId) ?? []),
      question,
    ]);
  }
  return [...groups.values()];
}

/** Takes one stimulus from each pack in turn, so that a drill mixes question types. */
function interleavePacks(
  packs: Pack[],
  questions: readonly Question[],
): Question[] {
  const rankedGroups = packs.flatMap(pack =>
    groupByStimulus(
      questions.filter(question => pack.questionIds.includes(question.id)),
    ).map((group, rank) => ({ group, rank })),
  );
  return sortBy(rankedGroups, ({ rank }) => rank).flatMap(({ group }) => group);
}

/** Selects unseen questions first, then the least recently seen. Questions on one stimulus stay together. */
function selectQuestions(
  request: DrillRequest,
  context: PracticeContext,
  candidates: readonly Question[],
): Question[] {
  const { seenIds } = context.questionLog;
  const candidatesById = new Map(
    candidates.map(question => [question.id, question]),
  );
  const unseen = candidates.filter(question => !seenIds.has(question.id));
  const repeats = [...seenIds].flatMap(id => candidatesById.get(id) ?? []);
  const selected = [
    ...interleavePacks(getSourcePacks(request, context), unseen),
    ...repeats,
  ].slice(0, countDrillQuestions(request, context).questionCount);
  const groups = groupByStimulus(selected);
  if (request.mode === 'triage') {
    return sortBy(
      groups,
      group => -Math.max(...group.map(question => question.targetSeconds)),
    ).flat();
  }
  return groups.flat();
}

/** `candidates` are the loaded questions of `getSourcePacks`, in pack order. */
export function planDrill(
  request: DrillRequest,
  context: PracticeContext,
  candidates: readonly Question[],
  timeMultiplier: TimeMultiplier,
): { plan: SessionPlan; questions: Question[] } {
  const questions = addReadingTime(
    selectQuestions(request, context, candidates),
  );
  if (questions.length === 0) {
    throw new Error(
      `No questions are available for request ${JSON.stringify(request)}`,
    );
  }
  const section = {
    sectionId: questions[0].sectionId,
    questionIds: questions.map(question => question.id),
    durationSeconds: Math.ceil(
      sumBy(questions, question =>
        getTargetSeconds({ timeMultiplier }, question),
      ),
    ),
  };
  const plan: SessionPlan = {
    type: 'drill',
    templateOrPackId: request.mode === 'pack' ? request.packId : request.mode,
    drillMode: request.mode,
    dailyDrillDate: request.dailyDrillDate ?? null,
    timeMultiplier,
    sections: [section],
  };
  return { plan, questions };
}
