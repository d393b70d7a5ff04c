import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GraphData } from '@/core/display/graph/GraphModel';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { formatAxisQuantity } from './ResultRows';
import type { Selection } from './Selection';

const CURSOR_NAMES = ['A', 'B'];

/** The position of each cursor, with buttons that move it. */
export function CursorRows({
  selection,
  data,
}: {
  selection: Selection;
  data: GraphData;
}): ReactElement {
  return (
    <Card style={styles.card}>
      {selection.cursors.map(({ x, y }, index) => (
        <View key={index} style={styles.row}>
          <Text variant="row" tone="accent">
            {CURSOR_NAMES[index]}
          </Text>
          <View style={styles.values}>
            <Text variant="row" isNumeric>
              {formatAxisQuantity(y, data.yUnit, data.yAxis)}
            </Text>
            <Text variant="caption" tone="secondaryText" isNumeric>
              at {formatAxisQuantity(x, data.xUnit, data.xAxis)}
            </Text>
          </View>
          <IconButton
            label={`Move cursor ${CURSOR_NAMES[index]} left`}
            icon={ChevronLeft}
            variant="secondary"
            onPress={() => selection.stepCursor(index, -1)}
          />
          <IconButton
            label={`Move cursor ${CURSOR_NAMES[index]} right`}
            icon={ChevronRight}
            variant="secondary"
            onPress={() => selection.stepCursor(index, 1)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  values: { flex: 1, paddingLeft: SPACING.sm },
});
