import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';
import { LaptopIcon } from '../../../config/icons';
import { getPacerPaperTitle } from '../../../config/pacerLabels';
import { usePacer } from '../../../hooks/useStoreState';
import type { PacerState } from '../../../store/pacerStore';
import { Button } from '../../atoms/Button';
import { Card } from '../../atoms/Card';
import { IconTile } from '../../atoms/IconTile';
import { ListRow } from '../../molecules/ListRow';

function summariseRun({ run }: PacerState) {
  return (
    run && {
      paperId: run.paper.id,
      title: getPacerPaperTitle(run.paper),
      isFinished: run.phase === 'finished',
    }
  );
}

/** The way back to a pacer that is running, or has finished and is not yet saved. */
export function ActivePacerCard() {
  const navigation = useNavigation();
  const summary = usePacer(useShallow(summariseRun));
  if (!summary) {
    return null;
  }
  const { paperId, title, isFinished } = summary;
  return (
    <Card testID="active-pacer">
      <ListRow
        leading={<IconTile icon={LaptopIcon} tone="warning" />}
        title={title}
        subtitle={
          isFinished ? 'Finished, but not saved yet' : 'The clock is running'
        }
      />
      <Button
        label={isFinished ? 'Add your marks' : 'Back to the pacer'}
        tone="accent"
        onPress={() =>
          isFinished
            ? navigation.navigate('PacerMarks', { paperId })
            : navigation.navigate('Pacer')
        }
      />
    </Card>
  );
}
