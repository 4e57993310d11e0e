import { StyleSheet } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Chip, type ChipProps } from '../../../components/atoms/Chip';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { MeasuresButton } from '../../../components/organisms/MeasuresButton';
import {
  ArrowRightIcon,
  ClockIcon,
  TrendingDownIcon,
  TrendingUpIcon,
} from '../../../config/icons';
import { BAND_NAMES } from '../../../config/labels';
import { usePracticeContext } from '../../../hooks/usePractice';
import { isMeasurementOld } from '../../../modules/planning/readinessOutlook';
import {
  getReadiness,
  type RatedBand,
  type Readiness,
  type Trend,
} from '../../../modules/skills/readiness';
import {
  describeLastMeasurement,
  explainReadiness,
} from '../wording/readiness';
import { ReadinessSkills } from './ReadinessSkills';

const TREND_CHIPS: Record<Trend, ChipProps> = {
  up: { label: 'Rising', icon: TrendingUpIcon, tone: 'good' },
  flat: { label: 'Steady', icon: ArrowRightIcon },
  down: { label: 'Falling', icon: TrendingDownIcon, tone: 'warning' },
};

function TrendChip({
  readiness,
}: {
  readiness: Extract<Readiness, { band: RatedBand }>;
}) {
  const { summary, today } = usePracticeContext();
  if (isMeasurementOld(summary.skills.pace.updatedAt!, today)) {
    return <Chip label="Out of date" icon={ClockIcon} tone="warning" />;
  }
  return readiness.hasEarlierBand ? (
    <Chip {...TREND_CHIPS[readiness.trend]} />
  ) : (
    <Chip {...TREND_CHIPS.flat} label="No trend yet" />
  );
}

export function ReadinessCard() {
  const context = usePracticeContext();
  const readiness = getReadiness(context.summary);
  const hasBand = readiness.band !== 'notEnoughData';
  const lastMeasurement = hasBand && describeLastMeasurement(context);
  return (
    <Card testID="readiness">
      <Row gap="none">
        <Column gap="none" fill>
          <Text role="heading" variant="captionBold">
            Readiness
          </Text>
          <Row wrap>
            <Text
              variant={hasBand ? 'title' : 'cardTitle'}
              color="heading"
              style={styles.band}
            >
              {BAND_NAMES[readiness.band]}
            </Text>
            {hasBand && <TrendChip readiness={readiness} />}
          </Row>
        </Column>
        <MeasuresButton articleId="measures" />
      </Row>
      {lastMeasurement && <Text>{lastMeasurement}</Text>}
      <Text>{explainReadiness(readiness, context)}</Text>
      {hasBand && <ReadinessSkills skills={context.summary.skills} />}
    </Card>
  );
}

const styles = StyleSheet.create({ band: { flexShrink: 1 } });
