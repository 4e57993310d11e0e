import { memo } from 'react';
import type { Block, Stimulus } from '../../../content/types';
import { Column } from '../../atoms/Flex';
import { BulletList } from '../../molecules/BulletList';
import { BarChart } from '../figures/BarChart';
import { DataTable } from '../figures/DataTable';
import { describeSeriesChart } from '../figures/describeFigure';
import { LinePlot } from '../figures/LinePlot';
import { PieChart } from '../figures/PieChart';
import { VennDiagram } from '../figures/VennDiagram';
import { Paragraph } from './Paragraph';

interface Props {
  stimulus: Stimulus;
  width: number;
  /** Passage text to highlight. */
  quotes?: readonly string[];
}

function BlockView({
  block,
  width,
  quotes,
}: { block: Block } & Omit<Props, 'stimulus'>) {
  switch (block.type) {
    case 'paragraph':
      return <Paragraph text={block.text} quotes={quotes} />;
    case 'list':
      return <BulletList items={block.items} variant="passage" />;
    case 'table':
      return <DataTable block={block} width={width} />;
    case 'bar':
      return <BarChart block={block} />;
    case 'pie':
      return <PieChart block={block} />;
    case 'venn':
      return <VennDiagram block={block} />;
    case 'line':
      return (
        <LinePlot
          width={width}
          title={block.title}
          description={describeSeriesChart(block)}
          xLabel={block.categoryLabel}
          yLabel={block.valueLabel}
          xTicks={block.categories.map((label, index) => ({ index, label }))}
          series={block.series}
          points="labelled"
        />
      );
  }
}

export const StimulusView = memo(function StimulusBlocks({
  stimulus,
  width,
  quotes,
}: Props) {
  return (
    <Column gap="compact">
      {stimulus.blocks.map((block, index) => (
        <BlockView key={index} block={block} width={width} quotes={quotes} />
      ))}
    </Column>
  );
});
