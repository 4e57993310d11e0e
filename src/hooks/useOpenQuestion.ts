import { useNavigation } from '@react-navigation/native';
import type { GradedResponse } from '../modules/exam/grading';

/** Returns a function that opens Question review on a result, which must be `isSeen`. */
export function useOpenQuestion(): (result: GradedResponse) => void {
  const navigation = useNavigation();
  return ({ response }) =>
    navigation.navigate('QuestionReview', {
      sessionId: response.sessionId,
      startIndex: response.orderInSession,
    });
}
