import { formatMarksPerMinute } from '../../../config/questionTypePhrases';
import { useLayout } from '../../../hooks/useLayout';
import type { TypeFigures } from '../../../modules/questionTypes/typeFigures';
import { formatPercent, formatSeconds } from '../../../utils/format';
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';

interface Props {
  figures: TypeFigures;
  valueVariant: 'label' | 'title';
}

/** Three figures side by side, or one below another at large text sizes. */
export function TypeStats({ figures, valueVariant }: Props) {
  const { isTextLarge } = useLayout();
  const Container = isTextLarge ? Column : Row;
  const stats = [
    { value: formatPercent(figures.accuracy), caption: 'accuracy', flex: 3 },
    {
      value: formatSeconds(figures.seconds),
      caption: `target ${formatSeconds(figures.targetSeconds)}`,
      flex: 4,
    },
    {
      value: formatMarksPerMinute(figures),
      caption: 'marks a minute',
      flex: 5,
    },
  ];
  return (
    <Container gap="xs">
      {stats.map(({ value, caption, flex }) => (
        <Column key={caption} gap="none" style={!isTextLarge && { flex }}>
          <Text variant={valueVariant}>{value}</Text>
          <Text variant="caption">{caption}</Text>
        </Column>
      ))}
    </Container>
  );
}
