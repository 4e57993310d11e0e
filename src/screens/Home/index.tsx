import { useFocusEffect } from '@react-navigation/native';
import { Card } from '../../components/atoms/Card';
import { IconButton } from '../../components/atoms/IconButton';
import { Banner } from '../../components/molecules/Banner';
import { MistakesLink } from '../../components/organisms/mistakes/MistakesLink';
import { ActivePacerCard } from '../../components/organisms/pacer/ActivePacerCard';
import { Screen } from '../../components/templates/Screen';
import { SettingsIcon, TargetIcon } from '../../config/icons';
import type { ScreenProps } from '../../config/routes';
import { useStores } from '../../context/StoresContext';
import { usePracticeContext } from '../../hooks/usePractice';
import { useProgress } from '../../hooks/useStoreState';
import { canStart } from '../../modules/planning/launch';
import { DailyDrillCard } from './components/DailyDrillCard';
import { LatestReportCard } from './components/LatestReportCard';
import { MocksCard } from './components/MocksCard';
import { ReadinessCard } from './components/ReadinessCard';
import { ResumeCard } from './components/ResumeCard';
import { SectionTiles } from './components/SectionTiles';
import { SessionEndNotice } from './components/SessionEndNotice';
import { SetAsideSprintCard } from './components/SetAsideSprintCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const hasPractised = useProgress(
    progress => progress.summary.completedSessionCount > 0,
  );
  const hasHistory = useProgress(progress => progress.historyPageCount > 0);
  const hasSprint = canStart(
    { type: 'mock', kind: 'sprint' },
    usePracticeContext(),
  );
  useFocusEffect(useStores().today.refreshToday);
  return (
    <Screen
      title="Pacemark"
      hasBackButton={false}
      headerRight={
        <IconButton
          icon={SettingsIcon}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <SessionEndNotice />
      <ActivePacerCard />
      <ResumeCard />
      <ReadinessCard />
      {!hasPractised && (
        <Banner
          tone="brand"
          icon={TargetIcon}
          message={`No practice yet. Try a taster${hasSprint ? ' or your free sprint' : ''}.`}
        />
      )}
      <DailyDrillCard />
      {hasHistory && (
        <Card>
          <MistakesLink />
        </Card>
      )}
      <MocksCard />
      <SetAsideSprintCard />
      <LatestReportCard />
      <SectionTiles />
    </Screen>
  );
}
