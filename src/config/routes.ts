import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LossCause } from '../modules/exam/grading';
import type {
  BehaviourDrillRequest,
  MockRequest,
  SessionRequest,
} from '../modules/planning/requests';
import type { ArticleId } from './articles';

export type RouteParams = {
  Onboarding: { stepIndex: number } | undefined;
  Home: undefined;
  Practice: Pick<BehaviourDrillRequest, 'sectionId'>;
  DrillIntro: { request: BehaviourDrillRequest };
  Drill: undefined;
  DrillSummary: { sessionId: string };
  MockIntro: { request: MockRequest };
  MockPlayer: undefined;
  Report: { sessionId: string; hasExpiredWhileAway?: boolean };
  /** `lossCause` filters the questions. `startIndex` is an `orderInSession`. */
  QuestionReview: {
    sessionId: string;
    lossCause?: LossCause;
    startIndex?: number;
  };
  Progress: undefined;
  /** `request` is opened after a purchase. */
  Paywall: { request?: SessionRequest };
  Settings: undefined;
  Article: { articleId: ArticleId };
};

/** The screens of a session, by its `player` rule. */
export const PLAYER_ROUTES = { mock: 'MockPlayer', drill: 'Drill' } as const;
export const RESULT_ROUTES = { mock: 'Report', drill: 'DrillSummary' } as const;

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
