import { Text } from '../../components/atoms/Text';
import { ActivePacerCard } from '../../components/organisms/pacer/ActivePacerCard';
import { Screen } from '../../components/templates/Screen';
import type { ScreenProps } from '../../config/routes';
import { SECTION_IDS } from '../../content/sections';
import { usePacer } from '../../hooks/useStoreState';
import { SetupForm } from './components/SetupForm';

export function PacerSetupScreen({ route }: ScreenProps<'PacerSetup'>) {
  const hasRun = usePacer(pacer => pacer.run !== null);
  return hasRun ? (
    <Screen title="Pacer">
      <Text>Save or discard this paper before you start another.</Text>
      <ActivePacerCard />
    </Screen>
  ) : (
    <SetupForm initialSectionId={route.params?.sectionId ?? SECTION_IDS[0]} />
  );
}
