import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { ClipboardListIcon, LockIcon, ZapIcon } from '../../../config/icons';
import type { MockKind } from '../../../content/types';
import { useAccess } from '../../../hooks/useAccess';
import { useMockPlan } from '../../../hooks/useMockPlan';
import {
  useIsFreeSprintRunning,
  useIsPremium,
  useProgress,
} from '../../../hooks/useStoreState';
import { decideLaunch } from '../../../modules/access/launch';
import { useLauncher } from '../../../navigation/LauncherProvider';

function MockButton({ kind }: { kind: MockKind }) {
  const { openRequest } = useLauncher();
  const access = useAccess();
  const isPremium = useIsPremium();
  const isFreeSprintRunning = useIsFreeSprintRunning();
  const abandonedFreeSprintId = useProgress(
    progress => progress.summary.abandonedFreeSprintId,
  );
  const { sizeText } = useMockPlan(kind);

  const request = { type: 'mock', kind } as const;
  const decision = decideLaunch(request, {
    access,
    abandonedFreeSprintId,
    activeSession: isFreeSprintRunning
      ? { isFreeSprint: true, dailyDrillDate: null }
      : null,
  });
  const isLocked = decision === 'locked';
  const label =
    decision === 'resume' || decision === 'reopen'
      ? 'Continue free sprint'
      : `Start ${kind} mock`;
  const unlockedIcon = kind === 'sprint' ? ZapIcon : ClipboardListIcon;
  return (
    <Column gap="xs">
      <Button
        label={label}
        aria-label={isLocked ? `${label}, locked` : label}
        icon={isLocked ? LockIcon : unlockedIcon}
        tone={kind === 'sprint' ? 'primary' : 'quiet'}
        onPress={() => openRequest(request)}
      />
      <Text variant="caption" isCentred>
        {isPremium
          ? sizeText
          : `${sizeText} · ${isLocked ? 'Premium' : 'Free'}`}
      </Text>
    </Column>
  );
}

export function MocksCard() {
  return (
    <Card title="Mocks">
      <MockButton kind="sprint" />
      <MockButton kind="full" />
    </Card>
  );
}
