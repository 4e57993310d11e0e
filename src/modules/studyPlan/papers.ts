import type { MockKind, MockTemplate } from '../../content/types';
import { getQuestionIds } from '../exam/selectors';
import { getPaperKey } from '../history/completions';
import { rankPapers } from '../planning/mockPlan';
import type { PracticeContext } from '../planning/practiceContext';
import type { MockRequest } from '../planning/requests';
import { getPaperMinutes } from './durations';
import type { ItemOfKind } from './planItems';

export interface Paper {
  id: string;
  request: MockRequest;
  minutes: number;
  questionCount: number;
  unseenCount: number;
}

export interface ScheduledPaper extends Paper {
  date: string;
  reason: ItemOfKind<'paper'>['reason'];
}

function createRequest({ kind, sections }: MockTemplate): MockRequest {
  return kind === 'section'
    ? { type: 'mock', kind, sectionId: sections[0].sectionId }
    : { type: 'mock', kind };
}

export function getRequestKey(request: MockRequest): string {
  return getPaperKey(
    request.kind,
    request.kind === 'section' ? request.sectionId : undefined,
  );
}

/** Papers with the same request are listed in the order in which that request opens them. */
export function listPapers(
  templates: readonly MockTemplate[],
  context: PracticeContext,
): Paper[] {
  return rankPapers(templates, context).map(({ paper, unseenCount }) => ({
    id: paper.id,
    request: createRequest(paper),
    minutes: getPaperMinutes(paper, context.settings),
    questionCount: getQuestionIds(paper).length,
    unseenCount,
  }));
}

export function filterByKind<Item extends Paper>(
  papers: readonly Item[],
  kind: MockKind,
): Item[] {
  return papers.filter(({ request }) => request.kind === kind);
}

export function isUnseen({ unseenCount, questionCount }: Paper): boolean {
  return unseenCount === questionCount;
}

/** A paper that was opened and soon ended is still worth sitting. */
export function isMostlyUnseen({ unseenCount, questionCount }: Paper): boolean {
  return unseenCount > questionCount / 2;
}
