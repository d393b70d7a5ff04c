import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CoordinateFormat } from '@/core/display/formatCoordinates';
import { getElementLabel, isCoordinateElement } from '@/core/display/readouts';
import type { ViewElement } from '@/core/experiment/elementSchema';
import { Card } from '@/ui/Card';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { Caption } from './Caption';
import type { ElementProps } from './ElementProps';
import { ReadoutText } from './ReadoutText';
import { StatusBadge, StatusDetail } from './StatusElement';

const COORDINATE_FORMATS = [
  { value: 'decimal', label: 'Decimal' },
  { value: 'dms', label: 'DMS' },
] as const;

interface ResultCardProps extends ElementProps {
  status: ViewElement | null;
}

export function ResultCard({ element, source, status }: ResultCardProps): ReactElement {
  const [format, setFormat] = useState<CoordinateFormat>(element.coordFormat ?? 'decimal');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="label" style={styles.label}>
          {getElementLabel(element, source.run)}
        </Text>
        {status && <StatusBadge element={status} source={source} />}
      </View>
      <ReadoutText element={element} source={source} size="result" coordinateFormat={format} />
      {status && <StatusDetail element={status} source={source} />}
      <Caption>{element.caption}</Caption>
      {isCoordinateElement(element) && (
        <SegmentedControl
          label="Coordinate format"
          options={COORDINATE_FORMATS}
          value={format}
          onChange={setFormat}
          style={styles.formatControl}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
  formatControl: { marginTop: SPACING.sm },
});
