import { Card } from '../../components/atoms/Card';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { ListRow } from '../../components/molecules/ListRow';
import { ExtraTimePills } from '../../components/organisms/ExtraTimePills';
import { PlanSettingsLink } from '../../components/organisms/PlanLinks';
import { ResetButton } from '../../components/organisms/reset/ResetButton';
import { TestDetails } from '../../components/organisms/TestDetails';
import { Screen } from '../../components/templates/Screen';
import { ARTICLES } from '../../config/articles';
import {
  CircleQuestionMarkIcon,
  FileTextIcon,
  HourglassIcon,
  InfoIcon,
  ShieldCheckIcon,
} from '../../config/icons';
import { getNonAffiliationNotice } from '../../config/labels';
import type { ScreenProps } from '../../config/routes';
import { useStores } from '../../context/StoresContext';
import { useSettings } from '../../hooks/useStoreState';
import { AppearanceCard } from './components/AppearanceCard';
import { CurrentPlanCard } from './components/CurrentPlanCard';
import { ReminderCard } from './components/ReminderCard';

const ARTICLE_LINKS = [
  { articleId: 'measures', icon: CircleQuestionMarkIcon },
  { articleId: 'questions', icon: InfoIcon },
  { articleId: 'terms', icon: FileTextIcon },
  { articleId: 'privacy', icon: ShieldCheckIcon },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { settings } = useStores();
  const region = useSettings(state => state.region);
  const timeMultiplier = useSettings(state => state.timeMultiplier);

  return (
    <Screen title="Settings">
      <Card title="Your test">
        <TestDetails />
        <ListRow
          leading={<IconTile icon={HourglassIcon} />}
          title="Extra time"
          subtitle="Match your access arrangements. Applies to new sessions."
        />
        <ExtraTimePills
          value={timeMultiplier}
          onChange={value => settings.updateSettings({ timeMultiplier: value })}
        />
        <PlanSettingsLink />
      </Card>
      <ReminderCard />
      <AppearanceCard />
      <CurrentPlanCard />
      <Card title="About">
        {ARTICLE_LINKS.map(({ articleId, icon }) => (
          <ListRow
            key={articleId}
            leading={<IconTile icon={icon} />}
            title={ARTICLES[articleId].title}
            onPress={() => navigation.navigate('Article', { articleId })}
          />
        ))}
        <Text variant="caption">{getNonAffiliationNotice(region)}</Text>
      </Card>
      <ResetButton onReset={navigation.popToTop} />
    </Screen>
  );
}
