import { StyleSheet, View } from 'react-native';
import { formatList } from '../../../utils/format';
import { Figure } from './Figure';
import { findOptionVennLayout } from './optionVennLayouts';
import { SetShape, VennSvg } from './VennDiagram';
import type { VennLabels, VennLayout } from './vennRegions';
import { createSwatchPath } from './vennShapes';

const CIRCLE_SWATCH_PATH = createSwatchPath('circle', [0, 0, 1, 1]);

/** Names the sets of all four options. Each set has its own line style and colour. */
export function OptionLegend({ sets }: { sets: string[] }) {
  return (
    <Figure
      description={`Each option is a Venn diagram of ${formatList(sets)}.`}
      legend={sets.map((label, index) => ({
        label,
        swatch: <SetShape path={CIRCLE_SWATCH_PATH} index={index} />,
      }))}
    />
  );
}

export function OptionDiagram({
  setCount,
  diagram,
}: {
  setCount: number;
  diagram: VennLabels;
}) {
  return (
    <View aria-hidden style={styles.diagram}>
      <VennSvg
        layout={findOptionVennLayout(setCount, diagram) as VennLayout}
        labels={diagram}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '100%', alignItems: 'center', pointerEvents: 'none' },
});
