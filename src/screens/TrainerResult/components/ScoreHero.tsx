import { StyleSheet } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { HeroStats } from '../../../components/organisms/trainers/HeroStats';
import { describeLevel } from '../../../config/trainers';
import type { RoundResult } from '../../../modules/trainers/result';
import { describeScore, listResultStats } from '../wording';

export function ScoreHero({ result }: { result: RoundResult }) {
  const { level, score, isNewBest } = result;
  return (
    <Card testID="round-score" isHero>
      <Column gap="xs">
        <Row wrap style={styles.topRow}>
          <Text variant="captionBold" color="onHeroAccent">
            {describeLevel(level)}
          </Text>
          {isNewBest && <Chip label="New best" tone="onHeroAccent" />}
        </Row>
        <Row accessible wrap style={styles.score}>
          <Text variant="readout" color="onHero">
            {score}
          </Text>
          <Text variant="cardTitle" color="onHero" style={styles.unit}>
            {score === 1 ? 'right answer a minute' : 'right answers a minute'}
          </Text>
        </Row>
        <Text color="onHeroMuted">{describeScore(result)}</Text>
      </Column>
      <HeroStats stats={listResultStats(result)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  topRow: { justifyContent: 'space-between' },
  score: { alignItems: 'baseline', rowGap: 0 },
  unit: { flexShrink: 1 },
});
