import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/atoms/Chip';
import { Touchable } from '../../../components/atoms/Touchable';
import { TestDateDialog } from '../../../components/organisms/TestDateDialog';
import { CalendarIcon } from '../../../config/icons';
import { describeTestDate } from '../../../config/planPhrases';
import { useSettings, useToday } from '../../../hooks/useStoreState';

export function TestDateChip() {
  const testDate = useSettings(settings => settings.testDate);
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsPickerOpen(true)} style={styles.chip}>
        <Chip
          label={describeTestDate(testDate, today)}
          icon={CalendarIcon}
          tone="onHero"
        />
      </Touchable>
      {isPickerOpen && (
        <TestDateDialog onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });
