import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { CheckpointStrip } from '../../../components/organisms/checkpoints/CheckpointStrip';
import { FormScreen } from '../../../components/templates/FormScreen';
import { getPacerSectionName } from '../../../config/pacerLabels';
import { useStores } from '../../../context/StoresContext';
import { listCheckpoints } from '../../../modules/checkpoints/checkpoints';
import type { PacerRun } from '../../../modules/pacer/records';
import { getRunSection, listDueCheckpoints } from '../../../modules/pacer/run';
import { ClockAdjuster } from './ClockAdjuster';
import { EndPacerSectionButton } from './EndPacerSectionButton';
import { PacerClock } from './PacerClock';
import { PacerLeaveGuard } from './PacerLeaveGuard';
import { PositionEntry } from './PositionEntry';

export function RunningPacer({ run }: { run: PacerRun }) {
  const { dispatchEvent } = useStores().pacer;
  const { phase, sectionIndex } = run;
  const section = getRunSection(run);
  const checkpoints = listCheckpoints(section);
  const dueCheckpoints = listDueCheckpoints(run);
  const latestCheckpoint = dueCheckpoints.at(-1);
  return (
    <FormScreen
      title={getPacerSectionName(section)}
      returnsToTop
      footer={
        <>
          {phase === 'instructions' && (
            <Button
              label="Start section now"
              shape="footer"
              onPress={() => dispatchEvent({ type: 'endInstructions' })}
            />
          )}
          {phase === 'questions' && <EndPacerSectionButton run={run} />}
        </>
      }
    >
      <PacerClock run={run} latestCheckpoint={latestCheckpoint} />
      <Card>
        <CheckpointStrip
          checkpoints={checkpoints}
          nextIndex={Math.min(dueCheckpoints.length, checkpoints.length - 1)}
        />
        {latestCheckpoint?.kind === 'question' && (
          <PositionEntry
            key={`${sectionIndex}:${latestCheckpoint.secondsLeft}`}
            section={section}
            sectionIndex={sectionIndex}
            secondsLeft={latestCheckpoint.secondsLeft}
          />
        )}
      </Card>
      <ClockAdjuster />
      {phase !== 'finished' && <PacerLeaveGuard run={run} />}
    </FormScreen>
  );
}
