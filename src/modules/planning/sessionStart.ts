import type { Question } from '../../content/types';
import { startSession } from '../exam/lifecycle';
import type { Session, SessionState } from '../exam/records';
import { getQuestionIds } from '../exam/selectors';
import { listCandidateIds, planDrill } from './drillPlan';
import { planMock } from './mockPlan';
import type { PracticeContext } from './practiceContext';
import type { DrillRequest, MockRequest } from './requests';

/** Lists the ids of the `loadedQuestions` that `startRequestedSession` needs. */
export function listRequiredQuestionIds(
  request: DrillRequest | MockRequest,
  context: PracticeContext,
): string[] {
  return request.type === 'mock'
    ? getQuestionIds(planMock(request, context))
    : listCandidateIds(request, context);
}

export function startRequestedSession(
  request: DrillRequest | MockRequest,
  context: PracticeContext,
  loadedQuestions: Question[],
  identity: Pick<Session, 'id' | 'sequenceNumber'>,
  nowMs: number,
): SessionState {
  const { plan, questions } =
    request.type === 'mock'
      ? { plan: planMock(request, context), questions: loadedQuestions }
      : planDrill(request, context, loadedQuestions);
  const isFreeSprint = plan.type === 'sprint' && !context.access.isPremium;
  return startSession(
    { ...identity, isFreeSprint, plan, questions, seenIds: context.seenIds },
    nowMs,
  );
}
