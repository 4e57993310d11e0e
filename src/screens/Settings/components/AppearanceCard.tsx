import { Card } from '../../../components/atoms/Card';
import { PillGroup } from '../../../components/molecules/PillGroup';
import { useStores } from '../../../context/StoresContext';
import { useSettings } from '../../../hooks/useStoreState';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceCard() {
  const { updateSettings } = useStores().settings;
  const appearance = useSettings(settings => settings.appearance);
  return (
    <Card title="Appearance">
      <PillGroup
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={value => updateSettings({ appearance: value })}
      />
    </Card>
  );
}
