import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Text } from '../../components/atoms/Text';
import { PillGroup } from '../../components/molecules/PillGroup';
import { TestDateRow } from '../../components/organisms/TestDetails';
import { Screen } from '../../components/templates/Screen';
import { describeMockTime } from '../../config/planPhrases';
import type { ScreenProps } from '../../config/routes';
import { useStores } from '../../context/StoresContext';
import { useSettings } from '../../hooks/useStoreState';
import { DAILY_MINUTE_OPTIONS } from '../../modules/settings/settings';
import {
  canToggleRestDay,
  toggleMockDay,
  toggleRestDay,
} from '../../modules/studyPlan/weekdays';
import { WeekdayPicker } from './components/WeekdayPicker';

const MINUTE_OPTIONS = DAILY_MINUTE_OPTIONS.map(value => ({
  value,
  label: String(value),
  spokenLabel: `${value} minutes`,
}));

/** Each change is saved at once, as in Settings. */
export function PlanSettingsScreen({
  navigation,
}: ScreenProps<'PlanSettings'>) {
  const { updateSettings } = useStores().settings;
  const settings = useSettings(state => state);
  const mockDaysTitle = `Days with ${describeMockTime(settings)}`;
  return (
    <Screen
      title="Adjust plan"
      footer={
        <Button label="Done" shape="footer" onPress={navigation.goBack} />
      }
    >
      <Card>
        <TestDateRow />
      </Card>
      <Card title="Minutes a day">
        <Text>The most that an ordinary day will ask of you.</Text>
        <PillGroup
          label="Minutes a day"
          options={MINUTE_OPTIONS}
          value={settings.minutesPerDay}
          onChange={minutesPerDay => updateSettings({ minutesPerDay })}
        />
      </Card>
      <Card title="Rest days">
        <Text>
          No work and no reminder. One a week is a good habit, and you can pick
          up to six.
        </Text>
        <WeekdayPicker
          label="Rest days"
          weekdays={settings.restWeekdays}
          isDisabled={weekday => !canToggleRestDay(settings, weekday)}
          onToggle={weekday => updateSettings(toggleRestDay(settings, weekday))}
        />
      </Card>
      <Card title={mockDaysTitle}>
        <Text>
          Full mocks go on a few of these, as does any paper longer than your
          minutes.
        </Text>
        <WeekdayPicker
          label={mockDaysTitle}
          weekdays={settings.mockWeekdays}
          onToggle={weekday => updateSettings(toggleMockDay(settings, weekday))}
        />
      </Card>
    </Screen>
  );
}
