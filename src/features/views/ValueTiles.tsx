import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getElementLabel, getElementUnit } from '@/core/display/readouts';
import type { ViewElement } from '@/core/experiment/elementSchema';
import type { RunSource } from '@/core/session/RunSource';
import { Card } from '@/ui/Card';
import { getSeriesColor } from '@/ui/palette';
import { Text } from '@/ui/Text';
import { LARGE_FONT_SCALE, RADIUS, SPACING, usePalette } from '@/ui/theme';
import { Caption } from './Caption';
import { ReadoutText } from './ReadoutText';

/** Three tiles share a row only if their labels are this short, like x, y and z. */
const MAX_COMPACT_LABEL_LENGTH = 3;
const MIN_COMPACT_WINDOW_WIDTH = 350;
/** Below this window width, in units of the text size, "C♯5 +12 cents" needs two lines. */
const MIN_INLINE_NOTE_WINDOW_WIDTH = 375;

interface ValueTilesProps {
  elements: readonly ViewElement[];
  source: RunSource;
  isInNarrowColumn?: boolean;
}

export function ValueTiles({ elements, source, isInNarrowColumn }: ValueTilesProps): ReactElement {
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const labels = elements.map((element) => getElementLabel(element, source.run));
  const isCompact =
    !isInNarrowColumn &&
    elements.length % 3 === 0 &&
    fontScale < 1.3 &&
    labels.every((label) => label.length <= MAX_COMPACT_LABEL_LENGTH);
  const isNarrow = isCompact && width < MIN_COMPACT_WINDOW_WIDTH;
  const isSingleColumn = isInNarrowColumn || fontScale >= LARGE_FONT_SCALE;
  const regularBasis = isSingleColumn ? '100%' : '45%';

  function isStacked({ valueFormat, bindings }: ViewElement): boolean {
    if (isSingleColumn || elements.length === 1) return false;
    const hasUncertainty = bindings.length > 1;
    return valueFormat === 'note'
      ? width / fontScale < MIN_INLINE_NOTE_WINDOW_WIDTH
      : hasUncertainty;
  }

  return (
    <View style={[styles.tiles, isNarrow && styles.narrowTiles]}>
      {elements.map((element, index) => (
        <Card
          key={index}
          style={[
            styles.tile,
            { flexBasis: isCompact ? '28%' : regularBasis },
            isNarrow && styles.narrowTile,
          ]}
        >
          <View style={styles.header}>
            {element.colorIndex !== null && (
              <View
                style={[
                  styles.dot,
                  { backgroundColor: getSeriesColor(palette, element.colorIndex) },
                ]}
              />
            )}
            <Text variant="caption" tone="secondaryText" style={styles.label}>
              {labels[index]}
            </Text>
            {isCompact && (
              <Text variant="tiny" tone="secondaryText">
                {getElementUnit(element, source.run)}
              </Text>
            )}
          </View>
          <ReadoutText
            element={element}
            source={source}
            size="readout"
            isSuffixHidden={isCompact}
            isStacked={isStacked(element)}
          />
          <Caption>{element.caption}</Caption>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  narrowTiles: { gap: 6 },
  tile: { flexGrow: 1, gap: 2, padding: SPACING.md },
  narrowTile: { paddingHorizontal: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
  label: { flex: 1 },
});
