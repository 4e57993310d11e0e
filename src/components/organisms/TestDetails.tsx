import { useState } from 'react';
import { CalendarIcon, GlobeIcon, XIcon } from '../../config/icons';
import { useStores } from '../../context/StoresContext';
import { useSettings } from '../../hooks/useStoreState';
import { formatDate } from '../../utils/format';
import { Column, Row } from '../atoms/Flex';
import { IconButton } from '../atoms/IconButton';
import { IconTile } from '../atoms/IconTile';
import { ListRow } from '../molecules/ListRow';
import { PillGroup } from '../molecules/PillGroup';
import { TestDateDialog } from './TestDateDialog';

const REGION_OPTIONS = [
  { value: 'UK', label: 'UK' },
  { value: 'ANZ', label: 'ANZ', spokenLabel: 'ANZ, Australia and New Zealand' },
] as const;

export function TestDateRow() {
  const { updateSettings } = useStores().settings;
  const testDate = useSettings(settings => settings.testDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Row gap="xs">
        <Column fill>
          <ListRow
            leading={<IconTile icon={CalendarIcon} />}
            title="Test date"
            subtitle={testDate ? formatDate(testDate) : 'Not set (optional)'}
            onPress={() => setIsPickerOpen(true)}
          />
        </Column>
        {testDate && (
          <IconButton
            icon={XIcon}
            label="Clear test date"
            onPress={() => updateSettings({ testDate: null })}
          />
        )}
      </Row>
      {isPickerOpen && (
        <TestDateDialog onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

/** The region and test date controls, shared by Onboarding and Settings. */
export function TestDetails() {
  const { updateSettings } = useStores().settings;
  const region = useSettings(settings => settings.region);
  return (
    <>
      <ListRow
        leading={<IconTile icon={GlobeIcon} />}
        title="Region"
        subtitle={
          region === 'UK' ? 'United Kingdom' : 'Australia and New Zealand'
        }
      />
      <PillGroup
        label="Region"
        options={REGION_OPTIONS}
        value={region}
        onChange={value => updateSettings({ region: value })}
      />
      <TestDateRow />
    </>
  );
}
