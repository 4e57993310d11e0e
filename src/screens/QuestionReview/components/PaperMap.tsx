import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { DeferredContent } from '../../../components/atoms/DeferredContent';
import { Row } from '../../../components/atoms/Flex';
import { SectionTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import { PillGroup } from '../../../components/molecules/PillGroup';
import { Screen } from '../../../components/templates/Screen';
import { getSection } from '../../../content/sections';
import { useLayout } from '../../../hooks/useLayout';
import { useMistakes } from '../../../hooks/useMistakes';
import type { GradedResponse } from '../../../modules/exam/grading';
import {
  filterResults,
  MAP_FILTERS,
  type ReviewFilter,
} from '../../../modules/mistakes/reviewFilters';
import { computeSectionScores } from '../../../modules/reports/score';
import { sizes, spacing } from '../../../theme';
import { formatCount, formatScore } from '../../../utils/format';
import { describeSelection, describeUnseen, FILTER_NAMES } from '../helpers';
import { MapCell } from './MapCell';

interface Props {
  /** Every result of the session, so that each section's score is the report's. */
  results: readonly GradedResponse[];
  currentResult: GradedResponse;
  initialFilter: ReviewFilter;
  onSelect(filter: ReviewFilter, result: GradedResponse): void;
}

/** Divides `rowWidth` among as many cells as fit at the minimum touch size. */
function getCellWidth(rowWidth: number): number {
  const columnCount = Math.floor(
    (rowWidth + spacing.xs) / (sizes.touchTarget + spacing.xs),
  );
  return Math.floor((rowWidth + spacing.xs) / columnCount) - spacing.xs;
}

export function PaperMap({
  results,
  currentResult,
  initialFilter,
  onSelect,
}: Props) {
  const { savedIds } = useMistakes();
  const cellWidth = getCellWidth(useLayout().cardContentWidth);
  const [filter, setFilter] = useState(initialFilter);
  const matches = filterResults(results, filter, savedIds);
  const unseenText = describeUnseen(results);
  const options = uniq([...MAP_FILTERS, initialFilter]).map(value => ({
    value,
    label: `${FILTER_NAMES[value]} (${filterResults(results, value, savedIds).length})`,
  }));
  const sections = computeSectionScores(results)
    .map(score => ({
      ...score,
      matches: matches.filter(result => result.sectionId === score.sectionId),
    }))
    .filter(section => section.matches.length > 0);
  const [firstCard, ...laterCards] = sections.map(section => (
    <Card key={section.sectionId}>
      <ListRow
        leading={<SectionTile sectionId={section.sectionId} />}
        title={getSection(section.sectionId).name}
        subtitle={`You scored ${formatScore(section)}`}
      />
      <Row gap="xs" wrap>
        {section.matches.map(result => (
          <MapCell
            key={result.response.orderInSession}
            result={result}
            width={cellWidth}
            isCurrent={result === currentResult}
            onPress={() => onSelect(filter, result)}
          />
        ))}
      </Row>
    </Card>
  ));
  return (
    <Screen
      title="Question map"
      footer={
        matches.length > 0 && (
          <Button
            label={`Review ${formatCount(matches.length, 'question')}`}
            shape="footer"
            onPress={() => onSelect(filter, matches[0])}
          />
        )
      }
    >
      <PillGroup
        label="Filter"
        options={options}
        value={filter}
        onChange={setFilter}
      />
      <Text testID="map-summary" variant="label">
        {describeSelection(matches)}
      </Text>
      {firstCard}
      <DeferredContent>{laterCards}</DeferredContent>
      {unseenText && <Text variant="caption">{unseenText}</Text>}
    </Screen>
  );
}
