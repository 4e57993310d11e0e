import { useNavigation } from '@react-navigation/native';
import { Tile, TileGrid } from '../../../components/molecules/Tile';
import {
  CalendarIcon,
  ChartLineIcon,
  RotateCcwIcon,
  TargetIcon,
} from '../../../config/icons';
import { describeNextDue } from '../../../config/mistakePhrases';
import { useMistakes } from '../../../hooks/useMistakes';
import { useProgress } from '../../../hooks/useStoreState';
import { useTodayPlan } from '../../../hooks/useStudyPlan';
import { findFocusSection } from '../../../modules/skills/weakness';
import { countOptionalRedos } from '../../../modules/studyPlan/tasks';

/** A fixed subtitle is a hint, which a screen reader's user can turn off. */
function createFixedText(title: string, subtitle: string) {
  return { title, subtitle, 'aria-label': title, accessibilityHint: subtitle };
}

/** Only this tile renders again when the mistakes have loaded. */
function MistakesTile() {
  const navigation = useNavigation();
  const mistakeList = useMistakes();
  const tasks = useTodayPlan(plan => plan.tasks);
  const optionalCount = countOptionalRedos(tasks, mistakeList);
  const dueText =
    optionalCount > 0
      ? `${optionalCount} due, optional today`
      : describeNextDue(mistakeList);
  return (
    <Tile
      icon={RotateCcwIcon}
      title="Mistakes"
      subtitle={mistakeList.isLoaded ? dueText : 'Questions to redo'}
      onPress={() => navigation.navigate('Mistakes')}
    />
  );
}

export function NavigationTiles() {
  const navigation = useNavigation();
  const sectionId = useProgress(({ summary }) =>
    findFocusSection(summary.skills),
  );
  return (
    <TileGrid>
      <Tile
        icon={TargetIcon}
        {...createFixedText('Practice', 'Drills and trainers')}
        onPress={() => navigation.navigate('Practice', { sectionId })}
      />
      <Tile
        icon={CalendarIcon}
        {...createFixedText('Plan', 'Your weeks ahead')}
        onPress={() => navigation.navigate('Plan')}
      />
      <MistakesTile />
      <Tile
        icon={ChartLineIcon}
        {...createFixedText('Progress', 'Skills and history')}
        onPress={() => navigation.navigate('Progress')}
      />
    </TileGrid>
  );
}
