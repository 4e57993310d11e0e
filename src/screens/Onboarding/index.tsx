import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column, Row } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { Link } from '../../components/atoms/Link';
import { Text } from '../../components/atoms/Text';
import { TestDetails } from '../../components/organisms/TestDetails';
import { ChevronLeftIcon } from '../../config/icons';
import { getNonAffiliationNotice } from '../../config/labels';
import type { ScreenProps } from '../../config/routes';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useStores } from '../../context/StoresContext';
import { useSettings } from '../../hooks/useStoreState';
import { MAX_FIXED_FONT_SCALE } from '../../theme';
import { Backdrop } from './components/Backdrop';
import { ReportSample, TimingSample, TriageSample } from './components/samples';
import { useStyles } from './styles';

const STEPS: { title: string; text: string; sample?: ReactNode }[] = [
  {
    sample: <TriageSample />,
    title: 'Solve, flag or skip',
    text: 'The UCAT rewards knowing what to leave. Pacemark trains that call.',
  },
  {
    sample: <TimingSample />,
    title: 'See where time goes',
    text: 'Sit mocks against the clock, and see which questions ate your time.',
  },
  {
    sample: <ReportSample />,
    title: 'Get an honest report',
    text: 'Where your marks went, and what to do next. No invented score.',
  },
  {
    title: 'About your test',
    text: 'There is no account. Everything stays on this phone.',
  },
];

const LAST_STEP_INDEX = STEPS.length - 1;

/** Each step is its own route, so that the system's back gestures go to the previous one. */
export function OnboardingScreen({
  navigation,
  route,
}: ScreenProps<'Onboarding'>) {
  const styles = useStyles();
  const { updateSettings } = useStores().settings;
  const region = useSettings(settings => settings.region);
  const stepIndex = route.params?.stepIndex ?? 0;
  const openStep = (index: number) =>
    navigation.push('Onboarding', { stepIndex: index });
  const { title, text, sample } = STEPS[stepIndex];
  const isLastStep = stepIndex === LAST_STEP_INDEX;

  return (
    <View style={styles.screen}>
      <Backdrop />
      <SafeAreaView style={styles.column}>
        <Row style={styles.topBar}>
          <View>
            {stepIndex > 0 && (
              <IconButton
                icon={ChevronLeftIcon}
                label="Back"
                color="onHero"
                onPress={navigation.goBack}
              />
            )}
          </View>
          {!isLastStep && (
            <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
              <Link
                label="Skip"
                color="onHero"
                onPress={() => openStep(LAST_STEP_INDEX)}
              />
            </MaxFontScaleContext>
          )}
        </Row>
        <ScrollView
          key={stepIndex}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Column style={styles.introduction}>
            <Text role="heading" variant="hero" color="onHero" isCentred>
              {title}
            </Text>
            <Text variant="passage" color="onHeroMuted" isCentred>
              {text}
            </Text>
          </Column>
          {sample}
          {isLastStep && (
            <>
              <Card>
                <TestDetails />
              </Card>
              <Text color="onHeroMuted" isCentred>
                {getNonAffiliationNotice(region)}
              </Text>
            </>
          )}
        </ScrollView>
        <Column gap="md" style={styles.actions}>
          <Row
            accessible
            role="img"
            aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}
            style={styles.dots}
          >
            {STEPS.map((step, index) => (
              <View
                key={step.title}
                style={[styles.dot, index === stepIndex && styles.currentDot]}
              />
            ))}
          </Row>
          <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
            <Button
              label={isLastStep ? 'Start practising' : 'Next'}
              tone="accent"
              shape="large"
              onPress={() =>
                isLastStep
                  ? updateSettings({ onboarded: true })
                  : openStep(stepIndex + 1)
              }
            />
          </MaxFontScaleContext>
        </Column>
      </SafeAreaView>
    </View>
  );
}
