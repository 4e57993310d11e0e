import type { PropsWithChildren } from 'react';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Flex';
import { IconTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import { BulletList } from '../../../components/molecules/BulletList';
import { HeroStats } from '../../../components/organisms/trainers/HeroStats';
import { PlannedRounds } from '../../../components/organisms/trainers/PlannedRounds';
import { StartRoundButton } from '../../../components/organisms/trainers/StartRoundButton';
import { Screen } from '../../../components/templates/Screen';
import { describeLevel, TRAINER_COPY } from '../../../config/trainers';
import { useLayout } from '../../../hooks/useLayout';
import { useTrainerRecord } from '../../../hooks/useTrainers';
import { type TrainerId, TRAINERS } from '../../../modules/trainers/trainers';
import { MAX_FIXED_FONT_SCALE } from '../../../theme';
import { listIntroStats, listRules } from '../wording';

interface Props extends PropsWithChildren {
  trainerId: TrainerId;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** `children` are notices, which go below the hero card. */
export function IntroLayout({ trainerId, children, ...buttonProps }: Props) {
  const { isTextLarge } = useLayout();
  const record = useTrainerRecord(trainerId);
  const { icon, coaching } = TRAINER_COPY[trainerId];
  return (
    <Screen
      title={TRAINERS[trainerId].name}
      footer={
        <StartRoundButton
          trainerId={trainerId}
          label="Start"
          {...buttonProps}
        />
      }
    >
      <Card testID="trainer-level" isHero>
        <Row>
          <Text
            variant="hero"
            color="onHero"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            fill
          >
            {describeLevel(record.level)}
          </Text>
          {!isTextLarge && <IconTile icon={icon} tone="onHeroAccent" />}
        </Row>
        <HeroStats stats={listIntroStats(trainerId, record)} />
      </Card>
      <PlannedRounds trainerId={trainerId} />
      {children}
      <Card title="How it works">
        <Text variant="stem">{coaching}</Text>
        <BulletList items={listRules(trainerId)} />
      </Card>
    </Screen>
  );
}
