import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { DeferredContent } from '../components/atoms/DeferredContent';
import type { RouteParams } from '../config/routes';
import { useSettings } from '../hooks/useStoreState';
import { ArticleScreen } from '../screens/Article';
import { DrillScreen } from '../screens/Drill';
import { DrillIntroScreen } from '../screens/DrillIntro';
import { DrillSummaryScreen } from '../screens/DrillSummary';
import { HomeScreen } from '../screens/Home';
import { MethodCardScreen } from '../screens/MethodCard';
import { MethodCardsScreen } from '../screens/MethodCards';
import { MistakesScreen } from '../screens/Mistakes';
import { MockIntroScreen } from '../screens/MockIntro';
import { MockPlayerScreen } from '../screens/MockPlayer';
import { OnboardingScreen } from '../screens/Onboarding';
import { PacerScreen } from '../screens/Pacer';
import { PacerMarksScreen } from '../screens/PacerMarks';
import { PacerResultScreen } from '../screens/PacerResult';
import { PacerSetupScreen } from '../screens/PacerSetup';
import { PaywallScreen } from '../screens/Paywall';
import { PlanScreen } from '../screens/Plan';
import { PlanSettingsScreen } from '../screens/PlanSettings';
import { PracticeScreen } from '../screens/Practice';
import { ProgressScreen } from '../screens/Progress';
import { QuestionReviewScreen } from '../screens/QuestionReview';
import { QuestionTypeScreen } from '../screens/QuestionType';
import { RedoScreen } from '../screens/Redo';
import { ReportScreen } from '../screens/Report';
import { SectionDetailScreen } from '../screens/SectionDetail';
import { SectionPapersScreen } from '../screens/SectionPapers';
import { SettingsScreen } from '../screens/Settings';
import { TestDayPlanScreen } from '../screens/TestDayPlan';
import { TrainerIntroScreen } from '../screens/TrainerIntro';
import { TrainerMissScreen } from '../screens/TrainerMiss';
import { TrainerResultScreen } from '../screens/TrainerResult';
import { TrainerRoundScreen } from '../screens/TrainerRound';
import { TrainersScreen } from '../screens/Trainers';
import { WorkedExampleScreen } from '../screens/WorkedExample';
import { LauncherProvider } from './LauncherProvider';
import { ReducedMotionReader } from './ReducedMotionReader';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RouteParams>();

const PLAYER_OPTIONS = { gestureEnabled: false };

// With Metro's inline requires, `getComponent` defers evaluating a screen until it is first opened.
export function RootNavigator() {
  const navigation = useNavigationContainerRef<RouteParams>();
  const isOnboarded = useSettings(settings => settings.onboarded);
  const theme = useNavigationTheme();
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  const animation = isMotionReduced ? 'none' : 'default';
  // React Native's StatusBar uses a UIKit call that does nothing with the iOS 27 SDK.
  const statusBarStyle = theme.dark ? 'light' : 'dark';
  return (
    <NavigationContainer ref={navigation} theme={theme}>
      <LauncherProvider navigation={navigation}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation, statusBarStyle }}
        >
          {isOnboarded ? (
            <>
              <Stack.Screen name="Home" getComponent={() => HomeScreen} />
              <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
              <Stack.Screen
                name="PlanSettings"
                getComponent={() => PlanSettingsScreen}
              />
              <Stack.Screen
                name="Practice"
                getComponent={() => PracticeScreen}
              />
              <Stack.Screen
                name="MethodCards"
                getComponent={() => MethodCardsScreen}
              />
              <Stack.Screen
                name="MethodCard"
                getComponent={() => MethodCardScreen}
              />
              <Stack.Screen
                name="WorkedExample"
                getComponent={() => WorkedExampleScreen}
              />
              <Stack.Screen
                name="DrillIntro"
                getComponent={() => DrillIntroScreen}
              />
              <Stack.Screen
                name="Drill"
                getComponent={() => DrillScreen}
                options={PLAYER_OPTIONS}
              />
              <Stack.Screen
                name="DrillSummary"
                getComponent={() => DrillSummaryScreen}
              />
              <Stack.Screen
                name="SectionPapers"
                getComponent={() => SectionPapersScreen}
              />
              <Stack.Screen
                name="TestDayPlan"
                getComponent={() => TestDayPlanScreen}
              />
              <Stack.Screen
                name="PacerSetup"
                getComponent={() => PacerSetupScreen}
              />
              <Stack.Screen
                name="Pacer"
                getComponent={() => PacerScreen}
                options={PLAYER_OPTIONS}
              />
              <Stack.Screen
                name="PacerMarks"
                getComponent={() => PacerMarksScreen}
                options={PLAYER_OPTIONS}
              />
              <Stack.Screen
                name="PacerResult"
                getComponent={() => PacerResultScreen}
              />
              <Stack.Screen
                name="MockIntro"
                getComponent={() => MockIntroScreen}
              />
              <Stack.Screen
                name="MockPlayer"
                getComponent={() => MockPlayerScreen}
                options={PLAYER_OPTIONS}
              />
              <Stack.Screen name="Report" getComponent={() => ReportScreen} />
              <Stack.Screen
                name="QuestionReview"
                getComponent={() => QuestionReviewScreen}
              />
              <Stack.Screen
                name="Mistakes"
                getComponent={() => MistakesScreen}
              />
              <Stack.Screen name="Redo" getComponent={() => RedoScreen} />
              <Stack.Screen
                name="Progress"
                getComponent={() => ProgressScreen}
              />
              <Stack.Screen
                name="SectionDetail"
                getComponent={() => SectionDetailScreen}
              />
              <Stack.Screen
                name="QuestionType"
                getComponent={() => QuestionTypeScreen}
              />
              <Stack.Screen
                name="Trainers"
                getComponent={() => TrainersScreen}
              />
              <Stack.Screen
                name="TrainerIntro"
                getComponent={() => TrainerIntroScreen}
              />
              <Stack.Screen
                name="TrainerRound"
                getComponent={() => TrainerRoundScreen}
                options={PLAYER_OPTIONS}
              />
              <Stack.Screen
                name="TrainerResult"
                getComponent={() => TrainerResultScreen}
              />
              <Stack.Screen
                name="TrainerMiss"
                getComponent={() => TrainerMissScreen}
              />
              <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
              <Stack.Screen
                name="Settings"
                getComponent={() => SettingsScreen}
              />
              <Stack.Screen name="Article" getComponent={() => ArticleScreen} />
            </>
          ) : (
            <Stack.Screen
              name="Onboarding"
              getComponent={() => OnboardingScreen}
              getId={({ params }) => String(params?.stepIndex)}
              options={{ statusBarStyle: 'light' }}
            />
          )}
        </Stack.Navigator>
      </LauncherProvider>
      <DeferredContent>
        <ReducedMotionReader onRead={setIsMotionReduced} />
      </DeferredContent>
    </NavigationContainer>
  );
}
