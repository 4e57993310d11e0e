import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MethodCardId } from '../content/methods/cardIds';
import type { QuestionType } from '../content/questionTypes';
import type { SectionId } from '../content/types';
import type { LossCause } from '../modules/exam/grading';
import type { Session } from '../modules/exam/records';
import { getRules } from '../modules/exam/sessionKinds';
import type {
  BehaviourDrillRequest,
  DrillRequest,
  MockRequest,
  SessionRequest,
} from '../modules/planning/requests';
import type { TrainerId } from '../modules/trainers/trainers';
import type { ArticleId } from './articles';

export type RouteParams = {
  Onboarding: { stepIndex: number } | undefined;
  Home: undefined;
  Plan: undefined;
  PlanSettings: undefined;
  Practice: Pick<BehaviourDrillRequest, 'sectionId'>;
  /** Without `sectionId`, the list opens on the cards for every section. */
  MethodCards: { sectionId?: SectionId } | undefined;
  MethodCard: { cardId: MethodCardId };
  WorkedExample: { cardId: MethodCardId };
  DrillIntro: { request: DrillRequest };
  Drill: undefined;
  DrillSummary: { sessionId: string };
  SectionPapers: undefined;
  TestDayPlan: undefined;
  /** While a pacer is running or unsaved, this leads back to it. */
  PacerSetup: { sectionId?: SectionId } | undefined;
  Pacer: undefined;
  /** `paperId` is that of the finished run, or of a saved paper. */
  PacerMarks: { paperId: string };
  PacerResult: { paperId: string };
  MockIntro: { request: MockRequest };
  MockPlayer: undefined;
  Report: { sessionId: string; hasExpiredWhileAway?: boolean };
  /** `lossCause` filters the questions. `startIndex` is an `orderInSession`. */
  QuestionReview: {
    sessionId: string;
    lossCause?: LossCause;
    startIndex?: number;
  };
  Trainers: undefined;
  /** Opens any trainer. A locked one offers Premium in place of Start. */
  TrainerIntro: { trainerId: TrainerId };
  TrainerRound: undefined;
  TrainerResult: undefined;
  /** `index` is a position among the misses of the latest result. */
  TrainerMiss: { index: number };
  Mistakes: undefined;
  /** Without `questionId`, it serves the questions that are due today, up to `limit`. */
  Redo: { questionId?: string; limit?: number } | undefined;
  Progress: undefined;
  SectionDetail: { sectionId: SectionId };
  QuestionType: { questionType: QuestionType };
  /** `request` is opened after a purchase. */
  Paywall: { request?: SessionRequest };
  Settings: undefined;
  Article: { articleId: ArticleId };
};

/** The screens of a session, by its `player` rule. */
export const PLAYER_ROUTES = { mock: 'MockPlayer', drill: 'Drill' } as const;
export const RESULT_ROUTES = { mock: 'Report', drill: 'DrillSummary' } as const;

/** Returns the route to the results of a session that has just ended. */
export function getResultRoute(session: Session) {
  return {
    name: RESULT_ROUTES[getRules(session).player],
    params: {
      sessionId: session.id,
      hasExpiredWhileAway:
        session.sectionEndings[session.sections.length - 1]?.reason ===
        'expiredWhileAway',
    },
  };
}

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
