import { SwitchRow } from '../../../components/molecules/SwitchRow';
import type { MockKind } from '../../../content/types';
import { useStores } from '../../../context/StoresContext';
import { useSettings } from '../../../hooks/useStoreState';

/** The choice is kept for the next paper of the same kind. */
export function CueSwitch({ kind }: { kind: MockKind }) {
  const { updateSettings } = useStores().settings;
  const cues = useSettings(settings => settings.checkpointCues);
  return (
    <SwitchRow
      title="Checkpoint cues"
      subtitle="Shows your next checkpoint under the clock. The real test does not."
      value={cues[kind]}
      onChange={isOn =>
        updateSettings({ checkpointCues: { ...cues, [kind]: isOn } })
      }
    />
  );
}
