import { compact, keyBy, partition, sortBy, sum, sumBy } from 'es-toolkit';
import type {
  Pack,
  Question,
  QuestionTiming,
  SectionId,
} from '../../content/types';
import type { SessionPlan } from '../exam/lifecycle';
import { getInitialTargets } from '../exam/readingTime';
import { countUnseen, getLastSeenMs } from '../history/seenLog';
import { listQuestionTimings } from './packs';
import { getSectionPacks, type PracticeContext } from './practiceContext';
import {
  groupByStimulus,
  keepSetsTogether,
  putLongQuestionsEarly,
} from './questionOrder';
import type { DrillRequest } from './requests';

export const DRILL_QUESTION_COUNT = 10;

/** The questions of one pack that a drill may serve. */
interface QuestionSource {
  pack: Pack;
  questionIds: string[];
}

interface DrillRecipe {
  questionLimit: number;
  /** The limit if every source is a taster. */
  tasterQuestionLimit: number;
  servesFirst: 'unseen' | 'seen';
  /** The clock, as a fraction of the sum of the targets. */
  clockFraction: number;
  orderQuestions(questions: readonly Question[]): Question[];
}

const DEFAULT_RECIPE: DrillRecipe = {
  questionLimit: DRILL_QUESTION_COUNT,
  tasterQuestionLimit: DRILL_QUESTION_COUNT,
  servesFirst: 'unseen',
  clockFraction: 1,
  orderQuestions: keepSetsTogether,
};

export const DRILL_RECIPES: Record<DrillRequest['mode'], DrillRecipe> = {
  pack: { ...DEFAULT_RECIPE, tasterQuestionLimit: Infinity },
  type: DEFAULT_RECIPE,
  pace: DEFAULT_RECIPE,
  triage: { ...DEFAULT_RECIPE, orderQuestions: putLongQuestionsEarly },
  guess: { ...DEFAULT_RECIPE, servesFirst: 'seen', clockFraction: 0.6 },
  stamina: { ...DEFAULT_RECIPE, questionLimit: 20, tasterQuestionLimit: 20 },
};

function createSource(pack: Pack): QuestionSource {
  return { pack, questionIds: pack.questionIds };
}

function getSources(
  request: DrillRequest,
  { access: { unlockedPacks } }: PracticeContext,
): QuestionSource[] {
  switch (request.mode) {
    case 'pack':
      return unlockedPacks
        .filter(pack => pack.id === request.packId)
        .map(createSource);
    case 'type':
      return unlockedPacks
        .filter(pack => pack.questionTypes.includes(request.questionType))
        .map(pack => ({
          pack,
          questionIds: pack.questionIds.filter(
            (_, index) => pack.questionTypes[index] === request.questionType,
          ),
        }));
    default:
      return getSectionPacks(unlockedPacks, request.sectionId).map(
        createSource,
      );
  }
}

/** `request` must have a candidate question. */
export function getDrillSectionId(
  request: DrillRequest,
  context: PracticeContext,
): SectionId {
  return getSources(request, context)[0].pack.sectionId;
}

/** Lists the questions that `planDrill` needs to have loaded. */
export function listCandidateIds(
  request: DrillRequest,
  context: PracticeContext,
): string[] {
  return getSources(request, context).flatMap(source => source.questionIds);
}

function getQuestionLimit(
  request: DrillRequest,
  sources: readonly QuestionSource[],
): number {
  if (request.isDailyDrill) {
    return DRILL_QUESTION_COUNT;
  }
  const recipe = DRILL_RECIPES[request.mode];
  return sources.every(source => source.pack.isTaster)
    ? recipe.tasterQuestionLimit
    : recipe.questionLimit;
}

/** Counts what a drill would serve, from the catalogue alone. */
export function countDrillQuestions(
  request: DrillRequest,
  context: PracticeContext,
) {
  const sources = getSources(request, context);
  const candidateCount = sumBy(sources, source => source.questionIds.length);
  const unseenCandidateCount = countUnseen(sources, context.seenIds);
  const questionCount = Math.min(
    getQuestionLimit(request, sources),
    candidateCount,
  );
  return {
    questionCount,
    unseenCount:
      DRILL_RECIPES[request.mode].servesFirst === 'unseen'
        ? Math.min(questionCount, unseenCandidateCount)
        : Math.max(0, questionCount - candidateCount + unseenCandidateCount),
  };
}

