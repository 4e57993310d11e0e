import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { PillGroup } from '../../../components/molecules/PillGroup';
import { SectionPills } from '../../../components/molecules/SectionPills';
import { TextField } from '../../../components/molecules/TextField';
import { CheckpointsCard } from '../../../components/organisms/checkpoints/CheckpointsCard';
import { ExtraTimePills } from '../../../components/organisms/ExtraTimePills';
import { FormScreen } from '../../../components/templates/FormScreen';
import type { SectionId } from '../../../content/types';
import { useStores } from '../../../context/StoresContext';
import { useSettings } from '../../../hooks/useStoreState';
import { useTextForm } from '../../../hooks/useTextForm';
import {
  listSetupSizes,
  type PacerSetup,
  parseCustomLength,
} from '../../../modules/pacer/setup';
import { describeSetupSize, describeSetupStart } from '../wording';
import { SessionNotice } from './SessionNotice';

const KIND_OPTIONS = [
  { value: 'section', label: 'Section' },
  { value: 'full', label: 'Whole test' },
  { value: 'custom', label: 'Your own' },
] as const;

export function SetupForm({
  initialSectionId,
}: {
  initialSectionId: SectionId;
}) {
  const navigation = useNavigation();
  const { startRun } = useStores().pacer;
  const [kind, setKind] = useState<PacerSetup['kind']>('section');
  const [sectionId, setSectionId] = useState(initialSectionId);
  const [timeMultiplier, setTimeMultiplier] = useState(
    useSettings(settings => settings.timeMultiplier),
  );
  const form = useTextForm({ questionCount: '', minutes: '' });
  const length = parseCustomLength(form.texts);
  const setup: PacerSetup | undefined =
    kind === 'custom'
      ? length.value && { kind, timeMultiplier, ...length.value }
      : { kind, timeMultiplier, sectionId };

  function startPacer() {
    if (setup) {
      startRun(setup);
      navigation.dispatch(StackActions.replace('Pacer'));
    } else {
      form.showErrors(length.errors!);
    }
  }

  return (
    <FormScreen
      title="Pacer"
      footer={
        <Button label="Start pacer" shape="footer" onPress={startPacer} />
      }
    >
      <Text>
        Sitting a paper somewhere else? Stand your phone beside it. The pacer
        shows which question you should be on, and vibrates at each checkpoint.
      </Text>
      <SessionNotice />
      <Card title="What are you sitting?">
        <PillGroup
          label="Paper"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
        {kind === 'section' && (
          <SectionPills value={sectionId} onChange={setSectionId} />
        )}
        {kind === 'custom' && (
          <>
            <TextField
              label="Questions"
              inputMode="numeric"
              isInline
              {...form.getFieldProps('questionCount')}
            />
            <TextField
              label="Minutes, before extra time"
              inputMode="decimal"
              isInline
              {...form.getFieldProps('minutes')}
            />
          </>
        )}
        <Text variant="label">Extra time</Text>
        <ExtraTimePills value={timeMultiplier} onChange={setTimeMultiplier} />
      </Card>
      {setup && (
        <>
          <Card title={describeSetupSize(setup)} gap="xs">
            <Text>{describeSetupStart(setup)}</Text>
          </Card>
          <CheckpointsCard sizes={listSetupSizes(setup)} />
        </>
      )}
    </FormScreen>
  );
}
