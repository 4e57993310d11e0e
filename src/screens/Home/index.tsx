import { useFocusEffect } from '@react-navigation/native';
import { DeferredContent } from '../../components/atoms/DeferredContent';
import { IconButton } from '../../components/atoms/IconButton';
import { Screen } from '../../components/templates/Screen';
import { SettingsIcon } from '../../config/icons';
import type { ScreenProps } from '../../config/routes';
import { useStores } from '../../context/StoresContext';
import { LatestReportCard } from './components/LatestReportCard';
import { MocksCard } from './components/MocksCard';
import { NavigationTiles } from './components/NavigationTiles';
import { ReadinessCard } from './components/ReadinessCard';
import { ReminderOffer } from './components/ReminderOffer';
import { SessionEndNotice } from './components/SessionEndNotice';
import { SetAsideSprintCard } from './components/SetAsideSprintCard';
import { TodayCard } from './components/TodayCard';
import { useScrollToToday } from './hooks/useScrollToToday';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  useFocusEffect(useStores().today.refreshToday);
  const scrollRef = useScrollToToday();
  return (
    <Screen
      title="Pacemark"
      hasBackButton={false}
      scrollRef={scrollRef}
      headerRight={
        <IconButton
          icon={SettingsIcon}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <SessionEndNotice />
      <TodayCard />
      <ReminderOffer />
      <ReadinessCard />
      <NavigationTiles />
      <DeferredContent>
        <MocksCard />
        <SetAsideSprintCard />
        <LatestReportCard />
      </DeferredContent>
    </Screen>
  );
}
