import { type ComponentType, memo, type ReactElement, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getWideLayout, layoutView, type ViewBlock } from '@/core/display/layoutView';
import type { ElementType } from '@/core/experiment/elementSchema';
import type { ViewDefinition } from '@/core/experiment/schema';
import type { RunSource } from '@/core/session/RunSource';
import { SPACING, WIDE_LAYOUT_WIDTH } from '@/ui/theme';
import { CameraElement } from '../camera/CameraElement';
import { GraphElement } from '../graph/GraphElement';
import { DrawingCard } from '../motion/DrawingCard';
import { SpectrogramElement } from '../sound/SpectrogramElement';
import { ButtonElement, DropdownElement, ToggleElement } from './ChoiceElements';
import type { ElementProps } from './ElementProps';
import { InfoElement } from './InfoElement';
import { ResultCard } from './ResultCard';
import { SliderElement } from './SliderElement';
import { TableElement } from '../table/TableElement';
import { ValueTiles } from './ValueTiles';
import { ViewHeightContext } from './ViewHeightContext';

const ELEMENT_COMPONENTS: Record<ElementType, ComponentType<ElementProps>> = {
  graph: GraphElement,
  value: ({ element, source }) => <ValueTiles elements={[element]} source={source} />,
  slider: SliderElement,
  dropdown: DropdownElement,
  toggle: ToggleElement,
  button: ButtonElement,
  info: InfoElement,
  spectrogram: SpectrogramElement,
  vector: DrawingCard,
  dial: DrawingCard,
  table: TableElement,
  camera: CameraElement,
};

interface ViewBlocksProps {
  view: ViewDefinition;
  source: RunSource;
}

/** Draws the elements of one view, in two columns on a wide screen. Graphs fill spare height. */
export const ViewBlocks = memo(function ViewBlocks({ view, source }: ViewBlocksProps) {
  const { width } = useWindowDimensions();
  const minHeight = useContext(ViewHeightContext);
  const columnStyle = [styles.column, { minHeight }];
  const blocks = layoutView(view.elements);
  const layout = width >= WIDE_LAYOUT_WIDTH ? getWideLayout(blocks, minHeight) : null;
  const renderBlocks = (selected: ViewBlock[], isNarrow = false): ReactElement[] =>
    selected.map((block) => (
      <Block key={blocks.indexOf(block)} block={block} source={source} isNarrow={isNarrow} />
    ));

  switch (layout?.type) {
    case 'split':
      return (
        <View style={styles.columns}>
          <View
            style={[styles.column, layout.isLeftNarrow ? styles.tileColumn : styles.valueColumn]}
          >
            {renderBlocks(layout.left, layout.isLeftNarrow)}
          </View>
          <View style={[columnStyle, styles.figureColumn]}>{renderBlocks(layout.right)}</View>
        </View>
      );
    case 'grid':
      return (
        <View style={columnStyle}>
          {layout.rows.map((row, rowIndex) => (
            <View key={rowIndex} style={styles.gridRow}>
              {row.map((block, index) => (
                <View key={index} style={styles.figureColumn}>
                  {renderBlocks([block])}
                </View>
              ))}
            </View>
          ))}
        </View>
      );
    default:
      return <View style={columnStyle}>{renderBlocks(blocks)}</View>;
  }
});

interface BlockProps {
  block: ViewBlock;
  source: RunSource;
  /** Whether the column is only as wide as one tile. */
  isNarrow: boolean;
}

function Block({ block, source, isNarrow }: BlockProps): ReactElement {
  switch (block.type) {
    case 'result':
      return <ResultCard element={block.element} status={block.status} source={source} />;
    case 'tiles':
      return <ValueTiles elements={block.elements} source={source} isInNarrowColumn={isNarrow} />;
    case 'element': {
      const Element = ELEMENT_COMPONENTS[block.element.type];
      return <Element element={block.element} source={source} />;
    }
  }
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  column: { gap: SPACING.md },
  tileColumn: { flex: 1.5, minWidth: 180, maxWidth: 240 },
  valueColumn: { flex: 4, maxWidth: 380 },
  figureColumn: { flex: 5 },
  gridRow: { flexDirection: 'row', flexGrow: 1, gap: SPACING.md },
});
