import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { ZapIcon } from '../../../config/icons';
import { useLauncher } from '../../../context/LauncherContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import { canStart, decideLaunch } from '../../../modules/planning/launch';

const FREE_SPRINT_REQUEST = { type: 'freeSprint' } as const;

/** Offers the set-aside free sprint once the sprint button, which continues it on the free plan, starts new ones. */
export function SetAsideSprintCard() {
  const { openRequest } = useLauncher();
  const context = usePracticeContext();
  const isOffered =
    decideLaunch(FREE_SPRINT_REQUEST, context) === 'reopen' &&
    canStart({ type: 'mock', kind: 'sprint' }, context);
  return (
    isOffered && (
      <Card testID="set-aside-sprint">
        <ListRow
          leading={<IconTile icon={ZapIcon} />}
          title="Your free sprint is unfinished"
          subtitle="It earns a report, but does not count towards your skills or readiness."
        />
        <Button
          label="Continue free sprint"
          tone="quiet"
          onPress={() => openRequest(FREE_SPRINT_REQUEST)}
        />
      </Card>
    )
  );
}
