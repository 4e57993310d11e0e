import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ArticleId } from '../config/articles';
import type { MockKind } from '../content/types';
import type {
  BehaviourDrillRequest,
  SessionRequest,
} from '../modules/coaching/requests';
import type { LossCause } from '../modules/exam/grading';

export type RouteParams = {
  Onboarding: { stepIndex: number } | undefined;
  Home: undefined;
  Practice: Pick<BehaviourDrillRequest, 'sectionId'>;
  DrillIntro: { request: BehaviourDrillRequest };
  Drill: undefined;
  DrillSummary: { sessionId: string };
  MockIntro: { kind: MockKind };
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

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
