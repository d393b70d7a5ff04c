import { FlashList } from '@shopify/flash-list';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useContext } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getSum } from '@/core/common/numbers';
import type { TableColumn } from '@/core/display/tableData';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE, SPACING, usePalette } from '@/ui/theme';
import { useWidth } from '@/ui/useWidth';
import { ViewHeightContext } from '../views/ViewHeightContext';

const MIN_VISIBLE_ROW_COUNT = 4;
/** The card's padding, title, column headers and pager. */
const FRAME_HEIGHT = 126;
const ROW_HEIGHT = 32;
const CHARACTER_WIDTH = 7.6;
const HEADER_CHARACTER_WIDTH = 6.2;

interface TableRowsProps {
  columns: readonly TableColumn[];
  rowIndices: readonly number[];
  onDeleteRow?(rowIndex: number): void;
}

/** The header and one page of rows. Columns that do not fit scroll sideways. */
export function TableRows({ columns, rowIndices, onDeleteRow }: TableRowsProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [availableWidth, onLayout] = useWidth();
  const textScale = Math.min(fontScale, 2);
  const rowHeight = Math.max(onDeleteRow ? MIN_TOUCH_SIZE : 0, ROW_HEIGHT * textScale);
  const availableHeight = useContext(ViewHeightContext) - FRAME_HEIGHT;
  const maxListHeight = Math.max(MIN_VISIBLE_ROW_COUNT * rowHeight, availableHeight);
  const lastIndex = Math.max(...rowIndices);
  const numberWidth = Math.max(2, String(lastIndex + 1).length) * CHARACTER_WIDTH * textScale;
  const minWidths = columns.map((column) => getMinWidth(column, lastIndex) * textScale);
  const fixedWidth = numberWidth + (onDeleteRow ? MIN_TOUCH_SIZE : 0);
  const minColumnsWidth = getSum(minWidths);
  const width = Math.max(availableWidth, fixedWidth + minColumnsWidth);
  const stretch = (width - fixedWidth) / minColumnsWidth;
  const rowStyle = [styles.row, { borderColor: palette.line }];
  const getCellStyle = (index: number): object[] => [
    styles.cell,
    { width: minWidths[index] * stretch },
  ];

  return (
    <ScrollView horizontal tabIndex={0} onLayout={onLayout}>
      <View style={{ width }}>
        <View style={[rowStyle, styles.header, onDeleteRow && { paddingRight: MIN_TOUCH_SIZE }]}>
          <View style={{ width: numberWidth }} />
          {columns.map(({ name, unit }, index) => (
            <Text key={index} variant="tiny" style={[getCellStyle(index), styles.headerCell]}>
              {name}
              <Text variant="tiny" tone="secondaryText">
                {unit && `\n${unit}`}
              </Text>
            </Text>
          ))}
        </View>
        <View style={{ height: Math.min(rowIndices.length * rowHeight, maxListHeight) }}>
          <FlashList
            data={rowIndices}
            nestedScrollEnabled
            tabIndex={0}
            drawDistance={rowHeight}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item: rowIndex }) => (
              <View style={[rowStyle, { height: rowHeight }]}>
                <Text variant="tiny" tone="secondaryText" isNumeric style={{ width: numberWidth }}>
                  {rowIndex + 1}
                </Text>
                {columns.map((column, index) => (
                  <Text
                    key={index}
                    variant="caption"
                    isNumeric
                    numberOfLines={1}
                    style={getCellStyle(index)}
                  >
                    {column.formatCell(rowIndex)}
                  </Text>
                ))}
                {onDeleteRow && (
                  <IconButton
                    label={`Delete row ${rowIndex + 1}`}
                    icon={X}
                    variant="quiet"
                    onPress={() => onDeleteRow(rowIndex)}
                  />
                )}
              </View>
            )}
          />
        </View>
      </View>
    </ScrollView>
  );
}

/** Fits the name's longest word, and the latest value with a sign and one more digit. */
function getMinWidth({ name, formatCell }: TableColumn, lastIndex: number): number {
  const wordLength = Math.max(...name.split(' ').map((word) => word.length));
  const valueLength = formatCell(lastIndex).replace('−', '').length + 2;
  return Math.max(wordLength * HEADER_CHARACTER_WIDTH + SPACING.sm, valueLength * CHARACTER_WIDTH);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  header: { alignItems: 'flex-start', paddingBottom: 6 },
  headerCell: { paddingLeft: 6 },
  cell: { textAlign: 'right' },
});
