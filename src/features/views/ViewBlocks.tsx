import { type ComponentType, memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isFigureBlock, layoutView, type ViewBlock } from '@/core/display/layoutView';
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

/** Draws the elements of one view. On a wide screen, figures get a column of their own. */
export const ViewBlocks = memo(function ViewBlocks({ view, source }: ViewBlocksProps) {
  const { width } = useWindowDimensions();
  const blocks = layoutView(view.elements);
  const renderBlocks = (selected: ViewBlock[]): ReactElement[] =>
    selected.map((block) => <Block key={blocks.indexOf(block)} block={block} source={source} />);

  const figures = blocks.filter(isFigureBlock);
  if (width < WIDE_LAYOUT_WIDTH || figures.length === 0 || figures.length === blocks.length) {
    return <View style={styles.column}>{renderBlocks(blocks)}</View>;
  }
  return (
    <View style={styles.columns}>
      <View style={[styles.column, styles.valueColumn]}>
        {renderBlocks(blocks.filter((block) => !isFigureBlock(block)))}
      </View>
      <View style={[styles.column, styles.figureColumn]}>{renderBlocks(figures)}</View>
    </View>
  );
});

function Block({ block, source }: { block: ViewBlock; source: RunSource }): ReactElement {
  switch (block.type) {
    case 'result':
      return <ResultCard element={block.element} status={block.status} source={source} />;
    case 'tiles':
      return <ValueTiles elements={block.elements} source={source} />;
    case 'element': {
      const Element = ELEMENT_COMPONENTS[block.element.type];
      return <Element element={block.element} source={source} />;
    }
  }
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  column: { gap: SPACING.md },
  valueColumn: { flex: 4, maxWidth: 440 },
  figureColumn: { flex: 5 },
});