/** Takes one stimulus from each pack in turn, so that a drill mixes question types. */
function interleaveSources<Item extends QuestionTiming>(
  sources: readonly QuestionSource[],
  questions: readonly Item[],
): Item[] {
  const questionsById = keyBy(questions, ({ id }) => id);
  const rankedGroups = sources.flatMap(source => {
    const sourceQuestions = compact(
      source.questionIds.map(id => questionsById[id]),
    );
    return groupByStimulus(sourceQuestions).map((group, rank) => ({
      group,
      rank,
      sourceSize: sourceQuestions.length,
    }));
  });
  // The fullest packs go first, so that successive drills rotate through all of them.
  return sortBy(rankedGroups, [
    'rank',
    ({ sourceSize }) => -sourceSize,
  ]).flatMap(({ group }) => group);
}

/** Repeats are taken from the least recently seen. */
function selectQuestions<Item extends QuestionTiming>(
  request: DrillRequest,
  context: PracticeContext,
  candidates: readonly Item[],
): Item[] {
  const [seenCandidates, unseenCandidates] = partition(candidates, ({ id }) =>
    context.seenIds.has(id),
  );
  const unseen = interleaveSources(
    getSources(request, context),
    unseenCandidates,
  );
  const seen = sortBy(seenCandidates, [
    ({ id }) => getLastSeenMs(context.seenLog, id),
  ]);
  const ranked =
    DRILL_RECIPES[request.mode].servesFirst === 'unseen'
      ? [...unseen, ...seen]
      : [...seen, ...unseen];
  return ranked.slice(0, countDrillQuestions(request, context).questionCount);
}

function getClockSeconds(
  request: DrillRequest,
  { settings }: PracticeContext,
  questions: readonly QuestionTiming[],
): number {
  const budgetSeconds =
    sum(getInitialTargets(questions)) * settings.timeMultiplier;
  return Math.ceil(budgetSeconds * DRILL_RECIPES[request.mode].clockFraction);
}

/** Returns the clock that `planDrill` would set, from the catalogue alone. */
export function getDrillSeconds(
  request: DrillRequest,
  context: PracticeContext,
): number {
  const candidates = getSources(request, context).flatMap(
    ({ pack, questionIds }) =>
      listQuestionTimings(pack).filter(({ id }) => questionIds.includes(id)),
  );
  return getClockSeconds(
    request,
    context,
    selectQuestions(request, context, candidates),
  );
}

/** Returns the `templateOrPackId` of the drill that `request` starts. */
export function getSourceId(request: DrillRequest): string {
  switch (request.mode) {
    case 'pack':
      return request.packId;
    case 'type':
      return request.questionType;
    default:
      return request.mode;
  }
}

/** `candidates` are the loaded questions of `listCandidateIds`, in that order. */
export function planDrill(
  request: DrillRequest,
  context: PracticeContext,
  candidates: readonly Question[],
): { plan: SessionPlan; questions: Question[] } {
  const { timeMultiplier } = context.settings;
  const { orderQuestions } = DRILL_RECIPES[request.mode];
  if (candidates.length === 0) {
    throw new Error(
      `No questions are available for request ${JSON.stringify(request)}`,
    );
  }
  const questions = orderQuestions(
    selectQuestions(request, context, candidates),
  );
  const plan: SessionPlan = {
    type: 'drill',
    drillMode: request.mode,
    templateOrPackId: getSourceId(request),
    isDailyDrill: request.isDailyDrill ?? false,
    timeMultiplier,
    sections: [
      {
        sectionId: questions[0].sectionId,
        questionIds: questions.map(question => question.id),
        durationSeconds: getClockSeconds(request, context, questions),
      },
    ],
  };
  return { plan, questions };
}
