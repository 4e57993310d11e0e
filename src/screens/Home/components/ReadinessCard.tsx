import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Chip, type ChipProps } from '../../../components/atoms/Chip';
import { Column, Row } from '../../../components/atoms/Flex';
import { IconButton } from '../../../components/atoms/IconButton';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { TestDateDialog } from '../../../components/organisms/TestDateDialog';
import {
  ArrowRightIcon,
  CalendarIcon,
  ChartLineIcon,
  CircleQuestionMarkIcon,
  TargetIcon,
  TrendingDownIcon,
  TrendingUpIcon,
} from '../../../config/icons';
import { SECTION_IDS } from '../../../content/sections';
import { usePracticeContext } from '../../../hooks/usePractice';
import {
  useProgress,
  useSettings,
  useToday,
} from '../../../hooks/useStoreState';
import {
  canReachBand,
  getStaleMeasurement,
} from '../../../modules/planning/readinessOutlook';
import {
  getReadiness,
  type Readiness,
  type Trend,
} from '../../../modules/skills/readiness';
import { formatDate } from '../../../utils/format';
import { describeTestDate, explainReadiness } from '../helpers';
import { useStyles } from '../styles';

const BANDS: Record<Readiness['band'], { name: string; level: number }> = {
  notEnoughData: { name: 'Not enough data', level: 0 },
  building: { name: 'Building', level: 1 },
  close: { name: 'Close', level: 2 },
  ready: { name: 'Ready', level: 3 },
};

const TREND_CHIPS: Record<Trend, ChipProps> = {
  up: { label: 'Rising', icon: TrendingUpIcon, tone: 'onHeroAccent' },
  flat: { label: 'Steady', icon: ArrowRightIcon, tone: 'onHero' },
  down: { label: 'Falling', icon: TrendingDownIcon, tone: 'warning' },
};

export function ReadinessCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const summary = useProgress(progress => progress.summary);
  const testDate = useSettings(settings => settings.testDate);
  const today = useToday();
  const context = usePracticeContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const readiness = getReadiness(summary);
  const band = BANDS[readiness.band];
  const hasUnseen = getStaleMeasurement(context)?.reason !== 'noUnseenQuestion';
  // Every counted session updates pace.
  const lastMeasuredAt = summary.skills.pace.updatedAt;

  return (
    <Card testID="readiness" isHero>
      <Column gap="none">
        <Row gap="none" wrap style={styles.spread}>
          <Text role="heading" variant="cardTitle" color="onHeroAccent">
            Readiness
          </Text>
          <Touchable
            onPress={() => setIsPickerOpen(true)}
            style={styles.shrink}
          >
            <Chip
              label={describeTestDate(testDate, today)}
              icon={CalendarIcon}
              tone="onHero"
            />
          </Touchable>
        </Row>
        <Row gap="none">
          <Row wrap fill>
            <Text variant="hero" color="onHero" style={styles.shrink}>
              {band.name}
            </Text>
            {readiness.band !== 'notEnoughData' && (
              <Chip {...TREND_CHIPS[readiness.trend]} />
            )}
          </Row>
          <IconButton
            icon={CircleQuestionMarkIcon}
            label="How this is measured"
            color="onHeroMuted"
            onPress={() =>
              navigation.navigate('Article', { articleId: 'measures' })
            }
          />
        </Row>
      </Column>
      <Row gap="xs">
        {[1, 2, 3].map(level => (
          <View
            key={level}
            style={[
              styles.bandStep,
              level <= band.level && styles.reachedBandStep,
            ]}
          />
        ))}
      </Row>
      <Text color="onHeroMuted">
        {explainReadiness(readiness)}
        {!canReachBand(readiness, context) &&
          (context.access.isPremium
            ? ' Too few unseen questions are left for that.'
            : ' What is left of your free practice is not enough for that, so it needs Premium.')}
        {!hasUnseen &&
          lastMeasuredAt &&
          ` You have no unseen questions left, so this was last measured on ${formatDate(lastMeasuredAt)}.`}
      </Text>
      <Row wrap>
        <Button
          label="Practice"
          icon={TargetIcon}
          tone="onHeroAccent"
          shape="inline"
          onPress={() =>
            navigation.navigate('Practice', { sectionId: SECTION_IDS[0] })
          }
        />
        <Button
          label="Progress"
          icon={ChartLineIcon}
          tone="onHero"
          shape="inline"
          onPress={() => navigation.navigate('Progress')}
        />
      </Row>
      {isPickerOpen && (
        <TestDateDialog onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}
