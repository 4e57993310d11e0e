import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/atoms/Chip';
import { LockedChip } from '../../../components/atoms/LockedChip';
import { Meter } from '../../../components/atoms/Meter';
import { ListRow } from '../../../components/molecules/ListRow';
import { describeQuestionCounts } from '../../../config/labels';
import type { Pack } from '../../../content/types';
import { useLauncher } from '../../../context/LauncherContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import { countUnseen } from '../../../modules/history/seenLog';
import { canStart } from '../../../modules/planning/launch';
import { sectionRoles } from '../../../theme';

export function PackRow({ pack }: { pack: Pack }) {
  const { openRequest } = useLauncher();
  const context = usePracticeContext();
  const request = { type: 'drill', mode: 'pack', packId: pack.id } as const;
  const questionCount = pack.questionIds.length;
  const unseenCount = countUnseen([pack], context.seenIds);
  const isLocked = !canStart(request, context);
  return (
    <ListRow
      title={pack.title}
      subtitle={describeQuestionCounts(questionCount, unseenCount)}
      onPress={() => openRequest(request)}
    >
      {pack.isTaster && <Chip label="Free" tone="brand" />}
      {isLocked && <LockedChip />}
      {!pack.isTaster && !isLocked && (
        <View style={styles.meter}>
          <Meter
            fraction={1 - unseenCount / questionCount}
            color={sectionRoles[pack.sectionId].mark}
          />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ meter: { width: 44 } });
