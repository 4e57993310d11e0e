import {
  describePieChart,
  describeSeriesChart,
  describeVennDiagram,
} from '../../src/components/organisms/figures/describeFigure';
import type { Block } from '../../src/content/types';

export function formatBlock(block: Block): string {
  switch (block.type) {
    case 'paragraph':
      return block.text;
    case 'list':
      return block.items.map(item => `- ${item}`).join('\n');
    case 'table': {
      const rows = [block.columns, ...block.rows].map(
        cells => `| ${cells.join(' | ')} |`,
      );
      return [`Table: ${block.title}`, ...rows].join('\n');
    }
    case 'bar':
    case 'line':
      return describeSeriesChart(block);
    case 'pie':
      return describePieChart(block);
    case 'venn':
      return describeVennDiagram(block);
  }
}
