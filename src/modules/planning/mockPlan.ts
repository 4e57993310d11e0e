import { sortBy, sumBy } from 'es-toolkit';
import type { MockTemplate } from '../../content/types';
import type { SessionPlan } from '../exam/lifecycle';
import { getQuestionIds } from '../exam/selectors';
import { countUnseen, getLastSeenMs } from '../history/seenLog';
import type { PracticeContext } from './practiceContext';
import type { MockRequest } from './requests';

export function filterPapers(
  papers: readonly MockTemplate[],
  request: MockRequest,
): MockTemplate[] {
  return papers.filter(
    ({ kind, sections }) =>
      kind === request.kind &&
      (request.kind !== 'section' ||
        sections[0].sectionId === request.sectionId),
  );
}

/** Sorts papers as new mocks take them: by most unseen questions, then from the one sat longest ago. */
export function rankPapers(
  papers: readonly MockTemplate[],
  { seenIds, seenLog }: PracticeContext,
) {
  const candidates = papers.map(paper => ({
    paper,
    unseenCount: countUnseen(paper.sections, seenIds),
    lastSeenMs: Math.max(
      ...getQuestionIds(paper).map(id => getLastSeenMs(seenLog, id)),
    ),
  }));
  return sortBy(candidates, [({ unseenCount }) => -unseenCount, 'lastSeenMs']);
}

/** For a locked request, returns the paper that Premium would open. */
function choosePaper(
  request: MockRequest,
  context: PracticeContext,
): MockTemplate {
  const unlockedPapers = filterPapers(context.access.unlockedMocks, request);
  const papers =
    unlockedPapers.length > 0
      ? unlockedPapers
      : filterPapers(context.catalogue.mocks, request);
  return rankPapers(papers, context)[0].paper;
}

export function planMock(
  request: MockRequest,
  context: PracticeContext,
): SessionPlan {
  const { timeMultiplier } = context.settings;
  const paper = choosePaper(request, context);
  return {
    type: request.kind,
    templateOrPackId: paper.id,
    isDailyDrill: false,
    timeMultiplier,
    sections: paper.sections.map(({ sectionId, questionIds, minutes }) => ({
      sectionId,
      questionIds,
      durationSeconds: minutes * 60 * timeMultiplier,
    })),
  };
}

/** Returns the figures that are shown before a session starts. */
export function measurePlan(plan: SessionPlan, { seenIds }: PracticeContext) {
  return {
    questionCount: getQuestionIds(plan).length,
    unseenCount: countUnseen(plan.sections, seenIds),
    durationSeconds: sumBy(plan.sections, section => section.durationSeconds),
  };
}
