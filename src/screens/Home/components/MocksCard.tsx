import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { ClipboardListIcon, LockIcon, ZapIcon } from '../../../config/icons';
import { describePlanSize } from '../../../config/labels';
import { useLauncher } from '../../../context/LauncherContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import { SESSION_RULES } from '../../../modules/exam/sessionKinds';
import { decideLaunch } from '../../../modules/planning/launch';
import { measurePlan, planMock } from '../../../modules/planning/mockPlan';

function MockButton({ kind }: { kind: 'sprint' | 'full' }) {
  const { openRequest } = useLauncher();
  const context = usePracticeContext();
  const request = { type: 'mock', kind } as const;
  const size = measurePlan(planMock(request, context), context);
  const sizeText = `${describePlanSize(size)}${SESSION_RULES[kind].hasInstructions ? ' plus instructions' : ''}`;
  const decision = decideLaunch(request, context);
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
        tone="quiet"
        onPress={() => openRequest(request)}
      />
      <Text variant="caption" isCentred>
        {context.access.isPremium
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
